import type { DeclineType } from '@hirebell/contracts/declines';
import type { MessageDirection, MessageStatus } from '@hirebell/contracts/messages';
import type { Generated } from 'kysely';
import type { BooleanColumn, JsonText } from '../../platform/database/columns';
import type { StoredDocument } from '../documents';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    conversations: {
      applicantId: string;
      companyId: string;
      replyToken: string;
      /** Fixed by the first message: mail clients start a new thread when the subject changes. */
      subject: string;
      lastPosition: number;
      lastMessageAt: Date;
    };
    messages: {
      applicantId: string;
      position: number;
      id: string;
      direction: MessageDirection;
      senderUserId: string | null;
      /** The From address of a reply, when it is not the applicant's. */
      senderEmail: string | null;
      body: string;
      /** Null when `body` is the whole text. */
      fullEmailText: string | null;
      attachments: JsonText<StoredDocument[]> | null;
      status: MessageStatus;
      failureReason: string | null;
      /** When the message failed through a fault of our SMTP relay, and not of the recipient's address. */
      relayFailedAt: Date | null;
      declineType: DeclineType | null;
      isAutoReply: BooleanColumn;
      /** The Message-ID header, with its angle brackets. */
      mailMessageId: string | null;
      deduplicationHash: Buffer | null;
      bounceToken: string | null;
      attemptCount: Generated<number>;
      nextAttemptAt: Date | null;
      createdAt: Date;
    };
    saved_replies: { companyId: string; id: string; title: string; body: string; isDecline: BooleanColumn };
    unread_conversations: { userId: string; applicantId: string; unreadCount: number };
  }
}
