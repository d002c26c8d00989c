import { z } from 'zod';

import { applicantSchema } from './applicants';
import { createPageSchema, idSchema, timestampSchema } from './common';
import { jobFieldsSchema } from './jobs';

export const pastApplicantsQuerySchema = z.object({
  /** Selects the jobs for the same role. */
  title: jobFieldsSchema.shape.title.default(''),
  /** Also selects this job and its earlier rounds, whatever their titles. */
  previousJobId: idSchema.optional(),
});
export type PastApplicantsQuery = z.output<typeof pastApplicantsQuerySchema>;

/** Someone whom the team shortlisted or rated highly in an earlier round. */
const pastApplicantSchema = applicantSchema
  .pick({
    id: true,
    name: true,
    email: true,
    language: true,
    jobId: true,
    averageRating: true,
    shortlistedAt: true,
    appliedAt: true,
  })
  .extend({
    /** The team's latest message that was not a decline. */
    lastMessagedAt: timestampSchema.nullable(),
  });
export type PastApplicant = z.output<typeof pastApplicantSchema>;

export const pastApplicantPageSchema = createPageSchema(pastApplicantSchema);
