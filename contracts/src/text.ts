import { z } from 'zod';

import { formErrors } from './i18n/en/form-errors';

const LINE_SEPARATORS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Control characters, unpaired surrogates and noncharacters: XML 1.0 cannot represent them.
// eslint-disable-next-line no-control-regex
const INVALID_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff\ufeff\ufffe\uffff]/gu;
// The two half-width sound marks are letters, but decompose to combining marks.
const EXCESS_COMBINING_MARKS = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;
// The soft hyphen, zero-width spaces and directional marks. The joiners U+200C and U+200D are part of a spelling.
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
/** The characters that keyboards type for an apostrophe. */
export const APOSTROPHES = /['’‘´`]/g;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Returns the length in Unicode code points, the unit of MySQL's VARCHAR and of every text limit. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

export function truncateText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) return text;
  const codePoints = Array.from(text.slice(0, maxLength * 2));
  return `${codePoints
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

export function normalizeMultilineText(text: string): string {
  return text.replace(LINE_SEPARATORS, '\n').replace(INVALID_CHARACTERS, '').trim();
}

export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** normalize() takes quadratic time on a run of combining marks, so a run is cut to Unicode's stream-safe limit of 30. */
export function normalizeUnicode(text: string, form: 'NFC' | 'NFD' | 'NFKC'): string {
  return text.replace(EXCESS_COMBINING_MARKS, '$1').normalize(form);
}

/** Removes the characters that copied text carries without showing them. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Prepares text for a parser: removes invisible characters, and converts full-width forms and special spaces. */
export function normalizeParserInput(text: string): string {
  return normalizeUnicode(removeInvisibleCharacters(text), 'NFKC');
}

/** Lower-cases text and removes diacritics, so that the query "cafe" matches "Café". */
export function normalizeSearchText(text: string): string {
  return normalizeUnicode(normalizeSingleLineText(removeInvisibleCharacters(text)), 'NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(APOSTROPHES, "'")
    .toLowerCase();
}

export function getInitials(name: string): string {
  const initials = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : (initials[0] ?? '?')).toUpperCase();
}

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

interface TextSchemaOptions {
  /** Error for an empty value. When omitted, the empty string is valid. */
  requiredMessage?: string;
  minLength?: number;
  maxLength: number;
  multiline?: boolean;
}

/** Creates a schema that normalizes typed or pasted text, then checks its length in code points. */
export function createTextSchema(
  { requiredMessage, minLength = 0, maxLength, multiline }: TextSchemaOptions,
  errorTexts = formErrors,
) {
  return z
    .string({ error: requiredMessage })
    .overwrite(multiline ? normalizeMultilineText : normalizeSingleLineText)
    .overwrite((text) => (removeInvisibleCharacters(text).trim() === '' ? '' : text))
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length === 0) {
        if (requiredMessage) context.addIssue(requiredMessage);
      } else if (length < minLength) {
        context.addIssue(`Use at least ${formatCount(minLength, 'character')}.`);
      } else if (length > maxLength) {
        context.addIssue(errorTexts.formatTooLong(formatInteger(maxLength), formatInteger(length - maxLength)));
      }
    });
}
