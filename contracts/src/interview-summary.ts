import { z } from 'zod';

import { timestampSchema } from './common';

/** After `candidate_canceled` the offered times stay open. `canceled` is the team's, and withdraws them. */
const interviewStatusSchema = z.enum(['invited', 'booked', 'candidate_canceled', 'canceled', 'no_show']);
export type InterviewStatus = z.output<typeof interviewStatusSchema>;

/** An applicant's latest interview. */
export const interviewSummarySchema = z.object({
  status: interviewStatusSchema,
  /** Null unless the status is `booked` or `no_show`. */
  startTime: timestampSchema.nullable(),
  durationMinutes: z.number(),
  location: z.string(),
  /** The latest of the times that the candidate was offered. */
  lastOfferedTime: timestampSchema.nullable(),
});
export type InterviewSummary = z.output<typeof interviewSummarySchema>;

type InterviewTiming = { status: InterviewStatus; startTime: Date | string | null } | null | undefined;

export function hasInterviewStarted(interview: InterviewTiming, now: Date): boolean {
  return Boolean(interview?.startTime && new Date(interview.startTime) <= now);
}

export function isUpcomingBooking(interview: InterviewTiming, now: Date): boolean {
  return interview?.status === 'booked' && !hasInterviewStarted(interview, now);
}

/** Whether the candidate has no booking, and one of the offered times is still ahead. */
export function hasOpenInvitation(interview: InterviewSummary | null, now: Date): boolean {
  return Boolean(interview?.lastOfferedTime && !interview.startTime && new Date(interview.lastOfferedTime) > now);
}
