// Call these in the transaction of the counted write: a refusal then uses none of a quota, and the lock on the
// counter serializes concurrent requests.

import type { ExceededQuota } from '@hirebell/contracts/quotas';
import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { consumeRateLimit, enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { assertNotSuspended } from './standing';

type QuotaName = ExceededQuota['quota'];

/** By whether the owner's email is verified. A company that support has approved has no quotas. */
const DAILY_QUOTAS: Record<QuotaName, { unverified: number; verified: number }> = {
  trial_posts: { unverified: 3, verified: 10 },
  trial_posts_per_address: { unverified: 100, verified: 100 },
  invites: { unverified: 5, verified: Infinity },
  first_messages: { unverified: 20, verified: Infinity },
};

const FIRST_ATTEMPT_LIMIT: RateLimit = { name: 'trial_attempts_per_job', maxCount: 1, windowMs: millisecondsInDay };

/** Throws a 429 error that names what lifts the quota, or a 403 error for a suspended company at any `cost`. */
export async function enforceQuota(
  transaction: Context,
  companyId: string,
  quota: QuotaName,
  { cost = 1, ipAddress }: { cost?: number; ipAddress?: string } = {},
): Promise<void> {
  const company = await transaction.database
    .selectFrom('companies')
    .innerJoin('users', 'users.id', 'companies.ownerId')
    .select(['companies.id', 'ownerId', 'approvedAt', 'suspendedAt', 'emailVerifiedAt'])
    .where('companies.id', '=', companyId)
    .executeTakeFirstOrThrow();
  assertNotSuspended(company);
  const { unverified, verified } = DAILY_QUOTAS[quota];
  const maxCount = company.emailVerifiedAt ? verified : unverified;
  if (company.approvedAt || maxCount === Infinity || cost === 0) return;

  const liftedBy = maxCount < verified ? 'email_verification' : 'support_approval';
  const details: ExceededQuota = { quota, maxCount, liftedBy };
  const limit = { name: `quota_of_${quota}`, maxCount, windowMs: millisecondsInDay, details };
  // Counted for both, so that neither a new company nor a new owner resets it.
  const subjects = ipAddress ? [ipAddress] : [companyId, company.ownerId];
  for (const subject of subjects) await enforceRateLimit(transaction, limit, subject, cost);
}

/** A job counts once a day, however often its card is declined. A scheduled repost has no `ipAddress`. */
export async function enforceTrialQuotas(
  transaction: Context,
  { companyId, ipAddress }: { companyId: string; ipAddress?: string },
  jobId: string,
): Promise<void> {
  if (!(await consumeRateLimit(transaction, FIRST_ATTEMPT_LIMIT, jobId))) return;
  await enforceQuota(transaction, companyId, 'trial_posts');
  if (ipAddress) await enforceQuota(transaction, companyId, 'trial_posts_per_address', { ipAddress });
}
