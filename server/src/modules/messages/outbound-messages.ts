import { messageBodySchema, personalizeBody, type BulkMessageRequest } from '@hirebell/contracts/messages';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { isDuplicateKeyError } from '../../platform/errors';
import { createNotFoundError, HttpError, parseInput } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { createSearchCopy } from '../job-search';
import { lockJobRow } from '../jobs';
import { appendMessages, lockConversations } from './conversations';
import { enqueueDeliveries } from './delivery';
import { getMessage } from './message-queries';
import { SUBJECT_PREFIX } from './quoted-history';
import { generateRelayToken } from './relay-addresses';
import { enforceRetryLimits, enforceSendingLimits, type MessageSender } from './sending-limits';

type MessageRecipients = BulkMessageRequest['recipients'];

const personalizedMessageSchema = z.object({ body: messageBodySchema });

/** Throws a 404 error unless every recipient is an applicant of the company. */
async function resolveRecipients({ database }: Context, companyId: string, recipients: MessageRecipients) {
  const rows = await database
    .selectFrom('applicants')
    .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
    .innerJoin('companies', 'companies.id', 'applicants.companyId')
    .leftJoin('conversations', 'conversations.applicantId', 'applicants.id')
    .select([
      'applicants.id',
      'applicants.name',
      'applicants.jobId',
      'sourceBoardId',
      'title',
      'companies.name as companyName',
    ])
    .select((builder) => builder('conversations.applicantId', 'is not', null).as('hasConversation'))
    .where(
      'applicants.id',
      'in',
      recipients.map(({ applicantId }) => applicantId),
    )
    .where('applicants.companyId', '=', companyId)
    .execute();
  const rowsById = new Map(rows.map(({ id, ...row }) => [id, row]));
  return recipients
    .map((recipient) => {
      const row = rowsById.get(recipient.applicantId);
      if (!row) throw createNotFoundError('Applicant', recipient.applicantId);
      return { ...recipient, ...row };
    })
    .sort((first, second) => (first.applicantId < second.applicantId ? -1 : 1));
}

/** Returns the resolved recipients, each of whom then has a conversation. */
async function createMissingConversations(
  transaction: Context,
  companyId: string,
  requestedRecipients: MessageRecipients,
) {
  const { database, clock } = transaction;
  const unlockedRecipients = await resolveRecipients(transaction, companyId, requestedRecipients);
  const jobIds = new Set(
    unlockedRecipients.flatMap(({ jobId, hasConversation }) => (hasConversation ? [] : [jobId])).sort(),
  );
  if (jobIds.size === 0) return unlockedRecipients;

  // The job's lock keeps the name, the title and the stage unchanged until their copies are committed.
  for (const jobId of jobIds) await lockJobRow(transaction, companyId, jobId);
  const recipients = await resolveRecipients(transaction, companyId, requestedRecipients);
  const newRecipients = recipients.filter(({ hasConversation }) => !hasConversation);
  if (newRecipients.length === 0) return recipients;

  await database
    .insertInto('conversations')
    .values(
      newRecipients.map(({ applicantId, jobId, name, title, companyName }) => ({
        applicantId,
        companyId,
        jobId,
        applicantName: createSearchCopy(name),
        jobTitle: createSearchCopy(title),
        replyToken: generateRelayToken(),
        subject: `${SUBJECT_PREFIX}: ${title} at ${companyName}`,
        lastPosition: 0,
        lastMessageAt: clock.now(),
      })),
    )
    .execute();
  return recipients;
}

/** Stores one queued message per recipient, or none. A messageId that its conversation already has is skipped. */
function queueMessages(
  context: Context,
  sender: MessageSender,
  requestedRecipients: MessageRecipients,
  getBody: (applicantName: string) => string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { companyId, userId } = sender;
    const { database, settings } = transaction;
    const recipients = await createMissingConversations(transaction, companyId, requestedRecipients);
    const applicantIds = recipients.map(({ applicantId }) => applicantId);
    const messageIds = recipients.map(({ messageId }) => messageId);
    const lastPositions = await lockConversations(transaction, applicantIds);

    const storedRows = await database
      .selectFrom('messages')
      .select(['id', 'applicantId'])
      .where('id', 'in', messageIds)
      .where('direction', '=', 'out')
      .execute();
    const storedApplicantIds = new Map(storedRows.map((row) => [row.id, row.applicantId]));
    const newRecipients = recipients
      .filter(({ messageId, applicantId }) => storedApplicantIds.get(messageId) !== applicantId)
      .map((recipient) => ({ ...recipient, isFirstMessage: lastPositions.get(recipient.applicantId) === 0 }));
    if (newRecipients.length === 0) return;

    await enforceSendingLimits(transaction, sender, newRecipients);
    await appendMessages(
      transaction,
      lastPositions,
      newRecipients.map(({ messageId, applicantId, name }) => ({
        id: messageId,
        applicantId,
        direction: 'out',
        senderUserId: userId,
        body: getBody(name),
        status: 'queued',
        mailMessageId: `<${messageId}@${settings.mailDomain}>`,
        bounceToken: generateRelayToken(),
      })),
    ).catch((error: unknown) => {
      throw isDuplicateKeyError(error) ? new HttpError(409, 'id_conflict', 'Another message has this id') : error;
    });
    await enqueueDeliveries(transaction, applicantIds);
  });
}

export function createOutboundMessage(
  context: Context,
  sender: MessageSender,
  applicantId: string,
  { id, body }: { id: string; body: string },
): Promise<void> {
  return queueMessages(context, sender, [{ messageId: id, applicantId }], () => body);
}

export function createBulkMessages(
  context: Context,
  sender: MessageSender,
  { recipients, body }: BulkMessageRequest,
): Promise<void> {
  return queueMessages(
    context,
    sender,
    recipients,
    (name) => parseInput(personalizedMessageSchema, { body: personalizeBody(body, name) }).body,
  );
}

/** Queues a failed message again. In any other status it changes nothing, so a repeated request is harmless. */
export function retryMessage(context: Context, member: MemberActor, messageId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { applicantId } = await getMessage(transaction, member, messageId);
    await lockConversations(transaction, [applicantId]);
    // A new bounceToken keeps a late report about an earlier attempt from failing this one.
    const { numUpdatedRows } = await transaction.database
      .updateTable('messages')
      .set({
        status: 'queued',
        failureReason: null,
        attemptCount: 0,
        nextAttemptAt: null,
        bounceToken: generateRelayToken(),
      })
      .where('id', '=', messageId)
      .where('status', '=', 'failed')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    await enforceRetryLimits(transaction, member.companyId, messageId);
    await enqueueDeliveries(transaction, [applicantId]);
  });
}
