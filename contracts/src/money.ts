// A stored format: changing an entry rescales the amounts in that currency. The values are CLDR 48's. Intl cannot
// supply them, because runtimes disagree: HUF has 0 decimals in CLDR 48, and 2 in older versions and in Hermes on iOS.
const CURRENCIES_BY_EXPONENT = {
  0: `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SLL SOS SYP UGX UYI
    VND VUV XAF XOF XPF YER`,
  3: 'BHD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};
const DEFAULT_EXPONENT = 2;

const exponentsByCurrency = new Map(
  Object.entries(CURRENCIES_BY_EXPONENT).flatMap(([exponent, currencies]) =>
    currencies.split(/\s+/).map((currency) => [currency, Number(exponent)]),
  ),
);

/** Returns the number of decimal digits in the currency's minor unit: 2 for USD, 0 for JPY. */
export function getCurrencyExponent(currency: string): number {
  return exponentsByCurrency.get(currency) ?? DEFAULT_EXPONENT;
}

const formatCache = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(currency: string, digitCount = getCurrencyExponent(currency)): Intl.NumberFormat {
  const cacheKey = `${currency} ${digitCount}`;
  let currencyFormat = formatCache.get(cacheKey);
  if (!currencyFormat) {
    currencyFormat = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    formatCache.set(cacheKey, currencyFormat);
  }
  return currencyFormat;
}

export function convertToMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** getCurrencyExponent(currency);
}

/** Outside the United States, a bare dollar sign reads as the local dollar or peso. Other dollars have a prefix already. */
function qualifyDollarSign(text: string, currency: string, country = 'US'): string {
  return currency === 'USD' && country !== 'US' ? text.replace('$', 'US$$') : text;
}

/** Formats a price with all of its decimals: "$49.00", or "US$49.00" for a reader in another `country`. */
export function formatMoney(minorUnits: number, currency: string, country?: string): string {
  const text = getCurrencyFormat(currency).format(convertToMajorUnits(minorUnits, currency));
  return qualifyDollarSign(text, currency, country);
}

/** Formats an amount without decimals when it is whole: "$45,000", "$25.50". */
export function formatCompactMoney(minorUnits: number, currency: string, country?: string): string {
  const majorUnits = convertToMajorUnits(minorUnits, currency);
  const text = getCurrencyFormat(currency, Number.isInteger(majorUnits) ? 0 : undefined).format(majorUnits);
  return qualifyDollarSign(text, currency, country);
}

export interface PayRange {
  payMin: number | null;
  payMax: number | null;
  payPeriod: keyof typeof PAY_PERIOD_SUFFIXES;
  currency: string;
}

const PAY_PERIOD_SUFFIXES = {
  hour: 'an hour',
  day: 'a day',
  week: 'a week',
  month: 'a month',
  year: 'a year',
};

const PAY_WORDS = { from: 'From', upTo: 'Up to', periods: PAY_PERIOD_SUFFIXES };

/** Returns the pay as candidates read it, or null when the job states none. */
export function formatPayRange({ payMin, payMax, payPeriod, currency }: PayRange, words = PAY_WORDS): string | null {
  const isWhole = [payMin, payMax].every((amount) => Number.isInteger(convertToMajorUnits(amount ?? 0, currency)));
  const formatAmount = isWhole ? formatCompactMoney : formatMoney;
  const minimum = payMin === null ? null : formatAmount(payMin, currency);
  const maximum = payMax === null ? null : formatAmount(payMax, currency);
  const suffix = words.periods[payPeriod];
  if (minimum === null) return maximum === null ? null : `${words.upTo} ${maximum} ${suffix}`;
  if (maximum === null) return `${words.from} ${minimum} ${suffix}`;
  return minimum === maximum ? `${minimum} ${suffix}` : `${minimum} – ${maximum} ${suffix}`;
}

/** Returns what precedes a formatted amount: "$", "CA$" or "CHF". */
export function getCurrencySymbol(currency: string): string {
  return formatCompactMoney(0, currency).replace(/[\d\s]/g, '');
}
