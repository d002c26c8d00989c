// The rows that every module scopes by. A transaction locks them in this order: company, job, then its own rows.

import type { Context } from '../context';
import { createNotFoundError } from '../http/http-error';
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

/** Throws a 404 error for a job of another company. */
export function getJobRow(context: Context, companyId: string, jobId: string): Promise<TableRow<'jobs'>> {
  return selectJob(context, companyId, jobId).executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));
}

export function lockJobRow(transaction: Context, companyId: string, jobId: string): Promise<TableRow<'jobs'>> {
  return selectJob(transaction, companyId, jobId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));
}
