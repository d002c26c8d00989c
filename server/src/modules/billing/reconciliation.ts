import { FAILURE_REASON_TEXTS } from '@hirebell/contracts/billing';
import { formatMoney } from '@hirebell/contracts/money';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getAppUrl } from '../../platform/http/app-url';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { getJobRow } from '../jobs';
import { notifyOwner } from '../notifications';
import { getPostingRow, type PostingRow } from './posting-rows';
import { chargePosting, settlePosting, type PostingOutcome } from './settlement';
import {
  escalateToSupport,
  findProcessorReceipt,
  isWithinReplayWindow,
  PAYMENT_TASK_OPTIONS,
} from './unresolved-payments';

/** Longer than the gateway's timeout, so that the confirming request has normally finished its own attempt. */
const RECONCILIATION_DELAY_MS = 12_000;

async function findOutcome(context: Context, posting: PostingRow): Promise<PostingOutcome | undefined> {
  // Replays charge() with the same idempotencyKey: a timeout does not imply a decline.
  if (isWithinReplayWindow(context, posting.createdAt)) return chargePosting(context, posting);

  const receipt = await findProcessorReceipt(context, posting);
  if (receipt) return { status: 'succeeded', paymentRef: receipt.paymentRef };
  return posting.confirmedNotCharged ? { status: 'declined', reason: 'not_charged' } : undefined;
}

async function notifyOwnerOfOutcome(transaction: Context, posting: PostingRow, outcome: PostingOutcome): Promise<void> {
  const { companyId, jobId } = posting;
  const { title } = await getJobRow(transaction, companyId, jobId);
  if (outcome.status === 'succeeded') {
    // The receipt is the email for this outcome.
    return notifyOwner(transaction, companyId, {
      push: { type: 'payment_succeeded', jobId, title: 'Payment confirmed', body: `${title} is now live.` },
    });
  }

  const heading = 'Your payment didn’t go through';
  const body = `You weren’t charged, and ${title} is saved as a draft.`;
  await notifyOwner(transaction, companyId, {
    push: { type: 'payment_failed', jobId, title: heading, body },
    mail: {
      subject: `${heading}: ${title}`,
      heading,
      paragraphs: [FAILURE_REASON_TEXTS[outcome.reason], body],
      action: { label: 'Finish publishing', url: getAppUrl(transaction.settings, `/jobs/${jobId}/checkout`) },
    },
  });
}

export const reconcilePostingTask = defineTask({
  ...PAYMENT_TASK_OPTIONS,
  type: 'billing.reconcile_posting',
  async run(context, { postingId }) {
    const posting = await getPostingRow(context, postingId);
    if (posting.status !== 'pending') return;

    const outcome = await findOutcome(context, posting);
    if (!outcome) {
      return escalateToSupport(context, posting, {
        heading: `Unresolved charge of ${formatMoney(posting.total, posting.currency)}`,
        instructions:
          'Search the processor for the Posting ID, which is the charge’s idempotency key. Then follow “Unresolved payments” in the billing documentation.',
      });
    }
    await runTransaction(context, async (transaction) => {
      if (await settlePosting(transaction, posting, outcome)) await notifyOwnerOfOutcome(transaction, posting, outcome);
    });
  },
});

/** Call it in the transaction that inserts the Posting, so that no crash leaves a pending Posting without a task. */
export function enqueueReconciliation(transaction: Context, postingId: string): Promise<void> {
  return enqueueTasks(transaction, reconcilePostingTask, [{ postingId }], { delayMs: RECONCILIATION_DELAY_MS });
}
