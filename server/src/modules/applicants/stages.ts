import type { BulkChangeStageRequest } from '@hirebell/contracts/applicants';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { createNotFoundError } from '../../platform/http/http-error';
import { lockJobRow } from '../jobs';

/** Skips an id that is not an applicant of the job, such as one deleted while the change was queued offline. */
export function changeStage(
  context: Context,
  companyId: string,
  jobId: string,
  { applicantIds, stage }: BulkChangeStageRequest,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockJobRow(transaction, companyId, jobId);
    const rows = await database
      .selectFrom('applicants')
      .select('stage')
      .where('jobId', '=', jobId)
      .where('id', 'in', applicantIds)
      .execute();
    if (rows.length === 0) throw createNotFoundError('Applicant', applicantIds.join(', '));

    await database
      .updateTable('applicants')
      .set({ stage })
      .where('jobId', '=', jobId)
      .where('id', 'in', applicantIds)
      .execute();
  });
}
