import { formatMoney } from '@hirebell/contracts/money';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { getJobRow } from '../jobs';
import { CHALLENGE_POLL_INTERVAL_MS, isChallengeAbandoned } from './challenges';
import { notifyPaymentChallenged, notifyPaymentEscalated, notifyPaymentSucceeded } from './payment-notices';
import { getPostingRow, updatePendingPosting, type PostingRow } from './posting-rows';
import { applyPostingResult, fetchChargeResult, type PostingResult } from './settlement';
import {
  ESCALATED_RECHECK_DELAY_MS,
  findProcessorReceipt,
  isWithinReplayWindow,
  PAYMENT_TASK_OPTIONS,
  reportToSupport,
} from './unresolved-payments';

/** Longer than the gateway's timeout, so that the owner's request has normally finished its own attempt. */
const RECONCILIATION_DELAY_MS = 12_000;

async function findResult(context: Context, posting: PostingRow): Promise<PostingResult | undefined> {
  // Replays charge() with the same idempotencyKey: a timeout does not imply a decline.
  if (isWithinReplayWindow(context, posting.createdAt)) return fetchChargeResult(context, posting);

  // A challenged charge is read, not replayed, which is safe at any age.
  const challengeResult = posting.challengeUrl && (await fetchChargeResult(context, posting).catch(() => undefined));
  if (challengeResult && challengeResult.status !== 'requires_action') return challengeResult;
  const receipt = await findProcessorReceipt(context, posting);
  if (receipt) return { status: 'succeeded', paymentRef: receipt.paymentRef };
  return posting.confirmedNotCharged ? { status: 'declined', reason: 'not_charged' } : undefined;
}

/** Tells support and the owner, once. */
async function escalatePosting(transaction: Context, posting: PostingRow): Promise<void> {
  const { numUpdatedRows } = await updatePendingPosting(transaction, posting.id)
    .set({ escalatedAt: transaction.clock.now() })
    .where('escalatedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;

  await reportToSupport(transaction, posting, `Unresolved charge of ${formatMoney(posting.total, posting.currency)}`, [
    'The card processor still hasn’t confirmed it. Hirebell has stopped resending it, because the money could now move twice. The owner has been told that support is checking it.',
    'Search the processor for the Posting ID, which is the charge’s idempotency key. Then follow “Unresolved payments” in the billing documentation.',
  ]);
  await notifyPaymentEscalated(transaction, await getJobRow(transaction, posting.companyId, posting.jobId));
}

/** No request is waiting for this result, so the owner gets a push. failPosting() sends that of a decline. */
async function applyLateResult(transaction: Context, posting: PostingRow, result: PostingResult): Promise<void> {
  if (!(await applyPostingResult(transaction, posting, result)) || result.status === 'declined') return;
  const job = await getJobRow(transaction, posting.companyId, posting.jobId);
  if (job.status === 'live') await notifyPaymentSucceeded(transaction, job);
  if (result.status === 'requires_action' && !isChallengeAbandoned(posting, transaction.clock.now()))
    await notifyPaymentChallenged(transaction, job);
}

export const reconcilePostingTask = defineTask({
  ...PAYMENT_TASK_OPTIONS,
  type: 'billing.reconcile_posting',
  async run(context, { postingId }) {
    const posting = await getPostingRow(context, postingId);
    if (posting.status !== 'pending') return;

    const result = await findResult(context, posting);
    await runTransaction(context, (transaction) =>
      result ? applyLateResult(transaction, posting, result) : escalatePosting(transaction, posting),
    );
    if (!result) return { deferMs: ESCALATED_RECHECK_DELAY_MS };
    if (result.status === 'requires_action') return { deferMs: CHALLENGE_POLL_INTERVAL_MS };
  },
});

/** Call it in the transaction that inserts the Posting, so that no crash leaves a pending Posting without a task. */
export function enqueueReconciliation(transaction: Context, postingId: string): Promise<void> {
  return enqueueTasks(transaction, reconcilePostingTask, [{ postingId }], { delayMs: RECONCILIATION_DELAY_MS });
}
