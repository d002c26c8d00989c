import type { Context } from '../../context';
import { assertJobLive, lockJobRow } from '../../database/tenant-rows';
import { runTransaction } from '../../database/transaction';
import { removeDistributions } from '../boards/distributions';
import { refreshJobCounts } from '../jobs/job-counts';

/** Ends a live job early, without a refund. Closing a closed job changes nothing. */
export function closeJob(context: Context, companyId: string, jobId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const job = await lockJobRow(transaction, companyId, jobId);
    const now = transaction.clock.now();
    if (job.status === 'closed') return;
    assertJobLive(transaction, job);

    await transaction.database
      .updateTable('jobs')
      .set({ status: 'closed', closedAt: now, updatedAt: now })
      .where('id', '=', jobId)
      .execute();
    await removeDistributions(transaction, [jobId]);
    await refreshJobCounts(transaction, companyId);
  });
}
