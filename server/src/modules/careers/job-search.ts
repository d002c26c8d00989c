import { idSchema, type Page } from '@hirebell/contracts/common';
import { employmentTypeSchema } from '@hirebell/contracts/jobs';
import { LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';
import { removeTrailingCountry } from '@hirebell/contracts/location';
import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import { extractTerms } from '../job-search';
import { createJobCard, type JobCard, type JobCardRow } from './job-cards';

const PAGE_SIZE = 20;
const MAX_SEARCH_TEXT_LENGTH = 100;
const MAX_TERM_COUNT = 12;
/** Words that people type around a search, as in "cook jobs near me". */
const STOP_WORDS = new Set(extractTerms('a an and at for hiring in jobs me near of or the'));

const searchTextSchema = z
  .string()
  .overwrite((text) => truncateText(normalizeSingleLineText(text), MAX_SEARCH_TEXT_LENGTH))
  .default('')
  .catch('');

/** An invalid filter is ignored, so that an edited or outdated link still lists jobs. */
export const jobSearchSchema = z.object({
  q: searchTextSchema,
  location: searchTextSchema,
  type: employmentTypeSchema.optional().catch(undefined),
  remote: z.stringbool().optional().catch(undefined),
  cursor: z.string().max(200).optional(),
});
export type JobSearch = z.output<typeof jobSearchSchema>;

const sortKeySchema = z.tuple([z.coerce.date(), idSchema]);

/** The longest term comes first, because it is likely the rarest and the query scans its rows. */
function parseSearchTerms(keywords: string, location: string) {
  const keywordTerms = extractTerms(keywords).filter((term) => !STOP_WORDS.has(term));
  return [
    ...keywordTerms.map((term) => ({ field: 'keyword', term })),
    ...extractTerms(removeTrailingCountry(location)).map((term) => ({ field: 'location', term })),
  ]
    .sort((left, right) => right.term.length - left.term.length)
    .slice(0, MAX_TERM_COUNT);
}

/** Chooses the index that holds the matching jobs in date order, so that a page stops after its last row. */
function createIndexScan(terms: ReturnType<typeof parseSearchTerms>, companyId: string | undefined, now: Date) {
  const [firstTerm, ...otherTerms] = terms;
  if (firstTerm) {
    const termJoins = otherTerms.map(({ field, term }, index) => {
      const alias = sql.id(`term${index}`);
      return sql`STRAIGHT_JOIN job_search_terms ${alias} ON ${alias}.field = ${field} AND ${alias}.term = ${term}
        AND ${alias}.expiresAt = firstTerm.expiresAt AND ${alias}.jobId = firstTerm.jobId`;
    });
    return {
      tables: sql`job_search_terms firstTerm ${sql.join(termJoins, sql` `)}
        STRAIGHT_JOIN jobs FORCE INDEX (PRIMARY) ON jobs.id = firstTerm.jobId`,
      range: sql`firstTerm.field = ${firstTerm.field} AND firstTerm.term = ${firstTerm.term} AND firstTerm.expiresAt > ${now}`,
      timeColumn: sql.ref('firstTerm.expiresAt'),
      idColumn: sql.ref('firstTerm.jobId'),
    };
  }
  if (companyId) {
    const earliestLiveTime = new Date(now.getTime() - LIVE_WINDOW_DAYS * millisecondsInDay);
    return {
      tables: sql`jobs FORCE INDEX (byCompany)`,
      range: sql`jobs.companyId = ${companyId} AND jobs.listedAt > ${earliestLiveTime}`,
      timeColumn: sql.ref('jobs.listedAt'),
      idColumn: sql.ref('jobs.id'),
    };
  }
  return {
    tables: sql`jobs FORCE INDEX (byExpiry)`,
    timeColumn: sql.ref('jobs.expiresAt'),
    idColumn: sql.ref('jobs.id'),
  };
}

async function listLiveJobs(
  { database, clock, settings }: Context,
  { q = '', location = '', type, remote, cursor }: Partial<JobSearch>,
  companyId?: string,
): Promise<Page<JobCard>> {
  const now = clock.now();
  const { tables, range, timeColumn, idColumn } = createIndexScan(parseSearchTerms(q, location), companyId, now);
  const conditions = [sql`jobs.status = 'live' AND jobs.expiresAt > ${now}`];
  if (range) conditions.push(range);
  if (type) conditions.push(sql`employmentType = ${type}`);
  if (remote) conditions.push(sql`remote`);
  if (cursor) {
    const [beforeTime, beforeId] = decodeCursor(cursor, sortKeySchema);
    conditions.push(
      sql`(${timeColumn} < ${beforeTime} OR (${timeColumn} = ${beforeTime} AND ${idColumn} < ${beforeId}))`,
    );
  }

  // Without FORCE INDEX, a small table is joined through a buffer, which loses the order and sorts every match.
  const { rows } = await sql<JobCardRow & { sortTime: Date }>`
    SELECT jobs.id, title, location, remote, employmentType, payMin, payMax, payPeriod, jobs.currency, postedAt,
      name AS companyName, slug AS companySlug, companyId, logoId, timeZone, ${timeColumn} AS sortTime
    FROM ${tables} STRAIGHT_JOIN companies FORCE INDEX (PRIMARY) ON companies.id = jobs.companyId
    WHERE ${sql.join(conditions, sql` AND `)}
    ORDER BY ${timeColumn} DESC, ${idColumn} DESC
    LIMIT ${PAGE_SIZE + 1}`.execute(database);
  return createPage(
    rows,
    PAGE_SIZE,
    (row) => [row.sortTime, row.id],
    (row) => createJobCard(settings, row),
  );
}

/** Lists the live jobs that contain every search term, newest first. */
export function searchJobs(context: Context, search: JobSearch): Promise<Page<JobCard>> {
  return listLiveJobs(context, search);
}

export function listCompanyJobs(context: Context, companyId: string, cursor?: string): Promise<Page<JobCard>> {
  return listLiveJobs(context, { cursor }, companyId);
}
