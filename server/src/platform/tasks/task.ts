import { sql } from 'kysely';
import type { z } from 'zod';

import type { Context } from '../context';
import type { QueueName } from './queues';

export interface TaskDefinition<Payload = unknown> {
  /** Stored with each task, so it is part of the database format. */
  type: string;
  queue: QueueName;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts: number;
  /** Defaults to 5 s, doubling after each attempt up to one hour. */
  getRetryDelayMs?(attemptCount: number): number;
  /**
   * Tasks with equal keys share one row and never run concurrently. Enqueueing a key again resets its
   * attempts, and reruns it if it is running.
   */
  getUniqueKey?(payload: Payload): string;
  /** Each partition of a queue has its own concurrency. Tasks without a key share one partition. */
  getPartitionKey?(payload: Payload): string;
  /**
   * Runs at least once, so it must be idempotent. A rejection uses one attempt. Returning `deferMs` runs
   * the task again later without using one.
   */
  run(context: Context, payload: Payload, attemptCount: number): Promise<void | { deferMs: number }>;
  /** Called after the last attempt, and the task is then deleted. Without it the task is kept for an operator. */
  handleExhaustion?(context: Context, payload: Payload, error: unknown): Promise<void>;
}

/** A failure that no retry can change. It makes the current attempt the last one. */
export class PermanentTaskError extends Error {}

export function defineTask<Payload>(definition: TaskDefinition<Payload>): TaskDefinition<Payload> {
  return definition;
}

/** Stores one task per payload. Call it in the transaction of the change that causes the tasks. */
export async function enqueueTasks<Payload>(
  context: Context,
  task: TaskDefinition<Payload>,
  payloads: Payload[],
  { delayMs = 0 } = {},
): Promise<void> {
  if (payloads.length === 0) return;
  const createdAt = context.clock.now();
  const runAt = new Date(createdAt.getTime() + delayMs);
  const rows = payloads.map((payload) => ({
    queue: task.queue,
    partitionKey: task.getPartitionKey?.(payload) ?? '',
    type: task.type,
    payload: JSON.stringify(payload),
    uniqueKey: task.getUniqueKey ? `${task.type}:${task.getUniqueKey(payload)}` : null,
    runAt,
    createdAt,
  }));
  await context.database
    .insertInto('tasks')
    .values(rows)
    .onDuplicateKeyUpdate({
      generation: sql`generation + 1`,
      payload: sql`VALUES(payload)`,
      attemptCount: 0,
      failedAt: null,
      runAt: sql`IF(leaseId IS NULL, VALUES(runAt), runAt)`,
    })
    .execute();
  context.runAfterCommit(() => context.notifyWorker(task.queue));
}
