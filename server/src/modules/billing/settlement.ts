import type { FailureReason } from '@hirebell/contracts/billing';
import { formatCompanyLocation } from '@hirebell/contracts/companies';
import { formatMoney } from '@hirebell/contracts/money';

import type { ChargeResult } from '../../adapters/payment-gateway';
import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { recordUserTrial } from '../accounts';
import { lockCompanyRow, startCompanyTrial } from '../companies';
import { lockJobRow, publishJob, recordJobEvent, revertJobToDraft, type JobRow } from '../jobs';
import { listPostingLines, type PostingRow } from './posting-rows';
import { enqueueReceiptMail } from './receipt-mail';
import { enqueuePremiumBoardAudit } from './refunds';

export type PostingOutcome =
  { status: 'succeeded'; paymentRef: string | null } | { status: 'declined'; reason: FailureReason };

/** Every parameter comes from the Posting, so that a replay is identical. Never call it inside a transaction. */
export function chargePosting({ paymentGateway }: Context, posting: PostingRow): Promise<ChargeResult> {
  return paymentGateway.charge(posting.total, posting.currency, {
    customerId: posting.companyId,
    paymentMethodRef: posting.paymentMethodRef,
    idempotencyKey: posting.id,
  });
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
  const detail = posting.total > 0 ? `Paid ${formatMoney(posting.total, posting.currency)}` : 'No charge';
  await recordJobEvent(transaction, job.id, 'posted', detail);

  await database
    .insertInto('receipts')
    .values({
      postingId: posting.id,
      companyId: company.id,
      jobTitle: job.title,
      companyName: company.name,
      companyAddress: `${formatCompanyLocation(company)} ${company.postcode}`,
      companyCountry: company.country,
      timeZone: company.timeZone,
      issuedAt: now,
    })
    .execute();
  await enqueueReceiptMail(transaction, posting, 'payment');
}

/** Applies a definite outcome. Returns false if another request or the reconciler has already settled the Posting. */
export function settlePosting(context: Context, posting: PostingRow, outcome: PostingOutcome): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const company = await lockCompanyRow(transaction, posting.companyId);
    const job = await lockJobRow(transaction, posting.companyId, posting.jobId);

    const { numUpdatedRows } = await database
      .updateTable('postings')
      .set(
        outcome.status === 'succeeded'
          ? { status: 'succeeded', paymentRef: outcome.paymentRef }
          : { status: 'failed', failureReason: outcome.reason },
      )
      .set({ escalatedAt: null })
      .where('id', '=', posting.id)
      .where('status', '=', 'pending')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return false;

    if (outcome.status === 'succeeded') await fulfillPosting(transaction, company, job, posting);
    else await revertJobToDraft(transaction, job);
    return true;
  });
}
