import {
  bookkeepingSchema,
  getStatementFileName,
  STATEMENT_MIME_TYPES,
  type StatementFormat,
} from '@hirebell/contracts/bookkeeping';
import { getReceiptFileName, receiptPageSchema, receiptSchema, type Receipt } from '@hirebell/contracts/receipts';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { downloadFile } from '@/lib/platform/download';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';
import { cursorPaging, listCachedItems, queryClient } from './query-client';

export const receiptListQuery = infiniteQueryOptions({
  queryKey: [...cacheKeys.ownerBilling, 'receipts'],
  queryFn: ({ pageParam }) =>
    requestJson(receiptPageSchema, { url: '/billing/receipts', params: { cursor: pageParam } }),
  ...cursorPaging,
});

/** Starts from the list's copy, so that every listed receipt opens at once and offline. */
export function createReceiptQuery(receiptId: string) {
  return queryOptions({
    queryKey: [...cacheKeys.ownerBilling, 'receipt', receiptId],
    queryFn: () => requestJson(receiptSchema, { url: `/billing/receipts/${receiptId}` }),
    initialData: () => listCachedItems<Receipt>(receiptListQuery.queryKey).find(({ id }) => id === receiptId),
    initialDataUpdatedAt: 0,
  });
}

export function downloadReceipt(receipt: Receipt): Promise<void> {
  return downloadFile({
    url: `/billing/receipts/${receipt.id}/pdf`,
    fileName: getReceiptFileName(receipt),
    mimeType: 'application/pdf',
  });
}

export const bookkeepingQuery = queryOptions({
  queryKey: [...cacheKeys.ownerBilling, 'bookkeeping'],
  queryFn: () => requestJson(bookkeepingSchema, { url: '/billing/bookkeeping' }),
});

export async function saveReceiptEmail(receiptEmail: string | null): Promise<void> {
  const bookkeeping = await requestJson(bookkeepingSchema, {
    method: 'PATCH',
    url: '/billing/bookkeeping',
    data: { receiptEmail },
  });
  queryClient.setQueryData(bookkeepingQuery.queryKey, bookkeeping);
}

export function downloadStatement({ year, format }: { year: number; format: StatementFormat }): Promise<void> {
  return downloadFile({
    url: `/billing/statement.${format}?year=${year}`,
    fileName: getStatementFileName(year, format),
    mimeType: STATEMENT_MIME_TYPES[format],
  });
}
