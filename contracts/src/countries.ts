import { countries } from 'countries-list';

import { normalizeSearchText } from './text';

const COUNTRY_NAMES = new Map(Object.entries(countries).map(([code, { name }]) => [code, name]));

const COUNTRY_CODES = new Map([
  ...[...COUNTRY_NAMES].map(([code, name]) => [normalizeSearchText(name), code] as const),
  ...['us', 'usa', 'united states of america'].map((name) => [name, 'US'] as const),
  ...['uk', 'england', 'scotland', 'wales', 'northern ireland'].map((name) => [name, 'GB'] as const),
  ['netherlands', 'NL'],
]);

/** Returns the ISO code of a country that is written as in an address: "France", "U.S.A.". */
export function findCountryCode(name: string): string | undefined {
  return COUNTRY_CODES.get(normalizeSearchText(name).replaceAll('.', ''));
}

export function findCountryName(code: string): string | undefined {
  return COUNTRY_NAMES.get(code);
}
