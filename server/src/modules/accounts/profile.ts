import type { ChangePasswordRequest, ProfileChanges, User } from '@hirebell/contracts/accounts';
import { millisecondsInHour } from 'date-fns/constants';

import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit';
import type { Actor } from '../../http/sessions';
import { hashPassword } from '../../passwords';
import { getAppUrl } from '../../urls';
import { confirmPassword } from '../companies/confirm-password';
import { enqueueNoticeMail } from '../notifications/mail';
import { revokeAccountCodes } from './account-codes';
import { getUser } from './user-queries';

// Each change emails an address that sign-up has not verified.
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
    await database.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '!=', tokenHash).execute();
    await enqueueNoticeMail(transaction, {
      to: email,
      subject: 'Your Hirebell password was changed',
      heading: 'Your password was changed',
      paragraphs: ['Your other devices have been signed out. If this wasn’t you, reset your password now.'],
      action: { label: 'Reset password', url: getAppUrl(settings, '/reset-password') },
    });
  });
}
