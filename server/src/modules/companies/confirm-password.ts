import { millisecondsInMinute } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { verifyPassword } from '../../platform/crypto/passwords';
import { HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, resetRateLimit, type RateLimit } from '../../platform/http/rate-limit';

const CONFIRMATION_LIMIT: RateLimit = {
  name: 'password_confirmations_per_user',
  maxCount: 10,
  windowMs: 15 * millisecondsInMinute,
};

/**
 * Checks a signed-in user's password. A mismatch is a 400 with an error at `fieldName`, because the app signs
 * out on a 401. Call it outside a transaction: a rollback would undo the attempt count.
 */
export async function confirmPassword(
  context: Context,
  userId: string,
  password: string,
  fieldName = 'password',
): Promise<void> {
  await enforceRateLimit(context, CONFIRMATION_LIMIT, userId);
  const user = await context.database
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user || !(await verifyPassword(user.passwordHash, password))) {
    throw new HttpError(400, 'invalid_password', `${fieldName} does not match the password of userId ${userId}`, {
      fields: { [fieldName]: 'That password isn’t right.' },
    });
  }
  await resetRateLimit(context, CONFIRMATION_LIMIT, userId);
}
