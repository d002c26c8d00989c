import { knownLocaleSchema } from '@hirebell/contracts/known-locale';
import { expect, test } from 'vitest';

import {
  getCountryLocale,
  inferLocale,
  listCountryOptions,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../../mobile/lib/company-locale';

test.each([
  ['US', 'America/Denver', ['US', 'America/Denver', 'USD']],
  ['US', 'America/Phoenix', ['US', 'America/Phoenix', 'USD']],
  ['US', 'Europe/London', ['GB', 'Europe/London', 'GBP']],
  [null, 'Asia/Calcutta', ['IN', 'Asia/Kolkata', 'INR']],
  ['JP', null, ['JP', 'Asia/Tokyo', 'JPY']],
  ['419', 'UTC', ['US', 'America/New_York', 'USD']],
])('inferLocale(%j, %j) returns %j', (regionCode, deviceTimeZone, [country, timeZone, currency]) => {
  expect(inferLocale(regionCode, deviceTimeZone)).toEqual({ country, timeZone, currency });
});

test('every country has defaults that the server accepts and that the pickers list', () => {
  const localeSchema = knownLocaleSchema.required();
  for (const { value: country } of listCountryOptions('US')) {
    const locale = localeSchema.parse(getCountryLocale(country, 'UTC'));
    expect(listTimeZoneOptions(locale).filter(({ value }) => value === locale.timeZone)).toHaveLength(1);
    expect(listCurrencyOptions(locale.currency)[0].value).toBe(locale.currency);
  }
});

test('the selected country is listed first, and the others by name', () => {
  expect(listCountryOptions('US').slice(0, 2)).toMatchObject([{ value: 'US' }, { value: 'AF' }]);
});
