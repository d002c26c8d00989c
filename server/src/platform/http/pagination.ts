import type { Page } from '@hirebell/contracts/common';
import type { z } from 'zod';

import { createValidationError } from './http-error';

/** Decodes the sort key that createPage() stored in a cursor. */
export function decodeCursor<Schema extends z.ZodType>(cursor: string, sortKeySchema: Schema): z.output<Schema> {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError({ cursor: 'cursor is not a nextCursor value of this list' });
  }
}

/** Creates a keyset page from the rows of a query with `LIMIT limit + 1`. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
  mapRow: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(mapRow),
    nextCursor: lastRow ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') : null,
  };
}
