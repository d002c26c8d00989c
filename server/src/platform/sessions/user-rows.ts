import type { Context } from '../context';
import { createNotFoundError } from '../http/http-error';

export function getUserContact({ database }: Context, userId: string) {
  return database
    .selectFrom('users')
    .select(['name', 'email', 'phone'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
}

export function findActiveMembership({ database }: Context, userId: string) {
  return database
    .selectFrom('memberships')
    .select(['companyId', 'role'])
    .where('userId', '=', userId)
    .where('activeFlag', '=', 1)
    .executeTakeFirst();
}
