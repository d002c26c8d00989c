import { formatCompanyLocation } from '@hirebell/contracts/companies';
import type { AcceptInviteRequest, InvitePreview } from '@hirebell/contracts/team';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { hashCode } from '../../platform/crypto/secrets';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { getUserContact } from '../../platform/sessions/user-rows';
import { getCompany } from './company-queries';
import { lockCompanyRow } from './company-rows';
import { deleteClosureNotice } from './former-company';
import { createMembershipConflictError, createOwnerConflictError, endMembership, lockActorUser } from './memberships';

// Keyed by email and not by user, so that deleting and recreating the account does not reset the count.
const ATTEMPT_LIMIT: RateLimit = {
  name: 'invite_attempts_per_email',
  maxCount: 10,
  windowMs: 15 * millisecondsInMinute,
};

async function getValidInvite({ database, settings, clock }: Context, email: string, code: string) {
  const invite = await database
    .selectFrom('memberships')
    .select(['id', 'companyId', 'inviteExpiresAt'])
    .where('invitedEmail', '=', email)
    .where('inviteCodeHash', '=', hashCode(settings, code))
    .where('status', '=', 'invited')
    .executeTakeFirst();
  if (!invite?.inviteExpiresAt) {
    throw new HttpError(400, 'invalid_code', 'code does not match a pending invite for the email of the caller', {
      fields: {
        code: `That code doesn’t match an invite for ${email}. Use the newest invite email, and the address it was sent to.`,
      },
    });
  }
  if (invite.inviteExpiresAt <= clock.now()) {
    const fields = { code: 'This invite has expired. Ask the owner to resend it.' };
    const message = `Invite ${invite.id} expired at ${invite.inviteExpiresAt.toISOString()}`;
    throw new HttpError(400, 'invite_expired', message, { fields });
  }
  return invite;
}

/** Uses one attempt, whether or not `code` is valid. */
async function getInvitingCompanyId(context: Context, userId: string, code: string): Promise<string> {
  const { email } = await getUserContact(context, userId);
  await enforceRateLimit(context, ATTEMPT_LIMIT, email);
  return (await getValidInvite(context, email, code)).companyId;
}

async function getInvitePreview(context: Context, companyId: string): Promise<InvitePreview> {
  const company = await getCompany(context, companyId);
  const owner = await getUserContact(context, company.ownerId);
  return {
    companyName: company.name,
    location: formatCompanyLocation(company),
    logoUrl: company.logoUrl,
    ownerName: owner.name,
  };
}

/** Describes the inviting company without using up the code. */
export async function previewInvite(context: Context, userId: string, code: string): Promise<InvitePreview> {
  return getInvitePreview(context, await getInvitingCompanyId(context, userId, code));
}

/** Describes the company of a pending invite. It takes no code, so it cannot be used to test one. */
export async function previewInviteLink(context: Context, inviteId: string): Promise<InvitePreview> {
  const { companyId } = await context.database
    .selectFrom('memberships')
    .select('companyId')
    .where('id', '=', inviteId)
    .where('status', '=', 'invited')
    .where('inviteExpiresAt', '>', context.clock.now())
    .executeTakeFirstOrThrow(() => createNotFoundError('Invite', inviteId));
  return getInvitePreview(context, companyId);
}

/** Makes `userId` a member of the inviting company and returns that company's id. */
export async function acceptInvite(
  context: Context,
  userId: string,
  { code, leaveCurrentCompany }: AcceptInviteRequest,
): Promise<string> {
  const companyId = await getInvitingCompanyId(context, userId, code);

  await runTransaction(context, async (transaction) => {
    await lockCompanyRow(transaction, companyId);
    const { email, membership } = await lockActorUser(transaction, userId);
    // A resend, a revocation or another acceptance may have committed before the locks.
    const invite = await getValidInvite(transaction, email, code);
    if (membership && !leaveCurrentCompany) throw createMembershipConflictError(userId, membership.companyId);
    if (membership?.role === 'owner') throw createOwnerConflictError(userId);

    await endMembership(transaction, userId);
    await deleteClosureNotice(transaction, userId);
    await transaction.database
      .updateTable('memberships')
      .set({ status: 'active', userId, inviteCodeHash: null, inviteExpiresAt: null })
      .where('id', '=', invite.id)
      .execute();
    await publishEvent(transaction, 'inviteAccepted', { userId });
  });
  return companyId;
}
