import { z } from 'zod';

import { timestampSchema } from './common';
import { documentLinksSchema } from './documents';

export const MAX_CERTIFICATE_COUNT = 10;

/** A change that a candidate made to their own application. */
export const candidateChangeSchema = z.object({
  id: z.number(),
  type: z.enum(['phone', 'resume', 'certificate', 'withdrawal', 'reinstatement']),
  certificate: documentLinksSchema.nullable(),
  /** Another person has applied from the same email address since. */
  isSuperseded: z.boolean(),
  createdAt: timestampSchema,
});
export type CandidateChange = z.output<typeof candidateChangeSchema>;
