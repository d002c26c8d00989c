import { companyFieldsSchema } from '@hirebell/contracts/companies';
import { formatDateTime } from '@hirebell/contracts/dates';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { inferLocale } from '../../mobile/lib/company-locale';

const EXPECTED_TEXTS = {
  'Europe/Kyiv': 'Aug 14, 5:30 AM',
  'America/Nuuk': 'Aug 14, 1:30 AM',
  'America/Ciudad_Juarez': 'Aug 13, 8:30 PM',
  'America/Coyhaique': 'Aug 13, 11:30 PM',
  'Pacific/Kanton': 'Aug 14, 3:30 PM',
};
const { DateTimeFormat } = Intl;

// Hermes throws for a name that the phone's zone table lacks.
beforeEach(() => {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function createFormat(locale, options) {
    if (options?.timeZone in EXPECTED_TEXTS) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
});
afterEach(() => vi.restoreAllMocks());

test.each(Object.entries(EXPECTED_TEXTS))('a phone that lacks %s shows the company’s time', (timeZone, expected) => {
  expect(formatDateTime('2027-08-14T02:30:00Z', timeZone)).toBe(expected);
});

test('the company form accepts a zone that the phone lacks', () => {
  const fields = { name: 'Lviv Bakery', city: 'Lviv', region: '', postcode: '79000' };
  expect(companyFieldsSchema.parse({ ...fields, ...inferLocale('UA', 'Europe/Kiev') }).timeZone).toBe('Europe/Kyiv');
});
