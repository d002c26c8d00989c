import { z } from 'zod';

import type { Stage } from './applicants';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { listCatalogs } from './i18n/catalog';
import { languageSchema } from './i18n/language';

/** No one with an offer or the job is sent a decline. */
export const DECLINABLE_STAGES: Stage[] = ['new', 'reviewing', 'interview', 'rejected'];

/** The sentence of the app's decline template marks a message as a decline when the request omits `isDecline`. */
export function containsDeclineSentence(body: string): boolean {
  return listCatalogs().some(({ replies }) => body.includes(replies.declineSentence));
}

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
  z.object({ id: z.string(), name: z.string(), language: languageSchema, shortlistedAt: timestampSchema.nullable() }),
).extend({
  totalCount: z.number(),
});
export type WaitingApplicants = z.output<typeof waitingApplicantsSchema>;
