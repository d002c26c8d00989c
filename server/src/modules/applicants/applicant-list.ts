import type { ApplicantListQuery, ApplicantSummary } from '@hirebell/contracts/applicants';
import type { Page } from '@hirebell/contracts/common';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getJobRow } from '../jobs';
import { mapApplicantSummary, type ApplicantSummaryRow } from './applicant-rows';
import { createIndexPath, createListFilters } from './list-filters';
import { chooseRowSources } from './row-sources';
import { createKeysetCondition, createOrderClause, SORT_ORDERS } from './sort-orders';

type ListRow = ApplicantSummaryRow & { ratingScore: number };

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
