// A user starts at most one trial. Its start is kept on the user too, because closing a company deletes the company's row.

import { calculateTrialEndsAt } from '@hirebell/contracts/billing';

import type { Context } from '../../context';

interface OwnedCompany {
  id: string;
  ownerId: string;
}

async function setTrialDates({ database }: Context, companyId: string, trialStartedAt: Date): Promise<void> {
  await database
    .updateTable('companies')
    .set({ trialStartedAt, trialEndsAt: calculateTrialEndsAt(trialStartedAt) })
    .where('id', '=', companyId)
    .where('trialStartedAt', 'is', null)
    .execute();
}

/** Starts the trial of a locked company that has none, and counts it as its owner's. */
export async function startTrial(transaction: Context, company: OwnedCompany, trialStartedAt: Date): Promise<void> {
  await setTrialDates(transaction, company.id, trialStartedAt);
  await transaction.database.updateTable('users').set({ trialStartedAt }).where('id', '=', company.ownerId).execute();
}

/** Gives a company without a trial the dates of the one that its owner started earlier, if any. */
export async function inheritOwnerTrial(transaction: Context, company: OwnedCompany): Promise<void> {
  const { trialStartedAt } = await transaction.database
    .selectFrom('users')
    .select('trialStartedAt')
    .where('id', '=', company.ownerId)
    .executeTakeFirstOrThrow();
  if (trialStartedAt) await setTrialDates(transaction, company.id, trialStartedAt);
}
