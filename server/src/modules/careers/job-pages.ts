import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { formatDate } from '@hirebell/contracts/dates';
import { getAnswerOptions } from '@hirebell/contracts/jobs';
import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';

import { parseJsonColumn } from '../../platform/database/columns';
import { renderDescriptionHtml } from '../ads';
import type { FormValues } from './application-request';
import { createJobCard, formatJobFacts, getJobPagePath, type JobCard } from './job-cards';
import { listLiveJobs } from './job-lists';
import { serializeJobPosting } from './job-posting';
import { localizeUrl, type PageContext } from './page-context';
import { renderPage } from './page-response';
import type { PendingResume } from './pending-resumes';
import { findPublicJob, getCurrentRound, isJobLive, type PublicJob } from './public-jobs';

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

/** Returns the page of the job or of its later round, or undefined when neither is live. */
export async function findLiveJobPath(context: PageContext, jobId: string): Promise<string | undefined> {
  const job = await findPublicJob(context, jobId);
  const round = job && (await getCurrentRound(context, job));
  return round && isJobLive(context, round) ? getJobPagePath(context.settings, round) : undefined;
}

function describeForm({ texts: { applyForm } }: PageContext, job: PublicJob) {
  return {
    questions: parseJsonColumn(job.screeningQuestions).map((question) => ({
      name: `answers.${question.id}`,
      label: question.prompt,
      isRequired: question.required,
      choices: getAnswerOptions(question),
      // The submitted value stays in English, as the team reads and filters it.
      choiceLabels: question.type === 'yes_no' ? [applyForm.yes, applyForm.no] : question.options,
    })),
    maxResumeBytes: MAX_RESUME_BYTES,
    values: {},
    errors: {},
  };
}

function formatPageTitle({ texts }: PageContext, job: PublicJob): string {
  return texts.jobPage.formatTitle(job.title, job.companyName);
}

function createJobPageData(context: PageContext, job: PublicJob) {
  return {
    job: createJobCard(context, job),
    deadline: formatDate(job.expiresAt, job.timeZone, 'dateTime', context.language),
    descriptionHtml: renderDescriptionHtml(job.description),
    form: describeForm(context, job),
  };
}

export function renderJobPage(context: PageContext, job: PublicJob): string {
  const pageData = createJobPageData(context, job);
  const { job: card, descriptionHtml } = pageData;
  const excerpt = normalizeSingleLineText(job.description.slice(0, 2 * MAX_PREVIEW_LENGTH));
  const summary = [card.pay, formatJobFacts(card), excerpt].filter(Boolean).join(' · ');
  const head = {
    title: formatPageTitle(context, job),
    jobPath: card.path,
    preview: {
      path: card.path,
      description: truncateText(summary, MAX_PREVIEW_LENGTH),
      imageUrl: card.company.logoUrl,
    },
  };
  const jsonLd = serializeJobPosting(context.settings, job, descriptionHtml);
  return renderPage(context, 'job', head, { jsonLd, ...pageData });
}

function listTerms({ texts: { jobFacts, jobPage } }: PageContext, card: JobCard): Record<string, string> {
  const { notStated } = jobPage.reposted;
  return {
    [jobFacts.title]: card.title,
    [jobFacts.pay]: card.pay ?? notStated,
    [jobFacts.jobType]: card.employmentType,
    [jobFacts.schedule]: card.schedule ?? notStated,
    [jobFacts.benefits]: card.benefits ?? notStated,
    [jobFacts.location]: [...new Set([card.remoteLabel, card.location])].filter(Boolean).join(' · '),
  };
}

function listChangedTerms(context: PageContext, previousCard: JobCard, card: JobCard) {
  const previousTerms = listTerms(context, previousCard);
  return Object.entries(listTerms(context, card))
    .map(([label, value]) => ({ label, value, previousValue: previousTerms[label] }))
    .filter(({ value, previousValue }) => value !== previousValue);
}

/** When `job` is a later round than `form.viewedJob`, the page shows the whole new ad and what changed. */
export function renderRejectedFormPage(context: PageContext, job: PublicJob, form: RejectedForm): string {
  const pageData = createJobPageData(context, job);
  const head = {
    title: `${context.texts.applyForm.notSent}: ${formatPageTitle(context, job)}`,
    jobPath: pageData.job.path,
  };
  const isReposted = form.viewedJob.id !== job.id;
  return renderPage(context, isReposted ? 'job' : 'rejected-form', head, {
    ...pageData,
    changedTerms: isReposted && listChangedTerms(context, createJobCard(context, form.viewedJob), pageData.job),
    form: { ...pageData.form, ...form, action: localizeUrl(context, `${pageData.job.path}?source=${form.sourceId}`) },
  });
}

async function listOtherCompanyJobs(context: PageContext, job: PublicJob): Promise<JobCard[]> {
  const { items } = await listLiveJobs(context, { companyId: job.companyId });
  return items.filter(({ id }) => id !== job.id).slice(0, SUGGESTED_JOB_COUNT);
}

export async function renderAppliedPage(context: PageContext, job: PublicJob): Promise<string> {
  const pageData = { job: createJobCard(context, job), jobs: await listOtherCompanyJobs(context, job) };
  return renderPage(context, 'applied', { title: context.texts.jobPage.applied.heading }, pageData);
}

/** `unsentValues` are those of a form that was submitted after the job ended. */
export async function renderEndedPage(
  context: PageContext,
  job: PublicJob,
  unsentValues?: FormValues,
): Promise<string> {
  const card = createJobCard(context, job);
  return renderPage(
    context,
    'ended',
    { title: `${context.texts.jobPage.ended.title}: ${formatPageTitle(context, job)}`, jobPath: card.path },
    {
      job: card,
      endDate: formatDate(job.closedAt ?? job.expiresAt, job.timeZone, 'date', context.language),
      jobs: await listOtherCompanyJobs(context, job),
      unsentValues,
    },
  );
}

/** For a form that was submitted after its company, and so its job, was deleted. */
export function renderRemovedPage(context: PageContext, unsentValues: FormValues): string {
  return renderPage(context, 'removed', { title: context.texts.jobPage.removed.heading }, { unsentValues });
}
