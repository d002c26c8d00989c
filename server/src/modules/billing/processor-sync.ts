// Refunds and chargebacks that arise at the processor. They are found by comparing its totals with the ledger's.

import { sumAmounts } from '@hirebell/contracts/billing';
import { formatMoney } from '@hirebell/contracts/money';
import { getRefundLabel } from '@hirebell/contracts/refunds';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { ProcessorReceipt } from '../../adapters/payment-gateway';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import type { PostingRow } from './posting-rows';
import {
  calculateBalance,
  cancelRefund,
  completeRefund,
  insertRefund,
  isRefundInProgress,
  lockRefundLedger,
  updateRefund,
  type RefundLedger,
} from './refund-ledger';
import { isRefundOwed, listRefunds, type RefundRow } from './refund-rows';
import { reportToSupport } from './unresolved-payments';

const RECENT_SYNC_INTERVAL_MS = 6 * millisecondsInHour;
const RECENT_CHARGE_AGE_MS = 31 * millisecondsInDay;
/** The longest time that card networks allow for a dispute. */
const MAX_CHARGE_AGE_MS = 540 * millisecondsInDay;
/** The processor's list can lag by an hour. The rest is a margin. */
const MAX_LIST_LAG_MS = 3 * millisecondsInHour;

/** A negative amount is a reversal. */
function calculateUnrecordedAmounts({ clock }: Context, receipt: ProcessorReceipt, rows: RefundRow[]) {
  const { refundedAmount, failedRefundAmount = 0, chargebackAmount = 0 } = receipt;
  const completedRows = rows.filter(({ status }) => status === 'succeeded');
  const refunds = completedRows.filter(({ type }) => type !== 'chargeback');
  // A lower total proves a reversal only if the list reports failed refunds and has had time to show every recorded one.
  const listedUntilMs = clock.now().getTime() - MAX_LIST_LAG_MS;
  const mayListLag = refunds.some(({ completedAt }) => completedAt && completedAt.getTime() > listedUntilMs);
  return {
    refundedAmount: Math.max(mayListLag ? 0 : -failedRefundAmount, refundedAmount - sumAmounts(refunds)),
    chargebackAmount: chargebackAmount - (sumAmounts(completedRows) - sumAmounts(refunds)),
  };
}

async function recordProcessorRefunds(
  transaction: Context,
  ledger: RefundLedger,
  receipt: ProcessorReceipt,
): Promise<void> {
  // The total may or may not include a refund in progress, which would then be counted twice.
  if (ledger.refunds.some((refund) => isRefundInProgress(transaction, refund))) return;

  let amount = calculateUnrecordedAmounts(transaction, receipt, ledger.refunds).refundedAmount;
  for (const refund of ledger.refunds) {
    if (refund.status === 'succeeded' || refund.amount > amount) continue;
    await completeRefund(transaction, ledger, refund);
    amount -= refund.amount;
  }
  if (amount === 0) return;

  await completeRefund(transaction, ledger, await insertRefund(transaction, ledger, { type: 'processor', amount }));
  if (amount < 0)
    await reportToSupport(transaction, ledger.posting, `Refund reversed, ${formatMoney(-amount, receipt.currency)}`, [
      'The card processor failed this refund after confirming it. Hirebell has updated the receipt and told the owner.',
      'The money is still owed. Issue the refund again at the processor, or pay it another way if the card is closed.',
    ]);
}

/**
 * Cancels the owed refunds that a chargeback has left no money for, and restores them after its reversal. A restored
 * refund is not resent, because its idempotency key may have expired. Returns a sentence for support about each change.
 */
async function adjustOwedRefunds(transaction: Context, ledger: RefundLedger): Promise<string[]> {
  const sentences = [];
  for (const refund of ledger.refunds.toReversed()) {
    const balance = calculateBalance(ledger);
    const subject = `The refund of ${formatMoney(refund.amount, ledger.posting.currency)}`;
    if (isRefundOwed(refund) && balance < 0) {
      await cancelRefund(transaction, refund);
      sentences.push(`${subject} is canceled, because too little of the payment is left. Don’t issue it.`);
    } else if (refund.status === 'canceled' && balance >= refund.amount) {
      await updateRefund(transaction, refund, { status: 'failed', escalatedAt: transaction.clock.now() });
      sentences.push(`${subject} is owed again. Unless the processor shows it as pending or complete, issue it there.`);
    }
  }
  return sentences;
}

async function recordChargeback(transaction: Context, ledger: RefundLedger, receipt: ProcessorReceipt): Promise<void> {
  const amount = calculateUnrecordedAmounts(transaction, receipt, ledger.refunds).chargebackAmount;
  if (amount === 0) return;

  const chargeback = await insertRefund(transaction, ledger, { type: 'chargeback', amount });
  await completeRefund(transaction, ledger, chargeback);
  const refundSentences = await adjustOwedRefunds(transaction, await lockRefundLedger(transaction, ledger.posting));
  const heading = `${getRefundLabel(chargeback)}, ${formatMoney(Math.abs(amount), receipt.currency)}`;
  await reportToSupport(transaction, ledger.posting, heading, [
    amount > 0
      ? 'The cardholder has disputed this payment. Answer the dispute at the processor before its deadline.'
      : 'The dispute has ended, and the bank has returned the money.',
    ...refundSentences,
    'Hirebell has updated the receipt. The job is unchanged.',
  ]);
}

export function recordProcessorReceipt(
  context: Context,
  posting: PostingRow,
  receipt: ProcessorReceipt,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await recordProcessorRefunds(transaction, await lockRefundLedger(transaction, posting), receipt);
    await recordChargeback(transaction, await lockRefundLedger(transaction, posting), receipt);
  });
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
      if (!receipt || !Object.values(calculateUnrecordedAmounts(context, receipt, postingRefunds)).some(Boolean))
        continue;
      await recordProcessorReceipt(context, posting, receipt);
    }

    const chargeAgeMs = context.clock.now().getTime() - (postings[0]?.createdAt.getTime() ?? 0);
    if (chargeAgeMs > MAX_CHARGE_AGE_MS) return;
    return { deferMs: chargeAgeMs < RECENT_CHARGE_AGE_MS ? RECENT_SYNC_INTERVAL_MS : millisecondsInDay };
  },
});

export function enqueueChargeSync(transaction: Context, companyId: string): Promise<void> {
  return enqueueTasks(transaction, syncChargesTask, [{ companyId }], { delayMs: millisecondsInHour });
}
