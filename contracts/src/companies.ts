import { z } from 'zod';

import { timestampSchema } from './common';
import { createTextSchema, normalizeParserInput } from './text';

/** The width and height of a stored logo, in pixels. */
export const LOGO_SIZE = 512;
export const MAX_LOGO_BYTES = 10 * 1024 * 1024;
export const MAX_LOGO_PIXELS = 50_000_000;
/** An AVIF is decoded whole at about 20 bytes a pixel, which is 1 GB at MAX_LOGO_PIXELS. This admits a phone photo. */
export const MAX_AVIF_LOGO_PIXELS = 13_000_000;

/** The user's words for each way that a logo is refused, by error code. */
export const LOGO_ERROR_TEXTS = {
  payload_too_large: 'That image is over 10 MB. Choose a smaller one.',
  too_many_pixels: 'That image is over 50 megapixels (13 for an AVIF). Choose a smaller one.',
  unsupported_image: 'We can’t read that image. Choose a PNG, JPEG or WebP file.',
};

export const DEFAULT_LOCALE_FIELDS = { country: 'US', timeZone: 'UTC', currency: 'USD' };
export type LocaleFields = typeof DEFAULT_LOCALE_FIELDS;

export const roleSchema = z.enum(['owner', 'member']);
export type Role = z.output<typeof roleSchema>;

export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Choose a country.');
export const currencyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Choose a currency.');
export const regionSchema = createTextSchema({ maxLength: 80 }).nullable();

const MISSING_POSTCODE_TEXT = 'Enter your postcode or ZIP code.';
const postcodeSchema = z
  .string({ error: MISSING_POSTCODE_TEXT })
  .overwrite(normalizeParserInput)
  .toUpperCase()
  .pipe(createTextSchema({ requiredMessage: MISSING_POSTCODE_TEXT, maxLength: 16 }));

export const companyFieldsSchema = z.object({
  name: createTextSchema({ requiredMessage: 'Enter your company’s name.', minLength: 2, maxLength: 80 }),
  city: createTextSchema({ requiredMessage: 'Enter your city or town.', maxLength: 80 }),
  postcode: postcodeSchema,
  region: regionSchema.overwrite((region) => region || null),
  country: countryCodeSchema,
  timeZone: z.string().max(64),
  currency: currencyCodeSchema,
});
export type CompanyFields = z.output<typeof companyFieldsSchema>;

export const createCompanySchema = companyFieldsSchema.partial({
  region: true,
  country: true,
  timeZone: true,
  currency: true,
});
export type CreateCompanyRequest = z.output<typeof createCompanySchema>;

export const updateCompanySchema = companyFieldsSchema.partial();
export type UpdateCompanyRequest = z.output<typeof updateCompanySchema>;

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  slug: z.string(),
  city: z.string(),
  postcode: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  logoUrl: z.string().nullable(),
  publicUrl: z.string(),
  ownerId: z.string(),
  /** Missing from a session that an earlier release stored. */
  isSuspended: z.boolean().optional(),
  trialStartedAt: timestampSchema.nullable(),
  trialEndsAt: timestampSchema.nullable(),
});
export type Company = z.output<typeof companySchema>;

export const companyExportSchema = z.object({ url: z.string(), fileName: z.string() });

/** Returns the default job location, such as "Denver, CO". */
export function formatCompanyLocation({ city, region }: Pick<Company, 'city' | 'region'>): string {
  return region ? `${city}, ${region}` : city;
}
