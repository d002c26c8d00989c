import { randomUUID } from 'node:crypto';

import { INVITE_LIFETIME_DAYS, type Invite } from '@hirebell/contracts/team';
import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { enforceEmailRateLimit, type EmailRateLimit } from '../../platform/http/email-rate-limit';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { MemberActor } from '../../platform/sessions/sessions';
import { enqueueTasks } from '../../platform/tasks/task';
import { lockOwnedCompany } from './company-rows';
import { sendInviteTask } from './invite-mail';
import { mapInviteRow } from './membership-queries';
import { enforceQuota } from './quotas';

// Accounts and companies are free to create, so the client address and the recipient are limited as well.
const SENDER_LIMIT: RateLimit = { name: 'invites_per_user', maxCount: 100, windowMs: millisecondsInDay };
const ADDRESS_LIMIT: RateLimit = { name: 'invites_per_address', maxCount: 200, windowMs: millisecondsInDay };
const RECIPIENT_LIMIT: EmailRateLimit = {
  name: 'invites_per_recipient',
  maxCount: 10,
  maxTotalCount: 50,
  windowMs: millisecondsInDay,
};

interface InviteSender extends MemberActor {
  ipAddress: string;
}

/** Stores the invite, invalidates its previous code and queues its email. The company's row must be locked. */
async function issueInvite(transaction: Context, sender: InviteSender, invitedEmail: string): Promise<Invite> {
  const { database, clock } = transaction;
  const { companyId } = sender;
  const membershipQuery = database
    .selectFrom('memberships')
    .selectAll()
    .where('invitedEmail', '=', invitedEmail)
    .where('companyId', '=', companyId);
  const previous = await membershipQuery.executeTakeFirst();
  if (previous?.status === 'active') {
    throw new HttpError(409, 'already_member', `email belongs to an active member of companyId ${companyId}`, {
      fields: { email: 'This person is already on your team.' },
    });
  }

  await enforceQuota(transaction, companyId, 'invites');
  await enforceRateLimit(transaction, SENDER_LIMIT, sender.userId);
  await enforceRateLimit(transaction, ADDRESS_LIMIT, sender.ipAddress);
  await enforceEmailRateLimit(transaction, RECIPIENT_LIMIT, invitedEmail, sender.ipAddress);

  const now = clock.now();
  const inviteColumns = {
    status: 'invited' as const,
    userId: null,
    removedAt: null,
    inviteCodeHash: null,
    inviteExpiresAt: new Date(now.getTime() + INVITE_LIFETIME_DAYS * millisecondsInDay),
    inviteDeliveryFailed: false,
  };
  await database
    .insertInto('memberships')
    .values({ ...inviteColumns, id: randomUUID(), companyId, role: 'member', invitedEmail, createdAt: now })
    .onDuplicateKeyUpdate(inviteColumns)
    .execute();
  const invite = mapInviteRow(await membershipQuery.executeTakeFirstOrThrow());
  await enqueueTasks(transaction, sendInviteTask, [{ inviteId: invite.id }]);
  return invite;
}

/** Inviting an address that already has a pending invite resends it. */
export function createInvite(context: Context, sender: InviteSender, email: string): Promise<Invite> {
  return runTransaction(context, async (transaction) => {
    await lockOwnedCompany(transaction, sender);
    return issueInvite(transaction, sender, email);
  });
}

async function lockInvite(transaction: Context, owner: MemberActor, inviteId: string) {
  await lockOwnedCompany(transaction, owner);
  return transaction.database
    .selectFrom('memberships')
    .select('invitedEmail')
    .where('id', '=', inviteId)
    .where('companyId', '=', owner.companyId)
    .where('status', '=', 'invited')
    .executeTakeFirstOrThrow(() => createNotFoundError('Invite', inviteId));
}

export function resendInvite(context: Context, sender: InviteSender, inviteId: string): Promise<Invite> {
  return runTransaction(context, async (transaction) => {
    const { invitedEmail } = await lockInvite(transaction, sender, inviteId);
    return issueInvite(transaction, sender, invitedEmail);
  });
}

export function revokeInvite(context: Context, owner: MemberActor, inviteId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockInvite(transaction, owner, inviteId);
    await transaction.database.deleteFrom('memberships').where('id', '=', inviteId).execute();
  });
}
