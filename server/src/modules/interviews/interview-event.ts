import { formatDate, formatTimeZoneName } from '@hirebell/contracts/dates';
import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import { DEFAULT_LANGUAGE, languageSchema } from '@hirebell/contracts/i18n/language';
import { z } from 'zod';

import type { Context } from '../../platform/context';

/** Everything that an email or a calendar file says. A task stores it, because a cancellation can outlive the applicant. */
export const interviewEventSchema = z.object({
  interviewId: z.string(),
  applicantId: z.string(),
  applicantName: z.string(),
  language: languageSchema,
  jobTitle: z.string(),
  companyName: z.string(),
  timeZone: z.string(),
  startTime: z.coerce.date(),
  durationMinutes: z.number(),
  location: z.string(),
  sequence: z.number(),
});
export type InterviewEvent = z.output<typeof interviewEventSchema>;

/** Returns undefined unless the applicant's latest interview is booked. */
export function findBookedEvent({ database }: Context, applicantId: string) {
  return database
    .selectFrom('interviews')
    .innerJoin('applicants', 'applicants.id', 'applicantId')
    .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
    .innerJoin('companies', 'companies.id', 'interviews.companyId')
    .select([
      'interviews.id as interviewId',
      'interviews.companyId',
      'interviewerId',
      'applicantId',
      'applicants.name as applicantName',
      'applicants.email as applicantEmail',
      'applicants.language',
      'applicants.jobId',
      'applicants.withdrawnAt',
      'jobs.title as jobTitle',
      'companies.name as companyName',
      'companies.suspendedAt',
      'jobs.removalReason',
      'timeZone',
      'startTime',
      'durationMinutes',
      'interviews.location',
      'sequence',
    ])
    .$narrowType<{ startTime: Date }>()
    .where('interviews.status', '=', 'booked')
    .where('applicantId', '=', applicantId)
    .where('latestFlag', '=', 1)
    .executeTakeFirst();
}

export type BookedEvent = NonNullable<Awaited<ReturnType<typeof findBookedEvent>>>;

/** Formats "Friday, Aug 13 at 2:30 PM PDT". */
export function formatEventTime({ startTime, timeZone }: InterviewEvent, language = DEFAULT_LANGUAGE): string {
  return getCatalog(language).interviews.formatTime(
    formatDate(startTime, timeZone, 'weekday', language),
    `${formatDate(startTime, timeZone, 'time', language)} ${formatTimeZoneName(startTime, timeZone)}`,
  );
}
