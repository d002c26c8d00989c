import { sql, type SqlBool } from 'kysely';

/** Whether the row of `jobs` has as many hires as openings. */
export const IS_FILLED_EXPRESSION = sql<SqlBool>`(
  jobs.openingCount <= (SELECT COUNT(*) FROM applicants WHERE applicants.jobId = jobs.id AND stage = 'hired')
)`;
