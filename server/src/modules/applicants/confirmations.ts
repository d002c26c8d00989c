import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { consumeRateLimit } from '../../platform/http/rate-limit';
import { enqueueNoticeMail, type NoticeMail } from '../notifications';

export const CONFIRMATION_LIMITS = {
  address: { name: 'careers.confirmations_per_address', maxCount: 150, windowMs: millisecondsInDay },
  recipient: { name: 'careers.confirmations_per_recipient', maxCount: 20, windowMs: millisecondsInDay },
  company: { name: 'careers.confirmations_per_company', maxCount: 1000, windowMs: millisecondsInDay },
};

/** The mail for a new applicant, and the client address that asked for it. */
export interface Confirmation {
  mail: NoticeMail;
  ipAddress: string;
}

/**
 * Anyone can type any address into the form, so past a limit the application is accepted without its mail. A mail
 * that one limit refuses is not counted by the later ones.
 */
export async function enqueueConfirmation(
  transaction: Context,
  companyId: string,
  { mail, ipAddress }: Confirmation,
): Promise<void> {
  const isAllowed =
    (await consumeRateLimit(transaction, CONFIRMATION_LIMITS.address, ipAddress)) &&
    (await consumeRateLimit(transaction, CONFIRMATION_LIMITS.recipient, mail.to)) &&
    (await consumeRateLimit(transaction, CONFIRMATION_LIMITS.company, companyId));
  if (isAllowed) await enqueueNoticeMail(transaction, mail);
}
