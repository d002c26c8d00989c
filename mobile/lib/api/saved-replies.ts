import {
  MAX_SAVED_REPLIES,
  savedReplyPageSchema,
  savedReplySchema,
  type SavedReply,
} from '@hirebell/contracts/saved-replies';
import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { defineWrite } from '@/lib/offline/write-definition';

import { updateCachedQueries } from './cache-updates';
import { requestJson, sendRequest } from './http-client';

export const savedRepliesQuery = queryOptions({
  queryKey: ['saved-replies'],
  queryFn: async () => (await requestJson(savedReplyPageSchema, { url: '/saved-replies' })).items,
});

const replyChangeSchema = z.object({ reply: savedReplySchema, isDeleted: z.boolean() });

export function applyReplyChange(
  replies: SavedReply[],
  { reply, isDeleted }: z.output<typeof replyChangeSchema>,
): SavedReply[] {
  const otherReplies = replies.filter(({ id }) => id !== reply.id);
  return isDeleted
    ? otherReplies
    : [...otherReplies, reply].sort((first, second) => first.title.localeCompare(second.title));
}

export const savedReplyWrite = defineWrite({
  type: 'saved_reply.change',
  payloadSchema: replyChangeSchema,
  // One key, so that a deletion frees its slot before a later reply needs it.
  getOrderingKey: () => 'saved-replies',
  async send(change) {
    const { id, ...data } = change.reply;
    const url = `/saved-replies/${id}`;
    await sendRequest(change.isDeleted ? { method: 'DELETE', url } : { method: 'PUT', url, data });
    await updateCachedQueries<SavedReply[]>(savedRepliesQuery.queryKey, (replies) => applyReplyChange(replies, change));
  },
  errorTexts: { too_many_replies: `You can save up to ${MAX_SAVED_REPLIES} replies. Delete one and retry.` },
  describeFailure: ({ reply: { title, body }, isDeleted }) =>
    isDeleted ? { title: `Delete the saved reply “${title}”` } : { title: `Saved reply “${title}”`, text: body },
});
