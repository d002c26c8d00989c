import type { ScheduledJob } from '../tasks/schedule';
import type { DatabaseSchema } from './schema';

const BATCH_SIZE = 5000;

type ExpiringTable = {
  [Table in keyof DatabaseSchema]: DatabaseSchema[Table] extends { expiresAt: Date } ? Table : never;
}[keyof DatabaseSchema];

/** Returns an hourly job that deletes the rows of `table` whose `expiresAt` has passed. */
export function createExpiredRowsJob(table: ExpiringTable): ScheduledJob {
  return {
    name: `${table}.delete_expired_rows`,
    cronPattern: '37 * * * *',
    async run({ database, clock }) {
      const deleteBatch = database.deleteFrom(table).where('expiresAt', '<', clock.now()).limit(BATCH_SIZE);
      while ((await deleteBatch.executeTakeFirstOrThrow()).numDeletedRows >= BATCH_SIZE);
    },
  };
}
