import {
  calculateQuote,
  isTrialApplicable,
  type BillingSummary,
  type CheckoutQuote,
  type Pricing,
} from '@hirebell/contracts/billing';
import { calculateExpiresAt } from '@hirebell/contracts/live-window';

import { isPurchasableBoard, listActiveBoards } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { createNotFoundError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import type { JobRow } from '../jobs';
import { findPaymentMethod, mapSavedCard } from './payment-methods';
import { findLatestPosting } from './posting-rows';

export function calculatePricing({ settings, clock }: Context, trialEndsAt: Date | null): Pricing {
  return {
    basePrice: settings.basePrice,
    currency: settings.billingCurrency,
    trial: isTrialApplicable(trialEndsAt, clock.now()),
    trialEndsAt: trialEndsAt?.toISOString() ?? null,
  };
}

/** Prices the job's premium boards that are still in the catalog. */
export function calculateJobQuote({ boardCatalog }: Context, pricing: Pricing, job: Pick<JobRow, 'premiumBoardIds'>) {
  const boardIds = parseJsonColumn(job.premiumBoardIds);
  const boards = boardIds.flatMap((boardId) => boardCatalog.get(boardId) ?? []).filter(isPurchasableBoard);
  return { ...calculateQuote(pricing, boards), unavailableBoardCount: boardIds.length - boards.length };
}

/** Prices the job as a checkout at the time `publishAt` would, if today's prices hold. */
export function calculateFutureQuote(context: Context, job: JobRow, trialEndsAt: Date | null, publishAt: Date) {
  const pricing = { ...calculatePricing(context, trialEndsAt), trial: isTrialApplicable(trialEndsAt, publishAt) };
  return calculateJobQuote(context, pricing, job);
}

export async function getPricing(context: Context, companyId: string): Promise<Pricing> {
  const company = await context.database
    .selectFrom('companies')
    .select('trialEndsAt')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Company', companyId));
  return calculatePricing(context, company.trialEndsAt);
}

export async function getBillingSummary(context: Context, companyId: string): Promise<BillingSummary> {
  const [pricing, card] = await Promise.all([getPricing(context, companyId), findPaymentMethod(context, companyId)]);
  return { ...pricing, card: card && mapSavedCard(card, context.clock.now()) };
}

export async function getCheckoutQuote(
  context: Context,
  { companyId, role }: MemberActor,
  jobId: string,
): Promise<CheckoutQuote> {
  const job = await context.database
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(['title', 'version', 'premiumBoardIds', 'trialEndsAt'])
    .where('jobs.id', '=', jobId)
    .where('jobs.companyId', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));
  const [card, posting] = await Promise.all([
    role === 'owner' ? findPaymentMethod(context, companyId) : null,
    findLatestPosting(context, companyId, jobId),
  ]);
  const isFailureCurrent = posting && posting.paymentMethodRef === card?.paymentMethodRef && !posting.cancelRequestedAt;

  const now = context.clock.now();
  const pricing = calculatePricing(context, job.trialEndsAt);
  return {
    ...pricing,
    ...calculateJobQuote(context, pricing, job),
    jobTitle: job.title,
    jobVersion: job.version,
    standardBoardCount: listActiveBoards(context.boardCatalog).filter((board) => !board.premium).length,
    expiresAt: calculateExpiresAt(now).toISOString(),
    card: card && mapSavedCard(card, now),
    failureReason: isFailureCurrent ? posting.failureReason : null,
  };
}
