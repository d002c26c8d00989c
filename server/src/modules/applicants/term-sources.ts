// applicant_search_terms lists each term's applicants by date, but a typed word is a prefix of any number of terms.

import { sql } from 'kysely';

import type { Database } from '../../platform/database/connection';
import { createIdListSource, type RowSource } from './list-filters';

const ENTRIES_PER_PROBE = 50;
const MAX_PROBE_COUNT = 6;

/**
 * Returns sources that together hold every applicant with a term that starts with `word`: one in date order for each
 * frequent term, and a short id list for the terms between those. Returns undefined when there are too many terms.
 */
export async function findTermSources(
  database: Database,
  jobId: string,
  word: string,
): Promise<RowSource[] | undefined> {
  const sources: RowSource[] = [];
  const otherIds: string[] = [];
  let lastTerm = '';
  while (sources.length < MAX_PROBE_COUNT) {
    const { rows } = await sql<{ term: string; applicantId: string }>`
      SELECT term, applicantId FROM applicant_search_terms FORCE INDEX (PRIMARY)
      WHERE jobId = ${jobId} AND term LIKE ${`${word}%`} AND term > ${lastTerm}
      ORDER BY term LIMIT ${ENTRIES_PER_PROBE}`.execute(database);

    const frequentTerm = rows[ENTRIES_PER_PROBE - 1]?.term;
    otherIds.push(...rows.filter(({ term }) => term !== frequentTerm).map(({ applicantId }) => applicantId));
    if (frequentTerm === undefined) {
      if (otherIds.length === 0) return sources;
      const idQuery = sql`SELECT id AS applicantId FROM applicants WHERE id IN (${sql.val(otherIds)})`;
      return [...sources, { source: createIdListSource(idQuery) }];
    }

    const entries = sql`SELECT applicantId, appliedAt FROM applicant_search_terms FORCE INDEX (PRIMARY)
      WHERE jobId = ${jobId} AND term = ${frequentTerm}`;
    sources.push({
      source: createIdListSource(entries),
      sortColumns: { appliedAt: 'matches.appliedAt', id: 'matches.applicantId' },
    });
    lastTerm = frequentTerm;
  }
  return undefined;
}
