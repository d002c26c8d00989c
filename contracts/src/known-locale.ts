import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { z } from 'zod';

import { companyFieldsSchema } from './companies';

function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const { country, timeZone, currency } = companyFieldsSchema.shape;

/**
 * The server's check of new values. Other schemas check only the form: a stored row may hold any code, and a phone's
 * zone table may lack a valid name.
 */
export const knownLocaleSchema = z
  .object({
    country: country.refine((code) => code in countries, 'Choose a country.'),
    timeZone: timeZone.refine(isValidTimeZone, 'Choose a time zone.'),
    currency: currency.refine((code) => code in currencies, 'Choose a currency.'),
  })
  .partial();
