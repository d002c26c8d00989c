import { randomUUID } from 'node:crypto';

import { idSchema } from '@hirebell/contracts/common';
import { INVITE_LIFETIME_DAYS, type Invite } from '@hirebell/contracts/team';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { formatCode, generateCode, hashCode, isEqualSecret } from '../../platform/crypto/secrets';
import { runTransaction } from '../../platform/database/transaction';
import { getAppUrl } from '../../platform/http/app-url';
import { enforceEmailRateLimit, type EmailRateLimit } from '../../platform/http/email-rate-limit';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { MemberActor } from '../../platform/sessions/sessions';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { signalChange } from '../changes';
import { sendNoticeMail, type NoticeMail } from '../notifications';
import { lockOwnedCompany } from './company-rows';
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

export interface InviteSender extends MemberActor {
  ipAddress: string;
}

function updateInvite({ database }: Context, inviteId: string) {
  return database.updateTable('memberships').where('id', '=', inviteId).where('status', '=', 'invited');
}

async function recordDeliveryFailure(context: Context, inviteId: string): Promise<void> {
  await updateInvite(context, inviteId).set({ inviteDeliveryFailed: true }).execute();
  const query = context.database.selectFrom('memberships').select('companyId').where('id', '=', inviteId);
  signalChange(context, (await query.executeTakeFirst()) ?? {});
}

/** The hash is keyed, so only the email's holder knows the token. A resend replaces it. */
function getBounceToken(inviteId: string, inviteCodeHash: Buffer): string {
  return `${inviteId}.${inviteCodeHash.toString('hex', 0, 10)}`;
}

export async function recordInviteBounce(transaction: Context, { bounceToken }: { bounceToken: string }) {
  const inviteId = idSchema.safeParse(bounceToken.split('.')[0]).data;
  if (!inviteId) return;
  const invite = await transaction.database
    .selectFrom('memberships')
    .select('inviteCodeHash')
    .where('id', '=', inviteId)
    .forUpdate()
    .executeTakeFirst();
  if (!invite?.inviteCodeHash || !isEqualSecret(bounceToken, getBounceToken(inviteId, invite.inviteCodeHash))) return;
  await recordDeliveryFailure(transaction, inviteId);
}

// The task generates the code, so that no table ever holds it in plain text.
export const sendInviteTask = defineTask({
  type: 'companies.send_invite',
  queue: 'mail',
  payloadSchema: z.object({ inviteId: z.string() }),
  maxAttempts: 8,
  getUniqueKey: ({ inviteId }) => inviteId,
  async run(context, { inviteId }) {
    const invite = await context.database
      .selectFrom('memberships')
      .innerJoin('companies', 'companies.id', 'memberships.companyId')
      .innerJoin('users', 'users.id', 'companies.ownerId')
      .select(['invitedEmail', 'companies.name as companyName', 'users.name as ownerName', 'users.email as ownerEmail'])
      .where('memberships.id', '=', inviteId)
      .where('status', '=', 'invited')
      .executeTakeFirst();
    if (!invite) return;

    const { invitedEmail, companyName, ownerName, ownerEmail } = invite;
    const code = generateCode();
    const inviteCodeHash = hashCode(context.settings, code);
    await updateInvite(context, inviteId).set({ inviteCodeHash }).execute();
    const mail: NoticeMail = {
      to: invitedEmail,
      replyTo: ownerEmail,
      subject: `You’re invited to join ${companyName} on Hirebell`,
      heading: `Join ${companyName}`,
      paragraphs: [
        `${ownerName} invited you to review applicants and help choose the next hire.`,
        `Use the link below, or enter this code in the Hirebell app. Sign in or create your account with ${invitedEmail}.`,
      ],
      code: formatCode(code),
      action: {
        label: 'Accept invite',
        url: getAppUrl(context.settings, `/invite/${inviteId}?code=${formatCode(code)}`),
      },
      footnote: `The invite works once, for ${INVITE_LIFETIME_DAYS} days. If you didn’t expect it, ignore this email.`,
    };
    await sendNoticeMail(context, mail, { bounceToken: getBounceToken(inviteId, inviteCodeHash) });
  },
  handleExhaustion: (context, { inviteId }) => recordDeliveryFailure(context, inviteId),
});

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
