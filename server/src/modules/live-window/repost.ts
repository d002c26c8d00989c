import { getEffectiveStatus, isEndedStatus } from '@hirebell/contracts/live-window';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { HttpError } from '../../platform/http/http-error';
import { lockCompanyRow } from '../companies';
import { assertJobLive, assertRepostable, findLatestRound, insertJobCopy, lockJobRow, refreshJobCopy } from '../jobs';

/**
 * Copies an ended job into a draft and returns the draft's id. Rounds form one chain, so that every old
 * link leads to the same live ad: while the latest round has not ended, its id is returned instead.
 */
export function repostJob(context: Context, companyId: string, jobId: string): Promise<string> {
  return runTransaction(context, async (transaction) => {
    await lockCompanyRow(transaction, companyId);
    const job = await lockJobRow(transaction, companyId, jobId);
    const now = transaction.clock.now();
    const status = getEffectiveStatus(job, now);
    if (!isEndedStatus(status)) throw new HttpError(409, 'job_not_ended', `jobId ${jobId} has status ${status}`);
    await assertRepostable(transaction, job);

    const latestRound = await findLatestRound(transaction, job);
    if (isEndedStatus(getEffectiveStatus(latestRound, now)))
      return insertJobCopy(transaction, job, { repostOfJobId: latestRound.id });
    await refreshJobCopy(transaction, job, latestRound.id);
    return latestRound.id;
  });
}

/** Copies a live job, which stays live, into the draft that will replace it. Repeating it returns the same id. */
export function createReplacementDraft(context: Context, companyId: string, jobId: string): Promise<string> {
  return runTransaction(context, async (transaction) => {
    await lockCompanyRow(transaction, companyId);
    const job = await lockJobRow(transaction, companyId, jobId);
    assertJobLive(transaction, job);

    const replacement = await findReplacement(transaction, companyId, jobId);
    if (!replacement) return insertJobCopy(transaction, job, { replacesJobId: jobId });
    await refreshJobCopy(transaction, job, replacement.id);
    return replacement.id;
  });
}

export function findReplacement({ database }: Context, companyId: string, replacesJobId: string) {
  return database
    .selectFrom('jobs')
    .select(['id', 'status'])
    .where(({ and }) => and({ companyId, replacesJobId }))
    .executeTakeFirst();
}
