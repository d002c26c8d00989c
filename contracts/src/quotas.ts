import { z } from 'zod';

/** The `details` of a 429 error for a daily quota. */
export const exceededQuotaSchema = z.object({
  quota: z.enum(['trial_posts', 'trial_posts_per_address', 'invites', 'first_messages']),
  maxCount: z.number(),
  liftedBy: z.enum(['email_verification', 'support_approval']),
});
export type ExceededQuota = z.output<typeof exceededQuotaSchema>;
