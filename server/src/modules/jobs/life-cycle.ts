// Every change of a job's status. Unless a function locks the job itself, its caller has.
//
//   draft → pending_payment → live → closed or expired
//     ↑___________|
//
// A free post goes from draft to live in one transaction. A repost or a replacement is a new draft.

import type { JobFields } from '@hirebell/contracts/jobs';
import { calculateExpiresAt, getEffectiveStatus } from '@hirebell/contracts/live-window';
import type { Updateable } from 'kysely';

import type { Context } from '../../platform/context';
import { generateCode } from '../../platform/crypto/secrets';
import { serializeJsonColumn } from '../../platform/database/columns';
import type { DatabaseSchema } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';
import { createDistributions, enqueueDeletedJobRemovals, expireDistributions, removeDistributions } from '../boards';
import { getCompanyRow } from '../companies';
import { indexJob } from '../job-search';
import { assertJobLive, findLatestRound, getJobRow, lockJobRow, serializeJobFields, type JobRow } from './job-rows';

type DraftIdentity = Pick<JobRow, 'id' | 'companyId'> &
  Partial<Pick<JobRow, 'repostOfJobId' | 'replacesJobId' | 'sourceJobId' | 'copiedVersion'>>;

export async function insertDraft(transaction: Context, identity: DraftIdentity, fields: JobFields): Promise<void> {
  const now = transaction.clock.now();
  await transaction.database
    .insertInto('jobs')
    .values({
      ...identity,
      ...serializeJobFields(fields, await getCompanyRow(transaction, identity.companyId)),
      shortCode: generateCode().toLowerCase(),
      status: 'draft',
      version: 1,
      createdAt: now,
      updatedAt: now,
    })
    .execute();
}

async function updateJobStatus(
  transaction: Context,
  job: JobRow,
  changes: Updateable<DatabaseSchema['jobs']>,
): Promise<void> {
  await transaction.database.updateTable('jobs').set(changes).where('id', '=', job.id).execute();
}

export function markJobPendingPayment(transaction: Context, job: JobRow): Promise<void> {
  return updateJobStatus(transaction, job, { status: 'pending_payment' });
}

export function revertJobToDraft(transaction: Context, job: JobRow): Promise<void> {
  return updateJobStatus(transaction, job, { status: 'draft' });
}

async function closeLiveJob(transaction: Context, job: JobRow): Promise<void> {
  const now = transaction.clock.now();
  await updateJobStatus(transaction, job, { status: 'closed', closedAt: now, updatedAt: now });
  await removeDistributions(transaction, [job.id]);
  await publishEvent(transaction, 'jobClosed', { companyId: job.companyId, jobId: job.id });
}

/**
 * Ends the latest published round of a replaced job, which may have been reposted since, and returns that round's id.
 * A repost that is still a draft leaves the chain. The company's lock keeps the chain from growing meanwhile.
 */
async function endReplacedRound(transaction: Context, companyId: string, replacedJobId: string): Promise<string> {
  const latestRound = await findLatestRound(transaction, await getJobRow(transaction, companyId, replacedJobId));
  if (!latestRound.postedAt) {
    await updateJobStatus(transaction, latestRound, { repostOfJobId: null });
    return endReplacedRound(transaction, companyId, replacedJobId);
  }
  const round = await lockJobRow(transaction, companyId, latestRound.id);
  if (getEffectiveStatus(round, transaction.clock.now()) === 'live') await closeLiveJob(transaction, round);
  return round.id;
}

/** Starts the live window, and sends the job to the standard boards and to `paidBoardIds`. */
export async function publishJob(
  transaction: Context,
  job: JobRow,
  paidBoardIds: string[],
  postedAt: Date,
): Promise<void> {
  const repostOfJobId = job.replacesJobId
    ? await endReplacedRound(transaction, job.companyId, job.replacesJobId)
    : job.repostOfJobId;
  await updateJobStatus(transaction, job, {
    status: 'live',
    repostOfJobId,
    postedAt,
    expiresAt: calculateExpiresAt(postedAt),
    updatedAt: postedAt,
    premiumBoardIds: serializeJsonColumn(paidBoardIds),
  });
  await indexJob(transaction, job.id);
  await createDistributions(transaction, job.id, paidBoardIds);
}

/** Ends a live job early, without a refund. Closing a closed job changes nothing. */
export function closeJob(context: Context, companyId: string, jobId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const job = await lockJobRow(transaction, companyId, jobId);
    if (job.status === 'closed') return;
    assertJobLive(transaction, job);
    await closeLiveJob(transaction, job);
  });
}

/** Ends a published job for good. */
export async function markJobRemoved(transaction: Context, job: JobRow, removalReason: string): Promise<void> {
  await updateJobStatus(transaction, job, { removalReason });
  if (job.status === 'live') await closeLiveJob(transaction, job);
}

/** Expires those of `dueJobIds` that are still live, and returns their ids. */
export async function expireJobs(transaction: Context, dueJobIds: string[]): Promise<string[]> {
  const { database, clock } = transaction;
  // Locking by primary key, as an edit or a close does, avoids a deadlock with them over the status index.
  const lockedJobs = await database
    .selectFrom('jobs')
    .select(['id', 'status'])
    .where('id', 'in', dueJobIds)
    .orderBy('id')
    .forUpdate()
    .execute();
  const jobIds = lockedJobs.filter(({ status }) => status === 'live').map(({ id }) => id);
  if (jobIds.length === 0) return [];

  await database
    .updateTable('jobs')
    .set({ status: 'expired', updatedAt: clock.now() })
    .where('id', 'in', jobIds)
    .execute();
  await expireDistributions(transaction, jobIds);
  return jobIds;
}

/** Takes down the ads of a company that is about to be deleted with its jobs. */
export async function withdrawCompanyJobs(transaction: Context, { companyId }: { companyId: string }): Promise<void> {
  const jobs = await transaction.database
    .selectFrom('jobs')
    .select(['id', 'status'])
    .where('companyId', '=', companyId)
    .forUpdate()
    .execute();
  const liveJobIds = jobs.filter(({ status }) => status === 'live').map(({ id }) => id);
  await enqueueDeletedJobRemovals(transaction, liveJobIds);
}
