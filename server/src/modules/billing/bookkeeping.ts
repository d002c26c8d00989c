import type { Bookkeeping } from '@hirebell/contracts/bookkeeping';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import type { MemberActor } from '../../platform/sessions/sessions';
import { lockOwnedCompany } from '../companies';
import { listStatements } from './statements';

export async function findReceiptEmail({ database }: Context, companyId: string): Promise<string | null> {
  const query = database.selectFrom('receipt_recipients').select('email').where('companyId', '=', companyId);
  return (await query.executeTakeFirst())?.email ?? null;
}

export async function removeReceiptEmail({ database }: Context, companyId: string): Promise<void> {
  await database.deleteFrom('receipt_recipients').where('companyId', '=', companyId).execute();
}

export function setReceiptEmail(context: Context, owner: MemberActor, email: string | null): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { id: companyId } = await lockOwnedCompany(transaction, owner);
    await removeReceiptEmail(transaction, companyId);
    if (email) await transaction.database.insertInto('receipt_recipients').values({ companyId, email }).execute();
  });
}

export async function getBookkeeping(context: Context, companyId: string): Promise<Bookkeeping> {
  const [receiptEmail, statements] = await Promise.all([
    findReceiptEmail(context, companyId),
    listStatements(context, companyId),
  ]);
  return {
    receiptEmail,
    statements: statements.map(({ year, totals, entries }) => ({ year, totals, isEmpty: entries.length === 0 })),
  };
}
