import { parseSearchQuery } from '@hirebell/contracts/applicant-search';
import type { ApplicantListQuery, ApplicantSummary } from '@hirebell/contracts/applicants';
import type { Page } from '@hirebell/contracts/common';
import { expressionBuilder } from 'kysely';

import type { Context } from '../../platform/context';
import { createContainsPattern } from '../../platform/database/columns';
import type { DatabaseSchema } from '../../platform/database/schema';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getJobRow } from '../jobs';
import { mapApplicantSummary, selectApplicantSummaries } from './applicant-rows';
import { createKeysetCondition, SORT_ORDERS } from './sort-orders';

const RATING_SCORE_SCALE = 1_000_000;

function createSearchCondition(search: string) {
  const eb = expressionBuilder<DatabaseSchema, 'applicants'>();
  const containsFragment = (fragment: string) => eb('searchText', 'like', createContainsPattern(fragment));
  return eb.and(parseSearchQuery(search).map((fragments) => eb.or(fragments.map(containsFragment))));
}

export async function listApplicants(
  context: Context,
  member: MemberActor,
  jobId: string,
  { sort, cursor, limit, stage, sourceBoardId, minRating, hasCoverLetter, unread, search }: ApplicantListQuery,
): Promise<Page<ApplicantSummary>> {
  const { columns, direction, keySchema } = SORT_ORDERS[sort];

  let query = selectApplicantSummaries(context, member).where('applicants.jobId', '=', jobId);
  if (stage) query = query.where('stage', '=', stage);
  if (sourceBoardId) query = query.where('sourceBoardId', '=', sourceBoardId);
  if (minRating) query = query.where('ratingScore', '>=', Math.round(minRating * RATING_SCORE_SCALE));
  if (hasCoverLetter !== undefined) query = query.where('hasCoverLetter', '=', hasCoverLetter ? 1 : 0);
  if (unread !== undefined) query = query.where('mark.userId', unread ? 'is not' : 'is', null);
  if (search) query = query.where(createSearchCondition(search));
  if (cursor) query = query.where(createKeysetCondition(sort, decodeCursor(cursor, keySchema)));
  for (const column of columns) query = query.orderBy(`applicants.${column}`, direction);

  const rows = await query.limit(limit + 1).execute();
  if (rows.length === 0) await getJobRow(context, member.companyId, jobId);
  return createPage(
    rows,
    limit,
    (row) => columns.map((column) => row[column]),
    (row) => mapApplicantSummary(context, row),
  );
}
