import { MAX_SEND_ATTEMPTS, messageSchema } from '@hirebell/contracts/messages';
import { formatCount } from '@hirebell/contracts/text';
import { z } from 'zod';

import { defineWrite, type WriteDefinition } from '@/lib/offline/write-definition';

import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries } from './cache-updates';
import { requestJson, sendRequest } from './http-client';
import { hasErrorCode } from './http-error';
import { addMessageToCache, clearCachedUnreadCount, MESSAGE_ERROR_TEXTS } from './messages';

// The names let the Inbox list a conversation that the server does not have yet.
const addresseeSchema = z.object({ applicantId: z.string(), applicantName: z.string() });
const contentSchema = z.object({ jobTitle: z.string(), body: z.string() });

export const messageWrite = defineWrite({
  type: 'messages.send',
  payloadSchema: contentSchema.extend(addresseeSchema.shape),
  getOrderingKey: ({ applicantId }) => `messages:${applicantId}`,
  maxAttempts: MAX_SEND_ATTEMPTS,
  errorTexts: MESSAGE_ERROR_TEXTS,
  async send({ applicantId, body }, writeId) {
    const url = `/applicants/${applicantId}/messages`;
    await addMessageToCache(await requestJson(messageSchema, { method: 'POST', url, data: { id: writeId, body } }));
  },
});

export const bulkMessageWrite = defineWrite({
  type: 'messages.send_bulk',
  payloadSchema: contentSchema.extend({ recipients: z.array(addresseeSchema.extend({ messageId: z.string() })) }),
  getOrderingKey: () => 'bulk-messages',
  maxAttempts: MAX_SEND_ATTEMPTS,
  errorTexts: MESSAGE_ERROR_TEXTS,
  describeFailure: ({ recipients, body }) => ({
    title: `Message to ${formatCount(recipients.length, 'applicant')}`,
    text: body,
  }),
  async send({ recipients, body }) {
    await sendRequest({
      method: 'POST',
      url: '/messages/bulk',
      data: { body, recipients: recipients.map(({ messageId, applicantId }) => ({ messageId, applicantId })) },
    });
    invalidateCachedQueries(
      cacheKeys.conversations,
      ...recipients.map(({ applicantId }) => cacheKeys.messages(applicantId)),
    );
  },
});

export const conversationReadWrite = defineWrite({
  type: 'messages.mark_read',
  payloadSchema: z.object({ applicantId: z.string(), position: z.number() }),
  getOrderingKey: ({ applicantId }) => `messages-read:${applicantId}`,
  mergePayloads: (_previous, next) => next,
  async send({ applicantId, position }) {
    await sendRequest({ method: 'PUT', url: `/applicants/${applicantId}/messages/read`, data: { position } }).catch(
      (error: unknown) => {
        // A conversation that the user can no longer see has no unread state.
        if (!hasErrorCode(error, 'not_found', 'membership_required')) throw error;
      },
    );
    await clearCachedUnreadCount(applicantId);
  },
});

export const messageWrites: WriteDefinition[] = [messageWrite, bulkMessageWrite, conversationReadWrite];
