import { subDays } from 'date-fns/subDays';

import type { ScheduledJob } from '../../tasks/schedule';

const EXPIRING_TABLES = ['rate_limits', 'password_resets', 'email_changes', 'sessions'] as const;
const BATCH_SIZE = 5000;
const FAILED_MAIL_RETENTION_DAYS = 14;

export const deleteExpiredRowsJob: ScheduledJob = {
  name: 'operations.delete_expired_rows',
  cronPattern: '37 * * * *',
  async run({ database, clock }) {
    for (const table of EXPIRING_TABLES) {
      const deleteBatch = database.deleteFrom(table).where('expiresAt', '<', clock.now()).limit(BATCH_SIZE);
      while ((await deleteBatch.executeTakeFirstOrThrow()).numDeletedRows >= BATCH_SIZE);
    }
    // An undeliverable mail holds its recipient's address, which must not outlive that person's records for long.
    await database
      .deleteFrom('tasks')
      .where('queue', '=', 'mail')
      .where('runAt', 'is', null)
      .where('failedAt', '<', subDays(clock.now(), FAILED_MAIL_RETENTION_DAYS))
      .execute();
  },
};
