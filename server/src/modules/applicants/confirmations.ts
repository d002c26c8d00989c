import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { consumeRateLimits } from '../../platform/http/rate-limit';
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
export async function enqueueConfirmations(
  transaction: Context,
  companyId: string,
  confirmations: Confirmation[],
): Promise<void> {
  let allowedMails = confirmations.map(({ mail, ipAddress }) => ({
    mail,
    subjects: { address: ipAddress, recipient: mail.to, company: companyId },
  }));
  for (const scope of ['address', 'recipient', 'company'] as const) {
    const scopeSubjects = allowedMails.map(({ subjects }) => subjects[scope]);
    const results = await consumeRateLimits(transaction, CONFIRMATION_LIMITS[scope], scopeSubjects);
    allowedMails = allowedMails.filter((_mail, index) => results[index]);
  }
  await enqueueNoticeMail(transaction, ...allowedMails.map(({ mail }) => mail));
}
