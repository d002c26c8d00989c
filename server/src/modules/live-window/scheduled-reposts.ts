import { randomUUID } from 'node:crypto';

import type { RepostSchedule, RepostSkipReason, ScheduleRepostRequest } from '@hirebell/contracts/scheduled-reposts';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getUserContact } from '../../platform/sessions/user-rows';
import { assertExpectedPrice, calculateJobQuote, calculatePricing, getPaymentMethod } from '../billing';
import { lockOwnedCompany } from '../companies';
import { assertJobLive, getJobLabel, lockJobRow } from '../jobs';
import { enqueueNoticeMail, notifyOwner } from '../notifications';
import { IS_FILLED_EXPRESSION } from './openings';
import { createRepostCancelledNotice } from './scheduled-repost-notices';

export function findScheduledRepost({ database }: Context, jobId: string) {
  return database.selectFrom('scheduled_reposts').selectAll().where('jobId', '=', jobId).executeTakeFirst();
}

export async function getRepostSchedule(context: Context, companyId: string, jobId: string): Promise<RepostSchedule> {
  const job = await context.database
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .selectAll('jobs')
    .select(['trialEndsAt', IS_FILLED_EXPRESSION.as('isFilled')])
    .where('jobs.id', '=', jobId)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));
  const row = await findScheduledRepost(context, jobId);
  return {
    scheduledRepost: row && !row.finishedAt ? { expectedTotal: row.expectedTotal, currency: row.currency } : null,
    skipReason: row?.skipReason ?? null,
    quote: calculateJobQuote(context, calculatePricing(context, job.trialEndsAt, job.expiresAt ?? undefined), job),
    isFilled: Boolean(job.isFilled),
  };
}

/** Records the owner's confirmation of one more round, in place of any earlier one. */
export function scheduleRepost(
  context: Context,
  owner: MemberActor,
  jobId: string,
  request: ScheduleRepostRequest,
): Promise<void> {
  const { companyId, userId } = owner;
  return runTransaction(context, async (transaction) => {
    await lockOwnedCompany(transaction, owner);
    assertJobLive(transaction, await lockJobRow(transaction, companyId, jobId));
    await getPaymentMethod(transaction, companyId);
    const { quote } = await getRepostSchedule(transaction, companyId, jobId);
    assertExpectedPrice(quote, request, jobId);
    const { total: expectedTotal, currency } = quote;
    await transaction.database
      .replaceInto('scheduled_reposts')
      .values({ jobId, userId, expectedTotal, currency, postingId: randomUUID(), createdAt: transaction.clock.now() })
      .execute();
  });
}

/** Throws a 409 error once the repost has started. Without a scheduled repost it changes nothing. */
export function unscheduleRepost(context: Context, companyId: string, jobId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const job = await lockJobRow(transaction, companyId, jobId);
    const row = await findScheduledRepost(transaction, jobId);
    if (!row || row.skipReason) return;
    // The stored status, so that the owner can still cancel while the expiry job is late.
    if (job.status !== 'live') throw new HttpError(409, 'job_not_live', `The repost of jobId ${jobId} has started`);
    await transaction.database.deleteFrom('scheduled_reposts').where('jobId', '=', jobId).execute();
  });
}

/** Returns false if the scheduled repost was already finished. */
export async function finishScheduledRepost(
  { database, clock }: Context,
  jobId: string,
  skipReason: RepostSkipReason | null,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('scheduled_reposts')
    .set({ skipReason, finishedAt: clock.now() })
    .where('jobId', '=', jobId)
    .where('finishedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** Cancels the scheduled repost of `jobId`, or all of the company's, and says why. It leaves those that have started. */
export async function cancelScheduledReposts(
  transaction: Context,
  { companyId, jobId }: { companyId: string; jobId?: string },
  reason: 'job_closed' | 'owner_changed',
): Promise<void> {
  const rows = await transaction.database
    .selectFrom('jobs')
    .innerJoin('scheduled_reposts', 'jobId', 'jobs.id')
    .select(['jobId', 'companyId', 'title', 'location', 'userId'])
    .where(({ and }) => and({ companyId, jobId }))
    .where('draftId', 'is', null)
    .execute();
  for (const row of rows) {
    if (!(await finishScheduledRepost(transaction, row.jobId, reason))) continue;
    const title = await getJobLabel(transaction, row);
    const notice = createRepostCancelledNotice(transaction.settings, { ...row, title }, reason);
    // The owner closed the job, or has support's own notice, so the email serves only as a record.
    await notifyOwner(transaction, companyId, reason === 'job_closed' ? { mail: notice.mail } : notice);
    if (reason !== 'owner_changed') continue;
    const formerOwner = await getUserContact(transaction, row.userId);
    await enqueueNoticeMail(transaction, { ...notice.mail, to: formerOwner.email });
  }
}
