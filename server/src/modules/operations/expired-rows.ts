import type { ScheduledJob } from '../../tasks/schedule';

const EXPIRING_TABLES = ['rate_limits', 'password_resets', 'sessions'] as const;
const BATCH_SIZE = 5000;

export const deleteExpiredRowsJob: ScheduledJob = {
  name: 'operations.delete_expired_rows',
  cronPattern: '37 * * * *',
  async run({ database, clock }) {
    for (const table of EXPIRING_TABLES) {
      const deleteBatch = database.deleteFrom(table).where('expiresAt', '<', clock.now()).limit(BATCH_SIZE);
      while ((await deleteBatch.executeTakeFirstOrThrow()).numDeletedRows >= BATCH_SIZE);
    }
  },
};
