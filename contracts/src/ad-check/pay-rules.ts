import type { JobContent } from '../job-input';
import type { PayPeriod } from '../jobs';
import type { Locality } from '../location';
import { convertToMajorUnits, formatPayRange } from '../money';
import { findRegion } from '../regions';
import type { AdFinding } from './finding';
import { findPhrases } from './phrase-matcher';
import { createPhraseFindings } from './wording-rules';

/** When PAY_DISCLOSURE_LAWS and the wording rules were compiled. The app shows it with the findings. */
export const AD_RULES_DATE = 'January 2027';

/** US states that require pay in a job ad, with the smallest employer covered. */
const PAY_DISCLOSURE_LAWS: Record<string, { minEmployeeCount: number; effectiveDate?: string }> = {
  CA: { minEmployeeCount: 15 },
  CO: { minEmployeeCount: 1 },
  DC: { minEmployeeCount: 1 },
  DE: { minEmployeeCount: 26, effectiveDate: '2027-09-26' },
  HI: { minEmployeeCount: 50 },
  IL: { minEmployeeCount: 15 },
  MA: { minEmployeeCount: 25 },
  MD: { minEmployeeCount: 1 },
  MN: { minEmployeeCount: 30 },
  NJ: { minEmployeeCount: 10 },
  NY: { minEmployeeCount: 4 },
  VT: { minEmployeeCount: 5 },
  WA: { minEmployeeCount: 15 },
};

/** The currencies whose major unit is close enough to a dollar for PLAUSIBLE_PAY. */
const COMPARABLE_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'EUR', 'GBP', 'CHF'];
/** In major units. Wide enough for part-time work, so that only a typing error or a wrong period falls outside. */
const PLAUSIBLE_PAY: Record<PayPeriod, { min: number; max: number }> = {
  hour: { min: 2, max: 500 },
  day: { min: 30, max: 5000 },
  week: { min: 50, max: 15_000 },
  month: { min: 100, max: 30_000 },
  year: { min: 1000, max: 1_000_000 },
};
const MAX_RANGE_RATIO = 8;
/** Hourly, in cents (29 U.S.C. 206). */
const US_MINIMUM_WAGE = 725;

const BENEFIT_MENTION =
  /\b(?:benefits|perks|(?:health|medical|dental) (?:insurance|plan|coverage)|401 ?\(?k|pto|paid (?:time off|sick|vacation|leave|holidays))/i;
const OPEN_ENDED_PAY_RULE = {
  ruleId: 'open_ended_pay',
  reason: 'Colorado doesn’t allow open-ended pay. Give one amount, or both ends of the range.',
  patterns: [
    {
      source: String.raw`\$\d[\d,.]{0,9}k?(?: ?(?:/|an? |per )(?:hour|hr|week|month|year|yr))? (?:and|&) up(?! to)`,
      unlessBefore: String.raw`\b(?:costs?|price[sd]?|orders|sells?|tickets)\b`,
    },
  ],
};

function describePayLaw(locality: Locality, now: Date): string | undefined {
  const region = findRegion(locality);
  const law = region?.country === 'US' ? PAY_DISCLOSURE_LAWS[region.code] : undefined;
  if (!region || !law || (law.effectiveDate && now < new Date(law.effectiveDate))) return undefined;
  const scope = law.minEmployeeCount > 1 ? ` from employers with ${law.minEmployeeCount} or more people` : '';
  return `${region.code === 'DC' ? 'Washington, DC' : region.name} requires pay in job ads${scope}.`;
}

function lintAmounts(ad: JobContent & Locality, now: Date): AdFinding[] {
  const lowAmount = ad.payMin ?? ad.payMax;
  if (lowAmount === null) {
    const lawText = describePayLaw(ad, now);
    const summary = lawText ? 'Add the pay: the law may require it' : 'Add the pay';
    const reason = lawText ?? 'Many job seekers filter by pay and never see an ad without it.';
    return [{ ruleId: 'missing_pay', field: 'payMin', summary, reason }];
  }
  if (!COMPARABLE_CURRENCIES.includes(ad.currency)) return [];

  const low = convertToMajorUnits(lowAmount, ad.currency);
  const high = convertToMajorUnits(ad.payMax ?? lowAmount, ad.currency);
  const { min, max } = PLAUSIBLE_PAY[ad.payPeriod];
  const isLowImplausible = low < min || low > max;
  if (isLowImplausible || high > Math.min(max, low * MAX_RANGE_RATIO)) {
    const reason = `Job seekers will read “${formatPayRange(ad)}”, and pay can’t be changed after you publish.`;
    const field = isLowImplausible ? 'payMin' : 'payMax';
    return [{ ruleId: 'implausible_pay', field, summary: 'Check the pay and its period', reason }];
  }

  const hasVariablePay = ad.extraPay.includes('tips') || ad.extraPay.includes('commission');
  const isUsHourlyPay = ad.country === 'US' && ad.currency === 'USD' && ad.payPeriod === 'hour';
  if (!isUsHourlyPay || hasVariablePay || lowAmount >= US_MINIMUM_WAGE) return [];
  const reason = `“${formatPayRange(ad)}” starts below the federal minimum wage. If the job earns tips, select Tips.`;
  return [{ ruleId: 'below_minimum_wage', field: 'payMin', summary: 'Check the pay', reason }];
}

/** 7 CCR 1103-18, rule 11. */
function lintColoradoDisclosure(ad: JobContent): AdFinding[] {
  const findings = createPhraseFindings(findPhrases(ad, [OPEN_ENDED_PAY_RULE]));
  if ((ad.payMin === null) !== (ad.payMax === null)) {
    const { ruleId, reason } = OPEN_ENDED_PAY_RULE;
    findings.push({
      ruleId,
      reason,
      field: ad.payMin === null ? 'payMin' : 'payMax',
      summary: 'Complete the pay range',
    });
  }
  if (ad.benefits.length === 0 && !BENEFIT_MENTION.test(ad.description)) {
    findings.push({
      ruleId: 'missing_benefits',
      field: 'benefits',
      summary: 'List any benefits',
      reason:
        'Colorado requires job ads to name the benefits, such as paid time off, and any tips, bonus or commission.',
    });
  }
  return findings;
}

export function lintPay(ad: JobContent & Locality, now: Date): AdFinding[] {
  const region = findRegion(ad);
  const isColorado = region?.country === 'US' && region.code === 'CO';
  return [...lintAmounts(ad, now), ...(isColorado ? lintColoradoDisclosure(ad) : [])];
}
