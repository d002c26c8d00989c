import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { enqueueTasks } from '../../platform/tasks/task';
import { signalChange } from '../changes';
import { expireJobs } from '../jobs';
import { sendExpiryNoticeTask } from './expiry-notices';
import { enqueueScheduledReposts } from './scheduled-repost-task';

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

  const jobIds = await expireJobs(
    transaction,
    dueJobs.map(({ id }) => id),
  );
  await enqueueScheduledReposts(transaction, jobIds);
  await enqueueTasks(
    transaction,
    sendExpiryNoticeTask,
    jobIds.map((jobId) => ({ jobId })),
  );
  for (const jobId of jobIds) signalChange(transaction, { jobId });
  return true;
}

export async function expireDueJobs(context: Context): Promise<void> {
  let hasDueJobs = true;
  while (hasDueJobs) hasDueJobs = await runTransaction(context, expireNextBatch);
}
