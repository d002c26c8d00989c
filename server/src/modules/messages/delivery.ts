import { removeContactDetails } from '@hirebell/contracts/contact-details';
import { DECLINABLE_STAGES } from '@hirebell/contracts/declines';
import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import { BOOKABLE_STAGES } from '@hirebell/contracts/interviews';
import { MAX_SEND_ATTEMPTS } from '@hirebell/contracts/messages';
import { millisecondsInMinute } from 'date-fns/constants';
import type { SendMailOptions } from 'nodemailer';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { getErrorCode } from '../../platform/errors';
import { renderMailHtml } from '../../platform/mail/mail-html';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { findApplicationUrl } from '../application-links';
import { MAX_MAIL_ATTEMPTS } from '../notifications';
import { failMessage, findMailboxFault } from './delivery-status';
import { getBounceAddress, getReplyAddress } from './relay-addresses';

/** The attempts span 18 minutes, which outlasts a restart of the relay. */
const RELAY_FAULT_RETRY_DELAY_MS = 2 * millisecondsInMinute;
/** Waiting does not correct an address, so the sender learns of it within a minute. */
const MAILBOX_FAULT_RETRY_DELAY_MS = 5000;
const RETRY_DELAY_FACTOR = 8;
const MAX_REFERENCE_COUNT = 10;

const RELAY_FAULT_REASON = 'Our mail server couldn’t send it. Please try again.';
const NO_EMAIL_REASON = 'They have no email address.';
const SUSPENDED_COMPANY_REASON = 'We held this message back, because your company was suspended.';
const REMOVED_JOB_REASON = 'We held this message back, because we removed the job.';
const WITHDRAWN_APPLICANT_REASON = 'We held this decline back, because they withdrew.';
const REVERSED_DECLINE_REASON = 'We held this decline back, because they’re no longer rejected.';

function listQueuedMessages({ database }: Context, applicantId: string) {
  return database
    .selectFrom('conversations')
    .innerJoin('applicants', 'applicants.id', 'conversations.applicantId')
    .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
    .innerJoin('companies', 'companies.id', 'conversations.companyId')
    .innerJoin('messages', 'messages.applicantId', 'conversations.applicantId')
    .leftJoin('users', 'users.id', 'senderUserId')
    .leftJoin('interviews', (join) =>
      join.onRef('interviews.applicantId', '=', 'applicants.id').on('latestFlag', '=', 1),
    )
    .select([
      'messages.id',
      'messages.applicantId',
      'messages.position',
      'body',
      'declineType',
      'mailMessageId',
      'bounceToken',
      'attemptCount',
      'nextAttemptAt',
      'conversations.companyId',
      'replyToken',
      'subject',
      'applicants.name as applicantName',
      'applicants.email as applicantEmail',
      'applicants.stage',
      'applicants.declinedAt',
      'applicants.withdrawnAt',
      'applicants.language',
      'interviews.status as interviewStatus',
      'interviews.lastOfferedTime',
      'companies.name as companyName',
      'companies.slug as companySlug',
      'companies.suspendedAt',
      'jobs.removalReason',
      'users.name as senderName',
    ])
    .$narrowType<{ mailMessageId: string; bounceToken: string }>()
    .where('conversations.applicantId', '=', applicantId)
    .where('messages.status', '=', 'queued')
    .orderBy('messages.position')
    .limit(2)
    .execute();
}

type QueuedMessage = Awaited<ReturnType<typeof listQueuedMessages>>[number];

/** Returns the Message-IDs of the thread before `position`, oldest first. */
async function listReferences({ database }: Context, { applicantId, position }: QueuedMessage): Promise<string[]> {
  if (position === 1) return [];
  const rows = await database
    .selectFrom('messages')
    .select('mailMessageId')
    .where('applicantId', '=', applicantId)
    .where('position', '<', position)
    .where('status', '!=', 'failed')
    .where('isAutoReply', '=', 0)
    .orderBy('position', 'desc')
    .limit(MAX_REFERENCE_COUNT)
    .execute();
  return rows.flatMap((row) => row.mailMessageId ?? []).reverse();
}

async function composeMail(
  context: Context,
  message: QueuedMessage,
  toAddress: string,
  references: string[],
): Promise<SendMailOptions> {
  const { settings, clock } = context;
  const { body, language, interviewStatus, lastOfferedTime } = message;
  const subject = removeContactDetails(message.subject);
  const companyName = removeContactDetails(message.companyName);
  const senderName = message.senderName && removeContactDetails(message.senderName);
  const { mail: texts, booking } = getCatalog(language);
  // From carries the token too, because some clients and address books ignore Reply-To.
  const address = getReplyAddress(settings, message.companySlug, message.replyToken);
  const to = { name: removeContactDetails(message.applicantName), address: toAddress };
  const footer = `${texts.message.footerPrefix} ${companyName} ${texts.message.footerSuffix}`;
  const url = await findApplicationUrl(context, message.applicantId, toAddress);
  const isButton =
    interviewStatus === 'invited' &&
    lastOfferedTime !== null &&
    lastOfferedTime > clock.now() &&
    BOOKABLE_STAGES.includes(message.stage);
  const link = url && { url, isButton, label: isButton ? booking.pickTime : texts.viewApplication };
  const linkText = link ? `\n${link.label}: ${link.url}` : '';
  return {
    envelope: { from: getBounceAddress(settings, message.bounceToken), to: to.address },
    dsn: { return: 'headers', notify: ['success', 'failure'] },
    from: { name: senderName ? texts.message.formatSender(senderName, companyName) : companyName, address },
    replyTo: { name: companyName, address },
    to,
    date: clock.now(),
    subject: references.length > 0 ? `Re: ${subject}` : subject,
    // Constant across attempts, so that the recipient's server can discard a repeated delivery.
    messageId: message.mailMessageId,
    inReplyTo: references.at(-1),
    references,
    text: isButton ? `${body}\n${linkText}\n\n-- \n${footer}` : `${body}\n\n-- \n${footer}${linkText}`,
    html: renderMailHtml(settings, 'message', { subject, text: body, footer, link, language }),
  };
}

function failQueuedMessage(
  context: Context,
  { id: messageId, applicantId, companyId }: QueuedMessage,
  failure: { failureReason: string; relayFailedAt?: Date },
): Promise<void> {
  return failMessage(context, { ...failure, companyId, applicantId, messageId, expectedStatuses: ['queued'] });
}

/** While a message waits for the relay or for a retry, support can intervene, and a decline can become obsolete. */
function findHoldReason(message: QueuedMessage): string | undefined {
  const { suspendedAt, removalReason, declineType, stage, declinedAt, withdrawnAt } = message;
  if (suspendedAt) return SUSPENDED_COMPANY_REASON;
  if (removalReason) return REMOVED_JOB_REASON;
  if (!declineType) return undefined;
  if (withdrawnAt) return WITHDRAWN_APPLICANT_REASON;
  return declinedAt && DECLINABLE_STAGES.includes(stage) ? undefined : REVERSED_DECLINE_REASON;
}

/** By primary key: locking the index on `id` first would deadlock with a deletion of the applicant. */
function updateMessage({ database }: Context, { applicantId, position }: QueuedMessage) {
  return database.updateTable('messages').where(({ and }) => and({ applicantId, position }));
}

async function recordFailedAttempt(context: Context, message: QueuedMessage, error: unknown): Promise<void> {
  const messageId = message.id;
  const attemptCount = message.attemptCount + 1;
  context.logger.warn({ messageId, attemptCount, errorCode: getErrorCode(error) }, 'Message delivery attempt failed');

  const mailboxFault = findMailboxFault(error);
  if (attemptCount >= MAX_SEND_ATTEMPTS) {
    const relayFailure = { failureReason: RELAY_FAULT_REASON, relayFailedAt: context.clock.now() };
    return failQueuedMessage(context, message, mailboxFault ? { failureReason: mailboxFault } : relayFailure);
  }
  const firstDelayMs = mailboxFault ? MAILBOX_FAULT_RETRY_DELAY_MS : RELAY_FAULT_RETRY_DELAY_MS;
  const delayMs = firstDelayMs * RETRY_DELAY_FACTOR ** (attemptCount - 1);
  await updateMessage(context, message)
    .set({ attemptCount, nextAttemptAt: new Date(context.clock.now().getTime() + delayMs) })
    .execute();
}

/**
 * Sends a conversation's oldest queued message. One task per conversation keeps the order. SMTP attempts are
 * counted on the message, because each new message enqueues the task again and resets the task's own count.
 */
export const deliverMessagesTask = defineTask({
  type: 'messages.deliver',
  queue: 'mail',
  payloadSchema: z.object({ applicantId: z.string() }),
  maxAttempts: MAX_MAIL_ATTEMPTS,
  getUniqueKey: ({ applicantId }) => applicantId,
  async run(context, { applicantId }) {
    const { clock, mailTransport } = context;
    const [message, nextMessage] = await listQueuedMessages(context, applicantId);
    if (!message) return;
    const remainingDelayMs = (message.nextAttemptAt?.getTime() ?? 0) - clock.now().getTime();
    if (remainingDelayMs > 0) return { deferMs: remainingDelayMs };

    const { applicantEmail } = message;
    const holdReason = findHoldReason(message);
    if (!applicantEmail || holdReason) {
      await failQueuedMessage(context, message, {
        failureReason: holdReason ?? NO_EMAIL_REASON,
      });
      return { deferMs: 0 };
    }

    const mail = await composeMail(context, message, applicantEmail, await listReferences(context, message));
    try {
      await mailTransport.sendMail(mail);
    } catch (error) {
      await recordFailedAttempt(context, message, error);
      return { deferMs: 0 };
    }
    // A bounce or a reply may already have changed the status.
    await updateMessage(context, message).set({ status: 'sent' }).where('status', '=', 'queued').execute();
    return nextMessage && { deferMs: 0 };
  },
});

export function enqueueDeliveries(transaction: Context, applicantIds: string[]): Promise<void> {
  return enqueueTasks(
    transaction,
    deliverMessagesTask,
    applicantIds.map((applicantId) => ({ applicantId })),
  );
}
