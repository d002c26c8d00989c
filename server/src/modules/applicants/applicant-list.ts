import type { ApplicantListQuery, ApplicantSort, ApplicantSummary } from '@hirebell/contracts/applicants';
import { idSchema, type Page } from '@hirebell/contracts/common';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context';
import { getJobRow } from '../../database/tenant-rows';
import { createNotFoundError } from '../../http/http-error';
import { createPage, decodeCursor } from '../../http/pagination';
import type { MemberActor } from '../../http/sessions';
import { mapApplicantSummary, type ApplicantSummaryRow } from './applicant-rows';
import { createIndexPath, createListFilters, type AccessPath, type ListFilter, type RowSource } from './list-filters';
import { findTermSources } from './term-ranges';

type ListRow = ApplicantSummaryRow & { ratingScore: number };

/** The cost of reading a table row, in index entries. */
const ROW_READ_COST = 5;
/** The cost of the queries of findTermSources(), in index entries. */
const TERM_PROBE_COST = 400;
/** Each further filter is assumed to match this much less than if it were independent: the rated are seldom unread. */
const CORRELATION_FACTOR = 1.5;

const SORT_VALUE_SCHEMAS = {
  appliedAt: z.iso.datetime().pipe(z.coerce.date()),
  ratingScore: z.int(),
  name: z.string(),
  id: idSchema,
};
type SortColumn = keyof typeof SORT_VALUE_SCHEMAS;

function defineSortOrder(indexName: string, direction: 'ASC' | 'DESC', columns: [SortColumn, ...SortColumn[]]) {
  const [firstColumn, ...otherColumns] = columns;
  return {
    indexName,
    columns,
    direction,
    afterOperator: sql.raw(direction === 'ASC' ? '>' : '<'),
    keySchema: z.tuple([SORT_VALUE_SCHEMAS[firstColumn], ...otherColumns.map((column) => SORT_VALUE_SCHEMAS[column])]),
  };
}

const SORT_ORDERS: Record<ApplicantSort, ReturnType<typeof defineSortOrder>> = {
  newest: defineSortOrder('byDate', 'DESC', ['appliedAt', 'id']),
  oldest: defineSortOrder('byDate', 'ASC', ['appliedAt', 'id']),
  rating: defineSortOrder('byRating', 'DESC', ['ratingScore', 'appliedAt', 'id']),
  name: defineSortOrder('byName', 'ASC', ['name', 'id']),
};

function listSortReferences(sort: ApplicantSort, sortColumns: RowSource['sortColumns']): string[] {
  return SORT_ORDERS[sort].columns.map((column) => sortColumns?.[column] ?? `applicants.${column}`);
}

function createOrderClause(sort: ApplicantSort, sortColumns?: RowSource['sortColumns']) {
  const { direction } = SORT_ORDERS[sort];
  return sql.raw(`ORDER BY ${listSortReferences(sort, sortColumns).join(` ${direction}, `)} ${direction}`);
}

/** Returns `a > ? OR (a = ? AND …)`. Neither engine turns the equivalent tuple comparison into an index range. */
export function createKeysetCondition(
  sort: ApplicantSort,
  sortKey: unknown[] | undefined,
  sortColumns?: RowSource['sortColumns'],
  index = 0,
): RawBuilder<SqlBool> {
  if (!sortKey) return sql`TRUE`;
  const column = sql.raw(`${listSortReferences(sort, sortColumns)[index]}`);
  const isAfter = sql<SqlBool>`${column} ${SORT_ORDERS[sort].afterOperator} ${sortKey[index]}`;
  if (index === sortKey.length - 1) return isAfter;
  const isTieAfter = createKeysetCondition(sort, sortKey, sortColumns, index + 1);
  return sql`(${isAfter} OR (${column} = ${sortKey[index]} AND ${isTieAfter}))`;
}

/**
 * Returns the sources that fill a page most cheaply, or none when nothing can match. The optimizer's statistics are
 * averages over all jobs, so it misjudges one large job; the counts read here are that job's own.
 */
async function chooseRowSources(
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

export async function listApplicants(
  context: Context,
  { companyId, userId }: MemberActor,
  jobId: string,
  query: ApplicantListQuery,
): Promise<Page<ApplicantSummary>> {
  const { sort, cursor, limit } = query;
  const { indexName, columns, keySchema } = SORT_ORDERS[sort];
  const sortKey = cursor ? decodeCursor(cursor, keySchema) : undefined;
  const filters = createListFilters(jobId, userId, query);

  let { source } = createIndexPath(indexName, [sort]);
  if (filters.length > 0) {
    const rowSources = await chooseRowSources(context, companyId, jobId, query, filters);
    if (rowSources.length === 0) return { items: [], nextCursor: null };
    const conditions = filters.map((filter) => filter.condition);
    // Selects the page's ids first, so that only their table rows are read.
    const idQueries = rowSources.map(
      ({ source: rowSource, sortColumns }) => sql`(
        SELECT id AS pageId FROM ${rowSource}
        WHERE applicants.jobId = ${jobId} AND ${createKeysetCondition(sort, sortKey, sortColumns)}
          AND ${sql.join(conditions, sql` AND `)}
        ${createOrderClause(sort, sortColumns)} LIMIT ${limit + 1})`,
    );
    source = sql`(${sql.join(idQueries, sql` UNION `)}) AS page STRAIGHT_JOIN applicants FORCE INDEX (PRIMARY) ON id = pageId`;
  }

  const { rows } = await sql<ListRow>`
    SELECT id, name, email, sourceBoardId, stage, ratingSum, ratingCount, ratingScore, hasCoverLetter, appliedAt,
      IF(ratingCount = 0, NULL, (SELECT stars FROM ratings WHERE applicantId = id AND userId = ${userId})) AS myRating,
      mark.userId IS NOT NULL AS unread
    FROM ${source}
    LEFT JOIN unread_applicants AS mark ON mark.userId = ${userId} AND mark.jobId = ${jobId} AND mark.applicantId = id
    WHERE applicants.jobId = ${jobId} AND ${createKeysetCondition(sort, sortKey)}
      AND (SELECT companyId FROM jobs WHERE jobs.id = ${jobId}) = ${companyId}
    ${createOrderClause(sort)} LIMIT ${limit + 1}`.execute(context.database);
  if (rows.length === 0) await getJobRow(context, companyId, jobId);

  return createPage(
    rows,
    limit,
    (row) => columns.map((column) => row[column]),
    (row) => mapApplicantSummary(context, row),
  );
}
