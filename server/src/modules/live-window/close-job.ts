import { getEffectiveStatus } from '@hirebell/contracts/live-window';

import type { Context } from '../../context';
import { lockJobRow } from '../../database/tenant-rows';
import { runTransaction } from '../../database/transaction';
import { HttpError } from '../../http/http-error';
import { removeDistributions } from '../boards/distributions';

/** Ends a live job early, without a refund. Closing a closed job changes nothing. */
export function closeJob(context: Context, companyId: string, jobId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const job = await lockJobRow(transaction, companyId, jobId);
    const now = transaction.clock.now();
    const status = getEffectiveStatus(job, now);
    if (status === 'closed') return;
    if (status !== 'live') throw new HttpError(409, 'job_not_live', `jobId ${jobId} has status ${status}`);

    await transaction.database
      .updateTable('jobs')
      .set({ status: 'closed', closedAt: now, updatedAt: now })
      .where('id', '=', jobId)
      .execute();
    await removeDistributions(transaction, [jobId]);
  });
}
