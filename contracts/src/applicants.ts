import { z } from 'zod';

import { boardIdSchema } from './boards';
import { candidateChangeSchema } from './candidate-changes';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { documentLinksSchema } from './documents';
import { interviewSummarySchema } from './interview-summary';
import { languageSchema } from './i18n/language';
import { createTextSchema } from './text';

export const MAX_RESUME_BYTES = 10 * 1024 * 1024;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_BULK_APPLICANTS = 200;
export const MAX_SEARCH_LENGTH = 254;
export const MAX_STARS = 5;
export const FORMER_MEMBER_NAME = 'Former member';

export const stageSchema = z.enum(['new', 'reviewing', 'interview', 'offer', 'hired', 'rejected']);
export type Stage = z.output<typeof stageSchema>;

export const STAGE_LABELS: Record<Stage, string> = {
  new: 'New',
  reviewing: 'Reviewing',
  interview: 'Interview',
  offer: 'Offer',
  hired: 'Hired',
  rejected: 'Rejected',
};

export const applicantSortSchema = z.enum(['newest', 'oldest', 'rating', 'name', 'interview']);
export type ApplicantSort = z.output<typeof applicantSortSchema>;

export const applicantCriteriaSchema = z.object({
  sort: applicantSortSchema.default('newest'),
  stage: stageSchema.optional(),
  minRating: z.coerce.number().min(1).max(MAX_STARS).optional(),
  sourceBoardId: boardIdSchema.optional(),
  hasCoverLetter: z.stringbool().optional(),
  unread: z.stringbool().optional(),
  meetsRequirements: z.stringbool().optional(),
  search: createTextSchema({ maxLength: MAX_SEARCH_LENGTH }).optional(),
});
export type ApplicantCriteria = z.output<typeof applicantCriteriaSchema>;

export const applicantListQuerySchema = applicantCriteriaSchema.extend(pageQuerySchema.shape);
export type ApplicantListQuery = z.output<typeof applicantListQuerySchema>;

const screeningAnswerSchema = z.object({ questionId: z.string(), prompt: z.string(), answer: z.string().nullable() });
export type ScreeningAnswer = z.output<typeof screeningAnswerSchema>;

const applicantSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Null only for a walk-in, who then has a phone number. */
  email: z.string().nullable(),
  /** E.164, or as typed when it does not parse. */
  phone: z.string().nullable(),
  formattedPhone: z.string().nullable(),
  sourceBoardId: z.string(),
  sourceName: z.string(),
  stage: stageSchema,
  /** Unrounded. Null until someone rates the applicant. */
  averageRating: z.number().nullable(),
  ratingCount: z.number(),
  /** The caller's own stars. No response holds another user's. */
  myRating: z.number().nullable(),
  answers: z.array(screeningAnswerSchema),
  /** False only when an answer is one of its question's options, but not a preferred one. */
  meetsRequirements: z.boolean(),
  interview: interviewSummarySchema.nullable(),
  hasCoverLetter: z.boolean(),
  /** In which the candidate last sent a form, and gets automatic emails. */
  language: languageSchema,
  withdrawnAt: timestampSchema.nullable(),
  unread: z.boolean(),
  /** The public form's honeypot field was filled, by a script or by a candidate's form filler. */
  possibleSpam: z.boolean(),
  /** When a member chose "Keep for next time". */
  shortlistedAt: timestampSchema.nullable(),
  appliedAt: timestampSchema,
  /** Later than `appliedAt` once a repeated application has changed the record. */
  submittedAt: timestampSchema,
});
export type ApplicantSummary = z.output<typeof applicantSummarySchema>;

export const applicantPageSchema = createPageSchema(applicantSummarySchema);

export const applicantCountsSchema = z.object({
  total: z.number(),
  unread: z.number(),
  stages: z.record(stageSchema, z.number()),
  /** The sources that have sent an applicant, largest first. */
  sources: z.array(z.object({ id: z.string(), name: z.string(), count: z.number() })),
  /** The latest `submittedAt` of the counted applicants. */
  lastSubmittedAt: timestampSchema.nullable(),
});
export type ApplicantCounts = z.output<typeof applicantCountsSchema>;

export const noteSchema = z.object({
  id: z.string(),
  applicantId: z.string(),
  /** Null once the author has left the company. */
  authorId: z.string().nullable(),
  authorName: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
});
export type Note = z.output<typeof noteSchema>;

const submissionSchema = z.object({
  ...applicantSummarySchema.pick({ name: true, phone: true, formattedPhone: true, possibleSpam: true }).shape,
  coverLetter: z.string().nullable(),
  answers: z.array(screeningAnswerSchema),
  resume: documentLinksSchema.nullable(),
  /** The latest résumé that a board sent was over the limit and was not stored. */
  resumeTooLarge: z.boolean(),
  submittedAt: timestampSchema,
});
export type Submission = z.output<typeof submissionSchema>;

const otherApplicationSchema = z.object({
  applicantId: z.string(),
  name: z.string(),
  jobId: z.string(),
  jobTitle: z.string(),
  stage: stageSchema,
  appliedAt: timestampSchema,
});
export type OtherApplication = z.output<typeof otherApplicationSchema>;

export const applicantSchema = applicantSummarySchema.extend({
  ...submissionSchema.shape,
  jobId: z.string(),
  jobTitle: z.string(),
  /** The link for a text, which can only book. Null without an interview. */
  bookingUrl: z.string().nullable(),
  resumeFileUrl: z.string().nullable(),
  resumeViewerUrl: z.string().nullable(),
  resumeMime: z.string().nullable(),
  /** Oldest first. */
  notes: z.array(noteSchema),
  /** The record before each repeated application, and any possible spam that did not replace it. Newest first. */
  earlierSubmissions: z.array(submissionSchema),
  /** Newest first. */
  candidateChanges: z.array(candidateChangeSchema),
  /** Applications to the company's other jobs with the same email address or, without one, phone. Newest first. */
  otherApplications: z.array(otherApplicationSchema),
});
export type Applicant = z.output<typeof applicantSchema>;

export const changeStageSchema = z.object({ stage: stageSchema });

export const bulkChangeStageSchema = changeStageSchema.extend({
  applicantIds: z
    .array(idSchema)
    .min(1, 'Select at least one applicant.')
    .max(MAX_BULK_APPLICANTS, `Select at most ${MAX_BULK_APPLICANTS} applicants.`),
  /** When given, an applicant at any other stage is left there. */
  fromStages: z.array(stageSchema).max(stageSchema.options.length).optional(),
});
export type BulkChangeStageRequest = z.output<typeof bulkChangeStageSchema>;

export const stageChangeResultSchema = applicantCountsSchema.extend({
  skippedApplicants: z.array(applicantSummarySchema.pick({ id: true, name: true, stage: true })),
});
export type StageChangeResult = z.output<typeof stageChangeResultSchema>;

/** `appliedUntil` is the latest `submittedAt` that the user has seen. */
export const markReadSchema = z.object({ appliedUntil: z.iso.datetime() });

export const rateApplicantSchema = z.object({ stars: z.int().min(1).max(MAX_STARS) });

export const createNoteSchema = z.object({
  id: idSchema,
  body: createTextSchema({ requiredMessage: 'Write a note first.', maxLength: MAX_NOTE_LENGTH, multiline: true }),
});
export type CreateNoteRequest = z.output<typeof createNoteSchema>;

/** Never rounds up to a whole number, so that an applicant shown as "4.0" passes the filter for 4 stars. */
export function formatAverageRating(averageRating: number): string {
  return Math.min(averageRating, Math.floor(averageRating) + 0.9).toFixed(1);
}
