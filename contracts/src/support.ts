import { z } from 'zod';

import { createPageSchema, idSchema, timestampSchema } from './common';
import { createTextSchema } from './text';

export const MAX_SUPPORT_BODY_LENGTH = 5000;

export const supportTopicSchema = z.enum(['wording', 'few_applicants', 'boards', 'other']);
export type SupportTopic = z.output<typeof supportTopicSchema>;

export const SUPPORT_TOPIC_LABELS: Record<SupportTopic, string> = {
  wording: 'Improve my ad',
  few_applicants: 'I’m not getting the right applicants',
  boards: 'A job board isn’t showing my ad',
  other: 'Something else',
};

export const newSupportRequestSchema = z.object({
  id: idSchema,
  jobId: idSchema.nullish(),
  topic: supportTopicSchema.nullish(),
  body: createTextSchema({
    requiredMessage: 'Tell us what you’d like help with.',
    maxLength: MAX_SUPPORT_BODY_LENGTH,
    multiline: true,
  }),
});
export type NewSupportRequest = z.output<typeof newSupportRequestSchema>;

export const supportRequestSchema = z.object({
  id: z.string(),
  /** The number that the user quotes to support, such as "HELP-1042". */
  reference: z.string(),
  companyId: z.string(),
  jobId: z.string().nullable(),
  /** The job's title when the request was made. */
  jobTitle: z.string().nullable(),
  topic: supportTopicSchema.nullable(),
  body: z.string(),
  createdAt: timestampSchema,
});
export type SupportRequest = z.output<typeof supportRequestSchema>;

export const supportRequestPageSchema = createPageSchema(supportRequestSchema);
