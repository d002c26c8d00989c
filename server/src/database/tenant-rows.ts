// The rows that every module scopes by. A transaction locks them in this order: company, job, then its own rows.

import { getEffectiveStatus } from '@hirebell/contracts/live-window';

import type { Context } from '../context';
import { createNotFoundError, HttpError } from '../http/http-error';
import type { MemberActor } from '../http/sessions';
import type { TableRow } from './schema';

function selectCompany({ database }: Context, companyId: string) {
  return database.selectFrom('companies').selectAll().where('id', '=', companyId);
}

function selectJob({ database }: Context, companyId: string, jobId: string) {
  return database.selectFrom('jobs').selectAll().where('id', '=', jobId).where('companyId', '=', companyId);
}

export function getCompanyRow(context: Context, companyId: string): Promise<TableRow<'companies'>> {
  return selectCompany(context, companyId).executeTakeFirstOrThrow(() => createNotFoundError('Company', companyId));
}

export function lockCompanyRow(transaction: Context, companyId: string): Promise<TableRow<'companies'>> {
  return selectCompany(transaction, companyId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Company', companyId));
}

export function assertCurrentOwner(company: TableRow<'companies'>, userId: string): void {
  if (company.ownerId !== userId)
    throw new HttpError(403, 'owner_required', `userId ${userId} no longer owns companyId ${company.id}`);
}

/** The route's access check precedes the lock, so a concurrent transfer may have changed the owner since. */
export async function lockOwnedCompany(
  transaction: Context,
  { companyId, userId }: MemberActor,
): Promise<TableRow<'companies'>> {
  const company = await lockCompanyRow(transaction, companyId);
  assertCurrentOwner(company, userId);
  return company;
}

/** Throws a 404 error for a job of another company. */
export function getJobRow(context: Context, companyId: string, jobId: string): Promise<TableRow<'jobs'>> {
  return selectJob(context, companyId, jobId).executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));
}

export function lockJobRow(transaction: Context, companyId: string, jobId: string): Promise<TableRow<'jobs'>> {
  return selectJob(transaction, companyId, jobId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));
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

export function assertJobLive({ clock }: Context, job: TableRow<'jobs'>): void {
  const status = getEffectiveStatus(job, clock.now());
  if (status !== 'live') throw new HttpError(409, 'job_not_live', `jobId ${job.id} has status ${status}`);
}
