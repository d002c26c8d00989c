import { PREMIUM_DEADLINE_HOURS, sumAmounts } from '@hirebell/contracts/billing';
import { formatMoney } from '@hirebell/contracts/money';
import { millisecondsInHour } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { withdrawDistribution } from '../boards';
import { recordJobEvent } from '../jobs';
import { notifyOwner } from '../notifications';
import { getPostingRow, listPostingLines, type PostingLineRow, type PostingRow } from './posting-rows';
import { enqueueReceiptMail } from './receipt-mail';
import {
  escalateToSupport,
  findProcessorReceipt,
  isWithinReplayWindow,
  PAYMENT_TASK_OPTIONS,
} from './unresolved-payments';

const PREMIUM_DEADLINE_MS = PREMIUM_DEADLINE_HOURS * millisecondsInHour;

/** Returns undefined after the company has been closed, which deletes its jobs but not its Postings. */
function lockJobIfPresent({ database }: Context, jobId: string) {
  return database
    .selectFrom('jobs')
    .select(['title', 'postedAt', 'closedAt'])
    .where('id', '=', jobId)
    .forUpdate()
    .executeTakeFirst();
}

async function recordRefund(transaction: Context, posting: PostingRow, lines: PostingLineRow[]): Promise<void> {
  const { companyId, jobId, currency } = posting;
  const job = await lockJobIfPresent(transaction, jobId);
  const { numUpdatedRows } = await transaction.database
    .updateTable('posting_lines')
    .set({ refundedAt: transaction.clock.now() })
    .where('postingId', '=', posting.id)
    .where('withdrawnAt', 'is not', null)
    .where('refundedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n || !job) return;

  for (const { boardName, amount } of lines) {
    const detail = `${formatMoney(amount, currency)} for ${boardName}, which never showed the ad`;
    await recordJobEvent(transaction, jobId, 'refunded', detail);
  }
  const title = `${formatMoney(sumAmounts(lines), currency)} refunded`;
  const body = `${job.title} never went live on ${lines.map((line) => line.boardName).join(' or ')}.`;
  await notifyOwner(transaction, companyId, { push: { type: 'refund', jobId, title, body } });
  await enqueueReceiptMail(transaction, posting, 'refund');
}

/** A Posting has at most one refund, which covers all of its withdrawn boards. */
export const refundPostingTask = defineTask({
  ...PAYMENT_TASK_OPTIONS,
  type: 'billing.refund_posting',
  async run(context, { postingId }) {
    const posting = await getPostingRow(context, postingId);
    const lines = (await listPostingLines(context, [postingId])).filter((line) => line.withdrawnAt && !line.refundedAt);
    const withdrawnAt = lines[0]?.withdrawnAt;
    if (!withdrawnAt || !posting.paymentRef) return;

    const amount = sumAmounts(lines);
    if (isWithinReplayWindow(context, withdrawnAt)) {
      await context.paymentGateway.refundCharge(posting.paymentRef, amount, { idempotencyKey: `${postingId}:refund` });
    } else if (((await findProcessorReceipt(context, posting))?.refundedAmount ?? 0) < amount) {
      return escalateToSupport(context, posting, {
        heading: `Unresolved refund of ${formatMoney(amount, posting.currency)}`,
        instructions:
          'If the processor shows no refund for this payment, issue it there. Hirebell then updates the receipt and tells the owner.',
      });
    }
    await runTransaction(context, (transaction) => recordRefund(transaction, posting, lines));
  },
});

async function withdrawUndeliveredBoards(transaction: Context, { id: postingId, jobId }: PostingRow): Promise<void> {
  const { database, clock } = transaction;
  const job = await lockJobIfPresent(transaction, jobId);
  // The job's state at the deadline decides, so that a late run of this task costs the owner nothing.
  if (!job?.postedAt || (job.closedAt && job.closedAt.getTime() - job.postedAt.getTime() < PREMIUM_DEADLINE_MS)) return;
  const lines = await listPostingLines(transaction, [postingId]);
  if (lines.some((line) => line.withdrawnAt)) return;

  for (const { boardId } of lines) await withdrawDistribution(transaction, jobId, boardId);
  const undeliveredBoardIds = database
    .selectFrom('distributions')
    .select('boardId')
    .where('jobId', '=', jobId)
    .where('firstLiveAt', 'is', null);
  const { numUpdatedRows } = await database
    .updateTable('posting_lines')
    .set({ withdrawnAt: clock.now() })
    .where('postingId', '=', postingId)
    .where('amount', '>', 0)
    .where('boardId', 'in', undeliveredBoardIds)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) await enqueueTasks(transaction, refundPostingTask, [{ postingId }]);
}

export const auditPremiumBoardsTask = defineTask({
  ...PAYMENT_TASK_OPTIONS,
  type: 'billing.audit_premium_boards',
  async run(context, { postingId }) {
    const posting = await getPostingRow(context, postingId);
    await runTransaction(context, (transaction) => withdrawUndeliveredBoards(transaction, posting));
  },
});

/** Call it in the transaction that publishes the job. */
export function enqueuePremiumBoardAudit(transaction: Context, postingId: string): Promise<void> {
  return enqueueTasks(transaction, auditPremiumBoardsTask, [{ postingId }], { delayMs: PREMIUM_DEADLINE_MS });
}
