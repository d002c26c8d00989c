import { z } from 'zod';

import { timestampSchema } from './common';
import { isValidTimeZone } from './dates';
import { createTextSchema } from './text';

export const MAX_LOGO_BYTES = 10 * 1024 * 1024;
export const MAX_LOGO_PIXELS = 50_000_000;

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

const companyFieldsSchema = z.object({
  name: createTextSchema({ requiredMessage: 'Enter your company’s name.', minLength: 2, maxLength: 80 }),
  city: createTextSchema({ requiredMessage: 'Enter your city or town.', maxLength: 80 }),
  postcode: createTextSchema({ requiredMessage: 'Enter your postcode or ZIP code.', maxLength: 16 }).toUpperCase(),
  region: regionSchema,
  country: countryCodeSchema,
  timeZone: z.string().max(64).refine(isValidTimeZone, 'Choose a time zone.'),
  currency: currencyCodeSchema,
});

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
  trialStartedAt: timestampSchema.nullable(),
  trialEndsAt: timestampSchema.nullable(),
});
export type Company = z.output<typeof companySchema>;

/** Returns the default job location, such as "Denver, CO". */
export function formatCompanyLocation({ city, region }: Pick<Company, 'city' | 'region'>): string {
  return region ? `${city}, ${region}` : city;
}
