import { randomUUID } from 'node:crypto';

import type { Session, SignInRequest, SignUpRequest } from '@hirebell/contracts/accounts';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { hashPassword, verifyPassword } from '../../platform/crypto/passwords';
import { runTransaction } from '../../platform/database/transaction';
import { isDuplicateKeyError } from '../../platform/errors';
import { enforceEmailRateLimit, resetEmailRateLimit, type EmailRateLimit } from '../../platform/http/email-rate-limit';
import { HttpError } from '../../platform/http/http-error';
import { createSession } from '../../platform/sessions/sessions';
import { enqueueSignUpVerification } from './email-verification';
import { getUser } from './user-queries';

export const SIGN_IN_LIMIT: EmailRateLimit = {
  name: 'sign_in_per_email',
  maxCount: 10,
  maxTotalCount: 100,
  windowMs: 15 * millisecondsInMinute,
};

function createCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'email and password do not match a user');
}

export async function startSession(context: Context, userId: string): Promise<Session> {
  return { token: await createSession(context, userId), user: await getUser(context, userId) };
}

async function hasPendingInvite({ database, clock }: Context, email: string): Promise<boolean> {
  const invite = await database
    .selectFrom('memberships')
    .select('id')
    .where('invitedEmail', '=', email)
    .where('status', '=', 'invited')
    .where('inviteExpiresAt', '>', clock.now())
    .executeTakeFirst();
  return invite !== undefined;
}

export async function signUp(
  context: Context,
  { name, email, password }: SignUpRequest,
  ipAddress: string,
): Promise<Session> {
  const user = {
    id: randomUUID(),
    name,
    email,
    passwordHash: await hashPassword(password),
    createdAt: context.clock.now(),
  };
  try {
    await context.database.insertInto('users').values(user).execute();
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
    throw new HttpError(409, 'email_taken', 'A user with this email already exists', {
      fields: { email: 'This email already has an account. Sign in instead.' },
    });
  }
  // Accepting an invite verifies the address, so a second code would be redundant.
  if (!(await hasPendingInvite(context, email))) await enqueueSignUpVerification(context, user, ipAddress);
  return startSession(context, user.id);
}

export async function signIn(
  context: Context,
  { email, password }: SignInRequest,
  ipAddress: string,
): Promise<Session> {
  await enforceEmailRateLimit(context, SIGN_IN_LIMIT, email, ipAddress);
  const user = await context.database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  // An unknown email also costs one hash, so the response time does not distinguish it.
  if (!user) await hashPassword(password);
  if (!user || !(await verifyPassword(user.passwordHash, password))) throw createCredentialsError();

  await resetEmailRateLimit(context, SIGN_IN_LIMIT, email, ipAddress);
  return runTransaction(context, async (transaction) => {
    // A password change that committed during the verification has already revoked the user's sessions.
    await transaction.database
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and(user))
      .forUpdate()
      .executeTakeFirstOrThrow(createCredentialsError);
    return startSession(transaction, user.id);
  });
}
