import { removeContactDetails } from '@hirebell/contracts/contact-details';
import { containsDeclineSentence, DECLINABLE_STAGES, type DeclineType } from '@hirebell/contracts/declines';
import {
  messageBodySchema,
  personalizeBody,
  type BulkMessageRequest,
  type CreateMessageRequest,
  type SkippedRecipient,
  type SkipReason,
} from '@hirebell/contracts/messages';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { isDuplicateKeyError } from '../../platform/errors';
import { publishEvent } from '../../platform/events';
import { createNotFoundError, HttpError, parseInput } from '../../platform/http/http-error';
import { clearDeclines, recordDeclines } from '../applicants';
import { appendMessages, createMissingConversations, lockConversations } from './conversations';
import { enqueueDeliveries } from './delivery';
import { generateRelayToken } from './relay-addresses';
import { enforceSendingLimits, type MessageSender } from './sending-limits';

interface OutboundContent {
  declineType: DeclineType | null;
  getBody(applicantName: string): string;
}

type LockedApplicant = Awaited<ReturnType<typeof lockApplicants>>[number];

const personalizedMessageSchema = z.object({ body: messageBodySchema });

/** The locks keep `stage` and `declinedAt` unchanged until the messages are committed. */
async function lockApplicants({ database }: Context, companyId: string, applicantIds: string[]) {
  const rows = await database
    .selectFrom('applicants')
    .select(['id as applicantId', 'name', 'email', 'sourceBoardId', 'stage', 'declinedAt', 'withdrawnAt'])
    .where('id', 'in', applicantIds)
    .where('companyId', '=', companyId)
    .orderBy('id')
    .forUpdate()
    .execute();
  if (rows.length === 0) throw createNotFoundError('Applicant', applicantIds.join(', '));
  return rows;
}

/** Returns the applicantId of each of `messageIds` that is a stored outbound message. */
async function findStoredMessages({ database }: Context, messageIds: string[]): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('messages')
    .select(['id', 'applicantId'])
    .where('id', 'in', messageIds)
    .where('direction', '=', 'out')
    .execute();
  return new Map(rows.map((row) => [row.id, row.applicantId]));
}

function findSkipReason(
  { email, stage, declinedAt, withdrawnAt }: LockedApplicant,
  { declineType }: OutboundContent,
): SkipReason | null {
  if (!email) return 'no_email';
  if (!declineType) return null;
  if (withdrawnAt) return 'withdrawn';
  if (!DECLINABLE_STAGES.includes(stage)) return 'offered_or_hired';
  return declinedAt && 'already_declined';
}

async function storeMessages(
  transaction: Context,
  sender: MessageSender,
  recipients: (LockedApplicant & { messageId: string })[],
  { declineType, getBody }: OutboundContent,
): Promise<void> {
  const applicantIds = recipients.map(({ applicantId }) => applicantId);
  await createMissingConversations(transaction, applicantIds);
  const lastPositions = await lockConversations(transaction, applicantIds);
  await enforceSendingLimits(
    transaction,
    sender,
    recipients.map((recipient) => ({ ...recipient, isFirstMessage: lastPositions.get(recipient.applicantId) === 0 })),
  );
  await appendMessages(
    transaction,
    lastPositions,
    recipients.map(({ messageId, applicantId, name }) => ({
      id: messageId,
      applicantId,
      direction: 'out',
      senderUserId: sender.userId,
      body: getBody(name),
      declineType,
      status: 'queued',
      mailMessageId: `<${messageId}@${transaction.settings.mailDomain}>`,
      bounceToken: generateRelayToken(),
    })),
  ).catch((error: unknown) => {
    throw isDuplicateKeyError(error) ? new HttpError(409, 'id_conflict', 'Another message has this id') : error;
  });
  await (declineType ? recordDeclines : clearDeclines)(transaction, applicantIds);
  await enqueueDeliveries(transaction, applicantIds);
  if (declineType) await publishEvent(transaction, 'applicantsDeclined', { companyId: sender.companyId, applicantIds });
}

/**
 * Stores one queued message for each recipient who may get it, and returns the others. A messageId that its
 * conversation already has is a replay, and is neither stored nor returned.
 */
function queueMessages(
  context: Context,
  sender: MessageSender,
  requestedRecipients: BulkMessageRequest['recipients'],
  content: OutboundContent,
): Promise<SkippedRecipient[]> {
  const applicantIds = requestedRecipients.map(({ applicantId }) => applicantId);
  const messageIds = requestedRecipients.map(({ messageId }) => messageId);
  return runTransaction(context, async (transaction) => {
    const applicants = await lockApplicants(transaction, sender.companyId, applicantIds);
    const applicantsById = new Map(applicants.map((applicant) => [applicant.applicantId, applicant]));
    const storedApplicantIds = await findStoredMessages(transaction, messageIds);

    const recipients = [];
    const skippedRecipients: SkippedRecipient[] = [];
    for (const { messageId, applicantId } of requestedRecipients) {
      if (storedApplicantIds.get(messageId) === applicantId) continue;
      const applicant = applicantsById.get(applicantId);
      const reason = applicant && findSkipReason(applicant, content);
      if (applicant && !reason) recipients.push({ ...applicant, messageId });
      else skippedRecipients.push({ applicantId, reason: reason ?? 'not_found' });
    }
    if (recipients.length > 0) await storeMessages(transaction, sender, recipients, content);
    return skippedRecipients;
  });
}

function isDeclineRequest({ isDecline, body }: Pick<CreateMessageRequest, 'isDecline' | 'body'>): boolean {
  return isDecline ?? containsDeclineSentence(body);
}

/** Throws a 409 error, whose code is the SkipReason, for a message that the applicant cannot or must not get. */
export async function createOutboundMessage(
  context: Context,
  sender: MessageSender,
  applicantId: string,
  request: CreateMessageRequest,
): Promise<void> {
  const [skipped] = await queueMessages(context, sender, [{ messageId: request.id, applicantId }], {
    declineType: isDeclineRequest(request) ? 'single' : null,
    getBody: () => request.body,
  });
  if (skipped)
    throw new HttpError(409, skipped.reason, `applicantId ${applicantId} cannot get this message: ${skipped.reason}`);
}

export function createBulkMessages(
  context: Context,
  sender: MessageSender,
  request: BulkMessageRequest,
): Promise<SkippedRecipient[]> {
  return queueMessages(context, sender, request.recipients, {
    declineType: isDeclineRequest(request) ? 'bulk' : null,
    getBody: (name) =>
      parseInput(personalizedMessageSchema, { body: personalizeBody(request.body, removeContactDetails(name)) }).body,
  });
}
