// What an hourly ad states besides its wage. The enum values are stored and sent to boards; their order is the display order.

import { z } from 'zod';

import { formatPayRange, type PayRange } from './money';

export const MAX_OPENING_COUNT = 99;

export const extraPaySchema = z.enum(['tips', 'bonus', 'commission', 'overtime']);
export type ExtraPay = z.output<typeof extraPaySchema>;

export const EXTRA_PAY_LABELS: Record<ExtraPay, string> = {
  tips: 'Tips',
  bonus: 'Bonus',
  commission: 'Commission',
  overtime: 'Overtime',
};

export const scheduleSchema = z.enum(['mornings', 'days', 'evenings', 'nights', 'weekends', 'flexible']);
export type Schedule = z.output<typeof scheduleSchema>;

export const SCHEDULE_LABELS: Record<Schedule, string> = {
  mornings: 'Mornings',
  days: 'Days',
  evenings: 'Evenings',
  nights: 'Nights',
  weekends: 'Weekends',
  flexible: 'Flexible',
};

export const benefitSchema = z.enum([
  'health_insurance',
  'dental_insurance',
  'vision_insurance',
  'paid_time_off',
  'paid_sick_leave',
  'retirement_plan',
  'free_meals',
  'employee_discount',
  'paid_training',
  'commuter_benefits',
]);
export type Benefit = z.output<typeof benefitSchema>;

export const BENEFIT_LABELS: Record<Benefit, string> = {
  health_insurance: 'Health insurance',
  dental_insurance: 'Dental insurance',
  vision_insurance: 'Vision insurance',
  paid_time_off: 'Paid time off',
  paid_sick_leave: 'Paid sick leave',
  retirement_plan: 'Retirement plan',
  free_meals: 'Free meals',
  employee_discount: 'Employee discount',
  paid_training: 'Paid training',
  commuter_benefits: 'Transit or parking',
};

/** Sorts a selection and removes repeats, so that equal selections compare equal. */
function createSelectionSchema<Value extends string>(valueSchema: z.ZodEnum<{ [Key in Value]: Key }>) {
  return z.array(valueSchema).overwrite((values) => valueSchema.options.filter((value) => values.includes(value)));
}

export const jobTermsSchema = z.object({
  extraPay: createSelectionSchema(extraPaySchema),
  schedule: createSelectionSchema(scheduleSchema),
  benefits: createSelectionSchema(benefitSchema),
  openingCount: z
    .int('Enter a whole number.')
    .min(1, 'Hire at least 1 person.')
    .max(MAX_OPENING_COUNT, `One ad can hire at most ${MAX_OPENING_COUNT} people.`),
});
export type JobTerms = z.output<typeof jobTermsSchema>;

/** The terms of an ad that states none. */
export const DEFAULT_JOB_TERMS: JobTerms = { extraPay: [], schedule: [], benefits: [], openingCount: 1 };

/** Returns "Mornings, evenings and weekends", or null for an empty selection. */
export function formatSelection<Value extends string>(
  values: Value[],
  labels: Record<Value, string>,
  conjunction = 'and',
): string | null {
  const words = values.map((value, index) => (index === 0 ? labels[value] : labels[value].toLowerCase()));
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}` : (words[0] ?? null);
}

export function formatExtraPay(extraPay: JobTerms['extraPay']): string | null {
  return formatSelection(extraPay, EXTRA_PAY_LABELS);
}

/** Returns the whole pay as candidates read it, such as "$16.27 an hour plus tips", or null when the job states none. */
export function formatJobPay(job: PayRange & Pick<JobTerms, 'extraPay'>): string | null {
  const rangeText = formatPayRange(job);
  const extraText = formatExtraPay(job.extraPay);
  return rangeText && extraText ? `${rangeText} plus ${extraText.toLowerCase()}` : (rangeText ?? extraText);
}

/** Returns "3 openings". An ad does not mention a single opening. */
function formatOpeningCount(openingCount: number): string | null {
  return openingCount > 1 ? `${openingCount} openings` : null;
}

export const JOB_TERM_LABELS: Record<keyof JobTerms, string> = {
  extraPay: 'Extra pay',
  schedule: 'Schedule',
  benefits: 'Benefits',
  openingCount: 'Openings',
};

/** Returns the text of each term, or null for one that the job does not state. */
export function formatJobTerms(terms: JobTerms): Record<keyof JobTerms, string | null> {
  return {
    extraPay: formatExtraPay(terms.extraPay),
    schedule: formatSelection(terms.schedule, SCHEDULE_LABELS),
    benefits: formatSelection(terms.benefits, BENEFIT_LABELS),
    openingCount: formatOpeningCount(terms.openingCount),
  };
}
