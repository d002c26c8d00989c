import type { ChangeEmailRequest } from '@hirebell/contracts/accounts';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { createOneTimeCode, hashCode } from '../../platform/crypto/secrets';
import { runTransaction } from '../../platform/database/transaction';
import { isDuplicateKeyError } from '../../platform/errors';
import { enforceEmailRateLimit, type EmailRateLimit } from '../../platform/http/email-rate-limit';
import { createValidationError, HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { Actor } from '../../platform/sessions/sessions';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { confirmPassword, lockActorUser, lockCompanyRow, updateMembershipEmail } from '../companies';
import { enqueueNoticeMail, sendNoticeMail } from '../notifications';
import { calculateCodeExpiry, CODE_INSTRUCTION, createInvalidCodeError, revokeAccountCodes } from './account-codes';
import { isVerificationCode, markEmailVerified } from './email-verification';
import { findUserId } from './user-queries';

// Accounts are free to create, so the client address and the recipient are limited as well as the user.
const USER_LIMIT: RateLimit = { name: 'email_changes_per_user', maxCount: 5, windowMs: millisecondsInHour };
const ADDRESS_LIMIT: RateLimit = { name: 'email_changes_per_address', maxCount: 30, windowMs: millisecondsInDay };
const RECIPIENT_LIMIT: EmailRateLimit = {
  name: 'email_changes_per_recipient',
  maxCount: 5,
  maxTotalCount: 25,
  windowMs: millisecondsInHour,
};
const ATTEMPT_LIMIT: RateLimit = {
  name: 'email_change_attempts_per_user',
  maxCount: 10,
  windowMs: 15 * millisecondsInMinute,
};

function createEmailTakenError(): HttpError {
  return new HttpError(409, 'email_taken', 'email belongs to another user', {
    fields: { email: 'Another account already uses this email.' },
  });
}

// The mail holds no text that the user wrote, so it cannot carry a message to a stranger.
export const sendEmailChangeCodeTask = defineTask({
  type: 'accounts.send_email_change_code',
  queue: 'mail',
  payloadSchema: z.object({ userId: z.string() }),
  maxAttempts: 8,
  getUniqueKey: ({ userId }) => userId,
  async run(context, { userId }) {
    const { database, settings } = context;
    const change = await database
      .selectFrom('email_changes')
      .select('email')
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!change) return;

    const { code, codeHash } = createOneTimeCode(settings);
    // The condition on email keeps this code from confirming an address that was requested after the read above.
    await database
      .updateTable('email_changes')
      .set({ codeHash, expiresAt: calculateCodeExpiry(context) })
      .where('userId', '=', userId)
      .where('email', '=', change.email)
      .execute();
    await sendNoticeMail(context, {
      to: change.email,
      subject: 'Confirm your new email for Hirebell',
      heading: 'Confirm your new email',
      paragraphs: [CODE_INSTRUCTION],
      code,
      footnote: 'If you didn’t ask for this, ignore this email. Without the code, nothing changes.',
    });
  },
});

/** Emails a code to the new address and invalidates any earlier one. The account keeps its address until the code is used. */
export async function requestEmailChange(
  context: Context,
  userId: string,
  { email, password }: ChangeEmailRequest,
  ipAddress: string,
): Promise<void> {
  await confirmPassword(context, userId, password);
  const existingUserId = await findUserId(context, email);
  if (existingUserId === userId) throw createValidationError({ email: 'This is already your email.' });
  // Counted before the next refusal, which reveals that an account exists.
  await enforceRateLimit(context, USER_LIMIT, userId);
  await enforceRateLimit(context, ADDRESS_LIMIT, ipAddress);
  if (existingUserId) throw createEmailTakenError();
  await enforceEmailRateLimit(context, RECIPIENT_LIMIT, email, ipAddress);

  await runTransaction(context, async (transaction) => {
    const change = { email, codeHash: null, expiresAt: calculateCodeExpiry(transaction) };
    await transaction.database
      .insertInto('email_changes')
      .values({ userId, ...change })
      .onDuplicateKeyUpdate(change)
      .execute();
    await enqueueTasks(transaction, sendEmailChangeCodeTask, [{ userId }]);
  });
}

/** Replaces the account's address with the one that received `code`, and notifies the previous address. */
async function confirmEmailChange(context: Context, { userId, companyId }: Actor, code: string): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const { database, settings, clock } = transaction;
    if (companyId) await lockCompanyRow(transaction, companyId);
    const user = await lockActorUser(transaction, userId);
    const { email } = await database
      .selectFrom('email_changes')
      .select('email')
      .where('userId', '=', userId)
      .where('codeHash', '=', hashCode(settings, code))
      .where('expiresAt', '>', clock.now())
      .executeTakeFirstOrThrow(createInvalidCodeError);

    try {
      await database.updateTable('users').set({ email }).where('id', '=', userId).execute();
    } catch (error) {
      throw isDuplicateKeyError(error) ? createEmailTakenError() : error;
    }
    if (user.membership) await updateMembershipEmail(transaction, user.membership.companyId, userId, email);
    await revokeAccountCodes(transaction, userId);
    await markEmailVerified(transaction, userId);
    // Without the new address: the previous one may be a typo that reaches a stranger.
    await enqueueNoticeMail(transaction, {
      to: user.email,
      subject: 'Your Hirebell email was changed',
      heading: 'Your email was changed',
      paragraphs: [
        'Your Hirebell account now uses a different email for signing in, receipts and reminders.',
        'If this wasn’t you, reply to this email right away and we’ll help.',
      ],
    });
  });
}

/** Accepts the code of the sign-up address or of a pending change. */
export async function confirmEmailCode(context: Context, actor: Actor, code: string): Promise<void> {
  await enforceRateLimit(context, ATTEMPT_LIMIT, actor.userId);
  if (await isVerificationCode(context, actor.userId, code)) await markEmailVerified(context, actor.userId);
  else await confirmEmailChange(context, actor, code);
}
