import type { BulkChangeStageRequest } from '@hirebell/contracts/applicants';

import type { Context } from '../../context';
import { lockJobRow } from '../../database/tenant-rows';
import { runTransaction } from '../../database/transaction';
import { createNotFoundError } from '../../http/http-error';
import { adjustApplicantCounts, type CountChange } from './applicant-counts';

/** Changes every applicant or none: an id that is not an applicant of the job throws a 404 error. */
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
      .select(['id', 'stage'])
      .where('jobId', '=', jobId)
      .where('id', 'in', applicantIds)
      .execute();
    const missingId = applicantIds.find((applicantId) => !rows.some((row) => row.id === applicantId));
    if (missingId) throw createNotFoundError('Applicant', missingId);

    await database
      .updateTable('applicants')
      .set({ stage })
      .where('jobId', '=', jobId)
      .where('id', 'in', applicantIds)
      .execute();
    await adjustApplicantCounts(database, jobId, [
      ['stage', stage, rows.length],
      ...rows.map((row): CountChange => ['stage', row.stage, -1]),
    ]);
  });
}
