import { createTransport, type SendMailOptions } from 'nodemailer';
import { z } from 'zod';

import { QUEUE_CONCURRENCY } from '../platform/tasks/queues';

export interface MailTransport {
  /** Resolves once the SMTP server has accepted the message. */
  sendMail(message: SendMailOptions): Promise<unknown>;
  close(): void;
}

/** Many relays report only at RCPT TO that they refuse our sender, our IP address or a client without a login. */
const RELAY_FAULT =
  /\bsender\b|\brelay(?:ing)? (?:access )?(?:denied|not)|unable to relay|client host|authenticat|starttls/i;

const refusalSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  response: z.string(),
  responseCode: z.number(),
});

/** Returns the SMTP response in an error of sendMail(), if it concerns that one email and not our use of the relay. */
export function findRefusal(error: unknown) {
  const refusal = refusalSchema.safeParse(error).data;
  // The response quotes the recipient's address, which can contain any word.
  if (!refusal || RELAY_FAULT.test(refusal.response.replace(/<[^>]*>/g, ''))) return undefined;
  return { ...refusal, isPermanent: refusal.responseCode >= 500 };
}

/** Whether sendMail() failed because the server permanently refused the recipient. */
export function isRecipientRefusal(error: unknown): boolean {
  const refusal = findRefusal(error);
  return refusal?.command === 'RCPT TO' && refusal.isPermanent;
}

const SMTP_TIMEOUT_MS = 15_000;

const DEFAULT_OPTIONS = {
  connectionTimeout: SMTP_TIMEOUT_MS,
  greetingTimeout: SMTP_TIMEOUT_MS,
  // Also closes an idle connection of the pool.
  socketTimeout: SMTP_TIMEOUT_MS,
  pool: true,
  // A message neither waits nor is retried inside the pool, so a send ends within its task's lease.
  maxConnections: QUEUE_CONCURRENCY.mail,
  maxRequeues: 0,
};

export function createSmtpTransport(smtpUrl: string): MailTransport {
  // nodemailer reads transport options from the URL's query string; the operator's own values take precedence.
  const url = new URL(smtpUrl);
  for (const [option, value] of Object.entries(DEFAULT_OPTIONS)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  const transport = createTransport(url.href, { disableFileAccess: true, disableUrlAccess: true });
  return {
    sendMail: (message) => transport.sendMail(message),
    close: () => transport.close(),
  };
}
