import type { MessageStatus } from '@hirebell/contracts/messages';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { lockActiveMemberIds } from '../notifications';
import { incrementUnreadCounts, lockConversations } from './conversations';

// RFC 3463 status codes, and the wording of servers that send none.
const REFUSAL_REASONS: [RegExp, string][] = [
  [/\b[45]\.2\.2\b|mailbox (?:is )?full|over quota|quota exceeded/i, 'Their mailbox is full.'],
  [
    /\b5\.1\.(?:[1236]|10)\b|user unknown|unknown user|no such (?:user|mailbox|domain)|does not exist|(?:address|host|domain|mailbox) (?:was )?not found/i,
    'That email address doesn’t exist.',
  ],
  [/\b5\.2\.1\b|(?:account|mailbox) (?:is |has been )?disabled/i, 'Their mailbox is closed.'],
  [/\b5\.7\.\d+\b|\bspam\b/i, 'A mail server blocked it.'],
  [/\b[45]\.4\.\d\b/, 'Their mail server couldn’t be reached.'],
];

/** Converts a mail server's diagnostic text to the user's words. */
export function describeRefusal(diagnostic: string): string {
  const text = diagnostic.replace(/\s+/g, ' ');
  return REFUSAL_REASONS.find(([pattern]) => pattern.test(text))?.[1] ?? 'Their mail server didn’t accept it.';
}

interface MessageFailure {
  companyId: string;
  applicantId: string;
  messageId: string;
  /** The message is left unchanged in any other status. */
  expectedStatuses: MessageStatus[];
  failureReason: string;
}

/** Also makes the conversation unread for the sender, who would otherwise not learn of the failure. */
export function failMessage(
  context: Context,
  { companyId, applicantId, messageId, expectedStatuses, failureReason }: MessageFailure,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockConversations(transaction, [applicantId]);
    const message = await database
      .selectFrom('messages')
      .select('senderUserId')
      .where('id', '=', messageId)
      .where('status', 'in', expectedStatuses)
      .executeTakeFirst();
    if (!message) return;

    await database
      .updateTable('messages')
      .set({ status: 'failed', failureReason })
      .where('id', '=', messageId)
      .execute();
    const memberIds = await lockActiveMemberIds(transaction, companyId);
    await incrementUnreadCounts(
      transaction,
      applicantId,
      memberIds.filter((userId) => userId === message.senderUserId),
    );
  });
}
