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
import { createIndexPath, createListFilters, type AccessPath, type ListFilter } from './list-filters';

type ListRow = ApplicantSummaryRow & { ratingScore: number };

/** The cost of reading a table row, in index entries. */
const ROW_READ_COST = 5;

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
    orderBy: sql.raw(columns.map((column) => `applicants.${column} ${direction}`).join(', ')),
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

/** Returns `a > ? OR (a = ? AND …)`. Neither engine turns the equivalent tuple comparison into an index range. */
export function createKeysetCondition(sort: ApplicantSort, sortKey: unknown[], index = 0): RawBuilder<SqlBool> {
  const { columns, afterOperator } = SORT_ORDERS[sort];
  const column = sql.raw(`applicants.${columns[index]}`);
  const isAfter = sql<SqlBool>`${column} ${afterOperator} ${sortKey[index]}`;
  if (index === columns.length - 1) return isAfter;
  return sql`(${isAfter} OR (${column} = ${sortKey[index]} AND ${createKeysetCondition(sort, sortKey, index + 1)}))`;
}

/**
 * Returns the cheapest way to fill a page, or undefined when nothing can match. The optimizer's statistics are
 * averages over all jobs, so it misjudges one large job; the counts read here are that job's own.
 */
async function chooseAccessPath(
  { database }: Context,
  companyId: string,
  jobId: string,
  { sort, limit, search }: ApplicantListQuery,
  filters: ListFilter[],
): Promise<AccessPath | undefined> {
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
  if (matchCounts.includes(0)) return undefined;

  // Assumes that the filters are independent.
  const resultCount = matchCounts.reduce((count, matchCount) => (count * matchCount) / totalCount, totalCount);
  const estimateCost = ({ sorts, readsRows }: AccessPath, rowCount = totalCount) =>
    rowCount *
    (sorts.includes(sort) ? Math.min(1, limit / resultCount) : 1) *
    (readsRows || search ? ROW_READ_COST : 1);

  let bestPath = createIndexPath(SORT_ORDERS[sort].indexName, [sort]);
  let bestCost = estimateCost(bestPath);
  for (const [index, { accessPath }] of filters.entries()) {
    const cost = accessPath ? estimateCost(accessPath, matchCounts[index]) : Infinity;
    if (accessPath && cost < bestCost) [bestPath, bestCost] = [accessPath, cost];
  }
  return bestPath;
}

export async function listApplicants(
  context: Context,
  { companyId, userId }: MemberActor,
  jobId: string,
  query: ApplicantListQuery,
): Promise<Page<ApplicantSummary>> {
  const { sort, cursor, limit } = query;
  const { indexName, columns, orderBy, keySchema } = SORT_ORDERS[sort];
  const isAfterCursor = cursor ? createKeysetCondition(sort, decodeCursor(cursor, keySchema)) : sql`TRUE`;
  const filters = createListFilters(jobId, userId, query);

  let { source } = createIndexPath(indexName, [sort]);
  if (filters.length > 0) {
    const accessPath = await chooseAccessPath(context, companyId, jobId, query, filters);
    if (!accessPath) return { items: [], nextCursor: null };
    const conditions = [isAfterCursor, ...filters.map((filter) => filter.condition)];
    // Selects the page's ids first, so that only their table rows are read.
    source = sql`(
      SELECT id AS pageId FROM ${accessPath.source}
      WHERE applicants.jobId = ${jobId} AND ${sql.join(conditions, sql` AND `)} ORDER BY ${orderBy} LIMIT ${limit + 1}
    ) AS page STRAIGHT_JOIN applicants FORCE INDEX (PRIMARY) ON id = pageId`;
  }

  const { rows } = await sql<ListRow>`
    SELECT id, name, email, sourceBoardId, stage, ratingSum, ratingCount, ratingScore, hasCoverLetter, appliedAt,
      IF(ratingCount = 0, NULL, (SELECT stars FROM ratings WHERE applicantId = id AND userId = ${userId})) AS myRating,
      mark.userId IS NOT NULL AS unread
    FROM ${source}
    LEFT JOIN unread_applicants AS mark ON mark.userId = ${userId} AND mark.jobId = ${jobId} AND mark.applicantId = id
    WHERE applicants.jobId = ${jobId} AND ${isAfterCursor}
      AND (SELECT companyId FROM jobs WHERE jobs.id = ${jobId}) = ${companyId}
    ORDER BY ${orderBy} LIMIT ${limit + 1}`.execute(context.database);
  if (rows.length === 0) await getJobRow(context, companyId, jobId);

  return createPage(
    rows,
    limit,
    (row) => columns.map((column) => row[column]),
    (row) => mapApplicantSummary(context, row),
  );
}
