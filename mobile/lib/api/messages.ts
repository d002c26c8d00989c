import {
  conversationPageSchema,
  fullEmailSchema,
  messagePageSchema,
  messageSchema,
  type ConversationSummary,
  type Message,
  type MessagePage,
} from '@hirebell/contracts/messages';
import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries, updateCachedItems, updateCachedPages } from './cache-updates';
import { requestJson, sendRequest } from './http-client';
import { cursorPaging, listCachedItems } from './query-client';

export const MESSAGE_ERROR_TEXTS = {
  rate_limited: 'You’ve reached today’s limit for messages. Try again tomorrow.',
  not_found: 'This applicant is no longer available.',
  no_email: 'They have no email address. Add one and retry, or text them.',
  offered_or_hired: 'They have an offer or are hired. To decline them anyway, change their stage and retry.',
  withdrawn: 'They withdrew their application, so we didn’t send a decline.',
  already_declined: 'They’ve already had a decline, so we didn’t send another.',
};

/** A search covers every conversation, whatever `isUnansweredDecline` is. */
export function createInboxQuery(search: string, isUnansweredDecline = false) {
  const criteria = search ? { search } : { isUnansweredDecline };
  return infiniteQueryOptions({
    queryKey: [...cacheKeys.conversations, criteria],
    queryFn: ({ pageParam }) =>
      requestJson(conversationPageSchema, {
        url: '/conversations',
        params: { ...criteria, cursor: pageParam },
      }),
    ...cursorPaging,
    placeholderData: search ? keepPreviousData : undefined,
    meta: { isPersisted: !search },
  });
}

export function findCachedConversation(applicantId: string): ConversationSummary | undefined {
  return listCachedItems<ConversationSummary>(cacheKeys.conversations).find(
    (conversation) => conversation.applicantId === applicantId,
  );
}

export function createMessageListQuery(applicantId: string) {
  return infiniteQueryOptions({
    queryKey: cacheKeys.messages(applicantId),
    queryFn: ({ pageParam }) =>
      requestJson(messagePageSchema, { url: `/applicants/${applicantId}/messages`, params: { cursor: pageParam } }),
    meta: { hasSignedUrls: true },
    ...cursorPaging,
  });
}

export function createFullEmailQuery(messageId: string) {
  return queryOptions({
    queryKey: ['full-email', messageId],
    queryFn: () => requestJson(fullEmailSchema, { url: `/messages/${messageId}/full-text` }),
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
}

function updateCachedConversation(applicantId: string, changes: Partial<ConversationSummary>): Promise<void> {
  return updateCachedItems<ConversationSummary>(cacheKeys.conversations, (items) =>
    items.map((item) => (item.applicantId === applicantId ? { ...item, ...changes } : item)),
  );
}

export async function addMessageToCache(message: Message): Promise<void> {
  await updateCachedPages<MessagePage>(cacheKeys.messages(message.applicantId), (page, pageIndex) =>
    pageIndex === 0 && message.position > (page.items[0]?.position ?? 0)
      ? { ...page, items: [message, ...page.items] }
      : page,
  );
  await updateCachedConversation(message.applicantId, { lastMessage: message, isUnansweredDecline: false });
}

export async function clearCachedUnreadCount(applicantId: string): Promise<void> {
  await updateCachedPages<MessagePage>(cacheKeys.messages(applicantId), (page) => ({ ...page, unreadCount: 0 }));
  await updateCachedConversation(applicantId, { unreadCount: 0 });
  invalidateCachedQueries(cacheKeys.unreadCounts);
}

/** Asks the server to email a failed message again. */
export async function retryDelivery(messageId: string): Promise<void> {
  const message = await requestJson(messageSchema, { method: 'POST', url: `/messages/${messageId}/retry` });
  await updateCachedItems<Message>(cacheKeys.messages(message.applicantId), (items) =>
    items.map((item) => (item.id === messageId ? message : item)),
  );
  invalidateCachedQueries(cacheKeys.conversations);
}

/** Asks the server to email every message that failed through an outage of its mail server. */
export async function retryAllDeliveries(): Promise<void> {
  await sendRequest({ method: 'POST', url: '/messages/retry' });
  invalidateCachedQueries(cacheKeys.conversations);
}
