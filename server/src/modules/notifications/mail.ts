import { randomUUID } from 'node:crypto';

import { joinDayPeriod } from '@hirebell/contracts/dates';
import { languageSchema } from '@hirebell/contracts/i18n/language';
import type { SendMailOptions } from 'nodemailer';
import { z } from 'zod';

import { findRefusal } from '../../adapters/mail-transport';
import type { Context } from '../../platform/context';
import { renderMailHtml } from '../../platform/mail/mail-html';
import { sanitizeMailText } from '../../platform/mail/mail-text';
import { defineTask, enqueueTasks, PermanentTaskError } from '../../platform/tasks/task';
import { getNoticeAddress } from './bounces';

/** About a day of retries with the default backoff. */
export const MAX_MAIL_ATTEMPTS = 32;

const rowsSchema = z.array(z.object({ label: z.string(), value: z.string(), isTotal: z.boolean().optional() }));

export const noticeMailSchema = z.object({
  to: z.string(),
  replyTo: z.string().optional(),
  language: languageSchema.optional(),
  subject: z.string(),
  heading: z.string(),
  paragraphs: z.array(z.string()),
  /** Text that a user wrote, set apart from Hirebell's own. */
  quotes: z.array(z.object({ title: z.string(), text: z.string() })).optional(),
  code: z.string().optional(),
  rows: rowsSchema.optional(),
  /** A second table, for long labels with short values. */
  amountRows: rowsSchema.optional(),
  action: z.object({ label: z.string(), url: z.string() }).optional(),
  footnote: z.string().optional(),
  /** Values that may be, or look like, a link or a phone number. See sanitizeNotice(). */
  verbatimTexts: z.array(z.string()).optional(),
  /** Must accept the one-click POST of RFC 8058. */
  unsubscribeUrl: z.string().optional(),
});

/** An email under Hirebell's own name. Every value is plain text. */
export type NoticeMail = z.output<typeof noticeMailSchema>;

function renderNoticeText({
  heading,
  paragraphs,
  quotes = [],
  code,
  rows,
  amountRows,
  action,
  footnote,
  unsubscribeUrl,
}: NoticeMail): string {
  const quoteTexts = quotes.map(({ title, text }) => `${title}\n${text}`);
  const tableTexts = [rows, amountRows].map((table) =>
    table?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
  );
  const actionText = action && `${action.label}: ${action.url}`;
  const unsubscribeText = unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`;
  return [heading, ...paragraphs, ...quoteTexts, code, ...tableTexts, actionText, footnote, unsubscribeText]
    .filter(Boolean)
    .join('\n\n');
}

/**
 * Names and titles are typed by users, and reach strangers under Hirebell's name. So a link or a phone number is
 * delivered only in `action`, `quotes` and `verbatimTexts`.
 */
function sanitizeNotice(mail: NoticeMail, supportEmail: string): NoticeMail {
  if (mail.to === supportEmail) return mail;
  const sanitizeText = (text: string) => sanitizeMailText(text, [mail.to, supportEmail, ...(mail.verbatimTexts ?? [])]);
  const sanitizeRows = (rows: NoticeMail['rows']) =>
    rows?.map((row) => ({ ...row, label: sanitizeText(row.label), value: sanitizeText(row.value) }));
  return {
    ...mail,
    subject: sanitizeText(mail.subject),
    heading: sanitizeText(mail.heading),
    paragraphs: mail.paragraphs.map(sanitizeText),
    rows: sanitizeRows(mail.rows),
    amountRows: sanitizeRows(mail.amountRows),
    footnote: mail.footnote && sanitizeText(mail.footnote),
  };
}

interface NoticeOptions extends Pick<SendMailOptions, 'attachments' | 'icalEvent' | 'messageId'> {
  /** The payload of the `noticeBounced` event, should this email bounce. */
  bounceToken?: string;
}

/** Sends over SMTP now. Call it from a task, which a permanent refusal ends; other code uses enqueueNoticeMail(). */
export async function sendNoticeMail(
  { mailTransport, settings }: Context,
  notice: NoticeMail,
  { bounceToken, ...options }: NoticeOptions = {},
): Promise<void> {
  const mail = sanitizeNotice(notice, settings.supportEmail);
  const to = { name: '', address: mail.to };
  const message: SendMailOptions = {
    envelope: { from: getNoticeAddress(settings, bounceToken), to: to.address },
    from: { name: 'Hirebell', address: getNoticeAddress(settings) },
    to,
    replyTo: { name: '', address: mail.replyTo ?? settings.supportEmail },
    subject: mail.subject,
    text: renderNoticeText(mail),
    html: renderMailHtml(settings, 'notice', { ...mail, paragraphs: mail.paragraphs.map(joinDayPeriod) }),
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(mail.unsubscribeUrl && {
        'List-Unsubscribe': `<${mail.unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
    ...options,
  };
  await mailTransport.sendMail(message).catch((error: unknown) => {
    const refusal = findRefusal(error);
    throw refusal?.isPermanent ? new PermanentTaskError(`${refusal.command} was refused: ${refusal.response}`) : error;
  });
}

export const sendNoticeMailTask = defineTask({
  type: 'notifications.send_mail',
  queue: 'mail',
  // A constant Message-ID lets the recipient's server discard a repeated delivery.
  payloadSchema: z.object({ messageId: z.string(), mail: noticeMailSchema }),
  maxAttempts: MAX_MAIL_ATTEMPTS,
  run: (context, { mail, messageId }) => sendNoticeMail(context, mail, { messageId }),
});

/** The mail is stored until it is sent, so it must not contain a secret: generate a code inside a task instead. */
export function enqueueNoticeMail(context: Context, ...mails: Omit<NoticeMail, 'code'>[]): Promise<void> {
  const payloads = mails.map((mail) => ({ messageId: `<${randomUUID()}@${context.settings.mailDomain}>`, mail }));
  return enqueueTasks(context, sendNoticeMailTask, payloads);
}
