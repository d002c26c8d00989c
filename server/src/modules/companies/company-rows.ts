// A transaction locks rows in this order: company, job, then its own rows.

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';

function selectCompany({ database }: Context, companyId: string) {
  return database.selectFrom('companies').selectAll().where('id', '=', companyId);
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
  { companyId, userId }: Pick<MemberActor, 'companyId' | 'userId'>,
): Promise<TableRow<'companies'>> {
  const company = await lockCompanyRow(transaction, companyId);
  assertCurrentOwner(company, userId);
  return company;
}
