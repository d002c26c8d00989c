import type { TransferOwnershipRequest } from '@hirebell/contracts/team';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';
import { getAppUrl } from '../../platform/http/app-url';
import type { MemberActor } from '../../platform/sessions/sessions';
import { enqueueNoticeMail } from '../notifications';
import { lockOwnedCompany } from './company-rows';
import { confirmPassword } from './confirm-password';
import { lockMemberUser } from './memberships';
import { assertNotSuspended } from './standing';
import { inheritOwnerTrial } from './trials';

export async function transferOwnership(
  context: Context,
  owner: MemberActor,
  { userId, password }: TransferOwnershipRequest,
): Promise<void> {
  await confirmPassword(context, owner.userId, password);

  await runTransaction(context, async (transaction) => {
    const { database, settings, clock } = transaction;
    const company = await lockOwnedCompany(transaction, owner);
    assertNotSuspended(company);
    const newOwner = await lockMemberUser(transaction, company.id, userId);

    // The unique key on the owner's role requires the demotion to come first.
    const updateMembership = database.updateTable('memberships').where('activeFlag', '=', 1);
    await updateMembership.set({ role: 'member' }).where('userId', '=', owner.userId).execute();
    await updateMembership.set({ role: 'owner' }).where('userId', '=', userId).execute();
    await database
      .updateTable('companies')
      .set({ ownerId: userId, updatedAt: clock.now() })
      .where('id', '=', company.id)
      .execute();
    await inheritOwnerTrial(transaction, company.id, userId);
    await publishEvent(transaction, 'ownershipTransferred', { companyId: company.id });

    await enqueueNoticeMail(transaction, {
      to: newOwner.email,
      subject: `You’re now the owner of ${company.name} on Hirebell`,
      heading: `You now own ${company.name}`,
      paragraphs: [
        'You can publish jobs, manage billing and invite teammates. Live jobs keep running.',
        'The previous owner’s card is no longer on file, so add your own before the next post.',
      ],
      action: { label: 'Open Billing', url: getAppUrl(settings, '/billing') },
    });
  });
}
