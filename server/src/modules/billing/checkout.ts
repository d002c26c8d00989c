import type { CheckoutRequest, Posting, Quote } from '@hirebell/contracts/billing';
import { isSameCard } from '@hirebell/contracts/cards';
import { publishableJobSchema } from '@hirebell/contracts/jobs';
import { millisecondsInHour } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { HttpError, parseInput } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { MemberActor } from '../../platform/sessions/sessions';
import { assertNotSuspended, enforceTrialQuotas, lockOwnedCompany } from '../companies';
import { assertNoPendingRound, lockJobRow, markJobPendingPayment, parseJobFields, type JobRow } from '../jobs';
import { screenDraft } from '../moderation';
import { findReturnUrl } from './challenges';
import { createDeclineError, getPaymentMethod } from './payment-methods';
import { findPostingRow, getPostingRow, mapPosting, type PostingRow } from './posting-rows';
import { assertExpectedPrice, calculateJobQuote, calculatePricing } from './quotes';
import { enqueueReconciliation } from './reconciliation';
import { advancePosting, settlePosting } from './settlement';

/** Card networks penalize repeated attempts on a declined card. */
const CHECKOUT_LIMIT: RateLimit = { name: 'checkouts_per_job', maxCount: 20, windowMs: millisecondsInHour };

/** `ipAddress` is missing when a task checks out on the owner's behalf. */
type Payer = Pick<MemberActor, 'companyId' | 'userId'> & { ipAddress?: string };

async function insertPosting(
  { database, clock }: Context,
  { id: postingId, payerId, returnUrl }: Pick<PostingRow, 'id' | 'payerId' | 'returnUrl'>,
  job: JobRow,
  { baseAmount, premiumAmount, total, currency, trial, lineItems }: Quote,
  card: TableRow<'payment_methods'>,
): Promise<void> {
  await database
    .insertInto('postings')
    .values({
      id: postingId,
      companyId: job.companyId,
      jobId: job.id,
      baseAmount,
      premiumAmount,
      total,
      currency,
      trial,
      paymentMethodRef: card.paymentMethodRef,
      cardBrand: card.brand,
      cardLast4: card.last4,
      payerId,
      returnUrl,
      status: 'pending',
      createdAt: clock.now(),
    })
    .execute();
  const lines = lineItems.flatMap(({ boardId, label, amount }, lineIndex) =>
    boardId ? { postingId, boardId, boardName: label, amount, lineIndex } : [],
  );
  if (lines.length > 0) await database.insertInto('posting_lines').values(lines).execute();
}

function assertPublishable(job: JobRow, expectedVersion: number | undefined): void {
  if (job.status !== 'draft') {
    const code = job.status === 'pending_payment' ? 'payment_pending' : 'job_not_draft';
    throw new HttpError(409, code, `jobId ${job.id} has status ${job.status}`);
  }
  if (expectedVersion !== undefined && expectedVersion !== job.version) {
    const message = `expectedVersion ${expectedVersion} does not match version ${job.version} of jobId ${job.id}`;
    throw new HttpError(409, 'version_conflict', message);
  }
  parseInput(publishableJobSchema, parseJobFields(job));
}

/** Records the intent to charge. Only the request that inserted the Posting gets `shouldCharge`. */
async function beginCheckout(
  transaction: Context,
  owner: Payer,
  jobId: string,
  { postingId, expectedTotal, expectedCurrency, expectedVersion, expectedCard, challengeReturn }: CheckoutRequest,
): Promise<{ posting: PostingRow; shouldCharge: boolean }> {
  const { companyId } = owner;
  const company = await lockOwnedCompany(transaction, owner);
  const job = await lockJobRow(transaction, companyId, jobId);

  const replayedPosting = await findPostingRow(transaction, postingId);
  if (replayedPosting) {
    if (replayedPosting.jobId === jobId && replayedPosting.total === expectedTotal)
      return { posting: replayedPosting, shouldCharge: false };
    throw new HttpError(409, 'posting_id_reused', `postingId ${postingId} was used with another jobId or total`);
  }

  assertNotSuspended(company);
  assertPublishable(job, expectedVersion);
  await screenDraft(transaction, job);
  await assertNoPendingRound(transaction, job);
  const card = await getPaymentMethod(transaction, companyId);
  const quote = calculateJobQuote(transaction, calculatePricing(transaction, company.trialEndsAt), job);
  assertExpectedPrice(quote, { expectedTotal, expectedCurrency }, jobId);
  if (expectedCard && quote.total > 0 && !isSameCard(expectedCard, card))
    throw new HttpError(409, 'card_changed', `expectedCard is not the saved card of companyId ${companyId}`);
  await enforceRateLimit(transaction, CHECKOUT_LIMIT, jobId);
  if (quote.trial) await enforceTrialQuotas(transaction, owner, jobId);

  const returnUrl = findReturnUrl(transaction, challengeReturn);
  await insertPosting(transaction, { id: postingId, payerId: owner.userId, returnUrl }, job, quote, card);
  const posting = await getPostingRow(transaction, postingId);
  if (posting.total === 0) {
    await settlePosting(transaction, posting, { status: 'succeeded', paymentRef: null });
    return { posting, shouldCharge: false };
  }
  await markJobPendingPayment(transaction, job);
  await enqueueReconciliation(transaction, postingId);
  return { posting, shouldCharge: true };
}

/** Returns a succeeded or pending Posting, or throws a 402 error for a failed one. Safe to repeat. */
export async function confirmCheckout(
  context: Context,
  owner: Payer,
  jobId: string,
  request: CheckoutRequest,
): Promise<Posting> {
  const { posting, shouldCharge } = await runTransaction(context, (transaction) =>
    beginCheckout(transaction, owner, jobId, request),
  );
  if (shouldCharge) await advancePosting(context, posting);

  const currentPosting = await getPostingRow(context, posting.id);
  if (currentPosting.failureReason) throw createDeclineError(currentPosting.failureReason);
  return mapPosting(context, currentPosting, owner);
}
