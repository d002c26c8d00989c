import { z } from 'zod';

import { amountsSchema, checkoutRequestSchema, lineItemSchema } from './billing';

export const scheduleRepostSchema = checkoutRequestSchema.pick({ expectedTotal: true, expectedCurrency: true });
export type ScheduleRepostRequest = z.output<typeof scheduleRepostSchema>;

/** Why a scheduled repost made no Posting. A declined card makes a failed Posting instead. */
const repostSkipReasonSchema = z.enum([
  'price_changed',
  'openings_filled',
  'job_closed',
  'owner_changed',
  'already_reposted',
  'card_required',
  'refused',
]);
export type RepostSkipReason = z.output<typeof repostSkipReasonSchema>;

const SKIP_REASON_TEXTS: Record<RepostSkipReason, string> = {
  price_changed: 'the price changed after it was confirmed',
  openings_filled: 'you’ve filled every opening',
  job_closed: 'the job was closed',
  owner_changed: 'the company has a new owner',
  already_reposted: 'your team had already started the next round',
  card_required: 'there’s no card on file',
  refused: 'we couldn’t publish the ad',
};

export function formatRepostSkipReason(reason: RepostSkipReason): string {
  return `The scheduled repost was canceled because ${SKIP_REASON_TEXTS[reason]}. Nothing was charged for it.`;
}

export const repostScheduleSchema = z.object({
  /** What the owner confirmed. Null unless it still awaits the job's expiry. */
  scheduledRepost: z.object({ expectedTotal: z.number(), currency: z.string() }).nullable(),
  skipReason: repostSkipReasonSchema.nullable(),
  /** The price of another round at the job's expiry. */
  quote: amountsSchema.extend({ lineItems: z.array(lineItemSchema) }),
  /** Whether the job has as many hires as openings. */
  isFilled: z.boolean(),
});
export type RepostSchedule = z.output<typeof repostScheduleSchema>;
