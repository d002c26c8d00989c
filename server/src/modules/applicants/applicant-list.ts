import { parseSearchQuery } from '@hirebell/contracts/applicant-search';
import type { ApplicantListQuery, ApplicantSummary } from '@hirebell/contracts/applicants';
import type { Page } from '@hirebell/contracts/common';
import { expressionBuilder, sql } from 'kysely';

import type { Context } from '../../platform/context';
import { createContainsPattern } from '../../platform/database/columns';
import type { DatabaseSchema } from '../../platform/database/schema';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getJobRow } from '../jobs';
import { mapApplicantSummary, selectApplicantSummaries } from './applicant-rows';
import { createKeysetCondition, getSortExpression, SORT_ORDERS, UNBOOKED_TIME } from './sort-orders';

const RATING_SCORE_SCALE = 1_000_000;
/** The first letter of a name would otherwise find each cover letter with "a" or "I". */
const INITIAL = /^[a-z]$/i;

/** The contact details hold every term, or the application's words do. That takes two scans for any number of terms. */
function createSearchCondition(jobId: string, search: string) {
  const eb = expressionBuilder<DatabaseSchema, 'applicants'>();
  const createMatch = (column: string, fragment: string) =>
    eb(sql.ref(column), 'like', createContainsPattern(fragment));
  const terms = parseSearchQuery(search);
  const contactMatch = eb.and(
    terms.map(({ fragments }) => eb.or(fragments.map((fragment) => createMatch('searchText', fragment)))),
  );
  const wordFragments = terms.flatMap(({ wordFragment }) => wordFragment ?? []);
  if (wordFragments.length < terms.length || INITIAL.test(search)) return contactMatch;

  const wordMatches = wordFragments.map((fragment) =>
    createMatch('formWords', fragment).or(createMatch('resumeWords', fragment)),
  );
  const matchingIds = eb
    .selectFrom('applicant_words as words')
    .select('words.applicantId')
    .where('words.jobId', '=', jobId)
    .where(eb.and(wordMatches));
  return eb.or([contactMatch, eb('applicants.id', 'in', matchingIds)]);
}

export async function listApplicants(
  context: Context,
  member: MemberActor,
  jobId: string,
  {
    sort,
    cursor,
    limit,
    stage,
    sourceBoardId,
    minRating,
    hasCoverLetter,
    meetsRequirements,
    unread,
    search,
  }: ApplicantListQuery,
): Promise<Page<ApplicantSummary>> {
  const { columns, direction, keySchema } = SORT_ORDERS[sort];

  let query = selectApplicantSummaries(context, member).where('applicants.jobId', '=', jobId);
  if (stage) query = query.where('stage', '=', stage);
  if (sourceBoardId) query = query.where('sourceBoardId', '=', sourceBoardId);
  if (minRating) query = query.where('ratingScore', '>=', Math.round(minRating * RATING_SCORE_SCALE));
  if (hasCoverLetter !== undefined) query = query.where('hasCoverLetter', '=', hasCoverLetter ? 1 : 0);
  if (meetsRequirements !== undefined) query = query.where('meetsRequirements', '=', meetsRequirements ? 1 : 0);
  if (unread !== undefined) query = query.where('mark.userId', unread ? 'is not' : 'is', null);
  if (search) query = query.where(createSearchCondition(jobId, search));
  if (cursor) query = query.where(createKeysetCondition(sort, decodeCursor(cursor, keySchema)));
  // No index serves an expression, so a search scans the rows and sorts its matches. By byDate it is 1.7 times slower.
  const sortValues = columns.map(getSortExpression).map((value) => (search ? sql`COALESCE(${value})` : value));
  const sortQuery = (unsortedQuery: typeof query) =>
    sortValues.reduce((sortedQuery, value) => sortedQuery.orderBy(value, direction), unsortedQuery);
  query = sortQuery(query).limit(limit + 1);
  if (sort === 'interview') {
    // A sort by a joined column copies every match to a temporary table, which is several times faster for ids alone.
    const page = query.clearSelect().select('applicants.id').as('page');
    query = sortQuery(
      selectApplicantSummaries(context, member).where('applicants.id', 'in', (eb) =>
        eb.selectFrom(page).select('page.id'),
      ),
    );
  }

  const rows = await query.execute();
  if (rows.length === 0) await getJobRow(context, member.companyId, jobId);
  return createPage(
    rows,
    limit,
    (row) => columns.map((column) => (column === 'interviewTime' ? (row.startTime ?? UNBOOKED_TIME) : row[column])),
    (row) => mapApplicantSummary(context, row),
  );
}
