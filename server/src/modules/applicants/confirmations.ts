import { randomUUID } from 'node:crypto';

import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import { DEFAULT_LANGUAGE } from '@hirebell/contracts/i18n/language';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { consumeRateLimit } from '../../platform/http/rate-limit';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { findApplicationUrl } from '../application-links';
import { MAX_MAIL_ATTEMPTS, noticeMailSchema, sendNoticeMail, type NoticeMail } from '../notifications';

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

/** Adds the link to the candidate's page, which must not be stored. Sends nothing once that link would be invalid. */
export const sendConfirmationTask = defineTask({
  type: 'applicants.send_confirmation',
  queue: 'mail',
  payloadSchema: z.object({ applicantId: z.string(), messageId: z.string(), mail: noticeMailSchema }),
  maxAttempts: MAX_MAIL_ATTEMPTS,
  async run(context, { applicantId, messageId, mail }) {
    const url = await findApplicationUrl(context, applicantId, mail.to);
    const label = getCatalog(mail.language ?? DEFAULT_LANGUAGE).mail.viewApplication;
    if (url) await sendNoticeMail(context, { ...mail, action: { label, url } }, { messageId });
  },
});

/**
 * Anyone can type any address into the form, so past a limit the application is accepted without its mail. A mail
 * that one limit refuses is not counted by the later ones.
 */
export async function enqueueConfirmation(
  transaction: Context,
  companyId: string,
  applicantId: string,
  { mail, ipAddress }: Confirmation,
): Promise<void> {
  const isAllowed =
    (await consumeRateLimit(transaction, CONFIRMATION_LIMITS.address, ipAddress)) &&
    (await consumeRateLimit(transaction, CONFIRMATION_LIMITS.recipient, mail.to)) &&
    (await consumeRateLimit(transaction, CONFIRMATION_LIMITS.company, companyId));
  const messageId = `<${randomUUID()}@${transaction.settings.mailDomain}>`;
  if (isAllowed) await enqueueTasks(transaction, sendConfirmationTask, [{ applicantId, messageId, mail }]);
}
