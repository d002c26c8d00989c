import { fillSavedReply, type SavedReply } from '@hirebell/contracts/saved-replies';

import { useScreenQuery } from '@/hooks/use-screen-query';
import { applyReplyChange, savedRepliesQuery, savedReplyWrite } from '@/lib/api/saved-replies';
import type { TemplateNames } from '@/lib/messages/reply-templates';
import { usePendingPayloads } from '@/lib/offline/write-queue';

/** Returns the company's saved replies with this device's queued changes applied. */
export function useSavedReplies() {
  const query = useScreenQuery(savedRepliesQuery);
  return { query, replies: usePendingPayloads(savedReplyWrite).reduce(applyReplyChange, query.data ?? []) };
}

export function useFilledReplies(names: TemplateNames): SavedReply[] {
  return useSavedReplies().replies.map((reply) => ({ ...reply, body: fillSavedReply(reply.body, names) }));
}
