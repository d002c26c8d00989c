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

const TWO_DIGIT_TEXTS = Array.from({ length: 60 }, (_value, index) => String(index).padStart(2, '0'));

/** Equals toISOString() for every DATETIME value, at about half the cost. */
export function formatTimestamp(date: Date): string;
export function formatTimestamp(date: Date | null): string | null;
export function formatTimestamp(date: Date | null): string | null {
  if (!date) return null;
  const day = `${date.getUTCFullYear()}-${TWO_DIGIT_TEXTS[date.getUTCMonth() + 1]}-${TWO_DIGIT_TEXTS[date.getUTCDate()]}`;
  const minute = `${TWO_DIGIT_TEXTS[date.getUTCHours()]}:${TWO_DIGIT_TEXTS[date.getUTCMinutes()]}`;
  const second = `${TWO_DIGIT_TEXTS[date.getUTCSeconds()]}.${String(date.getUTCMilliseconds()).padStart(3, '0')}`;
  return `${day}T${minute}:${second}Z`;
}

/** Returns a LIKE pattern that matches `text` literally, at any position. */
export function createContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
