import { millisecondsInHour } from 'date-fns/constants';

import { getCompanyFileKey } from '../../adapters/file-store';
import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';
import { enqueueFileDeletions } from '../../platform/files/file-deletion';
import { HttpError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { enqueueNoticeMail } from '../notifications';
import { lockOwnedCompany } from './company-rows';

/** Checkout inserts its Posting under the company's lock, so none can start after this check. */
async function assertNoPendingPayment({ database }: Context, companyId: string): Promise<void> {
  const posting = await database
    .selectFrom('postings')
    .select('id')
    .where('companyId', '=', companyId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (posting)
    throw new HttpError(409, 'payment_pending', `Posting ${posting.id} of companyId ${companyId} is pending`);
}

async function notifyMembers(transaction: Context, company: TableRow<'companies'>): Promise<void> {
  const members = await transaction.database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('email')
    .where('companyId', '=', company.id)
    .where('status', '=', 'active')
    .where('role', '=', 'member')
    .execute();
  for (const { email } of members) {
    await enqueueNoticeMail(transaction, {
      to: email,
      subject: `${company.name} has left Hirebell`,
      heading: `${company.name} has left Hirebell`,
      paragraphs: [
        'The owner closed the company on Hirebell, and its jobs and applicants were deleted.',
        'Your own account stays. You can join another team, create a company, or delete the account in the app.',
      ],
    });
  }
}

/** Deletes the company with everything that references it. Postings and receipts have no such reference, and remain. */
export async function closeCompany(context: Context, owner: MemberActor): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const company = await lockOwnedCompany(transaction, owner);
    await assertNoPendingPayment(transaction, company.id);

    await notifyMembers(transaction, company);
    await publishEvent(transaction, 'companyClosing', { companyId: company.id });
    await database.deleteFrom('companies').where('id', '=', company.id).execute();

    // The second run deletes any upload that was in progress during the first.
    for (const delayMs of [0, millisecondsInHour])
      await enqueueFileDeletions(transaction, [getCompanyFileKey(company.id)], { delayMs });
  });
}
