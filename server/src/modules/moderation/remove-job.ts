import type { Context } from '../../platform/context';
import { getAppUrl } from '../../platform/http/app-url';
import { createNotFoundError } from '../../platform/http/http-error';
import { lockCompanyRow } from '../companies';
import { createJobRemovedError, listLaterRounds, listPendingRounds, lockJobRow, markJobRemoved } from '../jobs';
import { enqueueOwnerNotice } from './owner-notices';

/** Removes a published job and its later rounds, which its links lead to, and tells the owner `reason`. Nothing is refunded. */
export async function removeJob(transaction: Context, jobId: string, reason: string) {
  const { companyId } = await transaction.database
    .selectFrom('jobs')
    .select('companyId')
    .where('id', '=', jobId)
    .where('postedAt', 'is not', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('Published job', jobId));
  const company = await lockCompanyRow(transaction, companyId);
  const job = await lockJobRow(transaction, companyId, jobId);
  if (job.removalReason) throw createJobRemovedError(jobId);

  const publishedRounds = [job, ...(await listLaterRounds(transaction, job))].filter(({ postedAt }) => postedAt);
  const removedJobs = [];
  for (const { id } of [...publishedRounds, ...(await listPendingRounds(transaction, job))]) {
    const round = await lockJobRow(transaction, companyId, id);
    await markJobRemoved(transaction, round, reason);
    removedJobs.push({ jobId: id, title: round.title, previousStatus: round.status });
  }

  const notifiedEmail = await enqueueOwnerNotice(transaction, companyId, {
    subject: `We removed your ${job.title} ad`,
    paragraphs: [
      'It’s coming off Hirebell and every job board, and it can’t be reposted. Its applicants stay in the app, but you can’t message them there.',
    ],
    quotes: [{ title: 'Why', text: reason }],
    action: { label: 'View job', url: getAppUrl(transaction.settings, `/jobs/${jobId}`) },
  });
  return { companyId, companyName: company.name, removedJobs, notifiedEmail };
}
