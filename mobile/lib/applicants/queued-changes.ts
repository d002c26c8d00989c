import type { ApplicantCounts, ApplicantSummary, Stage } from '@hirebell/contracts/applicants';
import type { Job } from '@hirebell/contracts/jobs';
import { useQuery } from '@tanstack/react-query';

import { allApplicantsReadWrite, applicantReadWrite, ratingWrite } from '@/lib/api/applicant-writes';
import { createApplicantCountsQuery } from '@/lib/api/applicants';
import { cacheKeys } from '@/lib/api/cache-keys';
import { contactWrite } from '@/lib/api/contact-write';
import { interviewWrite, invitationWrite } from '@/lib/api/interview-writes';
import { listCachedItems } from '@/lib/api/query-client';
import { stageWrite } from '@/lib/api/stage-write';
import type { WriteDefinition } from '@/lib/offline/write-definition';
import { enqueueWrite, usePendingPayloads, useQueuedWrites } from '@/lib/offline/write-queue';

import { replaceOwnRating } from './rating';
import { isCoveredByReadMark } from './read-marks';

interface QueuedChange {
  jobId: string;
  applicantIds: string[];
  previousStages?: Stage[];
  changes: Partial<Pick<ApplicantSummary, 'stage' | 'interview'>>;
}

function useWriteChanges<Payload>(definition: WriteDefinition<Payload>, getChange: (payload: Payload) => QueuedChange) {
  return useQueuedWrites(definition).flatMap(({ payload, failure, sequence }) =>
    failure ? [] : [{ ...getChange(payload), sequence }],
  );
}

/** Returns the pending changes of stages and interviews, in the order in which the server applies them. */
function useQueuedChanges(): QueuedChange[] {
  return [
    ...useWriteChanges(stageWrite, (payload) => ({ ...payload, changes: { stage: payload.stage } })),
    ...useWriteChanges(invitationWrite, (payload) => ({
      ...payload,
      applicantIds: payload.applicants.map(({ id }) => id),
    })),
    ...useWriteChanges(interviewWrite, (payload) => ({ ...payload, applicantIds: [payload.applicantId] })),
  ].sort((first, second) => first.sequence - second.sequence);
}

/** Counts the applicants that the user has read but that the server still counts as unread. */
export function useQueuedReadCount(jobId?: string): number {
  const singleMarks = usePendingPayloads(applicantReadWrite).map((mark) => ({ ...mark, unreadCount: 1 }));
  return [...singleMarks, ...usePendingPayloads(allApplicantsReadWrite)]
    .filter((mark) => !jobId || mark.jobId === jobId)
    .reduce((readCount, mark) => readCount + mark.unreadCount, 0);
}

/** Returns the ids of the job's hires, with this device's queued stage changes applied. */
export function useHiredApplicantIds(job: Job | undefined): ReadonlySet<string> {
  const hiredIds = new Set(job?.outcome?.hires.map(({ id }) => id));
  for (const { stage, applicantIds } of usePendingPayloads(stageWrite).filter(({ jobId }) => jobId === job?.id)) {
    for (const applicantId of applicantIds) {
      if (stage === 'hired') hiredIds.add(applicantId);
      else hiredIds.delete(applicantId);
    }
  }
  return hiredIds;
}

/**
 * Returns the function that marks a job's applicants as read. It covers only those that this device has loaded or
 * counted, so anyone who applied while it was offline stays unread. `enabled` also loads the counts.
 */
export function useMarkAllRead(jobId: string, { enabled }: { enabled: boolean }): () => Promise<void> {
  const counts = useQuery({ ...createApplicantCountsQuery(jobId), enabled }).data;
  const unreadCount = Math.max((counts?.unread ?? 0) - useQueuedReadCount(jobId), 0);

  return async () => {
    const listedTimes = listCachedItems<ApplicantSummary>(cacheKeys.applicantLists(jobId)).map(
      (row) => row.submittedAt,
    );
    const appliedUntil = [counts?.lastSubmittedAt ?? '', ...listedTimes].sort().at(-1);
    if (appliedUntil) await enqueueWrite(allApplicantsReadWrite, { jobId, unreadCount, appliedUntil });
  };
}

/** Returns the function that applies queued corrections. A phone number shows as typed until the server formats it. */
export function useQueuedCorrections() {
  const corrections = usePendingPayloads(contactWrite);
  return <Item extends ApplicantSummary>(applicant: Item): Item =>
    corrections
      .filter(({ applicantId }) => applicantId === applicant.id)
      .reduce(
        (result, { changes }) => ({
          ...result,
          ...changes,
          ...('phone' in changes && { formattedPhone: changes.phone }),
        }),
        applicant,
      );
}

/** Returns functions that apply this device's queued writes to the server's data. */
export function useQueuedApplicantChanges(jobId: string) {
  const queuedChanges = useQueuedChanges();
  const ratings = usePendingPayloads(ratingWrite);
  const readMarks = usePendingPayloads(applicantReadWrite);
  const allReadMark = usePendingPayloads(allApplicantsReadWrite).findLast((mark) => mark.jobId === jobId);
  const readCount = useQueuedReadCount(jobId);
  const applyCorrections = useQueuedCorrections();

  function applyToApplicant<Item extends ApplicantSummary>(storedApplicant: Item): Item {
    const applicant = applyCorrections(storedApplicant);
    const ownChanges = queuedChanges.filter(({ applicantIds }) => applicantIds.includes(applicant.id));
    const rating = ratings.findLast(({ applicantId }) => applicantId === applicant.id);
    const isMarkedRead =
      (allReadMark && isCoveredByReadMark(applicant, allReadMark)) ||
      readMarks.some((mark) => mark.applicantId === applicant.id && isCoveredByReadMark(applicant, mark));
    if (ownChanges.length === 0 && !rating && !isMarkedRead) return applicant;
    return {
      ...ownChanges.reduce((item, { changes }) => ({ ...item, ...changes }), applicant),
      ...(rating && replaceOwnRating(applicant, rating.stars)),
      unread: applicant.unread && !isMarkedRead,
    };
  }

  function applyToCounts(counts: ApplicantCounts): ApplicantCounts {
    const stages = { ...counts.stages };
    for (const { changes, previousStages = [] } of queuedChanges.filter((change) => change.jobId === jobId)) {
      for (const previousStage of previousStages) {
        const movedCount = Math.min(stages[previousStage], 1);
        stages[previousStage] -= movedCount;
        stages[changes.stage ?? previousStage] += movedCount;
      }
    }
    return { ...counts, stages, unread: Math.max(counts.unread - readCount, 0) };
  }

  return { applyToApplicant, applyToCounts };
}
