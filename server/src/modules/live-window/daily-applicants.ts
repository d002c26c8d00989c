import type { JobResults } from '@hirebell/contracts/results';
import { millisecondsInDay, secondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { JobRow } from '../jobs';

/** Every time zone's midnight falls on a multiple of this. CONVERT_TZ() needs tables that many servers lack. */
const INTERVAL_SECONDS = 15 * secondsInMinute;

/** Returns a function that gives the calendar date in `timeZone` as YYYY-MM-DD. */
function createLocalDateFormatter(timeZone: string): (time: Date | number) => string {
  const dateFormat = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  return (time) => {
    const [month, day, year] = dateFormat.format(time).split('/');
    return `${year}-${month}-${day}`;
  };
}

export async function countDailyApplicants(
  { database, clock }: Context,
  { id, postedAt, expiresAt, closedAt }: JobRow,
  timeZone: string,
): Promise<JobResults['dailyApplicants']> {
  if (!postedAt || !expiresAt) return [];
  const intervals = await database
    .selectFrom('applicants')
    .select(({ fn }) => [fn.min('appliedAt').as('firstAppliedAt'), fn.countAll<number>().as('applicantCount')])
    .where('jobId', '=', id)
    .groupBy(sql`TO_SECONDS(appliedAt) DIV ${INTERVAL_SECONDS}`)
    .orderBy('firstAppliedAt')
    .execute();

  const formatLocalDate = createLocalDateFormatter(timeZone);
  const endMs = Math.min((closedAt ?? expiresAt).getTime(), clock.now().getTime());
  const lastAppliedMs = intervals.at(-1)?.firstAppliedAt.getTime() ?? endMs;
  const lastDayMs = Date.parse(formatLocalDate(Math.max(endMs, lastAppliedMs)));
  const countByDate = new Map<string, number>();
  for (let dayMs = Date.parse(formatLocalDate(postedAt)); dayMs <= lastDayMs; dayMs += millisecondsInDay)
    countByDate.set(new Date(dayMs).toISOString().slice(0, 10), 0);
  for (const { firstAppliedAt, applicantCount } of intervals) {
    const date = formatLocalDate(firstAppliedAt);
    countByDate.set(date, (countByDate.get(date) ?? 0) + applicantCount);
  }
  return Array.from(countByDate, ([date, applicantCount]) => ({ date, applicantCount }));
}
