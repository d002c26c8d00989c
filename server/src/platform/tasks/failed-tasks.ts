import { subDays } from 'date-fns/subDays';

import type { Context } from '../context';

const FAILED_MAIL_RETENTION_DAYS = 14;

/** Makes failed tasks due now with all of their attempts, and returns how many. Without `taskIds`, retries all of them. */
export async function retryFailedTasks(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  taskIds?: number[],
): Promise<number> {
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
