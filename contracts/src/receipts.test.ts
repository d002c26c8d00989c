import { expect, test } from 'vitest';

import { formatAdPeriod } from './receipts';

test.each([
  ['2027-08-14T02:30:00Z', 'America/Denver', 'Aug 13 – Sep 12, 2027'],
  ['2027-12-20T18:00:00Z', 'America/Denver', 'Dec 20, 2027 – Jan 19, 2028'],
  ['2028-01-01T02:00:00Z', 'America/Denver', 'Dec 31, 2027 – Jan 30, 2028'],
  ['2028-01-01T02:00:00Z', 'UTC', 'Jan 1 – Jan 31, 2028'],
])('formatAdPeriod writes the period from %s in %s as %s', (issuedAt, timeZone, expected) => {
  expect(formatAdPeriod({ issuedAt, timeZone })).toBe(expected);
});
