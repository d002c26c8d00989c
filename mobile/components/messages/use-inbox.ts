import type { ConversationSummary } from '@hirebell/contracts/messages';
import { normalizeSearchText } from '@hirebell/contracts/text';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useScreenInfiniteQuery } from '@/hooks/use-screen-query';
import { conversationReadWrite } from '@/lib/api/message-writes';
import { createInboxQuery } from '@/lib/api/messages';
import { flattenPages } from '@/lib/api/query-client';
import { useUnsentMessages, type UnsentMessage } from '@/lib/messages/unsent-messages';
import { useIsOnline } from '@/lib/offline/connectivity';
import { useQueuedWrites } from '@/lib/offline/write-queue';

export interface InboxEntry extends Omit<ConversationSummary, 'jobId' | 'lastMessage'> {
  /** Undefined for a conversation that the server does not have yet. */
  jobId?: string;
  lastMessage: Omit<ConversationSummary['lastMessage'], 'position'>;
}

function compareEntries(first: InboxEntry, second: InboxEntry): number {
  return (
    Math.sign(second.unreadCount) - Math.sign(first.unreadCount) ||
    Date.parse(second.lastMessage.createdAt) - Date.parse(first.lastMessage.createdAt)
  );
}

function applyQueuedWrites(
  conversations: ConversationSummary[],
  readMarks: { applicantId: string; position: number }[],
  unsentMessages: UnsentMessage[],
): InboxEntry[] {
  const readPositions = new Map(readMarks.map(({ applicantId, position }) => [applicantId, position]));
  const entries = new Map<string, InboxEntry>();
  for (const conversation of conversations) {
    const isRead = (readPositions.get(conversation.applicantId) ?? 0) >= conversation.lastMessage.position;
    entries.set(conversation.applicantId, isRead ? { ...conversation, unreadCount: 0 } : conversation);
  }
  for (const {
    applicantId,
    applicantName,
    jobTitle,
    body,
    status,
    createdAt,
    isBulkDecline = false,
  } of unsentMessages) {
    const { jobId, unreadCount = 0, lastMessage } = entries.get(applicantId) ?? {};
    const hasLaterMessage = lastMessage && lastMessage.createdAt > createdAt;
    entries.set(applicantId, {
      applicantId,
      applicantName,
      jobId,
      jobTitle,
      // The server too marks a conversation as unread for the sender of a failed message.
      unreadCount: Math.max(unreadCount, status === 'failed' ? 1 : 0),
      isUnansweredDecline: isBulkDecline && !hasLaterMessage && unreadCount === 0,
      lastMessage: hasLaterMessage ? lastMessage : { direction: 'out', body, status, isAutoReply: false, createdAt },
    });
  }
  return [...entries.values()].sort(compareEntries);
}

/** Returns the conversations with this device's queued writes applied. Offline, it searches the cached ones. */
export function useInbox(searchText: string, isUnansweredDecline: boolean) {
  const isOnline = useIsOnline();
  const search = useDebouncedValue(searchText.trim());
  const query = useScreenInfiniteQuery(createInboxQuery(isOnline ? search : '', isUnansweredDecline));
  const readMarks = useQueuedWrites(conversationReadWrite).map((write) => write.payload);
  const unsentMessages = useUnsentMessages();

  function matchesSearch({ applicantName, jobTitle }: { applicantName: string; jobTitle: string }): boolean {
    return [applicantName, jobTitle].some((text) => normalizeSearchText(text).includes(normalizeSearchText(search)));
  }

  const conversations = flattenPages(query.data).filter((conversation) => isOnline || matchesSearch(conversation));
  const entries = applyQueuedWrites(conversations, readMarks, unsentMessages.filter(matchesSearch));
  const queuedDeclineCount = unsentMessages.filter((message) => message.isBulkDecline).length;
  return {
    query,
    search,
    entries: search ? entries : entries.filter((entry) => entry.isUnansweredDecline === isUnansweredDecline),
    declineCount: (query.data?.pages[0]?.unansweredDeclineCount ?? 0) + queuedDeclineCount,
  };
}
