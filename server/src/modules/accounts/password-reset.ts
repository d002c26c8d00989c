import type { ConfirmResetRequest, Session } from '@hirebell/contracts/accounts';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { hashPassword } from '../../platform/crypto/passwords';
import { createOneTimeCode, hashCode } from '../../platform/crypto/secrets';
import { runTransaction } from '../../platform/database/transaction';
import { enforceEmailRateLimit, resetEmailRateLimit, type EmailRateLimit } from '../../platform/http/email-rate-limit';
import { deleteUserSessions } from '../../platform/sessions/sessions';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { sendNoticeMail } from '../notifications';
import { calculateCodeExpiry, CODE_INSTRUCTION, createInvalidCodeError, revokeAccountCodes } from './account-codes';
import { SIGN_IN_LIMIT, startSession } from './authentication';
import { markEmailVerified } from './email-verification';
import { findUserId } from './user-queries';

const RESET_REQUEST_LIMIT: EmailRateLimit = {
  name: 'reset_requests_per_email',
  maxCount: 5,
  maxTotalCount: 25,
  windowMs: millisecondsInHour,
};
const RESET_ATTEMPT_LIMIT: EmailRateLimit = {
  name: 'reset_attempts_per_email',
  maxCount: 10,
  // A code has 40 random bits, so it withstands more guesses than a password.
  maxTotalCount: 1000,
  windowMs: 15 * millisecondsInMinute,
};

// The task generates the code, so that no table ever holds it in plain text.
export const sendResetCodeTask = defineTask({
  type: 'accounts.send_reset_code',
  queue: 'mail',
  payloadSchema: z.object({ email: z.string() }),
  maxAttempts: 8,
  async run(context, { email }) {
    const { database, settings } = context;
    const userId = await findUserId(context, email);
    if (!userId) return;

    const { code, codeHash } = createOneTimeCode(settings);
    const reset = { codeHash, expiresAt: calculateCodeExpiry(context) };
    await database
      .insertInto('password_resets')
      .values({ userId, ...reset })
      .onDuplicateKeyUpdate(reset)
      .execute();
    await sendNoticeMail(context, {
      to: email,
      subject: 'Your Hirebell password reset code',
      heading: 'Reset your password',
      paragraphs: [CODE_INSTRUCTION],
      code,
      footnote: 'If you didn’t ask for this, ignore this email. Your password stays the same.',
    });
  },
});

/** Does the same work for every email, so the response does not reveal whether the account exists. */
export async function requestPasswordReset(context: Context, email: string, ipAddress: string): Promise<void> {
  await enforceEmailRateLimit(context, RESET_REQUEST_LIMIT, email, ipAddress);
  await enqueueTasks(context, sendResetCodeTask, [{ email }]);
}

/** Sets the password, revokes every bearer token and starts a new session. */
export async function confirmPasswordReset(
  context: Context,
  { email, code, password }: ConfirmResetRequest,
  ipAddress: string,
): Promise<Session> {
  await enforceEmailRateLimit(context, RESET_ATTEMPT_LIMIT, email, ipAddress);
  const passwordHash = await hashPassword(password);

  return runTransaction(context, async (transaction) => {
    const { database, settings, clock } = transaction;
    const reset = await database
      .selectFrom('users')
      .innerJoin('password_resets', 'password_resets.userId', 'users.id')
      .select('userId')
      .where('email', '=', email)
      .where('codeHash', '=', hashCode(settings, code))
      .where('expiresAt', '>', clock.now())
      .forUpdate()
      .executeTakeFirstOrThrow(createInvalidCodeError);

    await revokeAccountCodes(transaction, reset.userId);
    await database.updateTable('users').set({ passwordHash }).where('id', '=', reset.userId).execute();
    await markEmailVerified(transaction, reset.userId);
    await deleteUserSessions(transaction, reset.userId);
    await resetEmailRateLimit(transaction, SIGN_IN_LIMIT, email, ipAddress);
    return startSession(transaction, reset.userId);
  });
}
