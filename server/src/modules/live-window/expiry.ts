import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { enqueueTasks } from '../../tasks/task';
import { removeDistributions } from '../boards/distributions';
import { refreshJobCounts } from '../jobs/job-counts';
import { sendExpiryNoticeTask } from './expiry-notices';

export const EXPIRY_BATCH_SIZE = 50;

/** Returns whether any job was due. */
async function expireNextBatch(transaction: Context): Promise<boolean> {
  const { database, clock } = transaction;
  const now = clock.now();
  const dueJobs = await database
    .selectFrom('jobs')
    .select('id')
    .where('status', '=', 'live')
    .where('expiresAt', '<=', now)
    .limit(EXPIRY_BATCH_SIZE)
    .execute();
  if (dueJobs.length === 0) return false;

  // Locking by primary key, as an edit or a close does, avoids a deadlock with them over the status index.
  const lockedJobs = await database
    .selectFrom('jobs')
    .select(['id', 'companyId', 'status'])
    .where(
      'id',
      'in',
      dueJobs.map(({ id }) => id),
    )
    .orderBy('id')
    .forUpdate()
    .execute();
  const jobIds = lockedJobs.filter(({ status }) => status === 'live').map(({ id }) => id);
  if (jobIds.length === 0) return true;

  await database.updateTable('jobs').set({ status: 'expired', updatedAt: now }).where('id', 'in', jobIds).execute();
  await removeDistributions(transaction, jobIds);
  await enqueueTasks(
    transaction,
    sendExpiryNoticeTask,
    jobIds.map((jobId) => ({ jobId })),
  );
  for (const companyId of new Set(lockedJobs.map((job) => job.companyId).sort()))
    await refreshJobCounts(transaction, companyId);
  return true;
}

export async function expireDueJobs(context: Context): Promise<void> {
  let hasDueJobs = true;
  while (hasDueJobs) hasDueJobs = await runTransaction(context, expireNextBatch);
}
