import { z } from 'zod';

import { boardDistributionSchema, boardIdSchema } from './boards';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { countryCodeSchema, currencyCodeSchema, formatCompanyLocation, regionSchema, type Company } from './companies';
import { jobOutcomeSchema } from './job-outcome';
import { DEFAULT_JOB_TERMS, jobTermsSchema } from './job-terms';
import { createTextSchema } from './text';

export const TITLE_LENGTH = { minLength: 5, maxLength: 100 };
export const DESCRIPTION_LENGTH = { minLength: 100, maxLength: 10_000 };
export const MAX_LOCATION_LENGTH = 200;
export const MAX_SCREENING_QUESTIONS = 5;
export const MAX_PROMPT_LENGTH = 200;
export const MAX_CHOICE_COUNT = 8;
export const MAX_CHOICE_LENGTH = 80;
export const NEWEST_APPLICANT_COUNT = 3;
const YES_NO_OPTIONS = ['Yes', 'No'];

const jobStatusSchema = z.enum(['draft', 'pending_payment', 'live', 'closed', 'expired']);
export type JobStatus = z.output<typeof jobStatusSchema>;

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  draft: 'Draft',
  pending_payment: 'Confirming payment',
  live: 'Live',
  closed: 'Closed',
  expired: 'Expired',
};

export const employmentTypeSchema = z.enum(['full_time', 'part_time', 'contract', 'temporary']);
export type EmploymentType = z.output<typeof employmentTypeSchema>;

export const EMPLOYMENT_TYPE_LABELS: Record<EmploymentType, string> = {
  full_time: 'Full-time',
  part_time: 'Part-time',
  contract: 'Contract',
  temporary: 'Temporary',
};

export const payPeriodSchema = z.enum(['hour', 'day', 'week', 'month', 'year']);
export type PayPeriod = z.output<typeof payPeriodSchema>;

const choicesSchema = z
  .array(createTextSchema({ maxLength: MAX_CHOICE_LENGTH }))
  .overwrite((choices) => [...new Set(choices)].filter(Boolean))
  .max(MAX_CHOICE_COUNT, `Offer at most ${MAX_CHOICE_COUNT} choices.`);

export const screeningQuestionSchema = z.object({
  id: idSchema,
  type: z.enum(['yes_no', 'single_choice', 'short_text']),
  prompt: createTextSchema({ maxLength: MAX_PROMPT_LENGTH }),
  /** The choices of a `single_choice` question; empty for the other types. */
  options: choicesSchema.default([]),
  required: z.boolean().default(false),
  /** The answers that meet the job's requirements, from getAnswerOptions(). Absent or empty when any answer does. */
  preferredAnswers: choicesSchema.optional(),
});
export type ScreeningQuestion = z.output<typeof screeningQuestionSchema>;
/** What candidates and boards see of a question. */
export type PublicQuestion = Omit<ScreeningQuestion, 'preferredAnswers'>;

/** Returns the answers that a question allows, or an empty array when the answer is free text. */
export function getAnswerOptions({ type, options }: Pick<ScreeningQuestion, 'type' | 'options'>): string[] {
  if (type === 'short_text') return [];
  return type === 'yes_no' ? YES_NO_OPTIONS : options;
}

const preferredAnswersCheck = z.refine<ScreeningQuestion>(
  (question) => (question.preferredAnswers ?? []).every((answer) => getAnswerOptions(question).includes(answer)),
  { path: ['preferredAnswers'], error: 'Choose from the question’s own answers, such as “Yes” or “No”.' },
);

const payAmountSchema = z
  .int('Enter a valid amount.')
  .min(1, 'Enter an amount above zero.')
  .max(1e12, 'That amount is too large.')
  .nullable();

/** The editable fields of a job. A draft may leave any of them incomplete. */
export const jobFieldsSchema = z.object({
  title: createTextSchema({ maxLength: TITLE_LENGTH.maxLength }),
  description: createTextSchema({ maxLength: DESCRIPTION_LENGTH.maxLength, multiline: true }),
  location: createTextSchema({ maxLength: MAX_LOCATION_LENGTH }),
  city: createTextSchema({ maxLength: 80 }),
  region: regionSchema,
  country: countryCodeSchema,
  /** Makes a town in `location` that the gazetteer lacks the job's city. */
  isTownConfirmed: z.boolean(),
  remote: z.boolean(),
  employmentType: employmentTypeSchema,
  payMin: payAmountSchema,
  payMax: payAmountSchema,
  payPeriod: payPeriodSchema,
  currency: currencyCodeSchema,
  ...jobTermsSchema.shape,
  premiumBoardIds: z
    .array(boardIdSchema)
    .max(50)
    .overwrite((boardIds) => [...new Set(boardIds)]),
  screeningQuestions: z
    .array(screeningQuestionSchema.check(preferredAnswersCheck))
    .max(MAX_SCREENING_QUESTIONS, `Ask at most ${MAX_SCREENING_QUESTIONS} questions.`),
});
export type JobFields = z.output<typeof jobFieldsSchema>;

/** The rules for the title and description at publish time and in every later edit. */
export const publishedTextSchema = z.object({
  title: createTextSchema({ requiredMessage: 'Enter a job title.', ...TITLE_LENGTH }),
  description: createTextSchema({ requiredMessage: 'Describe the job.', ...DESCRIPTION_LENGTH, multiline: true }),
});

/** The fields whose rules are stricter at publish time than in a draft. */
export const publishableShape = {
  ...publishedTextSchema.shape,
  location: createTextSchema({ requiredMessage: 'Enter where the job is.', maxLength: MAX_LOCATION_LENGTH }),
  screeningQuestions: jobFieldsSchema.shape.screeningQuestions.superRefine((questions, context) => {
    for (const [index, { id, type, prompt, options }] of questions.entries()) {
      // Answers are keyed by the question's id.
      if (questions.findIndex((question) => question.id === id) < index)
        context.addIssue({ code: 'custom', path: [index, 'id'], message: 'Each question id must be unique' });
      if (prompt === '')
        context.addIssue({ code: 'custom', path: [index, 'prompt'], message: 'Write the question, or remove it.' });
      if (type === 'single_choice' && options.length < 2)
        context.addIssue({ code: 'custom', path: [index, 'options'], message: 'Offer at least 2 different choices.' });
    }
  }),
};

export const REVERSED_PAY_MESSAGE = 'The maximum can’t be lower than the minimum.';

export const payRangeCheck = z.refine<Pick<JobFields, 'payMin' | 'payMax'>>(
  ({ payMin, payMax }) => payMin === null || payMax === null || payMin <= payMax,
  {
    path: ['payMax'],
    error: REVERSED_PAY_MESSAGE,
    // By default, an error in an unrelated field can skip this check.
    when: ({ issues }) => issues.every(({ path }) => path?.[0] && path[0] !== 'payMin' && path[0] !== 'payMax'),
  },
);

export const publishableJobSchema = jobFieldsSchema.extend(publishableShape).check(payRangeCheck);

export function createDefaultJobFields(company: Pick<Company, 'city' | 'region' | 'country' | 'currency'>): JobFields {
  return {
    title: '',
    description: '',
    location: formatCompanyLocation(company),
    city: company.city,
    region: company.region,
    country: company.country,
    isTownConfirmed: false,
    remote: false,
    employmentType: 'full_time',
    payMin: null,
    payMax: null,
    payPeriod: 'hour',
    currency: company.currency,
    ...DEFAULT_JOB_TERMS,
    premiumBoardIds: [],
    screeningQuestions: [],
  };
}

const jobWriteShape = {
  /** The version that the write is based on; 0 for a job that the server has not stored yet. */
  version: z.int().min(0).optional(),
  mutationId: idSchema.optional(),
};

export const saveDraftSchema = jobFieldsSchema.partial().extend(jobWriteShape);
export type SaveDraftRequest = z.output<typeof saveDraftSchema>;

export const editJobTextSchema = jobFieldsSchema
  .pick({ title: true, description: true })
  .partial()
  .extend(jobWriteShape)
  .strict();
export type EditJobTextRequest = z.output<typeof editJobTextSchema>;

export const jobTabSchema = z.enum(['active', 'drafts', 'closed']);
export type JobTab = z.output<typeof jobTabSchema>;

export const TABS_BY_STATUS: Record<JobStatus, JobTab> = {
  draft: 'drafts',
  pending_payment: 'active',
  live: 'active',
  closed: 'closed',
  expired: 'closed',
};

export const jobListQuerySchema = pageQuerySchema.extend({ tab: jobTabSchema.default('active') });
export type JobListQuery = z.output<typeof jobListQuerySchema>;

export const jobSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  location: z.string(),
  remote: z.boolean(),
  payMin: z.number().nullable(),
  payMax: z.number().nullable(),
  payPeriod: payPeriodSchema,
  currency: z.string(),
  ...jobTermsSchema.pick({ extraPay: true, openingCount: true }).shape,
  status: jobStatusSchema,
  /** Null unless the job is live. */
  daysLeft: z.number().nullable(),
  expiresAt: timestampSchema.nullable(),
  closedAt: timestampSchema.nullable(),
  /** Set when support has removed the job, which can then be neither edited nor reposted. */
  removalReason: z.string().nullish(),
  /** When a member last asked the owner to publish this draft. Null for any other job. */
  publishRequestedAt: timestampSchema.nullable(),
  /** Whether this is a draft whose last payment failed, other than at the owner's request. */
  paymentFailed: z.boolean().optional(),
  updatedAt: timestampSchema,
  applicantCount: z.number(),
  /** Applicants that the caller has not opened. */
  newApplicantCount: z.number(),
  /** Newest first, at most NEWEST_APPLICANT_COUNT. */
  newestApplicantNames: z.array(z.string()),
  /** A single job has it once published. A list item has it once ended. */
  outcome: jobOutcomeSchema.optional(),
});
export type JobSummary = z.output<typeof jobSummarySchema>;

export const jobPageSchema = createPageSchema(jobSummarySchema);

export const jobCountsSchema = z.record(jobTabSchema, z.number());
export type JobCounts = z.output<typeof jobCountsSchema>;

export const jobSchema = jobSummarySchema.extend({
  companyId: z.string(),
  description: z.string(),
  city: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  isTownConfirmed: z.boolean(),
  employmentType: employmentTypeSchema,
  ...jobTermsSchema.shape,
  premiumBoardIds: z.array(z.string()),
  screeningQuestions: z.array(screeningQuestionSchema),
  version: z.number(),
  postedAt: timestampSchema.nullable(),
  repostOfJobId: z.string().nullable(),
  /** The job that this one closes and succeeds when it is published. */
  replacesJobId: z.string().nullable(),
  /** The next hiring round, a draft included. */
  repostedAsJobId: z.string().nullable(),
  publicUrl: z.string(),
  shortUrl: z.string(),
  distributions: z.array(boardDistributionSchema),
});
export type Job = z.output<typeof jobSchema>;

export function formatJobTitle({ title }: Pick<JobSummary, 'title'>): string {
  return title.trim() || 'Untitled job';
}

type LocatedJob = Pick<JobSummary, 'title' | 'location'>;

/** Returns the title, with the first part of the location if one of `otherJobs` has that title at another location. */
export function formatJobLabel(job: LocatedJob, otherJobs: LocatedJob[]): string {
  const getShortLocation = ({ location }: LocatedJob) => location.replace(/,.*/s, '').trim();
  const isSameText = (first: string, second: string) => first.toLowerCase() === second.toLowerCase();
  const shortLocation = getShortLocation(job);
  const isAmbiguous = otherJobs.some(
    (other) => isSameText(other.title, job.title) && !isSameText(getShortLocation(other), shortLocation),
  );
  return isAmbiguous && shortLocation ? `${job.title} (${shortLocation})` : job.title;
}

export function formatJobLocation({ location, remote }: Pick<JobSummary, 'location' | 'remote'>): string {
  return (
    [remote && !/\bremote\b/i.test(location) && 'Remote', location].filter(Boolean).join(' · ') || 'No location yet'
  );
}
