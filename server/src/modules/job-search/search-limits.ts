// Anyone can search, so searches get a small share of the connection pool and a deadline.

import { sql, type SelectQueryBuilder } from 'kysely';
import pLimit from 'p-limit';

import type { Context } from '../../platform/context';
import { HttpError } from '../../platform/http/http-error';

const MAX_CONCURRENT_SEARCHES = 3;
/** From the arrival of a search, so it also bounds the time in the queue. */
const SEARCH_TIMEOUT_MS = 3000;
/** ER_STATEMENT_TIMEOUT of MariaDB and ER_QUERY_TIMEOUT of MySQL. */
const STATEMENT_TIMEOUT_ERRNOS: unknown[] = [1969, 3024];

export type QueryRunner = <Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
) => Promise<Row[]>;

const limitConcurrency = pLimit(MAX_CONCURRENT_SEARCHES);

function createTimeoutError(): HttpError {
  return new HttpError(503, 'search_timeout', `The search did not finish within ${SEARCH_TIMEOUT_MS} ms`);
}

/** Calls `search` when a slot is free. Its queries throw a 503 error at the deadline, and the database stops them. */
export function runLimitedSearch<Result>(
  { database }: Context,
  search: (runQuery: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const deadline = performance.now() + SEARCH_TIMEOUT_MS;

  async function runQuery<Schema, Table extends keyof Schema, Row>(query: SelectQueryBuilder<Schema, Table, Row>) {
    const timeoutMs = Math.floor(deadline - performance.now());
    if (timeoutMs <= 0) throw createTimeoutError();
    // Each engine reads the other's timeout as a comment.
    const statement = sql<Row>`/*M! SET STATEMENT max_statement_time = ${sql.lit(timeoutMs / 1000)} FOR */
      ${query.modifyFront(sql`/*+ MAX_EXECUTION_TIME(${sql.lit(timeoutMs)}) */`)}`;
    try {
      return (await statement.execute(database)).rows;
    } catch (error) {
      const isTimeout = error instanceof Error && 'errno' in error && STATEMENT_TIMEOUT_ERRNOS.includes(error.errno);
      throw isTimeout ? createTimeoutError() : error;
    }
  }

  return limitConcurrency(() => search(runQuery));
}
