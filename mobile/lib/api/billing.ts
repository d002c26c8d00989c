import {
  billingSummarySchema,
  checkoutQuoteSchema,
  postingSchema,
  pricingSchema,
  type CheckoutRequest,
  type Posting,
} from '@hirebell/contracts/billing';
import type { CardDetails } from '@hirebell/contracts/cards';
import { getReceiptFileName, receiptPageSchema, receiptSchema, type Receipt } from '@hirebell/contracts/receipts';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { downloadFile } from '@/lib/platform/download';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';
import { cursorPaging, listCachedItems, queryClient } from './query-client';

export const pricingQuery = queryOptions({
  queryKey: [...cacheKeys.billing, 'pricing'],
  queryFn: () => requestJson(pricingSchema, { url: '/pricing' }),
});

export const billingSummaryQuery = queryOptions({
  queryKey: [...cacheKeys.billing, 'summary'],
  queryFn: () => requestJson(billingSummarySchema, { url: '/billing' }),
});

export const receiptListQuery = infiniteQueryOptions({
  queryKey: [...cacheKeys.billing, 'receipts'],
  queryFn: ({ pageParam }) =>
    requestJson(receiptPageSchema, { url: '/billing/receipts', params: { cursor: pageParam } }),
  ...cursorPaging,
});

/** Starts from the list's copy, so that every listed receipt opens at once and offline. */
export function createReceiptQuery(receiptId: string) {
  return queryOptions({
    queryKey: [...cacheKeys.billing, 'receipt', receiptId],
    queryFn: () => requestJson(receiptSchema, { url: `/billing/receipts/${receiptId}` }),
    initialData: () => listCachedItems<Receipt>(receiptListQuery.queryKey).find(({ id }) => id === receiptId),
    initialDataUpdatedAt: 0,
  });
}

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

export async function saveCard(card: CardDetails): Promise<void> {
  const summary = await requestJson(billingSummarySchema, { method: 'PUT', url: '/billing/card', data: card });
  queryClient.setQueryData(billingSummaryQuery.queryKey, summary);
}

export function confirmCheckout(jobId: string, request: CheckoutRequest): Promise<Posting> {
  return requestJson(postingSchema, { method: 'POST', url: `/jobs/${jobId}/checkout`, data: request });
}

export function downloadReceipt(receipt: Receipt): Promise<void> {
  return downloadFile({
    url: `/billing/receipts/${receipt.id}/pdf`,
    fileName: getReceiptFileName(receipt),
    mimeType: 'application/pdf',
  });
}
