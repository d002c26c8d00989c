import { z } from 'zod';

import { formatMoney } from './money';
import { PERFORMANCE_CHECKPOINTS } from './performance-alerts';
import { REFUND_STATUS_LABELS, refundSchema } from './refunds';
import { formatCount } from './text';

const premiumBoardResultSchema = z.object({
  boardId: z.string(),
  boardName: z.string(),
  /** The surcharge at checkout. */
  amount: z.number(),
  refunded: z.boolean(),
  refundPending: z.boolean(),
  applicantCount: z.number(),
  costPerApplicant: z.number().nullable(),
});
export type PremiumBoardResult = z.output<typeof premiumBoardResultSchema>;

/** What one hiring round brought. Amounts are in minor units of `currency`. */
export const jobResultsSchema = z.object({
  pageViewCount: z.number(),
  applicantCount: z.number(),
  /** Applicants who reached Interview or a later stage, including those rejected since. */
  interviewCount: z.number(),
  hiredCount: z.number(),
  currency: z.string(),
  baseAmount: z.number(),
  /** The amount paid, less refunds. */
  totalCost: z.number(),
  refunds: z.array(refundSchema),
  costPerApplicant: z.number().nullable(),
  costPerHire: z.number().nullable(),
  /** Each day of the round so far, and up to its last applicant. `date` is in the company's time zone. */
  dailyApplicants: z.array(z.object({ date: z.string().meta({ format: 'date' }), applicantCount: z.number() })),
  /** Sources with an applicant or a page view, most applicants first. */
  sources: z.array(
    z.object({
      sourceId: z.string(),
      name: z.string(),
      applicantCount: z.number(),
      hiredCount: z.number(),
      pageViewCount: z.number(),
    }),
  ),
  premiumBoards: z.array(premiumBoardResultSchema),
});
export type JobResults = z.output<typeof jobResultsSchema>;

/** Rounds to a minor unit. Returns null when `personCount` is 0. */
export function calculateCostPerPerson(cost: number, personCount: number): number | null {
  return personCount === 0 ? null : Math.round(cost / personCount);
}

export function formatCost(amount: number, currency: string, country: string): string {
  return amount === 0 ? 'Free' : formatMoney(amount, currency, country);
}

/** Formats as "3 applicants, $5.00 each". */
export function formatPremiumBoardResult(
  { refunded, refundPending, applicantCount, costPerApplicant }: PremiumBoardResult,
  currency: string,
  country?: string,
): string {
  if (refundPending) return `Never went live. ${REFUND_STATUS_LABELS.pending}`;
  if (refunded) return 'Never went live, refunded';
  if (costPerApplicant === null) return 'No applicants';
  const cost = formatMoney(costPerApplicant, currency, country);
  return applicantCount === 1 ? `1 applicant for ${cost}` : `${formatCount(applicantCount, 'applicant')}, ${cost} each`;
}

/** As many as a healthy job has by its last PerformanceAlert checkpoint. */
const MIN_HEALTHY_APPLICANT_COUNT = Math.max(...PERFORMANCE_CHECKPOINTS.map((point) => point.minApplicantCount));

/** Whether the round suggests changing the ad before paying for another. */
export function isUnderperforming({
  applicantCount,
  hiredCount,
}: Pick<JobResults, 'applicantCount' | 'hiredCount'>): boolean {
  return hiredCount === 0 && applicantCount < MIN_HEALTHY_APPLICANT_COUNT;
}
