import { createTransport, type SendMailOptions } from 'nodemailer';

export interface MailTransport {
  /** Resolves once the SMTP server has accepted the message. */
  sendMail(message: SendMailOptions): Promise<unknown>;
  close(): void;
}

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpTransport(smtpUrl: string): MailTransport {
  // nodemailer reads transport options from the URL's query string; the operator's own values take precedence.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  return createTransport(url.href, { disableFileAccess: true, disableUrlAccess: true });
}
