import { subDays } from 'date-fns/subDays';

import type { Context } from '../context';

export const MAX_LISTED_ROWS = 200;
const FAILED_MAIL_RETENTION_DAYS = 14;

export type OperatorContext = Pick<Context, 'database' | 'clock'>;

/** Returns tasks whose last attempt failed: those that have stopped first, then those that are still retried. */
export function listFailedTasks({ database }: OperatorContext) {
  return database
    .selectFrom('tasks')
    .select(['id', 'type', 'uniqueKey', 'attemptCount', 'lastError', 'failedAt', 'runAt as nextAttemptAt'])
    .where('lastError', 'is not', null)
    .orderBy('failedAt', 'desc')
    .orderBy('attemptCount', 'desc')
    .limit(MAX_LISTED_ROWS)
    .execute();
}

/** Makes failed tasks due now with all of their attempts, and returns how many. Without `taskIds`, retries all of them. */
export async function retryFailedTasks({ database, clock }: OperatorContext, taskIds?: number[]): Promise<number> {
  const update = database
    .updateTable('tasks')
    .set({ runAt: clock.now(), failedAt: null, lastError: null, attemptCount: 0 })
    .where('lastError', 'is not', null)
    .where('leaseId', 'is', null);
  const { numUpdatedRows } = await (taskIds ? update.where('id', 'in', taskIds) : update).executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** An undeliverable mail holds its recipient's address, which must not outlive that person's records for long. */
export async function deleteFailedMailTasks({ database, clock }: Context): Promise<void> {
  await database
    .deleteFrom('tasks')
    .where('queue', '=', 'mail')
    .where('runAt', 'is', null)
    .where('failedAt', '<', subDays(clock.now(), FAILED_MAIL_RETENTION_DAYS))
    .execute();
}
