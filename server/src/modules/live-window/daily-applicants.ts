import type { JobResults } from '@hirebell/contracts/results';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { prepareQuery } from '../../database/prepared-query';
import type { JobRow } from '../jobs/job-rows';

/** Every time zone's midnight falls on a multiple of this, so MySQL needs no time zone tables. */
const BUCKET_SECONDS = 900;

const selectApplicantBuckets = prepareQuery((database, { jobId }: { jobId: string }) =>
  database
    .selectFrom('applicants')
    .select(({ fn }) => [
      sql<number>`TIMESTAMPDIFF(SECOND, '1970-01-01', appliedAt) DIV ${BUCKET_SECONDS}`.as('bucketIndex'),
      fn.countAll<number>().as('applicantCount'),
    ])
    .where('jobId', '=', jobId)
    .groupBy('bucketIndex')
    .orderBy('bucketIndex'),
);

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Returns the calendar date in `timeZone` as YYYY-MM-DD. */
function getLocalDate(timeMs: number, timeZone: string): string {
  const dateFormat =
    dateFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormats.set(timeZone, dateFormat);
  const [month, day, year] = dateFormat.format(timeMs).split('/');
  return `${year}-${month}-${day}`;
}

export type JobDates = Pick<JobRow, 'id' | 'postedAt' | 'expiresAt' | 'closedAt'>;

export async function countDailyApplicants(
  { database, clock }: Context,
  { id, postedAt, expiresAt, closedAt }: JobDates,
  timeZone: string,
): Promise<JobResults['dailyApplicants']> {
  if (!postedAt || !expiresAt) return [];
  const endMs = Math.min((closedAt ?? expiresAt).getTime(), clock.now().getTime());
  const firstDayMs = Date.parse(getLocalDate(postedAt.getTime(), timeZone));
  const lastDayMs = Date.parse(getLocalDate(endMs, timeZone));

  const countByDate = new Map<string, number>();
  for (let dayMs = firstDayMs; dayMs <= lastDayMs; dayMs += millisecondsInDay)
    countByDate.set(new Date(dayMs).toISOString().slice(0, 10), 0);
  for (const { bucketIndex, applicantCount } of await selectApplicantBuckets(database, { jobId: id })) {
    const date = getLocalDate(bucketIndex * BUCKET_SECONDS * 1000, timeZone);
    countByDate.set(date, (countByDate.get(date) ?? 0) + applicantCount);
  }
  return Array.from(countByDate, ([date, applicantCount]) => ({ date, applicantCount }));
}
