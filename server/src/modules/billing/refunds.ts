// Refunds that Hirebell asks the processor for.

import { formatMoney } from '@hirebell/contracts/money';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { HttpError } from '../../platform/http/http-error';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { getPostingRow, type PostingRow } from './posting-rows';
import { recordProcessorReceipt } from './processor-sync';
import {
  calculateBalance,
  completeRefund,
  insertRefund,
  isRefundInProgress,
  lockRefundLedger,
  type RefundLedger,
} from './refund-ledger';
import { isRefundOwed, listRefunds, type RefundRow } from './refund-rows';
import {
  ESCALATED_RECHECK_DELAY_MS,
  findProcessorReceipt,
  PAYMENT_TASK_OPTIONS,
  reportToSupport,
} from './unresolved-payments';

/** Reports the refund to support, once. */
async function escalateRefund(transaction: Context, posting: PostingRow, refund: RefundRow): Promise<void> {
  const { numUpdatedRows } = await transaction.database
    .updateTable('refunds')
    .set({ status: refund.status, escalatedAt: transaction.clock.now() })
    .where('id', '=', refund.id)
    .where('status', '=', 'pending')
    .where('escalatedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;

  const hasFailed = refund.status === 'failed';
  const heading = `${hasFailed ? 'Failed' : 'Unresolved'} refund of ${formatMoney(refund.amount, posting.currency)}`;
  await reportToSupport(transaction, posting, heading, [
    `The card processor ${hasFailed ? 'refused it' : 'still hasn’t confirmed it'}, and Hirebell has stopped resending it.`,
    'Unless the processor shows this refund as pending or complete, issue it there. Hirebell then updates the receipt and tells the owner.',
  ]);
}

/** Returns whether the refund is now complete. */
async function sendRefund(context: Context, posting: PostingRow, refund: RefundRow): Promise<boolean> {
  const { paymentRef, currency } = posting;
  if (!paymentRef) throw new Error(`postingId ${posting.id} has a refund but no paymentRef`);
  const options = { idempotencyKey: refund.id, currency };
  const { status } = await context.paymentGateway.refundCharge(paymentRef, refund.amount, options);
  if (status === 'pending') return false;

  await runTransaction(context, async (transaction) => {
    if (status === 'failed') await escalateRefund(transaction, posting, { ...refund, status });
    else await completeRefund(transaction, await lockRefundLedger(transaction, posting), refund);
  });
  return status === 'succeeded';
}

/** Runs until the Posting owes no refund. */
export const refundPostingTask = defineTask({
  ...PAYMENT_TASK_OPTIONS,
  type: 'billing.refund_posting',
  getUniqueKey: ({ postingId }) => postingId,
  async run(context, { postingId }) {
    const posting = await getPostingRow(context, postingId);
    // The processor's list settles the refunds that are no longer sent, and shows a chargeback since the last poll.
    const receipt = await findProcessorReceipt(context, posting);
    if (receipt) await recordProcessorReceipt(context, posting, receipt);

    const owedRefunds = (await listRefunds(context, [postingId])).filter(isRefundOwed);
    let owedCount = owedRefunds.length;
    for (const refund of owedRefunds) {
      if (!isRefundInProgress(context, refund))
        await runTransaction(context, (transaction) => escalateRefund(transaction, posting, refund));
      else if (await sendRefund(context, posting, refund)) owedCount -= 1;
    }
    if (owedCount > 0) return { deferMs: ESCALATED_RECHECK_DELAY_MS };
  },
});

/** The part of the total that is neither refunded, owed as a refund nor charged back. */
export function getRefundableAmount(ledger: RefundLedger): number {
  return ledger.posting.status === 'succeeded' ? Math.max(0, calculateBalance(ledger)) : 0;
}

/** Queues a refund of `requestedAmount`, or of all that is refundable, and returns its minor units. */
export function requestRefund(context: Context, postingId: string, requestedAmount?: number): Promise<number> {
  return runTransaction(context, async (transaction) => {
    const posting = await getPostingRow(transaction, postingId);
    const ledger = await lockRefundLedger(transaction, posting);
    const refundableAmount = getRefundableAmount(ledger);
    const amount = requestedAmount ?? refundableAmount;
    if (!Number.isInteger(amount) || amount < 1 || amount > refundableAmount) {
      const message = `amount ${amount} is not refundable: postingId ${postingId} has ${refundableAmount} minor units of ${posting.currency} left`;
      throw new HttpError(409, 'not_refundable', message);
    }
    await insertRefund(transaction, ledger, { type: 'operator', amount });
    await enqueueTasks(transaction, refundPostingTask, [{ postingId }]);
    return amount;
  });
}
