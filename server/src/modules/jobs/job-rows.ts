import type { JobFields } from '@hirebell/contracts/jobs';
import { getEffectiveStatus } from '@hirebell/contracts/live-window';

import type { Context } from '../../platform/context';
import { parseJsonColumn, serializeJsonColumn } from '../../platform/database/columns';
import type { TableRow } from '../../platform/database/schema';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import { parseJobTerms } from '../ads';
import { getJobCoordinates } from './job-coordinates';

export type JobRow = TableRow<'jobs'>;

export function parseJobFields(row: JobRow): JobFields {
  const { title, description, location, city, region, country, employmentType, payMin, payMax, payPeriod, currency } =
    row;
  return {
    title,
    description,
    location,
    city,
    region,
    country,
    employmentType,
    payMin,
    payMax,
    payPeriod,
    currency,
    isTownConfirmed: row.isTownConfirmed === 1,
    remote: row.remote === 1,
    ...parseJobTerms(row),
    premiumBoardIds: parseJsonColumn(row.premiumBoardIds),
    screeningQuestions: parseJsonColumn(row.screeningQuestions),
  };
}

export function serializeJobFields(fields: JobFields, company: TableRow<'companies'>) {
  return {
    ...fields,
    ...getJobCoordinates(fields, company),
    premiumBoardIds: serializeJsonColumn(fields.premiumBoardIds),
    screeningQuestions: serializeJsonColumn(fields.screeningQuestions),
    extraPay: serializeJsonColumn(fields.extraPay),
    schedule: serializeJsonColumn(fields.schedule),
    benefits: serializeJsonColumn(fields.benefits),
  };
}

function selectJob({ database }: Context, companyId: string, jobId: string) {
  return database.selectFrom('jobs').selectAll().where('id', '=', jobId).where('companyId', '=', companyId);
}

/** Throws a 404 error for a job of another company. */
export function getJobRow(context: Context, companyId: string, jobId: string): Promise<JobRow> {
  return selectJob(context, companyId, jobId).executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));
}

export function lockJobRow(transaction: Context, companyId: string, jobId: string): Promise<JobRow> {
  return selectJob(transaction, companyId, jobId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));
}

/** Follows `repostOfJobId` forward. The last round may be a draft. */
export async function listLaterRounds(context: Context, round: JobRow): Promise<JobRow[]> {
  const nextRound = await context.database
    .selectFrom('jobs')
    .selectAll()
    .where('repostOfJobId', '=', round.id)
    .executeTakeFirst();
  return nextRound ? [nextRound, ...(await listLaterRounds(context, nextRound))] : [];
}

/** Returns `round` itself when it has not been reposted. */
export async function findLatestRound(context: Context, round: JobRow): Promise<JobRow> {
  return (await listLaterRounds(context, round)).at(-1) ?? round;
}

async function findFirstRound(context: Context, round: JobRow): Promise<JobRow> {
  if (!round.repostOfJobId) return round;
  return findFirstRound(context, await getJobRow(context, round.companyId, round.repostOfJobId));
}

/** Returns the reposts and replacements that await payment and would then be the latest round in the chain of `round`. */
export async function listPendingRounds(context: Context, round: JobRow): Promise<Pick<JobRow, 'id'>[]> {
  const firstRound = await findFirstRound(context, round);
  const roundIds = [firstRound, ...(await listLaterRounds(context, firstRound))].map(({ id }) => id);
  return context.database
    .selectFrom('jobs')
    .select('id')
    .where((eb) => eb.and({ companyId: round.companyId, status: 'pending_payment' }))
    .where((eb) => eb('repostOfJobId', 'in', roundIds).or('replacesJobId', 'in', roundIds))
    .execute();
}

/** Throws a 409 error while another repost or replacement in the chain of `draft` awaits payment. */
export async function assertNoPendingRound(context: Context, draft: JobRow): Promise<void> {
  const previousJobId = draft.replacesJobId ?? draft.repostOfJobId;
  if (!previousJobId) return;
  const [pendingRound] = await listPendingRounds(context, await getJobRow(context, draft.companyId, previousJobId));
  if (!pendingRound) return;
  const message = `jobId ${pendingRound.id}, another round of jobId ${previousJobId}, has status pending_payment`;
  throw new HttpError(409, 'round_pending', message);
}

export function createJobRemovedError(jobId: string): HttpError {
  return new HttpError(409, 'job_removed', `jobId ${jobId} has been removed by support`);
}

/** Throws a 409 error if support has removed `round` or a later round of it. */
export async function assertRepostable(context: Context, round: JobRow): Promise<void> {
  const removedRound = [round, ...(await listLaterRounds(context, round))].find(({ removalReason }) => removalReason);
  if (removedRound) throw createJobRemovedError(removedRound.id);
}

export async function isDeletedDraft({ database }: Context, companyId: string, jobId: string): Promise<boolean> {
  const tombstone = await database
    .selectFrom('deleted_drafts')
    .select('jobId')
    .where('companyId', '=', companyId)
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  return tombstone !== undefined;
}

export function assertJobLive({ clock }: Context, job: JobRow): void {
  const status = getEffectiveStatus(job, clock.now());
  if (status !== 'live') throw new HttpError(409, 'job_not_live', `jobId ${job.id} has status ${status}`);
}
