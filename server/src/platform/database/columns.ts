import type { ColumnType } from 'kysely';

declare const jsonValueType: unique symbol;

/** JSON in a TEXT column. MySQL and MariaDB return their native JSON types differently. */
export type JsonText<Value> = string & { readonly [jsonValueType]: Value };

/** A BOOLEAN column with a default. The driver reads it as 0 or 1. */
export type BooleanColumn = ColumnType<0 | 1, boolean | undefined, boolean>;

export function serializeJsonColumn<Value>(value: Value): JsonText<Value> {
  return JSON.stringify(value) as JsonText<Value>;
}

export function parseJsonColumn<Value>(text: JsonText<Value>): Value {
  return JSON.parse(text) as Value;
}

/** Returns a LIKE pattern that matches `text` literally, at any position. */
export function createContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
