import { getEffectiveStatus } from '@hirebell/contracts/live-window';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { reviseDistributions } from '../boards';
import { indexJob } from '../job-search';

/** One task per job, because a company with 200 live jobs has about 25,000 distributions to revise. */
export const refreshJobAdTask = defineTask({
  type: 'companies.refresh_job_ad',
  queue: 'maintenance',
  payloadSchema: z.object({ jobId: z.string() }),
  maxAttempts: 20,
  getUniqueKey: ({ jobId }) => jobId,
  run: (context, { jobId }) =>
    runTransaction(context, async (transaction) => {
      const job = await transaction.database
        .selectFrom('jobs')
        .select(['status', 'expiresAt'])
        .where('id', '=', jobId)
        .forUpdate()
        .executeTakeFirst();
      if (!job || getEffectiveStatus(job, transaction.clock.now()) !== 'live') return;
      await reviseDistributions(transaction, jobId);
      await indexJob(transaction, jobId);
    }),
});

export async function enqueueAdRefreshes(transaction: Context, { companyId }: { companyId: string }): Promise<void> {
  const liveJobs = await transaction.database
    .selectFrom('jobs')
    .select('id as jobId')
    .where('companyId', '=', companyId)
    .where('status', '=', 'live')
    .execute();
  await enqueueTasks(transaction, refreshJobAdTask, liveJobs);
}
