import type { User } from '@hirebell/contracts/accounts';

import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/http/http-error';
import { getCompany } from '../companies';

export async function findUserId({ database }: Context, email: string): Promise<string | undefined> {
  return (await database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())?.id;
}

export async function getUser(context: Context, userId: string): Promise<User> {
  const { companyId, emailVerifiedAt, ...user } = await context.database
    .selectFrom('users')
    .leftJoin('memberships', (join) => join.onRef('memberships.userId', '=', 'users.id').on('activeFlag', '=', 1))
    .leftJoin('email_changes', (join) =>
      join.onRef('email_changes.userId', '=', 'users.id').on('email_changes.expiresAt', '>', context.clock.now()),
    )
    .select([
      'users.id',
      'users.email',
      'emailVerifiedAt',
      'email_changes.email as pendingEmail',
      'name',
      'phone',
      'notifyNewApplicant',
      'notifyNewMessage',
      'users.createdAt',
      'role',
      'companyId',
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
  return {
    ...user,
    emailVerified: emailVerifiedAt !== null,
    notifyNewApplicant: user.notifyNewApplicant === 1,
    notifyNewMessage: user.notifyNewMessage === 1,
    createdAt: user.createdAt.toISOString(),
    company: companyId ? await getCompany(context, companyId) : null,
  };
}
