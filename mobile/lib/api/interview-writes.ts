import { stageSchema, type ApplicantSummary, type Stage } from '@hirebell/contracts/applicants';
import { interviewSummarySchema, type InterviewSummary } from '@hirebell/contracts/interview-summary';
import { BOOKABLE_STAGES, invitationResultSchema, type InvitationSkipReason } from '@hirebell/contracts/interviews';
import { z } from 'zod';

import { formatNameList } from '@/lib/applicants/name-list';
import { reportSkippedApplicants } from '@/lib/applicants/skip-notices';
import { defineWrite, type WriteDefinition } from '@/lib/offline/write-definition';
import { enqueueWrite } from '@/lib/offline/write-queue';

import { updateCachedApplicants } from './applicant-writes';
import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries } from './cache-updates';
import { requestJson, sendRequest } from './http-client';
import { cancelInterview } from './interviews';
import { MESSAGE_ERROR_TEXTS } from './messages';
import { getConversationOrderingKey, getStageOrderingKey } from './ordering-keys';

const SKIP_REASON_TEXTS: Record<InvitationSkipReason, string> = {
  already_booked: 'they’ve already booked a time',
  offered_or_hired: 'they have an offer or are hired',
  stage_changed: 'they were rejected in the meantime',
  withdrawn: 'they withdrew their application',
  not_found: 'their application was deleted',
};

const ERROR_TEXTS = {
  ...MESSAGE_ERROR_TEXTS,
  withdrawn: 'They withdrew their application, so we didn’t book the interview.',
  applicant_rejected: 'They were rejected in the meantime. To book anyway, change their stage and retry.',
  job_removed: 'Support removed this ad, so you can’t set up interviews for it.',
  time_taken: 'Someone else has booked that time. Please choose another.',
  time_passed: 'That time has passed. Please choose a later one.',
  interview_not_started: 'Their interview was moved or canceled in the meantime.',
};

/** `changes` is what the applicants show until the server's own data arrives. */
const optimisticSchema = z.object({
  jobId: z.string(),
  changes: z.object({ interview: interviewSummarySchema, stage: stageSchema.optional() }),
  previousStages: z.array(stageSchema),
});

export const invitationWrite = defineWrite({
  type: 'interviews.invite',
  payloadSchema: optimisticSchema.extend({
    applicants: z.array(z.object({ id: z.string(), name: z.string() })),
    startTimes: z.array(z.string()),
  }),
  errorTexts: ERROR_TEXTS,
  getOrderingKey: getStageOrderingKey,
  listRelatedKeys: ({ applicants }) => applicants.map(({ id }) => getConversationOrderingKey({ applicantId: id })),
  describeFailure: ({ applicants }) => ({
    title: `Interview invitation to ${formatNameList(applicants.map(({ name }) => name))}`,
  }),
  async send({ jobId, applicants, startTimes, changes, previousStages }, id) {
    const { durationMinutes, location } = changes.interview;
    const applicantIds = applicants.map((applicant) => applicant.id);
    const fromStages = [...new Set<Stage>([...BOOKABLE_STAGES, ...previousStages])];
    const { skippedApplicants } = await requestJson(invitationResultSchema, {
      method: 'POST',
      url: `/jobs/${jobId}/interview-invitations`,
      data: { id, applicantIds, startTimes, durationMinutes, location, fromStages },
    });
    reportSkippedApplicants('invite', SKIP_REASON_TEXTS, applicants, skippedApplicants);
    const invitedIds = applicantIds.filter(
      (applicantId) => !skippedApplicants.some((skipped) => skipped.applicantId === applicantId),
    );
    await updateCachedApplicants(jobId, invitedIds, () => changes);
    invalidateCachedQueries(cacheKeys.applicants, cacheKeys.conversations, ...invitedIds.map(cacheKeys.messages));
  },
});

const actionSchema = z.enum(['schedule', 'cancel', 'mark_no_show', 'unmark_no_show']);
type InterviewAction = z.output<typeof actionSchema>;

const ACTIONS: Record<InterviewAction, { label: string; result: Partial<InterviewSummary> }> = {
  schedule: { label: 'Interview time', result: { status: 'booked' } },
  cancel: { label: 'Canceling the interview', result: { status: 'canceled', startTime: null, lastOfferedTime: null } },
  mark_no_show: { label: 'No-show', result: { status: 'no_show' } },
  unmark_no_show: { label: 'Undoing the no-show', result: { status: 'booked' } },
};

export const interviewWrite = defineWrite({
  type: 'interviews.change',
  payloadSchema: optimisticSchema.extend({ applicantId: z.string(), applicantName: z.string(), action: actionSchema }),
  errorTexts: ERROR_TEXTS,
  getOrderingKey: getStageOrderingKey,
  listRelatedKeys: (payload) => [getConversationOrderingKey(payload)],
  describeFailure: ({ applicantName, action }) => ({ title: `${ACTIONS[action].label} for ${applicantName}` }),
  async send({ jobId, applicantId, action, changes }) {
    const url = `/applicants/${applicantId}/interview`;
    const { startTime, durationMinutes, location } = changes.interview;
    if (action === 'schedule')
      await sendRequest({ method: 'PUT', url, data: { startTime, durationMinutes, location } });
    else if (action === 'cancel') await cancelInterview(applicantId);
    else await sendRequest({ method: action === 'mark_no_show' ? 'PUT' : 'DELETE', url: `${url}/no-show` });
    await updateCachedApplicants(jobId, [applicantId], () => changes);
    invalidateCachedQueries(cacheKeys.applicants);
  },
});

export const interviewWrites: WriteDefinition[] = [invitationWrite, interviewWrite];

/** Queues `action` on `interview`, which defaults to the applicant's own. */
export async function changeInterview(
  jobId: string,
  applicant: ApplicantSummary,
  action: InterviewAction,
  interview = applicant.interview,
): Promise<void> {
  if (!interview) return;
  const isMoved = action === 'schedule' && BOOKABLE_STAGES.includes(applicant.stage);
  await enqueueWrite(interviewWrite, {
    jobId,
    action,
    applicantId: applicant.id,
    applicantName: applicant.name,
    previousStages: [applicant.stage],
    changes: {
      interview: { ...interview, ...ACTIONS[action].result },
      ...(isMoved && { stage: 'interview' as const }),
    },
  });
}
