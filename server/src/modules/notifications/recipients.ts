import type { PushPayload } from '@hirebell/contracts/notifications';

import type { Context } from '../../context';
import { prepareQuery } from '../../database/prepared-query';
import { enqueueNoticeMail, type NoticeMail } from './mail';
import { enqueuePushes } from './push';

const selectActiveMembers = prepareQuery((database, { companyId }: { companyId: string }) =>
  database
    .selectFrom('memberships')
    .select('userId')
    .$narrowType<{ userId: string }>()
    .where('companyId', '=', companyId)
    .where('status', '=', 'active')
    .orderBy('userId'),
);

export async function listActiveMemberIds({ database }: Context, companyId: string): Promise<string[]> {
  return (await selectActiveMembers(database, { companyId })).map((member) => member.userId);
}

/** Queues a push and an email for the company's current owner. */
export async function notifyOwner(
  context: Context,
  companyId: string,
  { push, mail }: { push: PushPayload; mail?: Omit<NoticeMail, 'to' | 'code'> },
): Promise<void> {
  const owner = await context.database
    .selectFrom('companies')
    .innerJoin('users', 'users.id', 'companies.ownerId')
    .select(['users.id', 'users.email'])
    .where('companies.id', '=', companyId)
    .executeTakeFirst();
  if (!owner) return;
  await enqueuePushes(context, companyId, [owner.id], push);
  if (mail) await enqueueNoticeMail(context, { ...mail, to: owner.email });
}
