import {
  calculateQuote,
  isTrialApplicable,
  type BillingSummary,
  type CheckoutQuote,
  type CheckoutRequest,
  type Pricing,
  type Quote,
} from '@hirebell/contracts/billing';
import { calculateExpiresAt } from '@hirebell/contracts/live-window';

import { isPurchasableBoard, listActiveBoards } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { HttpError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getCompanyRow } from '../companies';
import { getJobRow, type JobRow } from '../jobs';
import { findPaymentMethod, mapSavedCard } from './payment-methods';
import { findLatestPosting } from './posting-rows';

export function calculatePricing(
  { settings, clock }: Context,
  trialEndsAt: Date | null,
  publishAt = clock.now(),
): Pricing {
  return {
    basePrice: settings.basePrice,
    currency: settings.billingCurrency,
    trial: isTrialApplicable(trialEndsAt, publishAt),
    trialEndsAt: trialEndsAt?.toISOString() ?? null,
  };
}

/** Prices the job's premium boards that are still in the catalog. */
export function calculateJobQuote({ boardCatalog }: Context, pricing: Pricing, job: JobRow) {
  const boardIds = parseJsonColumn(job.premiumBoardIds);
  const boards = boardIds.flatMap((boardId) => boardCatalog.get(boardId) ?? []).filter(isPurchasableBoard);
  return { ...calculateQuote(pricing, boards), unavailableBoardCount: boardIds.length - boards.length };
}

export function assertExpectedPrice(
  { total, currency }: Pick<Quote, 'total' | 'currency'>,
  { expectedTotal, expectedCurrency = currency }: Pick<CheckoutRequest, 'expectedTotal' | 'expectedCurrency'>,
  jobId: string,
): void {
  if (total === expectedTotal && currency === expectedCurrency) return;
  const message = `expectedTotal ${expectedTotal} ${expectedCurrency} does not match quote total ${total} ${currency} for jobId ${jobId}`;
  throw new HttpError(409, 'price_changed', message);
}

export async function getPricing(context: Context, companyId: string): Promise<Pricing> {
  return calculatePricing(context, (await getCompanyRow(context, companyId)).trialEndsAt);
}

export async function getBillingSummary(context: Context, companyId: string): Promise<BillingSummary> {
  const [pricing, card] = await Promise.all([getPricing(context, companyId), findPaymentMethod(context, companyId)]);
  return { ...pricing, card: card ? mapSavedCard(card, context.clock.now()) : null };
}

export async function getCheckoutQuote(
  context: Context,
  { companyId, role }: MemberActor,
  jobId: string,
): Promise<CheckoutQuote> {
  const [job, pricing, card, posting] = await Promise.all([
    getJobRow(context, companyId, jobId),
    getPricing(context, companyId),
    role === 'owner' ? findPaymentMethod(context, companyId) : null,
    findLatestPosting(context, companyId, jobId),
  ]);
  const isFailureCurrent = posting && posting.paymentMethodRef === card?.paymentMethodRef && !posting.cancelRequestedAt;

  const now = context.clock.now();
  return {
    ...pricing,
    ...calculateJobQuote(context, pricing, job),
    jobTitle: job.title,
    jobVersion: job.version,
    standardBoardCount: listActiveBoards(context.boardCatalog).filter((board) => !board.premium).length,
    expiresAt: calculateExpiresAt(now).toISOString(),
    card: card ? mapSavedCard(card, now) : null,
    failureReason: isFailureCurrent ? posting.failureReason : null,
  };
}
