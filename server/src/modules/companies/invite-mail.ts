import { idSchema } from '@hirebell/contracts/common';
import { INVITE_LIFETIME_DAYS } from '@hirebell/contracts/team';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { createOneTimeCode, isEqualSecret } from '../../platform/crypto/secrets';
import { getAppUrl } from '../../platform/http/app-url';
import { defineTask } from '../../platform/tasks/task';
import { signalChange } from '../changes';
import { sendNoticeMail, type NoticeMail } from '../notifications';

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
    const { code, codeHash: inviteCodeHash } = createOneTimeCode(context.settings);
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
      code,
      action: { label: 'Accept invite', url: getAppUrl(context.settings, `/invite/${inviteId}?code=${code}`) },
      footnote: `The invite works once, for ${INVITE_LIFETIME_DAYS} days. If you didn’t expect it, ignore this email.`,
    };
    await sendNoticeMail(context, mail, { bounceToken: getBounceToken(inviteId, inviteCodeHash) });
  },
  handleExhaustion: (context, { inviteId }) => recordDeliveryFailure(context, inviteId),
});
