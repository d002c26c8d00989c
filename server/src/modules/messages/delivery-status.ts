import type { MessageStatus } from '@hirebell/contracts/messages';

import { findRefusal } from '../../adapters/mail-transport';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { lockActiveMemberIds } from '../notifications';
import { incrementUnreadCounts, lockConversations } from './conversations';

// RFC 3463 status codes, and the wording of servers that send none.
const MAILBOX_REASONS: [RegExp, string][] = [
  [/\b[45]\.2\.2\b|mailbox (?:is )?full|over quota|quota exceeded/i, 'Their mailbox is full.'],
  [
    /\b5\.1\.(?:[1236]|10)\b|user unknown|unknown user|no such (?:user|mailbox|domain)|does not exist|(?:address|host|domain|mailbox) (?:was )?not found/i,
    'That email address doesn’t exist.',
  ],
  [/\b5\.2\.1\b|(?:account|mailbox) (?:is |has been )?disabled/i, 'Their mailbox is closed.'],
];
const BOUNCE_REASONS: [RegExp, string][] = [
  ...MAILBOX_REASONS,
  [/\b5\.7\.\d+\b|\bspam\b/i, 'A mail server blocked it.'],
  [/\b[45]\.4\.\d\b/, 'Their mail server couldn’t be reached.'],
];

function findReason(reasons: [RegExp, string][], diagnostic: string): string | undefined {
  const text = diagnostic.replace(/\s+/g, ' ');
  return reasons.find(([pattern]) => pattern.test(text))?.[1];
}

/** Converts the diagnostic text of a bounce to the user's words. */
export function describeBounce(diagnostic: string): string {
  return findReason(BOUNCE_REASONS, diagnostic) ?? 'Their mail server didn’t accept it.';
}

/**
 * Returns the user's words for an error of sendMail() that names a fault of the recipient's mailbox. sendMail() talks
 * only to our own relay, so any other error says nothing about the recipient.
 */
export function findMailboxFault(error: unknown): string | undefined {
  const refusal = findRefusal(error);
  return refusal?.command === 'RCPT TO' ? findReason(MAILBOX_REASONS, refusal.response) : undefined;
}

interface MessageFailure {
  companyId: string;
  applicantId: string;
  messageId: string;
  /** The message is left unchanged in any other status. */
  expectedStatuses: MessageStatus[];
  failureReason: string;
  relayFailedAt?: Date;
}

/** Also makes the conversation unread for the sender, who would otherwise not learn of the failure. */
export function failMessage(
  context: Context,
  { companyId, applicantId, messageId, expectedStatuses, failureReason, relayFailedAt }: MessageFailure,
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
      .set({ status: 'failed', failureReason, relayFailedAt: relayFailedAt ?? null })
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
