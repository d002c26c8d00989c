import type { ApplicantCriteria, ApplicantSort } from '@hirebell/contracts/applicants';
import { sql, type RawBuilder } from 'kysely';

import { splitSearchWords } from './search-terms';

type SqlFragment = RawBuilder<unknown>;

export interface RowSource {
  /** A FROM clause that includes the table `applicants`. */
  source: SqlFragment;
  /** Columns of `source` that equal the applicant's sort columns, and whose index yields the order. */
  sortColumns?: Record<string, string>;
}

/** A way to read the applicants of a job. */
export interface AccessPath extends RowSource {
  /** The sorts for which it yields rows in order, so that a scan stops at the end of the page. */
  sorts: ApplicantSort[];
  /** Whether it reads a table row for each applicant, rather than only an index entry. */
  readsRows: boolean;
}

export interface ListFilter {
  condition: SqlFragment;
  /** An expression over `jobs` for the number of applicants that satisfy `condition`. It is 0 only when none does. */
  matchCount?: SqlFragment;
  /** Reads only the applicants that satisfy `condition`. */
  accessPath?: AccessPath;
  /** Whether `condition` reads the table row of every applicant that a scan visits. */
  readsRows?: boolean;
  /** The search word that `matchCount` counts. */
  word?: string;
}

const RATING_SCORE_SCALE = 1_000_000;
const MAX_PROBED_ROWS = 200;
const MAX_PROBED_WORDS = 4;

export function createIndexPath(indexName: string, sorts: ApplicantSort[]): AccessPath {
  return { source: sql.raw(`applicants FORCE INDEX (${indexName})`), sorts, readsRows: false };
}

export function createIdListSource(idQuery: SqlFragment): SqlFragment {
  return sql`(${idQuery}) AS matches STRAIGHT_JOIN applicants FORCE INDEX (PRIMARY) ON id = applicantId`;
}

function createIdListPath(idQuery: SqlFragment): AccessPath {
  return { source: createIdListSource(idQuery), sorts: [], readsRows: true };
}

/**
 * Estimates a count at a cost that is independent of the job's size. A rare condition is counted in its index.
 * A frequent one is extrapolated from the first rows by primary key, a uniform sample because ids are random.
 */
function createCountEstimate(jobId: string, condition: SqlFragment, indexRange: SqlFragment): SqlFragment {
  return sql`GREATEST(
    (SELECT COUNT(*) FROM (SELECT 1 FROM ${indexRange} LIMIT ${MAX_PROBED_ROWS}) AS probe),
    jobs.applicantCount * (SELECT AVG(isMatch) FROM (
      SELECT ${condition} AS isMatch FROM applicants FORCE INDEX (PRIMARY) WHERE jobId = ${jobId} LIMIT ${MAX_PROBED_ROWS}
    ) AS sampledRows))`;
}

function createFacetFilter(jobId: string, facet: 'stage' | 'source', value: string): ListFilter {
  return {
    condition: facet === 'stage' ? sql`stage = ${value}` : sql`sourceBoardId = ${value}`,
    matchCount: sql`(SELECT applicantCount FROM applicant_counts
      WHERE jobId = ${jobId} AND facet = ${facet} AND facetValue = ${value})`,
    accessPath: createIndexPath(facet === 'stage' ? 'byStage' : 'bySource', ['newest', 'oldest']),
  };
}

function createRatingFilter(jobId: string, minRating: number): ListFilter {
  const condition = sql`ratingScore >= ${Math.round(minRating * RATING_SCORE_SCALE)}`;
  const accessPath = createIndexPath('byRating', ['rating']);
  const indexRange = sql`${accessPath.source} WHERE jobId = ${jobId} AND ${condition}`;
  return { condition, matchCount: createCountEstimate(jobId, condition, indexRange), accessPath };
}

function createUnreadFilter(jobId: string, userId: string, isUnread: boolean): ListFilter {
  const marks = sql`unread_applicants WHERE userId = ${userId} AND jobId = ${jobId}`;
  // A scalar subquery, because the optimizer turns EXISTS into a join and chooses its own order.
  const mark = sql`(SELECT 1 FROM ${marks} AND applicantId = applicants.id)`;
  const unreadCount = sql`(SELECT unreadCount FROM unread_applicant_counts WHERE userId = ${userId} AND jobId = ${jobId})`;
  return isUnread
    ? {
        condition: sql`${mark} IS NOT NULL`,
        matchCount: unreadCount,
        accessPath: createIdListPath(sql`SELECT applicantId FROM ${marks}`),
      }
    : { condition: sql`${mark} IS NULL`, matchCount: sql`jobs.applicantCount - COALESCE(${unreadCount}, 0)` };
}

function createWordFilter(jobId: string, word: string, readsRows: boolean, isProbed: boolean): ListFilter {
  // searchText is in no index. Behind other filters, a subquery reads the row only for the entries that pass them.
  const searchText = readsRows
    ? sql`searchText`
    : sql`(SELECT searchText FROM applicants AS searched FORCE INDEX (PRIMARY) WHERE jobId = ${jobId} AND id = applicants.id)`;
  // A word has only letters and digits, so it contains no LIKE wildcard.
  const pattern = `% ${word}%`;
  const condition = sql`${searchText} LIKE ${pattern}`;
  if (!isProbed) return { condition, readsRows };
  const terms = sql`applicant_search_terms WHERE jobId = ${jobId} AND term LIKE ${`${word}%`}`;
  return {
    condition,
    readsRows,
    word,
    matchCount: createCountEstimate(jobId, sql`searchText LIKE ${pattern}`, terms),
    accessPath: createIdListPath(sql`SELECT DISTINCT applicantId FROM ${terms}`),
  };
}

export function createListFilters(jobId: string, userId: string, criteria: ApplicantCriteria): ListFilter[] {
  const { stage, sourceBoardId, minRating, hasCoverLetter, unread, search } = criteria;
  const filters: ListFilter[] = [];
  if (stage) filters.push(createFacetFilter(jobId, 'stage', stage));
  if (sourceBoardId) filters.push(createFacetFilter(jobId, 'source', sourceBoardId));
  if (minRating) filters.push(createRatingFilter(jobId, minRating));
  if (hasCoverLetter !== undefined) filters.push({ condition: sql`hasCoverLetter = ${hasCoverLetter}` });
  if (unread !== undefined) filters.push(createUnreadFilter(jobId, userId, unread));
  if (search) {
    const readsRows = filters.length < 2;
    const words = [...new Set(splitSearchWords(search))];
    if (words.length === 0) filters.push({ condition: sql`FALSE` });
    filters.push(...words.map((word, index) => createWordFilter(jobId, word, readsRows, index < MAX_PROBED_WORDS)));
  }
  return filters;
}
