// A user starts at most one trial. Its start is kept on the user too, because closing a company deletes the company's row.

import { calculateTrialEndsAt } from '@hirebell/contracts/billing';

import type { Context } from '../../platform/context';

/** Starts the trial of a locked company, unless it has had one. */
export async function startCompanyTrial({ database }: Context, companyId: string, trialStartedAt: Date): Promise<void> {
  await database
    .updateTable('companies')
    .set({ trialStartedAt, trialEndsAt: calculateTrialEndsAt(trialStartedAt) })
    .where('id', '=', companyId)
    .where('trialStartedAt', 'is', null)
    .execute();
}

/** Gives a company without a trial the dates of the one that its owner started earlier, if any. */
export async function inheritOwnerTrial(transaction: Context, companyId: string, ownerId: string): Promise<void> {
  const { trialStartedAt } = await transaction.database
    .selectFrom('users')
    .select('trialStartedAt')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (trialStartedAt) await startCompanyTrial(transaction, companyId, trialStartedAt);
}
