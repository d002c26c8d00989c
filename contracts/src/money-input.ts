import { convertToMajorUnits, getCurrencyExponent, getCurrencySymbol } from './money';
import { normalizeParserInput } from './text';

export type MoneyParseResult = { minorUnits: number } | { errorText: string };

const MAX_INPUT_LENGTH = 40;
const FORMAT_ERROR = { errorText: 'Enter only an amount, like 17.50 or 45,000.' };
const AMOUNT_PARTS = /^([^\d.,]*)([\d.,' ]*\d[\d.,' ]*)(K(?![A-Z]))?(\D*)$/;
// Groups of three digits, or India's groups of two before the last three, with one separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function isCurrencyLabel(label: string, currency: string): boolean {
  const symbol = getCurrencySymbol(currency);
  const sign = symbol.replace(/[A-Z]/g, '');
  const prefixedSigns = [`${currency.slice(0, 2)}${sign}`, sign && `${currency.slice(0, 1)}${sign}`];
  return ['', currency, symbol, sign, ...prefixedSigns].includes(label.replaceAll(' ', ''));
}

/** Parses an amount as people type it: "$17.15", "17,15", "45,000", "45 000", "45k". */
export function parseMoney(text: string, currency: string): MoneyParseResult {
  const input = normalizeParserInput(text).replaceAll('’', "'").trim().toUpperCase();
  if (input.length > MAX_INPUT_LENGTH) return FORMAT_ERROR;
  if (/\dK?\s*(?:[-–—]|TO)\D*\d/.test(input)) return { errorText: 'That’s a range. Enter one amount in each box.' };

  const [, prefix = '', number, thousandsSuffix, suffix = ''] = AMOUNT_PARTS.exec(input) ?? [];
  if (!number) return FORMAT_ERROR;
  const unknownLabel = [prefix, suffix].find((label) => !isCurrencyLabel(label, currency));
  if (unknownLabel)
    return /^[A-Z ]*\p{Sc} *$/u.test(unknownLabel) ? { errorText: `Enter the amount in ${currency}.` } : FORMAT_ERROR;

  const exponent = getCurrencyExponent(currency) + (thousandsSuffix ? 3 : 0);
  const digits = number.trim().replace(/[.,]$/, '');
  const hasThreeDigitsAfterDot = /^[1-9]\d{0,2}\.\d{3}$/.test(digits);
  if (hasThreeDigitsAfterDot && exponent === 2)
    return { errorText: `Is that ${digits.slice(0, -1)} or ${digits.replace('.', '')}? Enter one of those.` };

  const isInteger = GROUPED_INTEGER.test(digits) && !(hasThreeDigitsAfterDot && exponent > 2);
  const [, integer = digits, decimalSeparator, fraction = ''] = isInteger
    ? []
    : (/^(.*)([.,])(\d+)$/.exec(digits) ?? []);
  if (!/^\d*$/.test(integer) && !GROUPED_INTEGER.test(integer)) return FORMAT_ERROR;
  if (decimalSeparator && integer.includes(decimalSeparator)) return FORMAT_ERROR;
  if (/[1-9]/.test(fraction.slice(exponent)))
    return {
      errorText: exponent === 0 ? `${currency} amounts have no decimals.` : `Use at most ${exponent} decimals.`,
    };

  // Concatenating digits avoids the rounding error of multiplying a float.
  return { minorUnits: Number(integer.replace(/\D/g, '') + fraction.slice(0, exponent).padEnd(exponent, '0')) };
}

/** Formats an amount for an input field: "17.50", "45000". */
export function formatMoneyInput(minorUnits: number, currency: string): string {
  const majorUnits = convertToMajorUnits(minorUnits, currency);
  return majorUnits.toFixed(Number.isInteger(majorUnits) ? 0 : getCurrencyExponent(currency));
}
