import type { ApplicantSummary } from '@hirebell/contracts/applicants';
import { formatDate, formatTimeZoneName } from '@hirebell/contracts/dates';
import { hasOpenInvitation, isUpcomingBooking, type InterviewSummary } from '@hirebell/contracts/interview-summary';

import { formatNameList } from '@/lib/applicants/name-list';
import type { Tone } from '@/lib/theme/colors';
import { formatTime } from '@/lib/time-text';

export interface InterviewDescription {
  text: string;
  tone: Tone;
}

/** Formats "Today" or "Fri, Aug 13". */
export function formatInterviewDay(time: string, now: Date, timeZone: string): string {
  return formatDate(time, timeZone) === formatDate(now, timeZone)
    ? 'Today'
    : formatDate(time, timeZone, 'shortWeekday');
}

/** Formats "Fri, Aug 13 at 2:30 PM PDT". */
function formatInterviewTime(time: string, now: Date, timeZone: string): string {
  return `${formatInterviewDay(time, now, timeZone)} at ${formatTime(time, timeZone)} ${formatTimeZoneName(time, timeZone)}`;
}

export function describeInterview(
  interview: InterviewSummary | null,
  now: Date,
  timeZone: string,
): InterviewDescription {
  if (!interview) return { text: 'No interview time yet', tone: 'neutral' };
  const { status, startTime } = interview;
  if (status === 'no_show') return { text: 'No-show', tone: 'error' };
  if (status === 'canceled') return { text: 'Interview canceled', tone: 'neutral' };
  if (status === 'candidate_canceled') return { text: 'Canceled their interview', tone: 'warning' };
  if (!startTime)
    return { text: hasOpenInvitation(interview, now) ? 'Hasn’t booked yet' : 'Didn’t book a time', tone: 'warning' };
  return {
    text: formatInterviewTime(startTime, now, timeZone),
    tone: isUpcomingBooking(interview, now) ? 'success' : 'neutral',
  };
}

/** Outside the stage `interview`, a row shows only a booking that is still ahead. */
export function describeRowInterview({ stage, withdrawnAt, interview }: ApplicantSummary, now: Date, timeZone: string) {
  return (stage === 'interview' && !withdrawnAt) || isUpcomingBooking(interview, now)
    ? describeInterview(interview, now, timeZone)
    : undefined;
}

export function describeCancellation(applicants: ApplicantSummary[]): string {
  const unreachableNames = applicants.filter(({ email }) => !email).map(({ name }) => name);
  return [
    unreachableNames.length < applicants.length
      ? 'Canceling frees the time, and we’ll email them.'
      : 'Canceling frees the time.',
    ...(unreachableNames.length > 0
      ? [`There’s no email for ${formatNameList(unreachableNames)}, so tell them yourself.`]
      : []),
  ].join(' ');
}
