import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { getAnswerOptions, RESUME_TOO_LARGE_MESSAGE } from '@hirebell/contracts/applications';
import { formatDate, formatDateTime } from '@hirebell/contracts/dates';
import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';

import type { Context, ServerSettings } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { renderDescriptionHtml } from '../ads';
import type { FormValues } from './application-request';
import { CompressibleBody } from './compressible-body';
import { createJobCard, formatJobFacts } from './job-cards';
import { serializeJobPosting } from './job-posting';
import { listCompanyJobs } from './job-search';
import { renderPage } from './page-response';
import type { PendingResume } from './pending-resumes';
import type { PublicJob } from './public-jobs';

const MAX_PREVIEW_LENGTH = 200;
const SUGGESTED_JOB_COUNT = 3;

/** Why a submitted form is shown again. */
export interface FormRejection {
  statusCode: number;
  reason: string;
  /** Keyed by input name. */
  errors: Record<string, string>;
  pendingResume?: PendingResume;
}

type RejectedForm = FormRejection & { sourceId: string; values: FormValues };

function describeForm(job: PublicJob) {
  return {
    questions: parseJsonColumn(job.screeningQuestions).map((question) => ({
      name: `answers.${question.id}`,
      label: question.prompt,
      isRequired: question.required,
      choices: getAnswerOptions(question),
    })),
    maxResumeBytes: MAX_RESUME_BYTES,
    resumeSizeError: RESUME_TOO_LARGE_MESSAGE,
    values: {},
    errors: {},
  };
}

/** The result depends only on `job.pageRevision`: it shows no relative time, and its form posts to the current URL. */
export function renderJobPage(settings: ServerSettings, job: PublicJob): CompressibleBody {
  const card = createJobCard(settings, job);
  const descriptionHtml = renderDescriptionHtml(job.description);
  const summary = [card.pay, formatJobFacts(card), normalizeSingleLineText(job.description)]
    .filter(Boolean)
    .join(' · ');
  const head = {
    title: `${job.title} at ${job.companyName}`,
    preview: {
      path: card.path,
      description: truncateText(summary, MAX_PREVIEW_LENGTH),
      imageUrl: card.company.logoUrl,
    },
  };
  return renderPage(settings, 'job', head, {
    job: card,
    deadline: formatDateTime(job.expiresAt, job.timeZone),
    descriptionHtml,
    jsonLd: serializeJobPosting(settings, job, descriptionHtml),
    form: describeForm(job),
  });
}

export function renderRejectedFormPage(settings: ServerSettings, job: PublicJob, form: RejectedForm): CompressibleBody {
  const card = createJobCard(settings, job);
  return renderPage(
    settings,
    'rejected-form',
    { title: `Not sent yet: ${job.title} at ${job.companyName}` },
    { job: card, form: { ...describeForm(job), ...form, action: `${card.path}?source=${form.sourceId}` } },
  );
}

export function renderAppliedPage(settings: ServerSettings, job: PublicJob): CompressibleBody {
  return renderPage(settings, 'applied', { title: 'Application sent' }, { job: createJobCard(settings, job) });
}

/** `unsentValues` are those of a form that was submitted after the job ended. */
export async function renderEndedPage(
  context: Context,
  job: PublicJob,
  unsentValues?: FormValues,
): Promise<CompressibleBody> {
  const openJobs = await listCompanyJobs(context, job.companyId);
  return renderPage(
    context.settings,
    'ended',
    { title: `Closed: ${job.title} at ${job.companyName}` },
    {
      job: createJobCard(context.settings, job),
      endDate: formatDate(job.closedAt ?? job.expiresAt, job.timeZone),
      jobs: openJobs.items.slice(0, SUGGESTED_JOB_COUNT),
      unsentValues,
    },
  );
}
