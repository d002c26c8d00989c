// The refunds table. A Posting's total less its succeeded rows is what the processor has kept.

import { randomUUID } from 'node:crypto';

import { sumAmounts } from '@hirebell/contracts/billing';
import { formatMoney } from '@hirebell/contracts/money';
import { describeRefund } from '@hirebell/contracts/receipts';
import { getRefundLabel } from '@hirebell/contracts/refunds';

import type { Context } from '../../platform/context';
import { recordJobEvent } from '../jobs';
import { notifyOwner } from '../notifications';
import type { PostingRow } from './posting-rows';
import { enqueueReceiptMail } from './receipt-mail';
import { getReceipt } from './receipt-queries';
import { isRefundVisible, listRefunds, mapRefund, type RefundRow, type VisibleRefundRow } from './refund-rows';
import { isWithinReplayWindow } from './unresolved-payments';

/** Locks the job, then the Posting. `job` is undefined after the company has been closed, which keeps only its Postings. */
export async function lockRefundLedger(transaction: Context, posting: PostingRow) {
  const { database } = transaction;
  const job = await database
    .selectFrom('jobs')
    .select(['postedAt', 'closedAt'])
    .where('id', '=', posting.jobId)
    .forUpdate()
    .executeTakeFirst();
  await database.selectFrom('postings').select('id').where('id', '=', posting.id).forUpdate().execute();
  return { posting, job, refunds: await listRefunds(transaction, [posting.id]) };
}

export type RefundLedger = Awaited<ReturnType<typeof lockRefundLedger>>;

/** The total less what is refunded, owed as a refund or charged back. Negative if an owed refund exceeds what is left. */
export function calculateBalance({ posting, refunds }: RefundLedger): number {
  return posting.total - sumAmounts(refunds.filter(isRefundVisible));
}

/** Whether the refund's request is still being sent, so that the processor's answer to it decides its status. */
export function isRefundInProgress(context: Context, { status, createdAt }: RefundRow): boolean {
  return status === 'pending' && isWithinReplayWindow(context, createdAt);
}

export async function insertRefund(
  { database, clock }: Context,
  { posting, refunds }: RefundLedger,
  { type, amount, id = randomUUID() }: Pick<RefundRow, 'type' | 'amount'> & { id?: string },
): Promise<VisibleRefundRow> {
  const refund: VisibleRefundRow = {
    id,
    postingId: posting.id,
    refundIndex: refunds.length,
    type,
    amount,
    status: 'pending',
    escalatedAt: null,
    createdAt: clock.now(),
    completedAt: null,
  };
  await database.insertInto('refunds').values(refund).execute();
  refunds.push(refund);
  return refund;
}

/** Also changes `refund` itself, so that its ledger stays current. */
export async function updateRefund(
  { database }: Context,
  refund: RefundRow,
  changes: Partial<RefundRow>,
): Promise<void> {
  await database.updateTable('refunds').set(changes).where('id', '=', refund.id).execute();
  Object.assign(refund, changes);
}

/** The refund is no longer itemized by board, so that no board shows it as on its way. */
export async function cancelRefund(transaction: Context, refund: RefundRow): Promise<void> {
  if (refund.type === 'undelivered_boards')
    await transaction.database
      .updateTable('posting_lines')
      .set({ withdrawnAt: null })
      .where('postingId', '=', refund.postingId)
      .execute();
  await updateRefund(transaction, refund, { type: 'operator', status: 'canceled' });
}

async function announceRefund(
  transaction: Context,
  { posting, job }: RefundLedger,
  row: VisibleRefundRow,
): Promise<void> {
  const { companyId, jobId, currency } = posting;
  await enqueueReceiptMail(transaction, posting, row.refundIndex);
  if (!job) return;

  const refund = mapRefund(row);
  const receipt = await getReceipt(transaction, companyId, posting.id);
  const formatAmount = (amount: number) => formatMoney(Math.abs(amount), currency, receipt.companyCountry);
  const summary = `${getRefundLabel(refund)}: ${formatAmount(refund.amount)}`;
  const details =
    refund.type === 'undelivered_boards'
      ? receipt.lineItems
          .filter((item) => item.refundStatus)
          .map(({ label, amount }) => `${formatAmount(amount)} for ${label}, which never showed the ad`)
      : [summary];
  for (const detail of details) await recordJobEvent(transaction, jobId, 'refunded', detail);
  await notifyOwner(transaction, companyId, {
    push: { type: 'refund', jobId, title: `${summary} for ${receipt.jobTitle}`, body: describeRefund(receipt, refund) },
  });
}

/** Records that the money has moved, and tells everyone concerned, once. */
export async function completeRefund(transaction: Context, ledger: RefundLedger, refund: RefundRow): Promise<void> {
  const { database, clock } = transaction;
  const changes = { status: 'succeeded', completedAt: clock.now() } as const;
  const { numUpdatedRows } = await database
    .updateTable('refunds')
    .set(changes)
    .where('id', '=', refund.id)
    .where('status', '!=', 'succeeded')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;

  if (refund.type === 'undelivered_boards')
    await database
      .updateTable('posting_lines')
      .set({ refundedAt: changes.completedAt })
      .where('postingId', '=', refund.postingId)
      .where('withdrawnAt', 'is not', null)
      .execute();
  await announceRefund(transaction, ledger, { ...refund, ...changes });
}
