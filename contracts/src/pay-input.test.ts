import { expect, test } from 'vitest';

import { formatJobInput, parseJobInput } from './job-input';
import { createDefaultJobFields } from './jobs';
import { formatPayRange } from './money';
import { parsePay } from './pay-input';

const job = createDefaultJobFields({ city: 'Denver', region: 'CO', country: 'US', currency: 'USD' });

test.each([
  ...['$19/hr', '19 an hour', '19 per hour', '$19 / hr.', '19 Hourly', '19hr'].map((text) => [
    text,
    [1900],
    'hour',
    [],
  ]),
  ...['$18-22', '$18 – $22', '18 to 22'].map((text) => [text, [1800, 2200], undefined, []]),
  ['$18/hr - $22/hr', [1800, 2200], 'hour', []],
  ['45-50k a year', [4_500_000, 5_000_000], 'year', []],
  ['45-50,000', [4_500_000, 5_000_000], undefined, []],
  ['800-1k/wk', [80_000, 100_000], 'week', []],
  ['900-1,000', [90_000, 100_000], undefined, []],
  ['19 p/h', [1900], 'hour', []],
  ['45,000-50k', [4_500_000, 5_000_000], undefined, []],
  ['16.27 + tips', [1627], undefined, ['tips']],
  ['$600/wk plus commission and bonuses', [60_000], 'week', ['bonus', 'commission']],
])('parsePay reads %j', (text, amounts, payPeriod, extraPay) => {
  expect(parsePay(text, 'USD')).toEqual({ amounts, payPeriod, extraPay });
});

test.each([
  ['22-18', /can’t be lower/],
  ['18-20-22', /range/],
  ['€19/hr', /in USD/],
  ['1-'.repeat(5000), /too long/],
  ...['18+', 'up to 20', '100/shift', '25 including tips', '20/hr/day', '-17'].map((text) => [text, /only an amount/]),
])('parsePay rejects case %# with its cause', (text, expectedPattern) => {
  expect(parsePay(text, 'USD').errorText).toMatch(expectedPattern);
});

test.each([
  ['25.50', '', 'USD', '$25.50 an hour'],
  [' ', '25.50', 'USD', '$25.50 an hour'],
  ['25.5', '$25.50', 'USD', '$25.50 an hour'],
  ['$18-22', '', 'USD', '$18 – $22 an hour'],
  ['1200', '', 'JPY', '¥1,200 an hour'],
  ['', '', 'USD', null],
])('the amounts %j and %j in %s are published as %j', (payMin, payMax, currency, expected) => {
  expect(formatPayRange({ ...job, currency, ...parseJobInput({ payMin, payMax }, currency).changes })).toBe(expected);
});

test('formatJobInput shows equal bounds as one amount', () => {
  expect(formatJobInput({ ...job, payMin: 1627, payMax: 1627 })).toMatchObject({ payMin: '16.27', payMax: '' });
});

test('an edit of one bound, as release 1.1.0 queued it, leaves the other bound unchanged', () => {
  expect(parseJobInput({ payMin: '18' }, 'USD').changes).toEqual({ payMin: 1800 });
});
