import type { Context } from '../../platform/context';
import { resetRateLimit } from '../../platform/http/rate-limit';
import { deleteTasksContaining } from '../../platform/tasks/task-erasure';
import { findUserId } from '../accounts';
import { CONFIRMATION_LIMITS, deleteApplicant } from '../applicants';
import { signalChange } from '../changes';

export function listCandidateApplications({ database }: Pick<Context, 'database'>, email: string) {
  return database
    .selectFrom('applicants')
    .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(['applicants.id as applicantId', 'applicants.name', 'appliedAt', 'jobId', 'title'])
    .select(['jobs.companyId', 'companies.name as companyName'])
    .where('applicants.email', '=', email)
    .orderBy('appliedAt')
    .execute();
}

/** Erases the applications, files, reports and unsent notices of `email` in every company. A user account with that address stays. */
export async function eraseCandidate(transaction: Context, email: string) {
  const applications = await listCandidateApplications(transaction, email);
  const hasUserAccount = (await findUserId(transaction, email)) !== undefined;

  // First, so that what the deletions enqueue still runs. A user's own mail, such as a receipt, is kept.
  const payloadTexts = applications.map(({ applicantId }) => `"applicantId":"${applicantId}"`);
  if (!hasUserAccount) payloadTexts.push(JSON.stringify(email));
  let deletedTaskCount = 0;
  for (const text of payloadTexts) deletedTaskCount += await deleteTasksContaining(transaction, text);

  for (const { companyId, applicantId } of applications) {
    await deleteApplicant(transaction, companyId, applicantId);
    signalChange(transaction, { companyId });
  }
  const { numDeletedRows } = await transaction.database
    .deleteFrom('job_reports')
    .where('reporterEmail', '=', email)
    .executeTakeFirstOrThrow();
  // The counter's key is a hash of the address.
  await resetRateLimit(transaction, CONFIRMATION_LIMITS.recipient, email);
  return {
    erasedApplications: applications,
    deletedReportCount: Number(numDeletedRows),
    deletedTaskCount,
    hasUserAccount,
  };
}
