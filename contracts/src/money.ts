import type { PayPeriod } from './jobs';

const formatCache = new Map<string, Intl.NumberFormat>();
const exponentCache = new Map<string, number>();

function getCurrencyFormat(currency: string, minimumFractionDigits?: number): Intl.NumberFormat {
  const cacheKey = `${currency} ${minimumFractionDigits}`;
  let currencyFormat = formatCache.get(cacheKey);
  if (!currencyFormat) {
    currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency, minimumFractionDigits });
    formatCache.set(cacheKey, currencyFormat);
  }
  return currencyFormat;
}

/** Returns the number of decimal digits in the currency's minor unit: 2 for USD, 0 for JPY. */
export function getCurrencyExponent(currency: string): number {
  let exponent = exponentCache.get(currency);
  if (exponent === undefined) {
    exponent = getCurrencyFormat(currency).resolvedOptions().maximumFractionDigits ?? 2;
    exponentCache.set(currency, exponent);
  }
  return exponent;
}

export function convertToMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** getCurrencyExponent(currency);
}

/** Formats a price with all of its decimals: "$49.00". */
export function formatMoney(minorUnits: number, currency: string): string {
  return getCurrencyFormat(currency).format(convertToMajorUnits(minorUnits, currency));
}

/** Formats an amount without decimals when it is whole: "$45,000", "$25.50". */
export function formatCompactMoney(minorUnits: number, currency: string): string {
  const majorUnits = convertToMajorUnits(minorUnits, currency);
  return getCurrencyFormat(currency, Number.isInteger(majorUnits) ? 0 : undefined).format(majorUnits);
}

export interface PayRange {
  payMin: number | null;
  payMax: number | null;
  payPeriod: PayPeriod;
  currency: string;
}

const PAY_PERIOD_SUFFIXES: Record<PayPeriod, string> = {
  hour: 'an hour',
  day: 'a day',
  week: 'a week',
  month: 'a month',
  year: 'a year',
};

/** Returns the pay as candidates read it, or null when the job states none. */
export function formatPayRange({ payMin, payMax, payPeriod, currency }: PayRange): string | null {
  const isWhole = [payMin, payMax].every((amount) => Number.isInteger(convertToMajorUnits(amount ?? 0, currency)));
  const formatAmount = isWhole ? formatCompactMoney : formatMoney;
  const minimum = payMin === null ? null : formatAmount(payMin, currency);
  const maximum = payMax === null ? null : formatAmount(payMax, currency);
  const suffix = PAY_PERIOD_SUFFIXES[payPeriod];
  if (minimum === null) return maximum === null ? null : `Up to ${maximum} ${suffix}`;
  if (maximum === null) return `From ${minimum} ${suffix}`;
  return minimum === maximum ? `${minimum} ${suffix}` : `${minimum} – ${maximum} ${suffix}`;
}

/** Returns what precedes a formatted amount: "$", "CA$" or "CHF". */
export function getCurrencySymbol(currency: string): string {
  return formatCompactMoney(0, currency).replace(/[\d\s]/g, '');
}
