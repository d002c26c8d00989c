import type { BulkChangeStageRequest, Stage, StageChangeResult } from '@hirebell/contracts/applicants';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { createNotFoundError } from '../../platform/http/http-error';

const STAGES_FROM_INTERVIEW: Stage[] = ['interview', 'offer', 'hired'];

/**
 * Returns the applicants that stay where they are, because their stage is not one of `fromStages`.
 * Ignores an id that is not an applicant of the job, such as one deleted while the change was queued offline.
 */
export function changeStage(
  context: Context,
  companyId: string,
  jobId: string,
  { applicantIds, stage, fromStages }: BulkChangeStageRequest,
): Promise<StageChangeResult['skippedApplicants']> {
  return runTransaction(context, async ({ database }) => {
    const rows = await database
      .selectFrom('applicants')
      .select(['id', 'name', 'stage'])
      .where('companyId', '=', companyId)
      .where('jobId', '=', jobId)
      .where('id', 'in', applicantIds)
      .orderBy('id')
      .forUpdate()
      .execute();
    if (rows.length === 0) throw createNotFoundError('Applicant', applicantIds.join(', '));

    const skippedRows = rows.filter((row) => fromStages && row.stage !== stage && !fromStages.includes(row.stage));
    const movedIds = rows.filter((row) => !skippedRows.includes(row)).map((row) => row.id);
    // A rejection keeps the value.
    const reachedInterview = stage === 'rejected' ? undefined : STAGES_FROM_INTERVIEW.includes(stage);
    // Not for `new`, which is also where undoing a rejection leads.
    const possibleSpam = stage === 'rejected' || stage === 'new' ? undefined : false;
    if (movedIds.length > 0)
      await database
        .updateTable('applicants')
        .set({ stage, reachedInterview, possibleSpam })
        .where('id', 'in', movedIds)
        .execute();
    return skippedRows;
  });
}

/** The caller holds the applicants' row locks, and queues their declines in the same transaction. */
export async function recordDeclines({ database, clock }: Context, applicantIds: string[]): Promise<void> {
  await database
    .updateTable('applicants')
    .set({ stage: 'rejected', declinedAt: clock.now() })
    .where('id', 'in', applicantIds)
    .execute();
}

/** Call it for any other message: someone who was moved out of `rejected` and is written to awaits a decision again. */
export async function clearDeclines({ database }: Context, applicantIds: string[]): Promise<void> {
  await database
    .updateTable('applicants')
    .set({ declinedAt: null })
    .where('id', 'in', applicantIds)
    .where('stage', '!=', 'rejected')
    .execute();
}
