import { truncateText } from '@hirebell/contracts/text';

import type { Context } from '../../platform/context';
import { hashToken } from '../../platform/crypto/secrets';
import { serializeJsonColumn } from '../../platform/database/columns';
import { runTransaction } from '../../platform/database/transaction';
import { getErrorCode, isDuplicateKeyError } from '../../platform/errors';
import { deleteDocument, storeDocument } from '../documents';
import { describeBounce, failMessage } from './delivery-status';
import { appendInboundMessage } from './inbound-messages';
import type { InboundMail } from './mail-parsing';
import { parseRelayAddress } from './relay-addresses';
import { extractReplyText } from './reply-text';

const MAX_BODY_LENGTH = 10_000;
const MAX_COMPARED_MESSAGES = 20;

export interface MailDestination {
  applicantId: string;
  applicantName: string;
  applicantEmail: string | null;
  companyId: string;
  jobId: string;
  /** The message whose bounce address the email was sent to. */
  messageId?: string;
}

export async function findMailDestination(
  { database, settings }: Context,
  address: string,
): Promise<MailDestination | undefined> {
  const relayAddress = parseRelayAddress(settings, address);
  if (!relayAddress) return undefined;
  const destinations = database
    .selectFrom('conversations')
    .innerJoin('applicants', 'applicants.id', 'conversations.applicantId')
    .select([
      'conversations.applicantId',
      'applicants.name as applicantName',
      'applicants.email as applicantEmail',
      'conversations.companyId',
      'applicants.jobId',
    ]);
  if (relayAddress.type === 'reply')
    return destinations.where('replyToken', '=', relayAddress.token).executeTakeFirst();
  return destinations
    .innerJoin('messages', 'messages.applicantId', 'conversations.applicantId')
    .select('messages.id as messageId')
    .where('bounceToken', '=', relayAddress.token)
    .executeTakeFirst();
}

/** Finds the message that an email is about: by its bounce address, by its references, or else the last one sent. */
async function findOriginalMessage(
  { database }: Context,
  { applicantId, messageId }: MailDestination,
  { references }: InboundMail,
) {
  const outboundMessages = database
    .selectFrom('messages')
    .select(['id', 'position', 'status'])
    .where('applicantId', '=', applicantId)
    .where('direction', '=', 'out')
    .orderBy('position', 'desc')
    .limit(1);
  if (messageId) return outboundMessages.where('id', '=', messageId).executeTakeFirst();
  const referencedMessage =
    references.length > 0 && (await outboundMessages.where('mailMessageId', 'in', references).executeTakeFirst());
  if (referencedMessage) return referencedMessage;
  // Skipping a failed message would let a repeated bounce fail the one before it.
  const lastMessage = await outboundMessages.where('status', '!=', 'queued').executeTakeFirst();
  return lastMessage?.status === 'sent' ? lastMessage : undefined;
}

function createDeliveredUpdate({ database }: Context) {
  return database.updateTable('messages').set({ status: 'delivered', failureReason: null });
}

/** A reply proves the delivery of the message that it answers, and of those before it. */
async function markAnsweredMessages(transaction: Context, destination: MailDestination, mail: InboundMail) {
  const originalMessage = await findOriginalMessage(transaction, destination, mail);
  if (!originalMessage) return;
  await createDeliveredUpdate(transaction).where('id', '=', originalMessage.id).execute();
  await createDeliveredUpdate(transaction)
    .where('applicantId', '=', destination.applicantId)
    .where('status', '=', 'sent')
    .where('position', '<', originalMessage.position)
    .execute();
}

async function listSentBodies({ database }: Context, applicantId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('messages')
    .select('body')
    .where('applicantId', '=', applicantId)
    .where('direction', '=', 'out')
    .orderBy('position', 'desc')
    .limit(MAX_COMPARED_MESSAGES)
    .execute();
  return rows.map((row) => row.body);
}

async function storeInboundMessage(context: Context, destination: MailDestination, mail: InboundMail): Promise<void> {
  const { applicantId, applicantEmail, companyId } = destination;
  const isAutoReply = mail.classification.type === 'auto_reply';
  const sentBodies = await listSentBodies(context, applicantId);
  const body = truncateText(extractReplyText(mail.text, sentBodies, mail.attachments.length > 0), MAX_BODY_LENGTH);
  const documents = await Promise.all(mail.attachments.map((file) => storeDocument(context, companyId, file)));

  try {
    await runTransaction(context, async (transaction) => {
      await appendInboundMessage(transaction, destination, {
        senderEmail: mail.senderEmail === applicantEmail ? null : mail.senderEmail,
        body,
        fullEmailText: body === mail.text ? null : mail.text,
        attachments: documents.length > 0 ? serializeJsonColumn(documents) : null,
        isAutoReply,
        mailMessageId: mail.messageId,
        deduplicationHash: hashToken(`${applicantId}:${mail.deduplicationKey}`),
      });
      // An auto-reply may say that the mailbox is no longer read, so it proves no delivery.
      if (!isAutoReply) await markAnsweredMessages(transaction, destination, mail);
    });
  } catch (error) {
    const isApplicantDeleted = getErrorCode(error) === 'ER_NO_REFERENCED_ROW_2';
    // After any other error the commit may have succeeded, so the files stay.
    if (!isDuplicateKeyError(error) && !isApplicantDeleted) throw error;
    await Promise.all(documents.map((document) => deleteDocument(context, document)));
  }
}

/** Resolves once the email's effect is stored. A repeated delivery has no further effect. */
export async function receiveMail(context: Context, destination: MailDestination, mail: InboundMail): Promise<void> {
  const { classification } = mail;
  if (classification.type === 'progress_report') return;
  if (classification.type === 'reply' || classification.type === 'auto_reply')
    return storeInboundMessage(context, destination, mail);

  const originalMessage = await findOriginalMessage(context, destination, mail);
  if (!originalMessage) return;
  if (classification.type === 'bounce') {
    await failMessage(context, {
      ...destination,
      messageId: originalMessage.id,
      expectedStatuses: ['queued', 'sent', 'delivered'],
      failureReason: describeBounce(classification.diagnostic),
    });
  } else {
    await createDeliveredUpdate(context).where('id', '=', originalMessage.id).execute();
  }
}
