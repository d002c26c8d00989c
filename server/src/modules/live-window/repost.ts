import { randomUUID } from 'node:crypto';

import { getEffectiveStatus, isEndedStatus } from '@hirebell/contracts/live-window';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { HttpError } from '../../platform/http/http-error';
import { lockCompanyRow } from '../companies';
import { getJobRow, insertDraft, parseJobFields, type JobRow } from '../jobs';

type Round = Pick<JobRow, 'id' | 'status' | 'expiresAt'>;

async function findLatestRound(context: Context, round: Round): Promise<Round> {
  const nextRound = await context.database
    .selectFrom('jobs')
    .select(['id', 'status', 'expiresAt'])
    .where('repostOfJobId', '=', round.id)
    .executeTakeFirst();
  return nextRound ? findLatestRound(context, nextRound) : round;
}

/**
 * Copies an ended job into a draft and returns the draft's id. Rounds form one chain, so that every old
 * link leads to the same live ad: while the latest round has not ended, its id is returned instead.
 */
export function repostJob(context: Context, companyId: string, jobId: string): Promise<string> {
  return runTransaction(context, async (transaction) => {
    await lockCompanyRow(transaction, companyId);
    const job = await getJobRow(transaction, companyId, jobId);
    const now = transaction.clock.now();
    const status = getEffectiveStatus(job, now);
    if (!isEndedStatus(status)) throw new HttpError(409, 'job_not_ended', `jobId ${jobId} has status ${status}`);

    const latestRound = await findLatestRound(transaction, job);
    if (!isEndedStatus(getEffectiveStatus(latestRound, now))) return latestRound.id;

    const id = randomUUID();
    const fields = parseJobFields(job);
    const premiumBoardIds = fields.premiumBoardIds.filter((boardId) => transaction.boardCatalog.get(boardId)?.premium);
    await insertDraft(transaction, { id, companyId, repostOfJobId: latestRound.id }, { ...fields, premiumBoardIds });
    return id;
  });
}
