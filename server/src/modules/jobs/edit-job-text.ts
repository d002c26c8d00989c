import { publishedTextSchema, type EditJobTextRequest } from '@hirebell/contracts/jobs';
import { getEffectiveStatus } from '@hirebell/contracts/live-window';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';
import { parseInput } from '../../platform/http/http-error';
import { reviseDistributions } from '../boards';
import { indexJob } from '../job-search';
import { refreshAllJobCopies } from './job-copies';
import { recordJobEvent } from './job-events';
import { assertJobVersion, recordMutation } from './job-mutations';
import { createJobRemovedError, lockJobRow } from './job-rows';

/** Changes the title and description in any state. Only a live job's change goes to its boards. */
export function editJobText(
  context: Context,
  companyId: string,
  jobId: string,
  request: EditJobTextRequest,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const job = await lockJobRow(transaction, companyId, jobId);
    if ((await recordMutation(transaction, jobId, request.mutationId)).isReplay) return;
    if (job.removalReason) throw createJobRemovedError(jobId);
    assertJobVersion(job, request.version);

    const { title = job.title, description = job.description } = request;
    if (job.status !== 'draft') parseInput(publishedTextSchema, { title, description });
    if (title === job.title && description === job.description) return;
    if (job.status === 'live' || job.status === 'pending_payment')
      await publishEvent(transaction, 'publishedAdChanging', { job, changes: { title, description } });

    const now = transaction.clock.now();
    await transaction.database
      .updateTable('jobs')
      .set({ title, description, version: job.version + 1, updatedAt: now })
      .where('id', '=', jobId)
      .execute();
    await refreshAllJobCopies(transaction, { ...job, title, description });
    if (getEffectiveStatus(job, now) === 'live') {
      await reviseDistributions(transaction, jobId);
      await indexJob(transaction, jobId);
    }
    if (job.postedAt)
      await recordJobEvent(
        transaction,
        jobId,
        'edited',
        title === job.title ? 'New description' : `New title: ${title}`,
      );
  });
}
