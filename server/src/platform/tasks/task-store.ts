import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { sql, type Updateable } from 'kysely';

import type { Context } from '../context';
import { batchQuery } from '../database/batched-query';
import { prepareQuery } from '../database/prepared-query';
import type { DatabaseSchema } from '../database/schema';
import { retryOnDeadlock, runTransaction } from '../database/transaction';
import { TASK_LEASE_MS, type QueueName } from './queues';

const DELETION_BATCH_DELAY_MS = 10;

export interface ClaimedTask {
  id: number;
  type: string;
  payload: string;
  uniqueKey: string | null;
  generation: number;
  leaseId: string;
  /** Includes the attempt that this claim starts. */
  attemptCount: number;
}

const selectDueTask = prepareQuery((database, { queue, now }: { queue: QueueName; now: Date }) =>
  database.selectFrom('tasks').select('id').where('queue', '=', queue).where('runAt', '<=', now).limit(1),
);

/** Leases up to `limit` due tasks by moving their `runAt` forward. */
export async function claimTasks(context: Context, queue: QueueName, limit: number): Promise<ClaimedTask[]> {
  const now = context.clock.now();
  if ((await selectDueTask(context.database, { queue, now })).length === 0) return [];

  return runTransaction(context, async ({ database }) => {
    const rows = await database
      .selectFrom('tasks')
      .select(['id', 'type', 'payload', 'uniqueKey', 'generation', 'attemptCount'])
      .where('queue', '=', queue)
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(limit)
      .forUpdate()
      .skipLocked()
      .execute();
    if (rows.length === 0) return [];

    const leaseId = randomUUID();
    // Without the hint, the optimizer scans a small table and waits for the rows that other claims have locked.
    await sql`
      UPDATE tasks FORCE INDEX (PRIMARY)
      SET leaseId = ${leaseId}, runAt = ${new Date(now.getTime() + TASK_LEASE_MS)}, attemptCount = attemptCount + 1
      WHERE id IN (${sql.val(rows.map((row) => row.id))})`.execute(database);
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

const deleteTasks = batchQuery(
  async (database, { keys }: { keys: number[] }) => {
    await sql`DELETE tasks FROM tasks FORCE INDEX (PRIMARY) WHERE id IN (${sql.val(keys)})`.execute(database);
  },
  () => delay(DELETION_BATCH_DELAY_MS),
);

export async function completeTask(context: Context, task: ClaimedTask): Promise<void> {
  // Only a task with a unique key can be enqueued again while it runs.
  if (task.uniqueKey === null) return deleteTasks(context.database, task.id);

  // enqueueTasks() locks the unique index and then the row; this statement locks them in the opposite order.
  const { numAffectedRows } = await retryOnDeadlock(() =>
    sql`DELETE FROM tasks WHERE id = ${task.id} AND leaseId = ${task.leaseId} AND generation = ${task.generation}`.execute(
      context.database,
    ),
  );
  if (!numAffectedRows) await requeueTask(context, task);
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
