import { z } from 'zod';

import type { Stage } from './applicants';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common';

/** No one with an offer or the job is sent a decline. */
export const DECLINABLE_STAGES: Stage[] = ['new', 'reviewing', 'interview', 'rejected'];

/** Part of the app's decline template. It marks a message as a decline when the request omits `isDecline`. */
export const DECLINE_SENTENCE = 'We’ve decided to move forward with someone else this time.';

/** Whether a decline was written in one conversation or sent as a bulk message. */
export const declineTypeSchema = z.enum(['single', 'bulk']);
export type DeclineType = z.output<typeof declineTypeSchema>;

/** The hire is named because its stage change may still be in the app's write queue. */
export const waitingApplicantsQuerySchema = pageQuerySchema
  .pick({ cursor: true })
  .extend({ hiredApplicantId: idSchema.optional() });
export type WaitingApplicantsQuery = z.output<typeof waitingApplicantsQuerySchema>;

/** A page holds one bulk message's worth of the `totalCount` applicants. */
export const waitingApplicantsSchema = createPageSchema(
  z.object({ id: z.string(), name: z.string(), shortlistedAt: timestampSchema.nullable() }),
).extend({
  totalCount: z.number(),
});
export type WaitingApplicants = z.output<typeof waitingApplicantsSchema>;
