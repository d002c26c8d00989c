import { z } from 'zod';

import { createPageSchema, timestampSchema } from './common';
import { bookedInterviewSchema } from './interviews';

const jobItemSchema = z.object({ jobId: z.string(), jobTitle: z.string() });

/** A row of "Needs you". A new type also needs a source in the server's action-items module, and a row in the app. */
const actionItemSchema = z.discriminatedUnion('type', [
  jobItemSchema.extend({ type: z.literal('interviews_today'), interviews: z.array(bookedInterviewSchema) }),
  jobItemSchema.extend({ type: z.literal('payment_failed') }),
  jobItemSchema.extend({ type: z.literal('job_expiring'), expiresAt: timestampSchema }),
  jobItemSchema.extend({ type: z.literal('performance_alert'), applicantCount: z.number(), elapsedDays: z.number() }),
]);
export type ActionItem = z.output<typeof actionItemSchema>;

export const actionItemPageSchema = createPageSchema(actionItemSchema);
