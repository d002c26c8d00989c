// The retry policy that charges and refunds share.

import { formatDateTime } from '@hirebell/contracts/dates';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { ProcessorReceipt } from '../../adapters/payment-gateway';
import type { Context } from '../../platform/context';
import { enqueueNoticeMail } from '../notifications';
import type { PostingRow } from './posting-rows';

/** Processors may forget an idempotency key after 24 hours. The margin covers clock skew and a delayed request. */
const REPLAY_WINDOW_MS = 23 * millisecondsInHour;
const MAX_RETRY_DELAY_MS = 10 * millisecondsInMinute;
export const ESCALATED_RECHECK_DELAY_MS = MAX_RETRY_DELAY_MS;

/** A payment task has no last attempt: money may have moved, so it runs until the outcome is known. */
export const PAYMENT_TASK_OPTIONS = {
  queue: 'payments' as const,
  payloadSchema: z.object({ postingId: z.string() }),
  maxAttempts: Infinity,
  getRetryDelayMs: (attemptCount: number) => Math.min(5000 * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS),
};

export function isWithinReplayWindow({ clock }: Context, firstAttemptAt: Date): boolean {
  return clock.now().getTime() - firstAttemptAt.getTime() < REPLAY_WINDOW_MS;
}

/** The processor's list can lag or be unavailable, so `undefined` does not prove that there is no charge. */
export async function findProcessorReceipt(
  { paymentGateway, logger }: Context,
  posting: PostingRow,
): Promise<ProcessorReceipt | undefined> {
  const receipts = await paymentGateway.listReceipts(posting.companyId).catch((error: unknown) => {
    logger.warn({ err: error, postingId: posting.id }, 'listReceipts failed');
    return [];
  });
  return receipts.find((receipt) => receipt.idempotencyKey === posting.id);
}

export function reportToSupport(
  transaction: Context,
  posting: PostingRow,
  heading: string,
  paragraphs: string[],
): Promise<void> {
  return enqueueNoticeMail(transaction, {
    to: transaction.settings.supportEmail,
    subject: `${heading}: Posting ${posting.id}`,
    heading,
    paragraphs,
    rows: [
      { label: 'Posting ID', value: posting.id },
      { label: 'Customer ID', value: posting.companyId },
      { label: 'Payment reference', value: posting.paymentRef ?? 'None' },
      { label: 'Checkout', value: `${formatDateTime(posting.createdAt, 'UTC')} UTC` },
    ],
  });
}
