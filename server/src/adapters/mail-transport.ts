import { createTransport, type SendMailOptions } from 'nodemailer';

import { QUEUE_CONCURRENCY } from '../tasks/queues';

export interface MailTransport {
  /** Resolves once the SMTP server has accepted the message. */
  sendMail(message: SendMailOptions): Promise<unknown>;
  close(): void;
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
  return createTransport(url.href, { disableFileAccess: true, disableUrlAccess: true });
}
