import {
  conversationPageSchema,
  fullEmailSchema,
  messagePageSchema,
  messageSchema,
  waitingApplicantsSchema,
  type ConversationSummary,
  type Message,
  type MessagePage,
} from '@hirebell/contracts/messages';
import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries, updateCachedItems, updateCachedPages } from './cache-updates';
import { requestJson } from './http-client';
import { cursorPaging, listCachedItems } from './query-client';

export const MESSAGE_ERROR_TEXTS = {
  rate_limited: 'You’ve reached today’s limit for messages. Try again tomorrow.',
  not_found: 'This applicant is no longer available.',
};

export function createInboxQuery(search: string) {
  return infiniteQueryOptions({
    queryKey: [...cacheKeys.conversations, search],
    queryFn: ({ pageParam }) =>
      requestJson(conversationPageSchema, {
        url: '/conversations',
        params: { search: search || undefined, cursor: pageParam },
      }),
    ...cursorPaging,
    placeholderData: keepPreviousData,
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

export function createWaitingApplicantsQuery(jobId: string, hiredApplicantId?: string) {
  return queryOptions({
    queryKey: ['waiting-applicants', jobId, hiredApplicantId],
    queryFn: () =>
      requestJson(waitingApplicantsSchema, { url: `/jobs/${jobId}/waiting-applicants`, params: { hiredApplicantId } }),
    // An outdated list could send a rejection to someone who has since been hired.
    gcTime: 0,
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
  await updateCachedConversation(message.applicantId, { lastMessage: message });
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
