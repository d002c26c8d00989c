import { randomUUID } from 'node:crypto';

import { sql, type Updateable } from 'kysely';

import type { Context } from '../context';
import type { DatabaseSchema } from '../database/schema';
import { retryOnDeadlock, runTransaction } from '../database/transaction';
import { QUEUE_CLAIM_ORDER, TASK_LEASE_MS, type QueueName } from './queues';

export interface ClaimedTask {
  id: number;
  partitionKey: string;
  type: string;
  payload: string;
  uniqueKey: string | null;
  generation: number;
  leaseId: string;
  /** Includes the attempt that this claim starts. */
  attemptCount: number;
}

export async function listDuePartitions({ database, clock }: Context, queue: QueueName): Promise<string[]> {
  const rows = await database
    .selectFrom('tasks')
    .select('partitionKey')
    .distinct()
    .where('queue', '=', queue)
    .where('runAt', '<=', clock.now())
    .execute();
  return rows.map(({ partitionKey }) => partitionKey);
}

/** Leases up to `limit` due tasks of each partition, by moving their `runAt` forward. */
export async function claimTasks(
  context: Context,
  queue: QueueName,
  partitions: { partitionKey: string; limit: number }[],
): Promise<ClaimedTask[]> {
  const now = context.clock.now();
  const selections = partitions
    .filter(({ limit }) => limit > 0)
    .map(
      ({ partitionKey, limit }) => sql`(
        SELECT id, partitionKey, type, payload, uniqueKey, generation, attemptCount FROM tasks FORCE INDEX (byPartition)
        WHERE queue = ${queue} AND partitionKey = ${partitionKey} AND runAt <= ${now}
        ORDER BY runAt ${sql.raw(QUEUE_CLAIM_ORDER[queue] ?? 'asc')} LIMIT ${limit}
        FOR UPDATE SKIP LOCKED)`,
    );
  if (selections.length === 0) return [];

  return runTransaction(context, async (transaction) => {
    const union = sql<Omit<ClaimedTask, 'leaseId'>>`${sql.join(selections, sql` UNION ALL `)}`;
    const { rows } = await union.execute(transaction.database);
    if (rows.length === 0) return [];

    const leaseId = randomUUID();
    // Without the hint, the optimizer scans a small table and waits for the rows that other claims have locked.
    await sql`
      UPDATE tasks FORCE INDEX (PRIMARY)
      SET leaseId = ${leaseId}, runAt = ${new Date(now.getTime() + TASK_LEASE_MS)}, attemptCount = attemptCount + 1
      WHERE id IN (${sql.val(rows.map((row) => row.id))})`.execute(transaction.database);
    return rows.map((row) => ({ ...row, leaseId, attemptCount: row.attemptCount + 1 }));
  });
}

/** Makes a task due at once if it was enqueued again while it ran. Does nothing if its lease was lost. */
async function requeueTask({ database, clock }: Context, { id, leaseId }: ClaimedTask): Promise<void> {
  await database
    .updateTable('tasks')
    .set({ runAt: clock.now(), leaseId: null })
    .where('id', '=', id)
    .where('leaseId', '=', leaseId)
    .execute();
}

export async function completeTask(context: Context, task: ClaimedTask): Promise<void> {
  const deletion = context.database
    .deleteFrom('tasks')
    .where('id', '=', task.id)
    // Only a task with a unique key can be enqueued again while it runs.
    .$if(task.uniqueKey !== null, (query) =>
      query.where('leaseId', '=', task.leaseId).where('generation', '=', task.generation),
    );
  // enqueueTasks() locks the unique index and then the row; this statement locks them in the opposite order.
  const { numDeletedRows } = await retryOnDeadlock(() => deletion.executeTakeFirstOrThrow());
  if (numDeletedRows === 0n) await requeueTask(context, task);
}

/** Ends the lease of a task that must run again, or that has failed permanently. */
export async function releaseTask(
  context: Context,
  task: ClaimedTask,
  changes: Updateable<DatabaseSchema['tasks']>,
): Promise<void> {
  const { numUpdatedRows } = await context.database
    .updateTable('tasks')
    .set({ ...changes, leaseId: null })
    .where('id', '=', task.id)
    .where('leaseId', '=', task.leaseId)
    .where('generation', '=', task.generation)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) await requeueTask(context, task);
}
