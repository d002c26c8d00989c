import type { ActionItem } from '@hirebell/contracts/action-items';
import { ENDING_SOON_DAYS } from '@hirebell/contracts/live-window';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { MemberActor } from '../../platform/sessions/sessions';
import { IS_FILLED_EXPRESSION } from '../live-window';

/** An older failure stays marked on its draft. */
const FAILED_PAYMENT_MAX_AGE_MS = 7 * millisecondsInDay;

function selectJobs({ database }: Context, companyId: string) {
  return database.selectFrom('jobs').select(['id as jobId', 'title as jobTitle']).where('companyId', '=', companyId);
}

export async function listFailedPaymentItems(
  context: Context,
  { companyId, role }: MemberActor,
): Promise<ActionItem[]> {
  if (role !== 'owner') return [];
  const minCreatedAt = new Date(context.clock.now().getTime() - FAILED_PAYMENT_MAX_AGE_MS);
  const jobs = await selectJobs(context, companyId)
    .where('status', '=', 'draft')
    // Every Posting of a draft has failed.
    .where(
      sql<boolean>`(
        SELECT cancelRequestedAt IS NULL AND postings.createdAt > ${minCreatedAt}
        FROM postings WHERE postings.jobId = jobs.id ORDER BY postings.createdAt DESC LIMIT 1
      )`,
    )
    .orderBy('listedAt', 'desc')
    .execute();
  return jobs.map((job) => ({ type: 'payment_failed', ...job }));
}

/** Lists the jobs that expire soon with an opening unfilled and no scheduled repost. */
export async function listExpiringJobItems(context: Context, { companyId, role }: MemberActor): Promise<ActionItem[]> {
  if (role !== 'owner') return [];
  const now = context.clock.now();
  const jobs = await selectJobs(context, companyId)
    .select('expiresAt')
    .$narrowType<{ expiresAt: Date }>()
    .where('status', '=', 'live')
    .where('expiresAt', '>', now)
    .where('expiresAt', '<=', new Date(now.getTime() + ENDING_SOON_DAYS * millisecondsInDay))
    .where(({ not }) => not(IS_FILLED_EXPRESSION))
    .where(sql<boolean>`NOT EXISTS (SELECT 1 FROM scheduled_reposts WHERE jobId = jobs.id AND finishedAt IS NULL)`)
    .orderBy('expiresAt')
    .execute();
  return jobs.map((job) => ({ type: 'job_expiring', ...job, expiresAt: job.expiresAt.toISOString() }));
}
