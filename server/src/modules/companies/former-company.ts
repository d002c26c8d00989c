// Tells a user without a company why. Memberships are deleted with their company, so a closure leaves its own row.

import type { FormerCompany } from '@hirebell/contracts/team';

import type { Context } from '../../platform/context';

export async function recordClosureNotice({ database }: Context, userId: string, companyName: string): Promise<void> {
  await database.replaceInto('closure_notices').values({ userId, companyName }).execute();
}

/** Call it when the user creates or joins a company. */
export async function deleteClosureNotice({ database }: Context, userId: string): Promise<void> {
  await database.deleteFrom('closure_notices').where('userId', '=', userId).execute();
}

export async function getFormerCompany({ database }: Context, userId: string): Promise<FormerCompany> {
  const notice = await database
    .selectFrom('closure_notices')
    .select('companyName')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (notice) return { name: notice.companyName, isClosed: true };

  const company = await database
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select('name')
    .where('userId', '=', userId)
    .where('status', '=', 'removed')
    .orderBy('removedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { name: company?.name ?? null, isClosed: false };
}
