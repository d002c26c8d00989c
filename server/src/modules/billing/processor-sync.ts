// Refunds and chargebacks that arise at the processor. They are found by comparing its totals with the ledger's.

import { formatMoney } from '@hirebell/contracts/money';
import { getRefundLabel, sumCompletedRefunds } from '@hirebell/contracts/refunds';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { ProcessorReceipt } from '../../adapters/payment-gateway';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { listRefunds, type RefundRow } from './posting-rows';
import { completeRefund, insertRefund, isRefundInProgress, lockRefundLedger, type RefundLedger } from './refund-ledger';
import { reportToSupport } from './unresolved-payments';

const RECENT_SYNC_INTERVAL_MS = 6 * millisecondsInHour;
const RECENT_CHARGE_AGE_MS = 31 * millisecondsInDay;
/** The longest time that card networks allow for a dispute. */
const MAX_CHARGE_AGE_MS = 540 * millisecondsInDay;

function calculateUnrecordedAmounts({ refundedAmount, chargebackAmount = 0 }: ProcessorReceipt, refunds: RefundRow[]) {
  const recordedChargebackAmount = sumCompletedRefunds(refunds.filter(({ type }) => type === 'chargeback'));
  return {
    // The list can lag behind a refund that Hirebell has recorded.
    refundedAmount: Math.max(0, refundedAmount - (sumCompletedRefunds(refunds) - recordedChargebackAmount)),
    chargebackAmount: chargebackAmount - recordedChargebackAmount,
  };
}

export async function recordProcessorRefunds(
  transaction: Context,
  ledger: RefundLedger,
  receipt: ProcessorReceipt,
): Promise<void> {
  // The total may or may not include a refund in progress, which would then be counted twice.
  if (ledger.refunds.some((refund) => isRefundInProgress(transaction, refund))) return;

  let amount = calculateUnrecordedAmounts(receipt, ledger.refunds).refundedAmount;
  for (const refund of ledger.refunds) {
    if (refund.status === 'succeeded' || refund.amount > amount) continue;
    await completeRefund(transaction, ledger, refund);
    amount -= refund.amount;
  }
  if (amount > 0)
    await completeRefund(transaction, ledger, await insertRefund(transaction, ledger, { type: 'processor', amount }));
}

async function recordChargeback(transaction: Context, ledger: RefundLedger, receipt: ProcessorReceipt): Promise<void> {
  const amount = calculateUnrecordedAmounts(receipt, ledger.refunds).chargebackAmount;
  if (amount === 0) return;

  const chargeback = await insertRefund(transaction, ledger, { type: 'chargeback', amount });
  await completeRefund(transaction, ledger, chargeback);
  const heading = `${getRefundLabel(chargeback)}, ${formatMoney(Math.abs(amount), receipt.currency)}`;
  await reportToSupport(transaction, ledger.posting, heading, [
    amount > 0
      ? 'The cardholder has disputed this payment. Answer the dispute at the processor before its deadline.'
      : 'The dispute has ended, and the bank has returned the money.',
    'Hirebell has updated the receipt. The job is unchanged.',
  ]);
}

/** Repeats for as long as one of the company's charges can be disputed, also after the company has been closed. */
export const syncChargesTask = defineTask({
  type: 'billing.sync_charges',
  queue: 'payments',
  payloadSchema: z.object({ companyId: z.string() }),
  maxAttempts: Infinity,
  // During an outage, quick retries for every company would crowd out the replays of pending charges.
  getRetryDelayMs: () => RECENT_SYNC_INTERVAL_MS,
  getUniqueKey: ({ companyId }) => companyId,
  async run(context, { companyId }) {
    const receipts = await context.paymentGateway.listReceipts(companyId);
    const postings = await context.database
      .selectFrom('postings')
      .selectAll()
      .where((eb) => eb.and({ companyId, status: 'succeeded' }).and('total', '>', 0))
      .orderBy('createdAt', 'desc')
      .execute();
    const refunds = await listRefunds(
      context,
      postings.map(({ id }) => id),
    );

    for (const posting of postings) {
      const receipt = receipts.find(({ idempotencyKey }) => idempotencyKey === posting.id);
      const postingRefunds = refunds.filter(({ postingId }) => postingId === posting.id);
      if (!receipt || !Object.values(calculateUnrecordedAmounts(receipt, postingRefunds)).some(Boolean)) continue;
      await runTransaction(context, async (transaction) => {
        await recordProcessorRefunds(transaction, await lockRefundLedger(transaction, posting), receipt);
        await recordChargeback(transaction, await lockRefundLedger(transaction, posting), receipt);
      });
    }

    const chargeAgeMs = context.clock.now().getTime() - (postings[0]?.createdAt.getTime() ?? 0);
    if (chargeAgeMs > MAX_CHARGE_AGE_MS) return;
    return { deferMs: chargeAgeMs < RECENT_CHARGE_AGE_MS ? RECENT_SYNC_INTERVAL_MS : millisecondsInDay };
  },
});

export function enqueueChargeSync(transaction: Context, companyId: string): Promise<void> {
  return enqueueTasks(transaction, syncChargesTask, [{ companyId }], { delayMs: millisecondsInHour });
}
