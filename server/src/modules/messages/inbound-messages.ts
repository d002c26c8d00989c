import { randomUUID } from 'node:crypto';

import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';

import type { Context } from '../../platform/context';
import { enqueuePushes, lockActiveMemberIds } from '../notifications';
import { appendMessages, incrementUnreadCounts, lockConversations, type NewMessage } from './conversations';

const PUSH_PREVIEW_LENGTH = 140;

/** Appends a candidate's message, which is unread for every member and, unless it is an auto-reply, pushed to them. */
export async function appendInboundMessage(
  transaction: Context,
  {
    applicantId,
    applicantName,
    companyId,
    jobId,
  }: Record<'applicantId' | 'applicantName' | 'companyId' | 'jobId', string>,
  message: Omit<NewMessage, 'id' | 'applicantId' | 'direction' | 'status'>,
): Promise<void> {
  await appendMessages(transaction, await lockConversations(transaction, [applicantId]), [
    { ...message, id: randomUUID(), applicantId, direction: 'in', status: 'delivered' },
  ]);
  const memberIds = await lockActiveMemberIds(transaction, companyId);
  await incrementUnreadCounts(transaction, applicantId, memberIds);
  if (message.isAutoReply) return;
  await enqueuePushes(transaction, companyId, memberIds, {
    type: 'new_message',
    jobId,
    applicantId,
    title: applicantName,
    body: truncateText(normalizeSingleLineText(message.body), PUSH_PREVIEW_LENGTH) || 'Replied to your message',
  });
}
