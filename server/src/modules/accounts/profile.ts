import type { ChangePasswordRequest, ProfileChanges, User } from '@hirebell/contracts/accounts';
import { millisecondsInHour } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { hashPassword } from '../../platform/crypto/passwords';
import { runTransaction } from '../../platform/database/transaction';
import { getAppUrl } from '../../platform/http/app-url';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { deleteUserSessions, type Actor } from '../../platform/sessions/sessions';
import { confirmPassword } from '../companies';
import { enqueueNoticeMail } from '../notifications';
import { revokeAccountCodes } from './account-codes';
import { getUser } from './user-queries';

// Each change emails an address that may be unverified.
const PASSWORD_CHANGE_LIMIT: RateLimit = {
  name: 'password_changes_per_user',
  maxCount: 10,
  windowMs: millisecondsInHour,
};

export async function updateUser(context: Context, userId: string, changes: ProfileChanges): Promise<User> {
  if (Object.keys(changes).length > 0) {
    const phone = changes.phone === '' ? null : changes.phone;
    await context.database
      .updateTable('users')
      .set({ ...changes, phone })
      .where('id', '=', userId)
      .execute();
  }
  return getUser(context, userId);
}

/** Sets the password, and revokes the user's other sessions and pending codes. */
export async function replacePassword(
  context: Context,
  { userId, tokenHash }: Actor,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  await confirmPassword(context, userId, currentPassword, 'currentPassword');
  await enforceRateLimit(context, PASSWORD_CHANGE_LIMIT, userId);
  const passwordHash = await hashPassword(newPassword);
  const { email } = await getUser(context, userId);

  await runTransaction(context, async (transaction) => {
    const { database, settings } = transaction;
    await database.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await revokeAccountCodes(transaction, userId);
    await deleteUserSessions(transaction, userId, tokenHash);
    await enqueueNoticeMail(transaction, {
      to: email,
      subject: 'Your Hirebell password was changed',
      heading: 'Your password was changed',
      paragraphs: ['Your other devices have been signed out. If this wasn’t you, reset your password now.'],
      action: { label: 'Reset password', url: getAppUrl(settings, '/reset-password') },
    });
  });
}

/** Records that the user has used their one trial. */
export async function recordUserTrial({ database }: Context, userId: string, trialStartedAt: Date): Promise<void> {
  await database.updateTable('users').set({ trialStartedAt }).where('id', '=', userId).execute();
}
