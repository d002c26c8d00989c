import {
  billingSummarySchema,
  cardSetupSchema,
  checkoutQuoteSchema,
  postingSchema,
  pricingSchema,
  type CardSetup,
  type CheckoutRequest,
} from '@hirebell/contracts/billing';
import type { CardDetails } from '@hirebell/contracts/cards';
import { queryOptions, skipToken } from '@tanstack/react-query';

import { CHALLENGE_RETURN } from '@/lib/platform/bank-page';

import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries } from './cache-updates';
import { requestJson } from './http-client';
import { queryClient } from './query-client';

export type ChallengeAction = 'refresh' | 'cancel';

export const pricingQuery = queryOptions({
  queryKey: [...cacheKeys.billing, 'pricing'],
  queryFn: () => requestJson(pricingSchema, { url: '/pricing' }),
});

export const billingSummaryQuery = queryOptions({
  queryKey: [...cacheKeys.ownerBilling, 'summary'],
  queryFn: () => requestJson(billingSummarySchema, { url: '/billing' }),
});

/** Each `postingId` has one quote. It is never reused, and never refetched while the owner is reading it. */
export function createQuoteQuery(jobId: string, postingId: string | undefined) {
  return queryOptions({
    queryKey: ['quote', jobId, postingId],
    async queryFn() {
      const quote = await requestJson(checkoutQuoteSchema, { url: `/jobs/${jobId}/quote` });
      // The card form, which may open next, then knows at once whether it adds or replaces a card.
      queryClient.setQueryData(billingSummaryQuery.queryKey, billingSummarySchema.parse(quote));
      return quote;
    },
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function createCardSetupQuery(setupId: string | undefined) {
  return queryOptions({
    queryKey: ['card-setup', setupId],
    queryFn: setupId ? () => requestJson(cardSetupSchema, { url: `/billing/card-setups/${setupId}` }) : skipToken,
    meta: { isPersisted: false },
  });
}

/** The job's latest Posting. It is not stored, because it can hold the link to the bank's page. */
export function createJobPaymentQuery(jobId: string) {
  return queryOptions({
    queryKey: [...cacheKeys.billing, 'payment', jobId],
    queryFn: () => requestJson(postingSchema, { url: `/jobs/${jobId}/payment` }),
    meta: { isPersisted: false },
  });
}

/** Returns the setup if the bank challenges the card, which is then not saved yet. */
export async function saveCard(card: CardDetails): Promise<CardSetup | undefined> {
  const data = { ...card, challengeReturn: CHALLENGE_RETURN };
  const result = await requestJson(billingSummarySchema.or(cardSetupSchema), {
    method: 'PUT',
    url: '/billing/card',
    data,
  });
  if ('id' in result) return queryClient.setQueryData(createCardSetupQuery(result.id).queryKey, result);
  queryClient.setQueryData(billingSummaryQuery.queryKey, result);
}

export async function sendCardSetupAction(setupId: string, action: ChallengeAction): Promise<void> {
  const setup = await requestJson(cardSetupSchema, {
    method: 'POST',
    url: `/billing/card-setups/${setupId}/${action}`,
  });
  invalidateCachedQueries(cacheKeys.billing);
  queryClient.setQueryData(createCardSetupQuery(setupId).queryKey, setup);
}

export async function confirmCheckout(jobId: string, request: CheckoutRequest): Promise<void> {
  const data = { ...request, challengeReturn: CHALLENGE_RETURN };
  const posting = await requestJson(postingSchema, { method: 'POST', url: `/jobs/${jobId}/checkout`, data });
  queryClient.setQueryData(createJobPaymentQuery(jobId).queryKey, posting);
}

/** Refetches what the outcome of a payment changes, and waits for the job. */
export function refreshAfterPayment(jobId: string): Promise<void> {
  invalidateCachedQueries(cacheKeys.jobLists, cacheKeys.billing, cacheKeys.boards, cacheKeys.currentUser);
  return queryClient.invalidateQueries({ queryKey: cacheKeys.job(jobId) });
}

export async function sendPaymentAction(jobId: string, action: ChallengeAction): Promise<void> {
  await requestJson(postingSchema, { method: 'POST', url: `/jobs/${jobId}/payment/${action}` });
  await refreshAfterPayment(jobId);
}
