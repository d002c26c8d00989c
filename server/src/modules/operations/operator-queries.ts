import { subMinutes } from 'date-fns/subMinutes';

import type { Context } from '../../context';

const STUCK_PAYMENT_MINUTES = 10;
const MAX_LISTED_ROWS = 200;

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

export function listStuckPayments({ database, clock }: OperatorContext) {
  return database
    .selectFrom('postings')
    .select(['id as postingId', 'companyId', 'jobId', 'total', 'currency', 'createdAt', 'escalatedAt'])
    .where('status', '=', 'pending')
    .where('createdAt', '<', subMinutes(clock.now(), STUCK_PAYMENT_MINUTES))
    .orderBy('createdAt')
    .limit(MAX_LISTED_ROWS)
    .execute();
}
