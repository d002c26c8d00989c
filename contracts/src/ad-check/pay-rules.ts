import type { JobContent } from '../job-input';
import type { Locality } from '../location';
import { convertToMajorUnits, formatPayRange } from '../money';
import { findRegion } from '../regions';
import type { AdFinding } from './finding';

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

/** In these currencies, hourly pay is below this many major units and yearly pay is above it. */
const PERIOD_THRESHOLD = { majorUnits: 1000, currencies: ['USD', 'CAD', 'AUD', 'NZD', 'EUR', 'GBP', 'CHF'] };

function describePayLaw(locality: Locality, now: Date): string | undefined {
  const region = findRegion(locality);
  const law = region?.country === 'US' ? PAY_DISCLOSURE_LAWS[region.code] : undefined;
  if (!region || !law || (law.effectiveDate && now < new Date(law.effectiveDate))) return undefined;
  const scope = law.minEmployeeCount > 1 ? ` from employers with ${law.minEmployeeCount} or more people` : '';
  return `${region.code === 'DC' ? 'Washington, DC' : region.name} requires pay in job ads${scope}.`;
}

export function lintPay(ad: JobContent & Locality, now: Date): AdFinding[] {
  const amount = ad.payMin ?? ad.payMax;
  if (amount === null) {
    const lawText = describePayLaw(ad, now);
    const summary = lawText ? 'Add the pay: the law may require it' : 'Add the pay';
    const reason = lawText ?? 'Many job seekers filter by pay and never see an ad without it.';
    return [{ ruleId: 'missing_pay', field: 'payMin', summary, reason }];
  }

  const isLarge = convertToMajorUnits(amount, ad.currency) >= PERIOD_THRESHOLD.majorUnits;
  if (!PERIOD_THRESHOLD.currencies.includes(ad.currency) || ad.payPeriod !== (isLarge ? 'hour' : 'year')) return [];
  const payPeriod = isLarge ? 'year' : 'hour';
  return [
    {
      ruleId: 'implausible_period',
      field: 'payPeriod',
      summary: 'Check the pay period',
      reason: `Job seekers will read “${formatPayRange(ad)}”, and pay can’t be changed after you publish.`,
      fix: { label: `Change to per ${payPeriod}`, changes: { payPeriod } },
    },
  ];
}
