import { createTransport, type SendMailOptions } from 'nodemailer';
import { z } from 'zod';

import { QUEUE_CONCURRENCY } from '../platform/tasks/queues';

export interface MailTransport {
  /** Resolves once the SMTP server has accepted the message. */
  sendMail(message: SendMailOptions): Promise<unknown>;
  close(): void;
}

const recipientRefusalSchema = z.object({ command: z.literal('RCPT TO'), responseCode: z.number().min(500) });

/** Whether sendMail() failed because the server permanently refused the recipient. */
export function isRecipientRefusal(error: unknown): boolean {
  return recipientRefusalSchema.safeParse(error).success;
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
