import type { ApplicantSort } from '@hirebell/contracts/applicants';
import { idSchema } from '@hirebell/contracts/common';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

const timeSchema = z.iso.datetime().pipe(z.coerce.date());

const SORT_VALUE_SCHEMAS = {
  appliedAt: timeSchema,
  interviewTime: timeSchema,
  ratingScore: z.int(),
  name: z.string(),
  id: idSchema,
};
type SortColumn = keyof typeof SORT_VALUE_SCHEMAS;

/** Those without a booked time come last. */
export const UNBOOKED_TIME = new Date('9999-01-01T00:00:00Z');
const INTERVIEW_TIME = sql`COALESCE(interviews.startTime, TIMESTAMP ${UNBOOKED_TIME})`;

export function getSortExpression(column: SortColumn | undefined): RawBuilder<unknown> {
  return column === 'interviewTime' ? INTERVIEW_TIME : sql.ref(`applicants.${column}`);
}

function defineSortOrder(direction: 'asc' | 'desc', columns: [SortColumn, ...SortColumn[]]) {
  const [firstColumn, ...otherColumns] = columns;
  return {
    columns,
    direction,
    keySchema: z.tuple([SORT_VALUE_SCHEMAS[firstColumn], ...otherColumns.map((column) => SORT_VALUE_SCHEMAS[column])]),
  };
}

export const SORT_ORDERS: Record<ApplicantSort, ReturnType<typeof defineSortOrder>> = {
  newest: defineSortOrder('desc', ['appliedAt', 'id']),
  oldest: defineSortOrder('asc', ['appliedAt', 'id']),
  rating: defineSortOrder('desc', ['ratingScore', 'appliedAt', 'id']),
  name: defineSortOrder('asc', ['name', 'id']),
  interview: defineSortOrder('asc', ['interviewTime', 'name', 'id']),
};

/** Returns `a > ? OR (a = ? AND …)`. Neither engine turns the equivalent tuple comparison into an index range. */
export function createKeysetCondition(sort: ApplicantSort, sortKey: unknown[], index = 0): RawBuilder<SqlBool> {
  const { columns, direction } = SORT_ORDERS[sort];
  const column = getSortExpression(columns[index]);
  const isAfter = sql<SqlBool>`${column} ${sql.raw(direction === 'asc' ? '>' : '<')} ${sortKey[index]}`;
  if (index === sortKey.length - 1) return isAfter;
  return sql`(${isAfter} OR (${column} = ${sortKey[index]} AND ${createKeysetCondition(sort, sortKey, index + 1)}))`;
}
