import type { Context } from '../../platform/context';
import { HttpError } from '../../platform/http/http-error';
import { assertNotSuspended, lockCompanyRow, updateCompanyStanding } from '../companies';
import { closeJob } from '../jobs';
import { enqueueOwnerNotice } from './owner-notices';

/** Closes the live jobs. The team can still read and export its data, and write to support. */
export async function suspendCompany(transaction: Context, companyId: string, reason: string) {
  const company = await lockCompanyRow(transaction, companyId);
  assertNotSuspended(company);
  const now = transaction.clock.now();
  await updateCompanyStanding(transaction, companyId, { suspendedAt: now });

  const closedJobs = await transaction.database
    .selectFrom('jobs')
    .select(['id as jobId', 'title'])
    .where(({ and }) => and({ companyId, status: 'live' }))
    .where('expiresAt', '>', now)
    .execute();
  for (const { jobId } of closedJobs) await closeJob(transaction, companyId, jobId);

  const notifiedEmail = await enqueueOwnerNotice(transaction, companyId, {
    subject: `We suspended ${company.name} on Hirebell`,
    paragraphs: [
      'Its live ads are coming down. Your team can’t publish, invite or message applicants, but can still read and export everything.',
    ],
    quotes: [{ title: 'Why', text: reason }],
  });
  return { suspendedCompany: company.name, closedJobs, notifiedEmail };
}

/** The jobs that the suspension closed stay closed, and can be reposted. */
export async function restoreCompany(transaction: Context, companyId: string) {
  const company = await lockCompanyRow(transaction, companyId);
  if (!company.suspendedAt) throw new HttpError(409, 'not_suspended', `companyId ${companyId} is not suspended`);
  await updateCompanyStanding(transaction, companyId, { suspendedAt: null });
  const notifiedEmail = await enqueueOwnerNotice(transaction, companyId, {
    subject: `We restored ${company.name} on Hirebell`,
    paragraphs: [
      'You can publish, invite and message applicants again. Ads that came down are under Closed, ready to repost.',
    ],
  });
  return { restoredCompany: company.name, notifiedEmail };
}

/** Lifts the daily quotas. Its ads are still screened. */
export async function approveCompany(transaction: Context, companyId: string) {
  const company = await lockCompanyRow(transaction, companyId);
  assertNotSuspended(company);
  if (company.approvedAt) throw new HttpError(409, 'already_approved', `companyId ${companyId} is already approved`);
  await updateCompanyStanding(transaction, companyId, { approvedAt: transaction.clock.now() });
  const notifiedEmail = await enqueueOwnerNotice(transaction, companyId, {
    subject: `We lifted the daily limits of ${company.name}`,
    paragraphs: ['You can now publish as many jobs as you need during your free trial.'],
  });
  return { approvedCompany: company.name, notifiedEmail };
}
