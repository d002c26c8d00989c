import { millisecondsInHour } from 'date-fns/constants';

import { getCompanyFileKey } from '../../adapters/file-store';
import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';
import { enqueueFileDeletions } from '../../platform/files/file-deletion';
import { HttpError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getUserContact } from '../../platform/sessions/user-rows';
import { enqueueNoticeMail } from '../notifications';
import { lockOwnedCompany } from './company-rows';
import { confirmPassword } from './confirm-password';
import { enqueueDeletionNotice } from './deletion-notice';
import { recordClosureNotice } from './former-company';
import { assertNotSuspended } from './standing';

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
    .select(['users.id', 'email'])
    .where('companyId', '=', company.id)
    .where('status', '=', 'active')
    .where('role', '=', 'member')
    // A member may be deleting their account or joining another company, which does not lock this one.
    .forUpdate()
    .execute();
  for (const { id, email } of members) {
    await recordClosureNotice(transaction, id, company.name);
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
export async function closeCompany(context: Context, owner: MemberActor, password: string): Promise<void> {
  await confirmPassword(context, owner.userId, password);

  await runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const company = await lockOwnedCompany(transaction, owner);
    // Its owner could otherwise create the same company again.
    assertNotSuspended(company);
    await assertNoPendingPayment(transaction, company.id);

    await enqueueDeletionNotice(transaction, {
      to: (await getUserContact(transaction, owner.userId)).email,
      subject: 'Your company on Hirebell was closed',
      text: 'Its ads are coming down, and its jobs and applicants were deleted. Your own account stays.',
    });
    await notifyMembers(transaction, company);
    await publishEvent(transaction, 'companyClosing', { companyId: company.id });
    await database.deleteFrom('companies').where('id', '=', company.id).execute();

    // The second run deletes any upload that was in progress during the first.
    for (const delayMs of [0, millisecondsInHour])
      await enqueueFileDeletions(transaction, [getCompanyFileKey(company.id)], { delayMs });
  });
}
