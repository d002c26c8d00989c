import { VERIFICATION_CODE_LIFETIME_DAYS } from '@hirebell/contracts/accounts';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { createOneTimeCode, hashCode } from '../../platform/crypto/secrets';
import { getAppUrl } from '../../platform/http/app-url';
import { consumeRateLimit, enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { defineTask, enqueueTasks, PermanentTaskError } from '../../platform/tasks/task';
import { sendNoticeMail } from '../notifications';

// Anyone can sign up with any address.
const ADDRESS_LIMIT: RateLimit = { name: 'verifications_per_address', maxCount: 100, windowMs: millisecondsInDay };
const RECIPIENT_LIMIT: RateLimit = { name: 'verifications_per_recipient', maxCount: 10, windowMs: millisecondsInDay };

async function findUnverifiedEmail({ database }: Context, userId: string): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .where('emailVerifiedAt', 'is', null)
    .executeTakeFirst();
  return user?.email;
}

// The mail holds no text that the user wrote, so it cannot carry a message to a stranger.
export const sendVerificationCodeTask = defineTask({
  type: 'accounts.send_verification_code',
  queue: 'mail',
  payloadSchema: z.object({ userId: z.string() }),
  maxAttempts: 8,
  getUniqueKey: ({ userId }) => userId,
  async run(context, { userId }) {
    const { database, settings, clock } = context;
    const email = await findUnverifiedEmail(context, userId);
    if (!email) return;

    const { code, codeHash } = createOneTimeCode(settings);
    const expiresAt = addDays(clock.now(), VERIFICATION_CODE_LIFETIME_DAYS);
    await database.replaceInto('email_verifications').values({ userId, codeHash, expiresAt }).execute();
    await sendNoticeMail(context, {
      to: email,
      subject: 'Confirm your email for Hirebell',
      heading: 'Welcome to Hirebell',
      paragraphs: [
        'Confirm that this address is yours, so that your receipts and reminders reach you. Use the button, or enter this code in the app.',
      ],
      code,
      action: { label: 'Confirm email', url: getAppUrl(settings, `/verify-email?code=${code}`) },
      footnote: `The code works for ${VERIFICATION_CODE_LIFETIME_DAYS} days. If you didn’t sign up, ignore this email.`,
    }).catch((error: unknown) => {
      // A mistyped address is not a fault for the operator: the app offers to correct it.
      if (!(error instanceof PermanentTaskError)) throw error;
    });
  },
});

/** Past a limit, sign-up succeeds without the mail. */
export async function enqueueSignUpVerification(
  context: Context,
  user: { id: string; email: string },
  ipAddress: string,
): Promise<void> {
  const isAllowed =
    (await consumeRateLimit(context, ADDRESS_LIMIT, ipAddress)) &&
    (await consumeRateLimit(context, RECIPIENT_LIMIT, user.email));
  if (isAllowed) await enqueueTasks(context, sendVerificationCodeTask, [{ userId: user.id }]);
}

/** The new code replaces the previous one. A verified user gets no mail. */
export async function requestVerificationCode(context: Context, userId: string, ipAddress: string): Promise<void> {
  const email = await findUnverifiedEmail(context, userId);
  if (!email) return;
  await enforceRateLimit(context, RECIPIENT_LIMIT, email);
  await enforceRateLimit(context, ADDRESS_LIMIT, ipAddress);
  await enqueueTasks(context, sendVerificationCodeTask, [{ userId }]);
}

export async function isVerificationCode(
  { database, settings, clock }: Context,
  userId: string,
  code: string,
): Promise<boolean> {
  const verification = await database
    .selectFrom('email_verifications')
    .select('userId')
    .where('userId', '=', userId)
    .where('codeHash', '=', hashCode(settings, code))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return verification !== undefined;
}

/** Call it when the user has entered any code that was emailed to their current address. */
export async function markEmailVerified({ database, clock }: Context, userId: string): Promise<void> {
  await database.updateTable('users').set({ emailVerifiedAt: clock.now() }).where('id', '=', userId).execute();
  await database.deleteFrom('email_verifications').where('userId', '=', userId).execute();
}
