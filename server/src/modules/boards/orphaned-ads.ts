// Removals of ads that have no row in `distributions`.
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { deliverDistributionTask } from './delivery-task';
import { calculateNextRevision, getClockRevision } from './distributions';

/** Enqueues the removal calls of a job whose rows no longer exist. */
export const removeDeletedJobTask = defineTask({
  type: 'boards.remove_deleted_job',
  queue: 'maintenance',
  payloadSchema: z.object({ jobId: z.string(), revisionsByBoardId: z.record(z.string(), z.number()) }),
  maxAttempts: Infinity,
  run: (context, { jobId, revisionsByBoardId }) =>
    enqueueTasks(
      context,
      deliverDistributionTask,
      Object.entries(revisionsByBoardId).map(([boardId, removalRevision]) => ({ jobId, boardId, removalRevision })),
    ),
});

/** For jobs that the transaction then deletes. It writes one row per job, and removeDistributions() two per board. */
export async function enqueueDeletedJobRemovals(transaction: Context, jobIds: string[]): Promise<void> {
  for (const jobId of jobIds) {
    const rows = await transaction.database
      .selectFrom('distributions')
      .select(['boardId', calculateNextRevision(transaction, 'removed').as('revision')])
      .where('jobId', '=', jobId)
      .where('delivery', '=', 'api')
      .where('status', '!=', 'removed')
      .execute();
    const revisionsByBoardId = Object.fromEntries(rows.map(({ boardId, revision }) => [boardId, revision]));
    await enqueueTasks(transaction, removeDeletedJobTask, [{ jobId, revisionsByBoardId }]);
  }
}

/** Removes from every `api` board those of `jobIds` that are missing or unpublished, as after a restore from a backup. */
export async function removeLostAds(transaction: Context, jobIds: string[]): Promise<{ lostJobIds: string[] }> {
  const jobs = await transaction.database
    .selectFrom('jobs')
    .select(['id', 'postedAt'])
    .where('id', 'in', jobIds)
    .forUpdate()
    .execute();
  const lostJobIds = jobIds.filter((jobId) => !jobs.some(({ id, postedAt }) => id === jobId && postedAt));
  const boards = [...transaction.boardCatalog.values()].filter(({ delivery }) => delivery === 'api');
  // Not ahead of the clock, so that publishing a restored draft supersedes it.
  const removalRevision = getClockRevision(transaction);
  for (const jobId of lostJobIds) {
    const payloads = boards.map(({ id }) => ({ jobId, boardId: id, removalRevision }));
    await enqueueTasks(transaction, deliverDistributionTask, payloads);
  }
  return { lostJobIds };
}
