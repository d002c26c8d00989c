import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { HttpError } from '../../platform/http/http-error';

type CompanyRow = TableRow<'companies'>;

export function assertNotSuspended({ id, suspendedAt }: Pick<CompanyRow, 'id' | 'suspendedAt'>): void {
  if (suspendedAt) throw new HttpError(403, 'company_suspended', `companyId ${id} has been suspended by support`);
}

export async function updateCompanyStanding(
  { database }: Context,
  companyId: string,
  changes: Partial<Pick<CompanyRow, 'approvedAt' | 'suspendedAt'>>,
): Promise<void> {
  await database.updateTable('companies').set(changes).where('id', '=', companyId).execute();
}
