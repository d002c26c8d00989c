import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { RESUME_TOO_LARGE_MESSAGE } from '@hirebell/contracts/applications';
import { formatDate, formatDateTime } from '@hirebell/contracts/dates';
import { formatJobLocation, getAnswerOptions } from '@hirebell/contracts/jobs';
import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';

import type { Context, ServerSettings } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { renderDescriptionHtml } from '../ads';
import type { FormValues } from './application-request';
import { createJobCard, formatJobFacts, type JobCard } from './job-cards';
import { listLiveJobs } from './job-lists';
import { serializeJobPosting } from './job-posting';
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

type RejectedForm = FormRejection & { viewedJob: PublicJob; sourceId: string; values: FormValues };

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

function createJobPageData(settings: ServerSettings, job: PublicJob) {
  return {
    job: createJobCard(settings, job),
    deadline: formatDateTime(job.expiresAt, job.timeZone),
    descriptionHtml: renderDescriptionHtml(job.description),
    form: describeForm(job),
  };
}

export function renderJobPage(settings: ServerSettings, job: PublicJob): string {
  const pageData = createJobPageData(settings, job);
  const { job: card, descriptionHtml } = pageData;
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
    ...pageData,
    jsonLd: serializeJobPosting(settings, job, descriptionHtml),
  });
}

function listTerms(card: JobCard): Record<string, string> {
  return {
    Title: card.title,
    Pay: card.pay ?? 'not stated',
    'Job type': card.employmentType,
    Schedule: card.schedule ?? 'not stated',
    Benefits: card.benefits ?? 'not stated',
    Location: formatJobLocation({ location: card.location, remote: card.isRemote }),
  };
}

function listChangedTerms(previousCard: JobCard, card: JobCard) {
  const previousTerms = listTerms(previousCard);
  return Object.entries(listTerms(card))
    .map(([label, value]) => ({ label, value, previousValue: previousTerms[label] }))
    .filter(({ value, previousValue }) => value !== previousValue);
}

/** When `job` is a later round than `form.viewedJob`, the page shows the whole new ad and what changed. */
export function renderRejectedFormPage(settings: ServerSettings, job: PublicJob, form: RejectedForm): string {
  const pageData = createJobPageData(settings, job);
  const head = { title: `Not sent yet: ${job.title} at ${job.companyName}` };
  const isReposted = form.viewedJob.id !== job.id;
  return renderPage(settings, isReposted ? 'job' : 'rejected-form', head, {
    ...pageData,
    changedTerms: isReposted && listChangedTerms(createJobCard(settings, form.viewedJob), pageData.job),
    form: { ...pageData.form, ...form, action: `${pageData.job.path}?source=${form.sourceId}` },
  });
}

async function listOtherCompanyJobs(context: Context, job: PublicJob): Promise<JobCard[]> {
  const { items } = await listLiveJobs(context, { companyId: job.companyId });
  return items.filter(({ id }) => id !== job.id).slice(0, SUGGESTED_JOB_COUNT);
}

export async function renderAppliedPage(context: Context, job: PublicJob): Promise<string> {
  const pageData = { job: createJobCard(context.settings, job), jobs: await listOtherCompanyJobs(context, job) };
  return renderPage(context.settings, 'applied', { title: 'Application sent' }, pageData);
}

/** `unsentValues` are those of a form that was submitted after the job ended. */
export async function renderEndedPage(context: Context, job: PublicJob, unsentValues?: FormValues): Promise<string> {
  return renderPage(
    context.settings,
    'ended',
    { title: `Closed: ${job.title} at ${job.companyName}` },
    {
      job: createJobCard(context.settings, job),
      endDate: formatDate(job.closedAt ?? job.expiresAt, job.timeZone),
      jobs: await listOtherCompanyJobs(context, job),
      unsentValues,
    },
  );
}

/** For a form that was submitted after its company, and so its job, was deleted. */
export function renderRemovedPage(settings: ServerSettings, unsentValues: FormValues): string {
  return renderPage(settings, 'removed', { title: 'Your application wasn’t sent' }, { unsentValues });
}
