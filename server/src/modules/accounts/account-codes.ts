// What the emailed codes of a password reset and of an email change have in common.

import { ACCOUNT_CODE_LIFETIME_MINUTES } from '@hirebell/contracts/accounts';
import { addMinutes } from 'date-fns/addMinutes';

import type { Context } from '../../platform/context';
import { HttpError } from '../../platform/http/http-error';

export const CODE_INSTRUCTION = `Enter this code in the app. It works once, for the next ${ACCOUNT_CODE_LIFETIME_MINUTES} minutes.`;

export function calculateCodeExpiry({ clock }: Context): Date {
  return addMinutes(clock.now(), ACCOUNT_CODE_LIFETIME_MINUTES);
}

export function createInvalidCodeError(): HttpError {
  return new HttpError(400, 'invalid_code', 'code is incorrect, expired or already used', {
    fields: { code: 'That code isn’t right, or it has expired. Check it or ask for a new one.' },
  });
}

/** Call it whenever the password or the email changes: a pending code was issued under the previous credentials. */
export async function revokeAccountCodes({ database }: Context, userId: string): Promise<void> {
  for (const table of ['password_resets', 'email_changes'] as const)
    await database.deleteFrom(table).where('userId', '=', userId).execute();
}
