import { randomInt } from 'node:crypto';

import type { FailureReason } from '@hirebell/contracts/billing';
import { formatJobLocation } from '@hirebell/contracts/jobs';
import { formatMoney } from '@hirebell/contracts/money';

import type { Challenge, ChargeResult } from '../../adapters/payment-gateway';
import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { recordUserTrial } from '../accounts';
import { lockCompanyRow, startCompanyTrial } from '../companies';
import { closeJob, lockJobRow, publishJob, recordJobEvent, revertJobToDraft, type JobRow } from '../jobs';
import { cancelAbandonedChallenge } from './challenges';
import { notifyPaymentFailed } from './payment-notices';
import { getPostingRow, listPostingLines, updatePendingPosting, type PostingRow } from './posting-rows';
import { enqueuePremiumBoardAudit } from './premium-audit';
import { enqueueChargeSync } from './processor-sync';
import { enqueueReceiptMail } from './receipt-mail';
import { formatBillingAddress, formatSeller } from './receipt-queries';
import { requestRefund } from './refunds';

type PostingOutcome =
  { status: 'succeeded'; paymentRef: string | null } | { status: 'declined'; reason: FailureReason };
export type PostingResult = PostingOutcome | Challenge;

/** Every parameter comes from the Posting, so that a replay is identical. Never call it inside a transaction. */
export async function fetchChargeResult(context: Context, posting: PostingRow): Promise<ChargeResult> {
  const { paymentGateway } = context;
  const getCharge = () => paymentGateway.getCharge(posting.id);
  const result = posting.challengeUrl
    ? await getCharge()
    : await paymentGateway.charge(posting.total, posting.currency, {
        customerId: posting.companyId,
        paymentMethodRef: posting.paymentMethodRef,
        idempotencyKey: posting.id,
        returnUrl: posting.returnUrl ?? undefined,
      });
  return cancelAbandonedChallenge(context, posting, result, getCharge);
}

async function fulfillPosting(
  transaction: Context,
  company: TableRow<'companies'>,
  job: JobRow,
  posting: PostingRow,
): Promise<void> {
  const { database, clock } = transaction;
  const now = clock.now();
  if (!company.trialStartedAt) {
    await startCompanyTrial(transaction, company.id, now);
    await recordUserTrial(transaction, company.ownerId, now);
  }

  const paidBoardIds = (await listPostingLines(transaction, [posting.id])).map((line) => line.boardId);
  await publishJob(transaction, job, paidBoardIds, now);
  if (paidBoardIds.length > 0) await enqueuePremiumBoardAudit(transaction, posting.id);
  if (posting.total > 0) await enqueueChargeSync(transaction, company.id);
  const detail =
    posting.total > 0 ? `Paid ${formatMoney(posting.total, posting.currency, company.country)}` : 'No charge';
  await recordJobEvent(transaction, job.id, 'posted', detail);

  await database
    .insertInto('receipts')
    .values({
      numberSuffix: randomInt(100_000, 1_000_000),
      postingId: posting.id,
      companyId: company.id,
      jobTitle: job.title,
      jobLocation: formatJobLocation({ location: job.location, remote: job.remote === 1 }),
      seller: formatSeller(transaction.settings),
      companyName: company.name,
      companyAddress: formatBillingAddress(company),
      companyCountry: company.country,
      timeZone: company.timeZone,
      issuedAt: now,
    })
    .execute();
  if (!company.suspendedAt && !job.removalReason) return enqueueReceiptMail(transaction, posting);

  // The payment settled after a suspension or a removal, so no board gets the ad. The refund's email has the receipt.
  await closeJob(transaction, company.id, job.id);
  if (posting.total > 0) await requestRefund(transaction, posting.id);
}

async function failPosting(transaction: Context, job: JobRow, postingId: string, reason: FailureReason): Promise<void> {
  await revertJobToDraft(transaction, job);
  const { cancelRequestedAt } = await getPostingRow(transaction, postingId);
  if (!cancelRequestedAt) await notifyPaymentFailed(transaction, job, reason);
}

/** Applies a definite outcome. Returns false if another request or the reconciler has already settled the Posting. */
export function settlePosting(context: Context, posting: PostingRow, outcome: PostingOutcome): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    const company = await lockCompanyRow(transaction, posting.companyId);
    const job = await lockJobRow(transaction, posting.companyId, posting.jobId);

    const { numUpdatedRows } = await updatePendingPosting(transaction, posting.id)
      .set(
        outcome.status === 'succeeded'
          ? { status: 'succeeded', paymentRef: outcome.paymentRef }
          : { status: 'failed', failureReason: outcome.reason },
      )
      .set({ escalatedAt: null })
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return false;

    if (outcome.status === 'succeeded') await fulfillPosting(transaction, company, job, posting);
    else await failPosting(transaction, job, posting.id, outcome.reason);
    return true;
  });
}

/** Returns false if the result was already known. */
export async function applyPostingResult(
  context: Context,
  posting: PostingRow,
  result: PostingResult,
): Promise<boolean> {
  if (result.status !== 'requires_action') return settlePosting(context, posting, result);
  const { numUpdatedRows } = await updatePendingPosting(context, posting.id)
    .set({ challengeUrl: result.challengeUrl })
    .where('challengeUrl', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** Makes one attempt within a request. If the processor gives no definite answer, the reconciler continues. */
export async function advancePosting(context: Context, posting: PostingRow): Promise<void> {
  try {
    await applyPostingResult(context, posting, await fetchChargeResult(context, posting));
  } catch (error) {
    context.logger.warn({ err: error, postingId: posting.id }, 'Charge is unresolved; the reconciler replays it');
  }
}
