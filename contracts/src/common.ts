import { z } from 'zod';

import { formErrors } from './i18n/en/form-errors';
import { APOSTROPHES, normalizeUnicode } from './text';

export const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 50;
export const MAX_JSON_BYTES = 256 * 1024;

/** Response header with the server clock's time in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 UTC time in a response. The format is metadata only, so serialization runs no regex. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** Leaves room for a pasted display name. */
const MAX_EMAIL_INPUT_LENGTH = 1000;

/** Mail clients copy an address as `Name <address>` or `mailto:address`, and a phone's contacts add invisible marks. */
function normalizeEmail(text: string): string {
  const input = text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/[.,;]$/, '')
    .toLowerCase();
  // An address and a separator before the brackets make a list, not a display name.
  const address = /^[^<>@]*(?:@[^<>,;]*)?<([^<>]+)>$/.exec(input)?.[1]?.trim() ?? input;
  return normalizeUnicode(address.replace(/^mailto:/, ''), 'NFC');
}

function createEmailSchema(errorTexts = formErrors) {
  return z
    .string({ error: errorTexts.emailRequired })
    .max(MAX_EMAIL_INPUT_LENGTH, { error: errorTexts.emailTooLong, abort: true })
    .overwrite(normalizeEmail)
    .min(1, { error: errorTexts.emailRequired, abort: true })
    .max(254, { error: errorTexts.emailTooLong, abort: true })
    .regex(/^[^\s\p{C}@"<>(),;:\\[\]]{1,64}@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u, errorTexts.emailInvalid);
}
export const emailSchema = createEmailSchema();

/** Also converts full-width characters and curly apostrophes. An account's address is a stored key, so it keeps them. */
export function createContactEmailSchema(errorTexts = formErrors) {
  return z
    .string({ error: errorTexts.emailRequired })
    .overwrite((text) => normalizeUnicode(text.replace(APOSTROPHES, "'").replaceAll('。', '.'), 'NFKC'))
    .pipe(createEmailSchema(errorTexts));
}
export const contactEmailSchema = createContactEmailSchema();

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE, `limit must be at most ${MAX_PAGE_SIZE}`)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Maps a dotted field path to the sentence that the field's schema declares. */
    fields: z.record(z.string(), z.string()).optional(),
    /** Structured data specific to `code`. */
    details: z.unknown().optional(),
  }),
});
export type ErrorResponse = z.output<typeof errorResponseSchema>;

/** Returns the first message of each invalid field, keyed by its dotted path. */
export function getFieldErrors(error: z.ZodError): Record<string, string> {
  const fieldErrors: Record<string, string> = {};
  for (const issue of error.issues) fieldErrors[issue.path.join('.')] ??= issue.message;
  return fieldErrors;
}
