import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { formatCompactMoney, formatMoney, formatPayRange } from './money';
import { formatMoneyInput, parseMoney } from './money-input';

describe('parseMoney', () => {
  test.each([
    ...['17.15', '$17.15', ' 17,15 ', 'US$ 17.15', '17.15 usd', '17.15$', '１７．１５'].map((text) => [
      text,
      'USD',
      1715,
    ]),
    ...['45,000', '45 000', '45\u202f000', '45’000', '45k', '$45K', '45,000.00', '45.000,00'].map((text) => [
      text,
      'USD',
      4_500_000,
    ]),
    ['17.', 'USD', 1700],
    ['.5', 'USD', 50],
    ['52.5k', 'USD', 5_250_000],
    ['1200', 'JPY', 1200],
    ['￥1,200', 'JPY', 1200],
    ['$20', 'CAD', 2000],
    ['12,50 €', 'EUR', 1250],
    ['4,50,000', 'INR', 45_000_000],
    ['1.250', 'KWD', 1250],
    ['5 KWD', 'KWD', 5000],
  ])('parses %j in %s as %i minor units', (text, currency, minorUnits) => {
    expect(parseMoney(text, currency)).toEqual({ minorUnits });
  });

  test.each([
    ['45.000', 'USD', /45\.00 or 45000/],
    ['17-20', 'USD', /range/],
    ['$17 to $20', 'USD', /range/],
    ['€17', 'USD', /in USD/],
    ['17.1555', 'USD', /2 decimals/],
    ['12.5', 'JPY', /no decimals/],
    ...['-17', '1e5', '17/hr', '17 15', '1,2,3', '1,000,5', 'competitive', '.'].map((text) => [
      text,
      'USD',
      /only an amount/,
    ]),
  ])('rejects %j in %s with its cause', (text, currency, expectedPattern) => {
    expect(parseMoney(text, currency).errorText).toMatch(expectedPattern);
  });
});

test.each([
  [{ payMin: 2550, payMax: 2550 }, '$25.50 an hour'],
  [{ payMin: 2550 }, 'From $25.50 an hour'],
  [{ payMax: 4_500_000, payPeriod: 'year' }, 'Up to $45,000 a year'],
  [{ payMin: 1700, payMax: 2050 }, '$17.00 – $20.50 an hour'],
  [{ payMin: 1200, payMax: 1200, currency: 'JPY' }, '¥1,200 an hour'],
  [{}, null],
])('formatPayRange formats %j as %j', (range, expected) => {
  expect(formatPayRange({ payMin: null, payMax: null, payPeriod: 'hour', currency: 'USD', ...range })).toBe(expected);
});

describe('properties', () => {
  const options = { seed: 20_270_107, numRuns: 2000 };
  const amounts = fc.oneof(
    fc.integer({ min: 1, max: 99_999_999 }),
    fc.integer({ min: 1, max: 1e12 }),
    fc.integer({ min: 1, max: 999_999 }).map((value) => value * 1000),
  );
  const currencies = fc.constantFrom('USD', 'CAD', 'EUR', 'GBP', 'CHF', 'INR', 'JPY', 'KRW', 'KWD');

  test.each([formatMoney, formatCompactMoney, formatMoneyInput])('parseMoney inverts %o', (formatAmount) => {
    fc.assert(
      fc.property(amounts, currencies, (minorUnits, currency) => {
        expect(parseMoney(formatAmount(minorUnits, currency), currency)).toEqual({ minorUnits });
      }),
      options,
    );
  });

  test('parseMoney reads the separators of other locales', () => {
    fc.assert(
      fc.property(amounts, fc.constantFrom('de-DE', 'fr-FR', 'de-CH', 'en-IN'), (minorUnits, locale) => {
        const text = (minorUnits / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(parseMoney(text, 'EUR')).toEqual({ minorUnits });
      }),
      options,
    );
  });

  test('parseMoney returns an integer or an error for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' $k-e") }), currencies, (text, currency) => {
        const { minorUnits, errorText } = parseMoney(text, currency);
        return Boolean(errorText) || (Number.isInteger(minorUnits) && minorUnits >= 0);
      }),
      options,
    );
  });
});

test.each([
  ['HUF', 2],
  ['IDR', 2],
  ['IQD', 3],
])('%s amounts keep their scale where Intl defaults to %i decimals, as Hermes does on iOS', (currency, digitCount) => {
  const { NumberFormat } = Intl;
  const defaults = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
  const constructorSpy = vi.spyOn(Intl, 'NumberFormat').mockImplementation(function (locale, options) {
    return new NumberFormat(locale, { ...defaults, ...options });
  });
  onTestFinished(() => constructorSpy.mockRestore());

  expect(parseMoney('2,500', currency)).toEqual({ minorUnits: 2500 });
  expect(formatMoney(2500, currency)).toBe(`${currency}\u00a02,500`);
});
