import type { Message } from '@hirebell/contracts/messages';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMembership } from '@/context/session-provider';
import { useScreenInfiniteQuery } from '@/hooks/use-screen-query';
import { hasErrorCode } from '@/lib/api/http-error';
import { conversationReadWrite } from '@/lib/api/message-writes';
import { createMessageListQuery } from '@/lib/api/messages';
import { flattenPages } from '@/lib/api/query-client';
import { useUnsentMessages } from '@/lib/messages/unsent-messages';
import { enqueueWrite } from '@/lib/offline/write-queue';
import { deleteWrite } from '@/lib/offline/write-store';

export interface ThreadMessage extends Omit<Message, 'position' | 'declineType'> {
  /** Set while the message is only in this device's write queue. */
  isUnsent?: boolean;
}

/** Returns a conversation's messages newest first, with the unsent ones, and marks them read while on screen. */
export function useThread(applicantId: string) {
  const { user } = useMembership();
  const isFocused = useIsFocused();
  const query = useScreenInfiniteQuery(createMessageListQuery(applicantId));
  const isDeleted = hasErrorCode(query.error, 'not_found');
  const storedMessages = isDeleted ? [] : flattenPages(query.data);

  const position = storedMessages[0]?.position;
  const unreadCount = query.data?.pages[0]?.unreadCount;
  useEffect(() => {
    if (isFocused && position && unreadCount) void enqueueWrite(conversationReadWrite, { applicantId, position });
  }, [applicantId, isFocused, position, unreadCount]);

  // After a lost response, the server has a message that is still in the queue.
  const storedIds = new Set(storedMessages.map((message) => message.id));
  const queuedMessages = useUnsentMessages().filter((message) => message.applicantId === applicantId);
  const redundantWriteId = queuedMessages.find(({ id, status }) => status === 'failed' && storedIds.has(id))?.id;
  useEffect(() => {
    if (redundantWriteId) void deleteWrite(redundantWriteId);
  }, [redundantWriteId]);

  const unsentMessages = queuedMessages
    .filter((message) => !storedIds.has(message.id))
    .map((message): ThreadMessage => ({
      ...message,
      isUnsent: true,
      direction: 'out',
      senderUserId: user.id,
      senderName: user.name,
      senderEmail: null,
      isAutoReply: false,
      hasFullText: false,
      attachments: [],
    }));
  const messages: ThreadMessage[] = [...unsentMessages.reverse(), ...storedMessages];
  return { query, messages, isDeleted };
}
