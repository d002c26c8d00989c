import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Board } from './boards';
import { cardDetailsSchema, cardIdentitySchema, savedCardSchema } from './cards';
import { idSchema, timestampSchema } from './common';
import { secureUrlSchema } from './secure-url';

export const TRIAL_DAYS = 10;
/** A premium board that has not gone live this long after publishing is withdrawn and refunded. */
export const PREMIUM_DEADLINE_HOURS = 72;
/** A bank challenge that is still open after this long is cancelled. */
export const CHALLENGE_TIMEOUT_MINUTES = 30;
export const STANDARD_POST_LABEL = 'Standard post';
export const TRIAL_PRICE_LABEL = 'Free – trial';

export function calculateTrialEndsAt(trialStartedAt: Date): Date {
  return new Date(trialStartedAt.getTime() + TRIAL_DAYS * millisecondsInDay);
}

/** A trial that has not started applies too, because the next post starts it. It is over at `trialEndsAt` exactly. */
export function isTrialApplicable(trialEndsAt: Date | null, now: Date): boolean {
  return trialEndsAt === null || now.getTime() < trialEndsAt.getTime();
}

export const pricingSchema = z.object({
  /** The price of a standard post outside the trial, in minor units of `currency`. */
  basePrice: z.number(),
  currency: z.string(),
  /** Whether a post published now has no base fee. */
  trial: z.boolean(),
  /** Null until the first job is published. */
  trialEndsAt: timestampSchema.nullable(),
});
export type Pricing = z.output<typeof pricingSchema>;

export const lineItemSchema = z.object({
  /** Null for the standard post. */
  boardId: z.string().nullable(),
  label: z.string(),
  amount: z.number(),
});
export type LineItem = z.output<typeof lineItemSchema>;

export const amountsSchema = z.object({
  baseAmount: z.number(),
  premiumAmount: z.number(),
  total: z.number(),
  currency: z.string(),
  trial: z.boolean(),
});

const quoteSchema = amountsSchema.extend({ lineItems: z.array(lineItemSchema) });
export type Quote = z.output<typeof quoteSchema>;

export function calculateQuote(
  { basePrice, currency, trial }: Pick<Pricing, 'basePrice' | 'currency' | 'trial'>,
  premiumBoards: Pick<Board, 'id' | 'name' | 'price'>[],
): Quote {
  const baseAmount = trial ? 0 : basePrice;
  const premiumItems = premiumBoards.map(({ id, name, price }) => ({ boardId: id, label: name, amount: price }));
  const premiumAmount = sumAmounts(premiumItems);
  return {
    baseAmount,
    premiumAmount,
    total: baseAmount + premiumAmount,
    currency,
    trial,
    lineItems: [{ boardId: null, label: STANDARD_POST_LABEL, amount: baseAmount }, ...premiumItems],
  };
}

export function sumAmounts(items: { amount: number }[]): number {
  return items.reduce((sum, item) => sum + item.amount, 0);
}

export const declineReasonSchema = z.enum([
  'insufficient_funds',
  'expired_card',
  'incorrect_cvc',
  'authentication_required',
  'other',
]);
export type DeclineReason = z.output<typeof declineReasonSchema>;

/** `not_charged` means that an operator confirmed that the processor never received the charge. */
const failureReasonSchema = z.enum([...declineReasonSchema.options, 'not_charged']);
export type FailureReason = z.output<typeof failureReasonSchema>;

export const FAILURE_REASON_TEXTS: Record<FailureReason, string> = {
  insufficient_funds: 'Your card was declined because it doesn’t have enough funds.',
  expired_card: 'Your card was declined because it has expired.',
  incorrect_cvc: 'Your card was declined because its security code is incorrect.',
  authentication_required: 'Your bank needed a confirmation from you, and didn’t get it.',
  other: 'Your card was declined. Your bank can tell you why.',
  not_charged: 'The payment never reached your bank.',
};

/** The `details` of a `card_declined` error. */
export const declineDetailsSchema = z.object({ reason: failureReasonSchema });

/** Everything that Checkout shows, read together so that no part of it is stale. */
export const checkoutQuoteSchema = quoteSchema.extend({
  ...pricingSchema.shape,
  jobTitle: z.string(),
  /** The `expectedVersion` of a checkout at this quote. */
  jobVersion: z.number(),
  standardBoardCount: z.number(),
  /** Chosen premium boards that have left the catalog. They are neither charged nor posted to. */
  unavailableBoardCount: z.number(),
  /** When the job would expire if it were published now. */
  expiresAt: timestampSchema,
  /** Null without a saved card, and for a caller who is not the owner. */
  card: savedCardSchema.nullable(),
  /** Why the last payment for this job with the saved card failed. */
  failureReason: failureReasonSchema.nullable(),
});
export type CheckoutQuote = z.output<typeof checkoutQuoteSchema>;

/** The bank's 3-D Secure page. */
export const challengeUrlSchema = secureUrlSchema.max(8192);

/** The kind of client that can open a bank's page. Without one, a challenge is cancelled and counts as a decline. */
const challengeReturnSchema = z.enum(['app', 'web']);
export type ChallengeReturn = z.output<typeof challengeReturnSchema>;

export function getChallengeReturnUrl(challengeReturn: ChallengeReturn, appUrl: string): string {
  return challengeReturn === 'app' ? 'hirebell://bank-return' : `${appUrl}/bank-return`;
}

export const saveCardRequestSchema = cardDetailsSchema.safeExtend({
  challengeReturn: challengeReturnSchema.optional(),
});
export type SaveCardRequest = z.output<typeof saveCardRequestSchema>;

/** An attempt to save a card that the bank has challenged. */
export const cardSetupSchema = z.object({
  id: z.string(),
  status: z.enum(['pending', 'saved', 'failed', 'cancelled']),
  challengeUrl: challengeUrlSchema.nullable(),
  failureReason: declineReasonSchema.nullable(),
});
export type CardSetup = z.output<typeof cardSetupSchema>;

export const checkoutRequestSchema = z.object({
  postingId: idSchema,
  expectedTotal: z.int().min(0),
  expectedCurrency: z.string().length(3).optional(),
  expectedVersion: z.int().min(0).optional(),
  expectedCard: cardIdentitySchema.optional(),
  challengeReturn: challengeReturnSchema.optional(),
});
export type CheckoutRequest = z.output<typeof checkoutRequestSchema>;

export const postingSchema = amountsSchema.extend({
  id: z.string(),
  jobId: z.string(),
  paymentRef: z.string().nullable(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  /** What a pending Posting waits for. */
  pendingReason: z.enum(['processor', 'challenge', 'cancellation', 'support']).nullable(),
  /** Set for the payer while `pendingReason` is `challenge`. */
  challengeUrl: challengeUrlSchema.nullable(),
  createdAt: timestampSchema,
});
export type Posting = z.output<typeof postingSchema>;

export const billingSummarySchema = pricingSchema.extend({ card: savedCardSchema.nullable() });
export type BillingSummary = z.output<typeof billingSummarySchema>;
