import type { ApplicantListQuery } from '@hirebell/contracts/applicants';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/http/http-error';
import { createIndexPath, type AccessPath, type ListFilter, type RowSource } from './list-filters';
import { SORT_ORDERS } from './sort-orders';
import { findTermSources } from './term-sources';

/** The cost of reading a table row, in index entries. */
const ROW_READ_COST = 5;
/** The cost of the queries of findTermSources(), in index entries. */
const TERM_PROBE_COST = 400;
/** Each further filter is assumed to match this much less than if it were independent: the rated are seldom unread. */
const CORRELATION_FACTOR = 1.5;

/**
 * Returns the sources that fill a page most cheaply, or none when nothing can match. The optimizer's statistics are
 * averages over all jobs, so it misjudges one large job; the counts read here are that job's own.
 */
export async function chooseRowSources(
  { database }: Context,
  companyId: string,
  jobId: string,
  { sort, limit }: ApplicantListQuery,
  filters: ListFilter[],
): Promise<RowSource[]> {
  const countColumns = filters.map(({ matchCount = sql`jobs.applicantCount` }, index) =>
    matchCount.as(`count${index}`),
  );
  const counts: Record<string, unknown> = await database
    .selectFrom('jobs')
    .select(['applicantCount', ...countColumns])
    .where('id', '=', jobId)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));

  const totalCount = Number(counts.applicantCount);
  const matchCounts = filters.map((_filter, index) => Math.min(Number(counts[`count${index}`]), totalCount));
  if (matchCounts.includes(0)) return [];

  const resultCount =
    matchCounts.reduce((count, matchCount) => (count * matchCount) / totalCount, totalCount) /
    CORRELATION_FACTOR ** (filters.length - 1);
  const pageFraction = Math.min(1, limit / resultCount);
  const hasRowCondition = filters.some(({ readsRows }) => readsRows);
  const estimateCost = ({ sorts, readsRows }: Omit<AccessPath, 'source'>, rowCount = totalCount) =>
    rowCount * (sorts.includes(sort) ? pageFraction : 1) * (readsRows || hasRowCondition ? ROW_READ_COST : 1);

  let bestPath = createIndexPath(SORT_ORDERS[sort].indexName, [sort]);
  let bestCost = estimateCost(bestPath);
  for (const [index, { accessPath }] of filters.entries()) {
    const cost = accessPath ? estimateCost(accessPath, matchCounts[index]) : Infinity;
    if (accessPath && cost < bestCost) [bestPath, bestCost] = [accessPath, cost];
  }

  const [rarestWord] = filters
    .flatMap(({ word }, index) => (word ? [{ word, matchCount: matchCounts[index] ?? totalCount }] : []))
    .sort((first, second) => first.matchCount - second.matchCount);
  const termCost = estimateCost({ sorts: ['newest', 'oldest'], readsRows: true }, rarestWord?.matchCount);
  if (!rarestWord || termCost + TERM_PROBE_COST >= bestCost) return [bestPath];
  return (await findTermSources(database, jobId, rarestWord.word)) ?? [bestPath];
}
