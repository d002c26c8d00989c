import type { PushPayload } from '@hirebell/contracts/notifications';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { enqueueNoticeMail, type NoticeMail } from './mail';
import { enqueuePushes } from './push';

/** The shared lock makes a concurrent removal wait, so that it also deletes the unread rows inserted next. */
export async function lockActiveMemberIds(
  { database }: Context,
  companyId: string,
  mode: 'shared' | 'exclusive' = 'shared',
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    SELECT userId FROM memberships WHERE companyId = ${companyId} AND status = 'active'
    ${sql.raw(mode === 'shared' ? 'LOCK IN SHARE MODE' : 'FOR UPDATE')}`.execute(database);
  return rows.map((row) => row.userId);
}

/** Returns undefined for a company that has been closed. */
export function findOwner({ database }: Context, companyId: string) {
  return database
    .selectFrom('companies')
    .innerJoin('users', 'users.id', 'companies.ownerId')
    .select(['users.id', 'users.email'])
    .where('companies.id', '=', companyId)
    .executeTakeFirst();
}

/** Queues a push and an email for the company's current owner. */
export async function notifyOwner(
  context: Context,
  companyId: string,
  { push, mail }: { push?: PushPayload; mail?: Omit<NoticeMail, 'to' | 'code'> },
): Promise<void> {
  const owner = await findOwner(context, companyId);
  if (!owner) return;
  if (push) await enqueuePushes(context, companyId, [owner.id], push);
  if (mail) await enqueueNoticeMail(context, { ...mail, to: owner.email });
}
