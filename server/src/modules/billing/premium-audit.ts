import { PREMIUM_DEADLINE_HOURS, sumAmounts } from '@hirebell/contracts/billing';
import { millisecondsInHour } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { withdrawDistribution } from '../boards';
import { getPostingRow, listPostingLines, type PostingRow } from './posting-rows';
import { insertRefund, lockRefundLedger } from './refund-ledger';
import { getRefundableAmount, refundPostingTask } from './refunds';
import { PAYMENT_TASK_OPTIONS } from './unresolved-payments';

const PREMIUM_DEADLINE_MS = PREMIUM_DEADLINE_HOURS * millisecondsInHour;

async function withdrawUndeliveredBoards(transaction: Context, posting: PostingRow): Promise<void> {
  const { database, clock } = transaction;
  const { id: postingId, jobId } = posting;
  // A constant key, so that the refund is not repeated after a backup has been restored.
  const refundId = `${postingId}:refund`;
  const ledger = await lockRefundLedger(transaction, posting);
  const { job } = ledger;
  // The job's state at the deadline decides, so that a late run of this task costs the owner nothing.
  if (!job?.postedAt || (job.closedAt && job.closedAt.getTime() - job.postedAt.getTime() < PREMIUM_DEADLINE_MS)) return;
  if (ledger.refunds.some(({ id }) => id === refundId)) return;

  for (const { boardId } of await listPostingLines(transaction, [postingId]))
    await withdrawDistribution(transaction, jobId, boardId);
  const lines = await database
    .selectFrom('posting_lines')
    .innerJoin('distributions', 'distributions.boardId', 'posting_lines.boardId')
    .select(['posting_lines.boardId', 'amount'])
    .where((eb) => eb.and({ postingId, jobId }).and('firstLiveAt', 'is', null).and('amount', '>', 0))
    .execute();
  const amount = Math.min(sumAmounts(lines), getRefundableAmount(ledger));
  if (amount === 0) return;

  // After an earlier refund, the remainder can be less than the boards' prices. It is then not itemized by board.
  const isItemized = amount === sumAmounts(lines);
  const boardIds = lines.map((line) => line.boardId);
  if (isItemized)
    await database
      .updateTable('posting_lines')
      .set({ withdrawnAt: clock.now() })
      .where('postingId', '=', postingId)
      .where('boardId', 'in', boardIds)
      .execute();
  await insertRefund(transaction, ledger, {
    id: refundId,
    type: isItemized ? 'undelivered_boards' : 'operator',
    amount,
  });
  await enqueueTasks(transaction, refundPostingTask, [{ postingId }]);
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
