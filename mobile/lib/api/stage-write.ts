import {
  STAGE_LABELS,
  stageChangeResultSchema,
  stageSchema,
  type ApplicantSummary,
  type Stage,
  type StageChangeResult,
} from '@hirebell/contracts/applicants';
import { DECLINABLE_STAGES } from '@hirebell/contracts/declines';
import { formatCount } from '@hirebell/contracts/text';
import { z } from 'zod';

import { splitIntoBatches } from '@/lib/applicants/batches';
import { formatNameList } from '@/lib/applicants/name-list';
import { defineWrite } from '@/lib/offline/write-definition';
import { addWriteNotice } from '@/lib/offline/write-notices';
import { enqueueWrite } from '@/lib/offline/write-queue';

import { updateCachedApplicants } from './applicant-writes';
import { createApplicantCountsQuery } from './applicants';
import { updateCachedQueries } from './cache-updates';
import { requestJson } from './http-client';
import { getConversationOrderingKey, getStageOrderingKey } from './ordering-keys';

/** Formats "Ana (Hired) and Ben (Offer)". */
export function formatNamesWithStages(applicants: StageChangeResult['skippedApplicants']): string {
  return formatNameList(applicants.map(({ name, stage }) => `${name} (${STAGE_LABELS[stage]})`));
}

export const stageWrite = defineWrite({
  type: 'applicant.stage',
  payloadSchema: z.object({
    jobId: z.string(),
    applicantIds: z.array(z.string()),
    stage: stageSchema,
    /** Each applicant's stage as the user saw it. A stored write without it is the rejection that follows a decline. */
    previousStages: z.array(stageSchema).optional(),
    /** Set when one applicant is moved. */
    applicantName: z.string().optional(),
  }),
  getOrderingKey: getStageOrderingKey,
  listRelatedKeys: ({ applicantIds }) => applicantIds.map((applicantId) => getConversationOrderingKey({ applicantId })),
  async send({ jobId, applicantIds, stage, previousStages = DECLINABLE_STAGES }) {
    const { skippedApplicants, ...counts } = await requestJson(stageChangeResultSchema, {
      method: 'PATCH',
      url: `/jobs/${jobId}/applicants`,
      data: { applicantIds, stage, fromStages: [...new Set(previousStages)] },
    });
    if (skippedApplicants.length > 0) {
      const names = formatNamesWithStages(skippedApplicants);
      addWriteNotice(`We didn’t move ${names} to ${STAGE_LABELS[stage]}, because their stage changed in the meantime.`);
    }
    await updateCachedApplicants(jobId, applicantIds, ({ id }) => ({
      stage: skippedApplicants.find((applicant) => applicant.id === id)?.stage ?? stage,
    }));
    await updateCachedQueries(createApplicantCountsQuery(jobId).queryKey, () => counts);
  },
  describeFailure: ({ applicantIds, applicantName, stage }) => ({
    title: `Move ${applicantName ?? formatCount(applicantIds.length, 'applicant')} to ${STAGE_LABELS[stage]}`,
  }),
});

function enqueueMove(jobId: string, applicants: ApplicantSummary[], fromStage: Stage, stage: Stage): void {
  for (const batch of splitIntoBatches(applicants)) {
    void enqueueWrite(stageWrite, {
      jobId,
      stage,
      applicantIds: batch.map(({ id }) => id),
      previousStages: batch.map(() => fromStage),
      applicantName: batch.length === 1 ? batch[0]?.name : undefined,
    });
  }
}

/**
 * Moves `applicants` to `stage`, and returns the function that moves them back. Each write leaves one stage, so that the
 * server can skip anyone whom a teammate has moved since.
 */
export function moveApplicants(jobId: string, applicants: ApplicantSummary[], stage: Stage): () => void {
  const groups = stageSchema.options.map((previousStage) => ({
    previousStage,
    members: applicants.filter((applicant) => applicant.stage === previousStage),
  }));
  for (const { previousStage, members } of groups) enqueueMove(jobId, members, previousStage, stage);
  return () => {
    for (const { previousStage, members } of groups) enqueueMove(jobId, members, stage, previousStage);
  };
}
