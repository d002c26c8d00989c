import { personalizeBody } from '@hirebell/contracts/messages';
import { useInfiniteQuery } from '@tanstack/react-query';

import { bulkMessageWrite, messageWrite } from '@/lib/api/message-writes';
import { createInboxQuery } from '@/lib/api/messages';
import { flattenPages } from '@/lib/api/query-client';
import { useQueuedWrites } from '@/lib/offline/write-queue';

/** A message that is still in this device's write queue. */
export interface UnsentMessage {
  /** For a failed message, this is also the id of its write. */
  id: string;
  sequence: number;
  applicantId: string;
  applicantName: string;
  jobTitle: string;
  body: string;
  isBulkDecline?: boolean;
  status: 'queued' | 'failed';
  failureReason: string | null;
  createdAt: string;
}

/** Oldest first. A failed bulk message is left out, because it is retried as a whole from the sync banner. */
export function useUnsentMessages(): UnsentMessage[] {
  const singleMessages = useQueuedWrites(messageWrite).map(
    ({ id, sequence, createdAt, payload, failure }): UnsentMessage => ({
      ...payload,
      id,
      sequence,
      createdAt,
      status: failure ? 'failed' : 'queued',
      failureReason: failure?.text ?? null,
    }),
  );
  const bulkMessages = useQueuedWrites(bulkMessageWrite)
    .filter((write) => !write.failure)
    .flatMap(({ sequence, createdAt, payload: { recipients, jobTitle, body, isDecline } }) =>
      recipients.map(({ messageId, ...addressee }): UnsentMessage => ({
        ...addressee,
        id: messageId,
        sequence,
        createdAt,
        jobTitle,
        body: personalizeBody(body, addressee.applicantName),
        isBulkDecline: isDecline,
        status: 'queued',
        failureReason: null,
      })),
    );
  return [...singleMessages, ...bulkMessages].sort((first, second) => first.sequence - second.sequence);
}

/** Counts the conversations that have a failed message on this device, and that the server does not count as unread. */
export function useFailedConversationCount(): number {
  const applicantIds = useQueuedWrites(messageWrite).flatMap(({ payload, failure }) =>
    failure ? [payload.applicantId] : [],
  );
  const conversations = flattenPages(useInfiniteQuery({ ...createInboxQuery(''), enabled: false }).data);
  const unreadIds = conversations.filter(({ unreadCount }) => unreadCount > 0).map(({ applicantId }) => applicantId);
  return new Set(applicantIds.filter((applicantId) => !unreadIds.includes(applicantId))).size;
}
