import { z } from 'zod';

import { publishedTextSchema } from './jobs';

const refusedPhraseSchema = z.object({
  phrase: z.string(),
  reason: z.string(),
  field: z.enum(['title', 'description', 'screeningQuestions']),
  selection: z.object({ start: z.number(), end: z.number() }),
});
export type RefusedPhrase = z.output<typeof refusedPhraseSchema>;

/** The `details` of a 422 `ad_needs_review` error. */
export const adRefusalSchema = z.object({ phrases: z.array(refusedPhraseSchema) });

/** The refused edit of a published ad. A draft is reviewed as it is stored. */
export const reviewRequestSchema = publishedTextSchema.partial();
export type ReviewRequest = z.output<typeof reviewRequestSchema>;
