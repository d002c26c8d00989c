import { z } from 'zod';

import { sumAmounts } from './billing';
import { timestampSchema } from './common';

/** A failed refund is still owed, and support has been told. */
export const refundStatusSchema = z.enum(['pending', 'succeeded', 'failed']);
export type RefundStatus = z.output<typeof refundStatusSchema>;

/** Money that returns to the card after a charge. `processor` is a refund that was issued outside Hirebell. */
export const refundSchema = z.object({
  type: z.enum(['undelivered_boards', 'operator', 'processor', 'chargeback']),
  /** Negative for the reversal of a chargeback, or of a refund that failed after it had succeeded. */
  amount: z.number(),
  status: refundStatusSchema,
  completedAt: timestampSchema.nullable(),
});
export type Refund = z.output<typeof refundSchema>;

export const REFUND_STATUS_LABELS: Record<RefundStatus, string> = {
  pending: 'Refund on its way',
  succeeded: 'Refund',
  failed: 'Delayed refund',
};

export function getRefundLabel({ type, amount, status }: Omit<Refund, 'completedAt'>): string {
  if (type !== 'chargeback') return amount > 0 ? REFUND_STATUS_LABELS[status] : 'Refund reversed';
  return amount > 0 ? 'Chargeback' : 'Chargeback reversed';
}

export function sumCompletedRefunds(refunds: Pick<Refund, 'amount' | 'status'>[]): number {
  return sumAmounts(refunds.filter(({ status }) => status === 'succeeded'));
}
