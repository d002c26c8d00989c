import type { JobResults } from '@hirebell/contracts/results';
import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { prepareQuery } from '../../platform/database/prepared-query';
import type { JobRow } from '../jobs';

const selectIntervalCounts = prepareQuery((database, { jobId }: { jobId: string }) =>
  database
    .selectFrom('applicant_counts')
    .select(['facetValue', 'applicantCount'])
    .where('jobId', '=', jobId)
    .where('facet', '=', 'interval')
    .where('applicantCount', '>', 0)
    .orderBy('facetValue'),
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

type IntervalCounts = Awaited<ReturnType<typeof selectIntervalCounts>>;

/** Halves the sorted `intervals` until each part lies within one date, because formatting a date is slow. */
function addIntervalCounts(countByDate: Map<string, number>, intervals: IntervalCounts, timeZone: string): void {
  const [firstDate, lastDate] = [intervals[0], intervals.at(-1)].map(
    (interval) => interval && getLocalDate(Number(interval.facetValue), timeZone),
  );
  if (!firstDate) return;
  if (firstDate === lastDate) {
    const previousCount = countByDate.get(firstDate) ?? 0;
    countByDate.set(
      firstDate,
      intervals.reduce((sum, { applicantCount }) => sum + applicantCount, previousCount),
    );
    return;
  }
  const middleIndex = Math.floor(intervals.length / 2);
  addIntervalCounts(countByDate, intervals.slice(0, middleIndex), timeZone);
  addIntervalCounts(countByDate, intervals.slice(middleIndex), timeZone);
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
  addIntervalCounts(countByDate, await selectIntervalCounts(database, { jobId: id }), timeZone);
  return Array.from(countByDate, ([date, applicantCount]) => ({ date, applicantCount }));
}
