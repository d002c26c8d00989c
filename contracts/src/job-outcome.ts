import { z } from 'zod';

import { formatInteger } from './text';

/** Whom a published job has hired so far, and what it cost. */
export const jobOutcomeSchema = z.object({
  /** Ordered by name. */
  hires: z.array(z.object({ id: z.string(), name: z.string() })),
  /** The amount paid less completed refunds, in minor units of `currency`. */
  totalCost: z.number(),
  currency: z.string(),
  receiptId: z.string(),
  /** The next round, while it is live or its payment is pending. */
  activeRepostId: z.string().nullable(),
});
export type JobOutcome = z.output<typeof jobOutcomeSchema>;

/** Formats as "1 of 3 hired", or as "2 hired" when the job has one opening or more hires than openings. */
export function formatHiringProgress(hiredCount: number, openingCount: number): string {
  return openingCount > 1 && hiredCount <= openingCount
    ? `${hiredCount} of ${openingCount} hired`
    : `${formatInteger(hiredCount)} hired`;
}
