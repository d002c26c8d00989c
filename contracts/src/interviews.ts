import { z } from 'zod';

import { bulkChangeStageSchema, type Stage } from './applicants';
import { createPageSchema, idSchema, timestampSchema } from './common';
import { createTextSchema } from './text';

export const MAX_OFFERED_TIMES = 200;
const MIN_DURATION_MINUTES = 5;
const MAX_DURATION_MINUTES = 480;
/** Leaves room for the link of a video call. */
const MAX_LOCATION_LENGTH = 500;

export const BOOKABLE_STAGES: Stage[] = ['new', 'reviewing', 'interview'];

export function canBookInterview(applicant: { stage: Stage; withdrawnAt: Date | string | null }): boolean {
  return BOOKABLE_STAGES.includes(applicant.stage) && !applicant.withdrawnAt;
}

export const startTimeSchema = z.iso.datetime({ offset: true, error: 'Choose a time.' });

const interviewDetailsSchema = z.object({
  durationMinutes: z.int().min(MIN_DURATION_MINUTES).max(MAX_DURATION_MINUTES),
  /** The job's location when it is empty or omitted. */
  location: createTextSchema({ maxLength: MAX_LOCATION_LENGTH }).optional(),
});

export const interviewInvitationSchema = interviewDetailsSchema.extend({
  ...bulkChangeStageSchema.pick({ applicantIds: true, fromStages: true }).shape,
  id: idSchema,
  startTimes: z
    .array(startTimeSchema)
    .min(1, 'Offer at least one time.')
    .max(MAX_OFFERED_TIMES, `Offer at most ${MAX_OFFERED_TIMES} times.`),
});
export type InterviewInvitationRequest = z.output<typeof interviewInvitationSchema>;

const invitationSkipReasonSchema = z.enum([
  'already_booked',
  'offered_or_hired',
  'stage_changed',
  'withdrawn',
  'not_found',
]);
export type InvitationSkipReason = z.output<typeof invitationSkipReasonSchema>;

export const invitationResultSchema = z.object({
  id: z.string(),
  skippedApplicants: z.array(z.object({ applicantId: z.string(), reason: invitationSkipReasonSchema })),
});
export type InvitationResult = z.output<typeof invitationResultSchema>;

export const scheduleInterviewSchema = interviewDetailsSchema.extend({ startTime: startTimeSchema });
export type ScheduleInterviewRequest = z.output<typeof scheduleInterviewSchema>;

export const cancelInterviewQuerySchema = z.object({ notifyCandidate: z.stringbool().default(true) });

export const bookedInterviewSchema = z.object({
  id: z.string(),
  applicantId: z.string(),
  applicantName: z.string(),
  jobId: z.string(),
  jobTitle: z.string(),
  startTime: timestampSchema,
  endTime: timestampSchema,
  durationMinutes: z.number(),
  location: z.string(),
});
export type BookedInterview = z.output<typeof bookedInterviewSchema>;

export const bookedInterviewPageSchema = createPageSchema(bookedInterviewSchema);
