import { z } from 'zod';

/** The Android notification channel that the app creates and every push names. */
export const PUSH_CHANNEL_ID = 'hiring';

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,512}$/),
  platform: z.enum(['ios', 'android']),
});
export type PushTokenRequest = z.output<typeof pushTokenSchema>;

export const pushDataSchema = z.object({
  type: z.enum([
    'new_applicant',
    'applicant_withdrawn',
    'new_message',
    'interview_changed',
    'publish_request',
    'payment_succeeded',
    'payment_pending',
    'payment_failed',
    'refund',
    'expiry_reminder',
    'job_expired',
    'repost_cancelled',
    'performance_alert',
  ]),
  jobId: z.string(),
  applicantId: z.string().optional(),
});
export type PushData = z.output<typeof pushDataSchema>;

export const pushPayloadSchema = pushDataSchema.extend({ title: z.string(), body: z.string() });
export type PushPayload = z.output<typeof pushPayloadSchema>;

export const unreadCountsSchema = z.object({ unreadApplicantCount: z.number(), unreadConversationCount: z.number() });
export type UnreadCounts = z.output<typeof unreadCountsSchema>;
