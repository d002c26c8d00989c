// Every change of a membership locks the company, its memberships and then the user, and reads the role after them.

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { findActiveMembership } from '../../platform/sessions/user-rows';
import { lockActiveMemberIds } from '../notifications';
import { lockCompanyRow, lockOwnedCompany } from './company-rows';

export function createMembershipConflictError(userId: string, companyId: string): HttpError {
  return new HttpError(409, 'already_in_company', `userId ${userId} is an active member of companyId ${companyId}`);
}

export function createOwnerConflictError(userId: string): HttpError {
  return new HttpError(409, 'user_is_owner', `userId ${userId} must first transfer ownership or close the company`);
}

async function lockUser(transaction: Context, userId: string) {
  // A writer of unread rows locks the memberships, and then the users through a foreign key. The opposite order deadlocks.
  const unlockedMembership = await findActiveMembership(transaction, userId);
  if (unlockedMembership) await lockActiveMemberIds(transaction, unlockedMembership.companyId, 'exclusive');

  const user = await transaction.database
    .selectFrom('users')
    .select(['name', 'email'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  return user && { ...user, membership: await findActiveMembership(transaction, userId) };
}

/** Locks the caller's row and returns it with the active membership, if any. */
export async function lockActorUser(transaction: Context, userId: string) {
  const user = await lockUser(transaction, userId);
  if (!user) throw new HttpError(401, 'unauthenticated', `userId ${userId} has been deleted`);
  return user;
}

/** Locks the row of an active member other than the owner. */
export async function lockMemberUser(transaction: Context, companyId: string, userId: string) {
  const user = await lockUser(transaction, userId);
  if (user?.membership?.companyId !== companyId) throw createNotFoundError('Member', userId);
  if (user.membership.role === 'owner') throw createOwnerConflictError(userId);
  return user;
}

/** Requests and queued pushes both read the membership, so both end with this transaction. */
export async function endMembership(transaction: Context, userId: string): Promise<void> {
  await transaction.database
    .updateTable('memberships')
    .set({ status: 'removed', removedAt: transaction.clock.now() })
    .where('userId', '=', userId)
    .where('activeFlag', '=', 1)
    .execute();
  await publishEvent(transaction, 'membershipEnded', { userId });
}

/** A company has one row per address, so an invite to `email` or a former membership under it is deleted. */
export async function updateMembershipEmail(
  { database }: Context,
  companyId: string,
  userId: string,
  email: string,
): Promise<void> {
  await database
    .deleteFrom('memberships')
    .where('invitedEmail', '=', email)
    .where('companyId', '=', companyId)
    .where('status', '!=', 'active')
    .execute();
  await database
    .updateTable('memberships')
    .set({ invitedEmail: email })
    .where('userId', '=', userId)
    .where('activeFlag', '=', 1)
    .execute();
}

export function removeMember(context: Context, owner: MemberActor, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockOwnedCompany(transaction, owner);
    await lockMemberUser(transaction, owner.companyId, userId);
    await endMembership(transaction, userId);
  });
}

export function leaveCompany(context: Context, { companyId, userId }: MemberActor): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockCompanyRow(transaction, companyId);
    await lockMemberUser(transaction, companyId, userId);
    await endMembership(transaction, userId);
  });
}
