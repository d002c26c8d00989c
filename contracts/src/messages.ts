import { z } from 'zod';

import { MAX_BULK_APPLICANTS, MAX_SEARCH_LENGTH, type ApplicantSummary } from './applicants';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { declineTypeSchema } from './declines';
import { documentLinksSchema } from './documents';
import { formErrors } from './i18n/en/form-errors';
import { getGreetingName } from './names';
import { createTextSchema } from './text';

export const MAX_MESSAGE_LENGTH = 5000;
/** Applies separately to the app's requests and to the server's SMTP deliveries. */
export const MAX_SEND_ATTEMPTS = 3;

export function createMessageBodySchema(errorTexts = formErrors) {
  return createTextSchema(
    { requiredMessage: errorTexts.messageRequired, maxLength: MAX_MESSAGE_LENGTH, multiline: true },
    errorTexts,
  );
}
export const messageBodySchema = createMessageBodySchema();

/** A decline moves its recipient to the stage `rejected`, and is sent to each applicant at most once. */
const isDeclineSchema = z.boolean().optional();

export const createMessageSchema = z.object({ id: idSchema, body: messageBodySchema, isDecline: isDeclineSchema });
export type CreateMessageRequest = z.output<typeof createMessageSchema>;

export const FIRST_NAME_PLACEHOLDER = '{first name}';
export const FIRST_NAME_PLACEHOLDERS = /[{[]{1,2} ?first[ _-]?name ?[}\]]{1,2}/gi;

export function personalizeBody(template: string, fullName: string): string {
  return template.replace(FIRST_NAME_PLACEHOLDERS, () => getGreetingName(fullName));
}

export function findUnknownPlaceholder(template: string): string | undefined {
  return /\{[\w ]{1,30}\}/.exec(template.replace(FIRST_NAME_PLACEHOLDERS, ''))?.[0];
}

const bulkMessageBodySchema = messageBodySchema.superRefine((template, context) => {
  const unknownPlaceholder = findUnknownPlaceholder(template);
  if (unknownPlaceholder)
    context.addIssue(
      `We can only fill in ${FIRST_NAME_PLACEHOLDER}. Replace ${unknownPlaceholder} with your own words.`,
    );
});

export const bulkMessageSchema = z.object({
  body: bulkMessageBodySchema,
  isDecline: isDeclineSchema,
  recipients: z
    .array(z.object({ messageId: idSchema, applicantId: idSchema }))
    .min(1, 'Choose at least one applicant.')
    .max(MAX_BULK_APPLICANTS, `Choose at most ${MAX_BULK_APPLICANTS} applicants.`)
    .refine(
      (recipients) =>
        new Set(recipients.flatMap(({ messageId, applicantId }) => [messageId, applicantId])).size ===
        recipients.length * 2,
      'Each messageId and applicantId must be unique',
    ),
});
export type BulkMessageRequest = z.output<typeof bulkMessageSchema>;

const skipReasonSchema = z.enum(['offered_or_hired', 'already_declined', 'withdrawn', 'no_email', 'not_found']);
export type SkipReason = z.output<typeof skipReasonSchema>;

const skippedRecipientSchema = z.object({ applicantId: z.string(), reason: skipReasonSchema });
export type SkippedRecipient = z.output<typeof skippedRecipientSchema>;

export const bulkMessageResultSchema = z.object({ skippedRecipients: z.array(skippedRecipientSchema) });

export const retryAllResultSchema = z.object({ retriedCount: z.number() });

/** `position` is that of the newest message that the user has seen. */
export const readMarkSchema = z.object({ position: z.int32().min(1) });

const messageDirectionSchema = z.enum(['out', 'in']);
export type MessageDirection = z.output<typeof messageDirectionSchema>;

const messageStatusSchema = z.enum(['queued', 'sent', 'delivered', 'failed']);
export type MessageStatus = z.output<typeof messageStatusSchema>;

export const messageSchema = z.object({
  id: z.string(),
  applicantId: z.string(),
  /** The 1-based order within the conversation. */
  position: z.number(),
  direction: messageDirectionSchema,
  senderUserId: z.string().nullable(),
  /** Null for an inbound message, and for a sender who has left the company. */
  senderName: z.string().nullable(),
  /** Set when a reply came from another address than the applicant's. */
  senderEmail: z.string().nullable(),
  body: z.string(),
  status: messageStatusSchema,
  failureReason: z.string().nullable(),
  declineType: declineTypeSchema.nullable(),
  isAutoReply: z.boolean(),
  /** Whether the email has text beyond `body`, such as quoted history. */
  hasFullText: z.boolean(),
  attachments: z.array(documentLinksSchema),
  createdAt: timestampSchema,
});
export type Message = z.output<typeof messageSchema>;

/** Newest first. */
export const messagePageSchema = createPageSchema(messageSchema).extend({ unreadCount: z.number() });
export type MessagePage = z.output<typeof messagePageSchema>;

export const fullEmailSchema = z.object({ text: z.string() });

export const conversationListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema({ maxLength: MAX_SEARCH_LENGTH }).optional(),
  isUnansweredDecline: z.stringbool().optional(),
});
export type ConversationListQuery = z.output<typeof conversationListQuerySchema>;

const conversationSummarySchema = z.object({
  applicantId: z.string(),
  applicantName: z.string(),
  jobId: z.string(),
  jobTitle: z.string(),
  unreadCount: z.number(),
  /** The last message is a bulk decline that has not failed, and nothing in the conversation is unread. */
  isUnansweredDecline: z.boolean(),
  /** `body` holds only the start of the message. */
  lastMessage: messageSchema
    .pick({
      position: true,
      direction: true,
      body: true,
      status: true,
      isAutoReply: true,
      createdAt: true,
    })
    .extend({ hasAttachments: z.boolean().optional() }),
});
export type ConversationSummary = z.output<typeof conversationSummarySchema>;

export const conversationPageSchema = createPageSchema(conversationSummarySchema).extend({
  /** The number of messages that POST /messages/retry would queue. */
  retryableMessageCount: z.number(),
  /** On the first page of a list that is filtered by `isUnansweredDecline`. */
  unansweredDeclineCount: z.number().optional(),
});
export type ConversationPage = z.output<typeof conversationPageSchema>;

export type Recipient = Pick<ApplicantSummary, 'id' | 'name' | 'language' | 'shortlistedAt'>;
