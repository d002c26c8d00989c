import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { getErrorMessage } from '../../platform/errors';
import { consumeRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { signalChange } from '../changes';
import { getNoticeAddress, parseNoticeLocalPart, recordNoticeBounce, sendNoticeMail } from '../notifications';
import { describeBounce } from './delivery-status';
import { findMailDestination, receiveMail, type MailDestination } from './inbound-mail';
import { parseInboundMail, type InboundMail } from './mail-parsing';

const POSTMASTER = 'postmaster';
const MAIL_COUNT_LIMIT: RateLimit = { name: 'inbound_mails', maxCount: 200, windowMs: millisecondsInDay };
const MAIL_SIZE_LIMIT: RateLimit = { name: 'inbound_kilobytes', maxCount: 200 * 1024, windowMs: millisecondsInDay };
/** A report's status precedes its copy of the notice. The address is public, so the rest is not parsed. */
const MAX_NOTICE_REPORT_BYTES = 64 * 1024;

/** An expected refusal. After a 4xx code the sending server tries again; after a 5xx code it tells the author. */
export class SmtpRefusal extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** One SMTP transaction. Its recipients share one parse, which starts only when a mailbox needs it. */
export class ReceivedMail {
  private parsedMail: Promise<InboundMail> | undefined;

  constructor(
    readonly source: Buffer,
    /** Empty for the null sender of a report. */
    readonly envelopeSender: string,
  ) {}

  parseSource(): Promise<InboundMail> {
    return (this.parsedMail ??= parseInboundMail(this.source, this.envelopeSender === '').catch((error: unknown) => {
      throw new SmtpRefusal(554, `Message could not be parsed: ${getErrorMessage(error)}`);
    }));
  }
}

/** Resolves once the email's effect is stored, or rejects with an SmtpRefusal. */
export type Mailbox = (mail: ReceivedMail) => Promise<void>;

async function enforceDailyLimits(context: Context, mailboxKey: string, { source }: ReceivedMail): Promise<void> {
  const isWithinLimits =
    (await consumeRateLimit(context, MAIL_COUNT_LIMIT, mailboxKey)) &&
    (await consumeRateLimit(context, MAIL_SIZE_LIMIT, mailboxKey, Math.ceil(source.length / 1024)));
  if (!isWithinLimits) throw new SmtpRefusal(450, 'The recipient has reached its daily limit; try again later');
}

async function receiveConversationMail(context: Context, destination: MailDestination, mail: ReceivedMail) {
  await enforceDailyLimits(context, destination.applicantId, mail);
  await receiveMail(context, destination, await mail.parseSource());
  signalChange(context, destination);
}

/** Forwards before it answers, so the sending server keeps the email while our relay is down. */
async function forwardPostmasterMail(context: Context, mail: ReceivedMail): Promise<void> {
  const { settings } = context;
  // If SUPPORT_EMAIL leads back here, each forward would cause another.
  if (mail.envelopeSender === getNoticeAddress(settings)) throw new SmtpRefusal(554, 'Forwarding loop detected');
  await enforceDailyLimits(context, POSTMASTER, mail);
  const subject = `Mail for ${POSTMASTER}@${settings.mailDomain}`;
  await sendNoticeMail(
    context,
    {
      to: settings.supportEmail,
      subject,
      heading: subject,
      paragraphs: ['The email is attached as it arrived. Anyone can write to this address, so open it with care.'],
    },
    { attachments: [{ filename: 'postmaster.eml', content: mail.source, contentDisposition: 'attachment' }] },
  );
}

async function receiveNoticeReport(context: Context, { source, envelopeSender }: ReceivedMail, bounceToken?: string) {
  const report = new ReceivedMail(source.subarray(0, MAX_NOTICE_REPORT_BYTES), envelopeSender);
  const { classification, attachments } = await report.parseSource();
  // A calendar app answers an event's organizer by itself, and a refusal would reach its user as a bounce.
  const isCalendarReply = attachments.some(({ content }) => content.includes('METHOD:REPLY'));
  if (classification.type === 'reply' && !isCalendarReply)
    throw new SmtpRefusal(550, `Nobody reads this address; write to ${context.settings.supportEmail}`);
  if (classification.type === 'bounce')
    await recordNoticeBounce(context, describeBounce(classification.diagnostic), bounceToken);
}

export async function findMailbox(context: Context, address: string): Promise<Mailbox | undefined> {
  const mailDomain = context.settings.mailDomain.toLowerCase();
  // RFC 5321 allows `RCPT TO:<Postmaster>`, without a domain.
  const [localPart = '', domain = mailDomain] = address.toLowerCase().split('@');
  if (domain !== mailDomain) return undefined;
  if (localPart === POSTMASTER) return (mail) => forwardPostmasterMail(context, mail);
  const noticeAddress = parseNoticeLocalPart(localPart);
  if (noticeAddress) return (mail) => receiveNoticeReport(context, mail, noticeAddress.bounceToken);
  const destination = await findMailDestination(context, address);
  return destination && ((mail) => receiveConversationMail(context, destination, mail));
}
