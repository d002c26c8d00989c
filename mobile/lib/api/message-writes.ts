import {
  bulkMessageResultSchema,
  MAX_SEND_ATTEMPTS,
  messageSchema,
  type SkipReason,
} from '@hirebell/contracts/messages';
import { formatCount } from '@hirebell/contracts/text';
import { z } from 'zod';

import { reportSkippedApplicants } from '@/lib/applicants/skip-notices';
import { defineWrite, type WriteDefinition } from '@/lib/offline/write-definition';

import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries } from './cache-updates';
import { requestJson, sendRequest } from './http-client';
import { hasErrorCode } from './http-error';
import { addMessageToCache, clearCachedUnreadCount, MESSAGE_ERROR_TEXTS } from './messages';
import { getConversationOrderingKey } from './ordering-keys';

// The names let the Inbox list a conversation that the server does not have yet.
const addresseeSchema = z.object({ applicantId: z.string(), applicantName: z.string() });
const contentSchema = z.object({ jobTitle: z.string(), body: z.string(), isDecline: z.boolean().optional() });

/** The attempts span 15 seconds, which outlasts a restart of the server. */
const SEND_OPTIONS = { maxAttempts: MAX_SEND_ATTEMPTS, firstRetryDelayMs: 5000, errorTexts: MESSAGE_ERROR_TEXTS };

const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  offered_or_hired: 'they have an offer or are hired',
  already_declined: 'they’ve already had a decline',
  withdrawn: 'they withdrew their application',
  no_email: 'they have no email address. You can text or call them',
  not_found: 'their application was deleted',
};

export const messageWrite = defineWrite({
  ...SEND_OPTIONS,
  type: 'messages.send',
  payloadSchema: contentSchema.extend(addresseeSchema.shape),
  getOrderingKey: getConversationOrderingKey,
  describeFailure: ({ applicantName, body }) => ({ title: `Message to ${applicantName}`, text: body }),
  async send({ applicantId, body, isDecline }, id) {
    const url = `/applicants/${applicantId}/messages`;
    const message = await requestJson(messageSchema, { method: 'POST', url, data: { id, body, isDecline } });
    await addMessageToCache(message);
    if (message.declineType) invalidateCachedQueries(cacheKeys.applicants);
  },
});

export const bulkMessageWrite = defineWrite({
  ...SEND_OPTIONS,
  type: 'messages.send_bulk',
  payloadSchema: contentSchema.extend({ recipients: z.array(addresseeSchema.extend({ messageId: z.string() })) }),
  getOrderingKey: () => 'bulk-messages',
  listRelatedKeys: ({ recipients }) => recipients.map(getConversationOrderingKey),
  describeFailure: ({ recipients, body }) => ({
    title: `Message to ${formatCount(recipients.length, 'applicant')}`,
    text: body,
  }),
  async send({ recipients: addressees, body, isDecline }) {
    const recipients = addressees.map(({ messageId, applicantId }) => ({ messageId, applicantId }));
    const response = await sendRequest({
      method: 'POST',
      url: '/messages/bulk',
      data: { body, isDecline, recipients },
    });
    if (response.status !== 204) {
      const applicants = addressees.map(({ applicantId, applicantName }) => ({ id: applicantId, name: applicantName }));
      const { skippedRecipients } = bulkMessageResultSchema.parse(response.data);
      reportSkippedApplicants('send your message to', SKIP_REASON_TEXTS, applicants, skippedRecipients);
    }
    invalidateCachedQueries(
      cacheKeys.conversations,
      cacheKeys.applicants,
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
