import type { ApplicantSort } from '@hirebell/contracts/applicants';
import { idSchema } from '@hirebell/contracts/common';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { RowSource } from './list-filters';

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
    direction,
    afterOperator: sql.raw(direction === 'ASC' ? '>' : '<'),
    keySchema: z.tuple([SORT_VALUE_SCHEMAS[firstColumn], ...otherColumns.map((column) => SORT_VALUE_SCHEMAS[column])]),
  };
}

export const SORT_ORDERS: Record<ApplicantSort, ReturnType<typeof defineSortOrder>> = {
  newest: defineSortOrder('byDate', 'DESC', ['appliedAt', 'id']),
  oldest: defineSortOrder('byDate', 'ASC', ['appliedAt', 'id']),
  rating: defineSortOrder('byRating', 'DESC', ['ratingScore', 'appliedAt', 'id']),
  name: defineSortOrder('byName', 'ASC', ['name', 'id']),
};

function listSortReferences(sort: ApplicantSort, sortColumns: RowSource['sortColumns']): string[] {
  return SORT_ORDERS[sort].columns.map((column) => sortColumns?.[column] ?? `applicants.${column}`);
}

export function createOrderClause(sort: ApplicantSort, sortColumns?: RowSource['sortColumns']) {
  const { direction } = SORT_ORDERS[sort];
  return sql.raw(`ORDER BY ${listSortReferences(sort, sortColumns).join(` ${direction}, `)} ${direction}`);
}

/** Returns `a > ? OR (a = ? AND …)`. Neither engine turns the equivalent tuple comparison into an index range. */
export function createKeysetCondition(
  sort: ApplicantSort,
  sortKey: unknown[] | undefined,
  sortColumns?: RowSource['sortColumns'],
  index = 0,
): RawBuilder<SqlBool> {
  if (!sortKey) return sql`TRUE`;
  const column = sql.raw(`${listSortReferences(sort, sortColumns)[index]}`);
  const isAfter = sql<SqlBool>`${column} ${SORT_ORDERS[sort].afterOperator} ${sortKey[index]}`;
  if (index === sortKey.length - 1) return isAfter;
  const isTieAfter = createKeysetCondition(sort, sortKey, sortColumns, index + 1);
  return sql`(${isAfter} OR (${column} = ${sortKey[index]} AND ${isTieAfter}))`;
}
