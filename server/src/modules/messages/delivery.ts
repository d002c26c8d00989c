import { MAX_SEND_ATTEMPTS } from '@hirebell/contracts/messages';
import type { SendMailOptions } from 'nodemailer';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { prepareQuery } from '../../platform/database/prepared-query';
import { getErrorCode, getErrorMessage } from '../../platform/errors';
import { renderMailHtml } from '../../platform/mail/mail-html';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { MAX_MAIL_ATTEMPTS } from '../notifications';
import { describeRefusal, failMessage } from './delivery-status';
import { FOOTER_SUFFIX } from './quoted-history';
import { getBounceAddress, getReplyAddress } from './relay-addresses';

const FIRST_RETRY_DELAY_MS = 10_000;
const RETRY_DELAY_FACTOR = 5;
const MAX_REFERENCE_COUNT = 10;

const selectQueuedMessages = prepareQuery((database, { applicantId }: { applicantId: string }) =>
  database
    .selectFrom('conversations')
    .innerJoin('applicants', 'applicants.id', 'conversations.applicantId')
    .innerJoin('companies', 'companies.id', 'conversations.companyId')
    .innerJoin('messages', 'messages.applicantId', 'conversations.applicantId')
    .leftJoin('users', 'users.id', 'senderUserId')
    .select([
      'messages.id',
      'messages.applicantId',
      'messages.position',
      'body',
      'mailMessageId',
      'bounceToken',
      'attemptCount',
      'nextAttemptAt',
      'conversations.companyId',
      'replyToken',
      'subject',
      'applicants.name as applicantName',
      'applicants.email as applicantEmail',
      'companies.name as companyName',
      'companies.slug as companySlug',
      'users.name as senderName',
    ])
    .$narrowType<{ mailMessageId: string; bounceToken: string }>()
    .where('conversations.applicantId', '=', applicantId)
    .where('messages.status', '=', 'queued')
    .orderBy('messages.position')
    .limit(2),
);

type QueuedMessage = Awaited<ReturnType<typeof selectQueuedMessages>>[number];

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

function composeMail({ settings, clock }: Context, message: QueuedMessage, references: string[]): SendMailOptions {
  const { body, subject, companyName, senderName } = message;
  // From carries the token too, because some clients and address books ignore Reply-To.
  const address = getReplyAddress(settings, message.companySlug, message.replyToken);
  const to = { name: message.applicantName, address: message.applicantEmail };
  const footer = `Reply to this email to answer. ${companyName} ${FOOTER_SUFFIX}`;
  return {
    envelope: { from: getBounceAddress(settings, message.bounceToken), to: to.address },
    dsn: { return: 'headers', notify: ['success', 'failure'] },
    from: { name: senderName ? `${senderName} at ${companyName}` : companyName, address },
    replyTo: { name: companyName, address },
    to,
    date: clock.now(),
    subject: references.length > 0 ? `Re: ${subject}` : subject,
    // Constant across attempts, so that the recipient's server can discard a repeated delivery.
    messageId: message.mailMessageId,
    inReplyTo: references.at(-1),
    references,
    text: `${body}\n\n-- \n${footer}`,
    html: renderMailHtml(settings, 'message', { subject, text: body, footer }),
  };
}

async function recordFailedAttempt(context: Context, message: QueuedMessage, error: unknown): Promise<void> {
  const { id: messageId, applicantId, companyId } = message;
  const attemptCount = message.attemptCount + 1;
  const errorCode = getErrorCode(error);
  context.logger.warn({ messageId, attemptCount, errorCode }, 'Message delivery attempt failed');

  if (attemptCount >= MAX_SEND_ATTEMPTS) {
    const isRefusal = errorCode === 'EENVELOPE' || errorCode === 'EMESSAGE';
    const failureReason = isRefusal ? describeRefusal(getErrorMessage(error)) : 'We couldn’t reach our mail server.';
    await failMessage(context, { companyId, applicantId, messageId, expectedStatuses: ['queued'], failureReason });
    return;
  }
  const delayMs = FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** (attemptCount - 1);
  await context.database
    .updateTable('messages')
    .set({ attemptCount, nextAttemptAt: new Date(context.clock.now().getTime() + delayMs) })
    .where('id', '=', messageId)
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
    const { database, clock, mailTransport } = context;
    const [message, nextMessage] = await selectQueuedMessages(database, { applicantId });
    if (!message) return;
    const remainingDelayMs = (message.nextAttemptAt?.getTime() ?? 0) - clock.now().getTime();
    if (remainingDelayMs > 0) return { deferMs: remainingDelayMs };

    const mail = composeMail(context, message, await listReferences(context, message));
    try {
      await mailTransport.sendMail(mail);
    } catch (error) {
      await recordFailedAttempt(context, message, error);
      return { deferMs: 0 };
    }
    // A bounce or a reply may already have changed the status.
    await database
      .updateTable('messages')
      .set({ status: 'sent' })
      .where('id', '=', message.id)
      .where('status', '=', 'queued')
      .execute();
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
