import { extraPaySchema, type ExtraPay } from './job-terms';
import { payPeriodSchema, REVERSED_PAY_MESSAGE, type PayPeriod } from './jobs';
import { parseMoney } from './money-input';
import { normalizeParserInput } from './text';

interface TypedPay {
  /** One amount, or the two of a range, in minor units. */
  amounts: number[];
  payPeriod?: PayPeriod;
  extraPay: ExtraPay[];
}

const MAX_INPUT_LENGTH = 100;
const RANGE_PARTS = /^(.*\d.*?)(?:[-–—]|to)(.*\d.*)$/;

function createPeriodPattern(words: string): RegExp {
  return new RegExp(String.raw`(?:/|per |an? )? ?(?<![a-z])(?:${words})\b\.?`, 'g');
}

function createExtraPayPattern(words: string): RegExp {
  return new RegExp(String.raw`(?:[+&,]|plus|and|with) ?(?:${words})\b`, 'g');
}

const PERIOD_PATTERNS: Record<PayPeriod, RegExp> = {
  hour: createPeriodPattern('hourly|hour|hr|p/?h|h'),
  day: createPeriodPattern('daily|day'),
  week: createPeriodPattern('weekly|week|wk'),
  month: createPeriodPattern('monthly|month|mo'),
  year: createPeriodPattern('yearly|year|yr|annually|annum'),
};

const EXTRA_PAY_PATTERNS: Record<ExtraPay, RegExp> = {
  tips: createExtraPayPattern('tips?'),
  bonus: createExtraPayPattern('bonus(?:es)?'),
  commission: createExtraPayPattern('commissions?'),
  overtime: createExtraPayPattern('overtime|ot'),
};

/** In "45-50k" and "45-50,000", both amounts are thousands. In "900-1,000", only the second is. */
function splitRange(text: string): string[] {
  const [, first, second] = RANGE_PARTS.exec(text) ?? [];
  if (!first || !second) return [text];
  const firstCount = Number(/^\D*(\d{1,3}(?:\.\d)?) *$/.exec(first)?.[1]);
  const thousandCount = Number(/([\d.]+)(?: ?k|,000)\b/.exec(second)?.[1]);
  return [firstCount <= thousandCount ? `${first}k` : first, second];
}

/** Parses pay as people write it in an ad: "17.50", "$19/hr", "$18-22 an hour", "16.27 + tips". */
export function parsePay(text: string, currency: string): TypedPay | { errorText: string } {
  if (text.length > MAX_INPUT_LENGTH) return { errorText: 'That’s too long for an amount.' };
  const input = normalizeParserInput(text).toLowerCase().replace(/\s+/g, ' ');
  const payPeriod = payPeriodSchema.options.find((period) => input.match(PERIOD_PATTERNS[period]));
  const extraPay = extraPaySchema.options.filter((value) => input.match(EXTRA_PAY_PATTERNS[value]));

  let amountText = payPeriod ? input.replace(PERIOD_PATTERNS[payPeriod], '') : input;
  for (const value of extraPay) amountText = amountText.replace(EXTRA_PAY_PATTERNS[value], '');
  const amounts: number[] = [];
  for (const part of splitRange(amountText)) {
    const result = parseMoney(part, currency);
    if ('errorText' in result) return result;
    if (amounts.some((amount) => amount > result.minorUnits)) return { errorText: REVERSED_PAY_MESSAGE };
    amounts.push(result.minorUnits);
  }
  return { amounts, payPeriod, extraPay };
}
