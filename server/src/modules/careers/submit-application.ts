import { createApplicationSchema } from '@hirebell/contracts/applications';
import { getFieldErrors } from '@hirebell/contracts/common';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { parseJsonColumn } from '../../platform/database/columns';
import { consumeRateLimit, enforceRateLimit } from '../../platform/http/rate-limit';
import { receiveApplication } from '../applicants';
import type { ApplicationRequest, ResumeFile } from './application-request';
import { createConfirmationMail } from './confirmation-mail';
import type { FormRejection } from './job-pages';
import type { PageContext } from './page-context';
import { getPendingResume, readPendingResume, storePendingResume, type PendingResume } from './pending-resumes';
import type { PublicJob } from './public-jobs';

export const SUBMISSION_LIMIT = {
  name: 'careers.submissions_per_address',
  maxCount: 300,
  windowMs: millisecondsInHour,
};

/** In kilobytes. It admits several hundred ordinary résumés from a library or a job fair behind one address. */
const FILE_STORAGE_LIMIT = {
  name: 'careers.stored_kilobytes_per_address',
  maxCount: 100 * 1024,
  windowMs: millisecondsInDay,
};

/** Counts `file` against the daily allowance of `ipAddress`, and returns whether it may be stored. */
export function consumeFileAllowance(context: PageContext, ipAddress: string, file: ResumeFile): Promise<boolean> {
  return consumeRateLimit(context, FILE_STORAGE_LIMIT, ipAddress, Math.ceil(file.content.length / 1024));
}

interface PostedForm extends ApplicationRequest {
  /** The job whose page the candidate read. */
  viewedJobId: string;
  sourceId: string;
  ipAddress: string;
}

interface ResumeResolution {
  resume?: ResumeFile;
  /** Set when `resume` is the file that an earlier rejection stored. */
  pendingResume?: PendingResume;
  resumeError?: { statusCode: number; text: string };
}

async function resolveResume(
  context: PageContext,
  companyId: string,
  { values, upload, isUploadTooLarge, uploadFailure }: PostedForm,
): Promise<ResumeResolution> {
  const { formErrors } = context.texts;
  if (uploadFailure) throw uploadFailure.error;
  if (upload?.content.length) return { resume: upload };
  const pendingResume = getPendingResume(values);
  const resume = pendingResume && (await readPendingResume(context, companyId, pendingResume));
  const storedFile = resume ? { resume, pendingResume } : {};
  const createFailure = (statusCode: number, text: string) => ({ ...storedFile, resumeError: { statusCode, text } });
  if (isUploadTooLarge) return createFailure(413, formErrors.fileTooLarge);
  if (upload) return createFailure(400, formErrors.fileEmpty);
  if (pendingResume && !resume) return createFailure(400, formErrors.fileExpired);
  return storedFile;
}

/** Stores the application to the live `job`, or returns why the form must be shown again. */
export async function submitApplication(
  context: PageContext,
  job: PublicJob,
  form: PostedForm,
): Promise<FormRejection | undefined> {
  const { values, viewedJobId, sourceId, ipAddress } = form;
  const { applyForm, formErrors } = context.texts;
  await enforceRateLimit(context, SUBMISSION_LIMIT, ipAddress);

  const questions = parseJsonColumn(job.screeningQuestions);
  const answers = Object.fromEntries(questions.map(({ id }) => [id, values[`answers.${id}`]]));
  const { data, error } = createApplicationSchema(questions, formErrors).safeParse({ ...values, answers });
  const { resume, pendingResume, resumeError } = await resolveResume(context, job.companyId, form);
  const createRejection = (statusCode: number, resumeErrorText?: string) => ({
    statusCode,
    reason: error || resumeErrorText ? applyForm.checkFields : applyForm.answersKept,
    errors: { ...(error && getFieldErrors(error)), ...(resumeErrorText && { resume: resumeErrorText }) },
  });

  const isAccepted = data && !resumeError && viewedJobId === job.id;
  if (resume && (isAccepted || !pendingResume) && !(await consumeFileAllowance(context, ipAddress, resume)))
    return createRejection(429, formErrors.tooManyFiles);
  if (!isAccepted) {
    return {
      ...createRejection(viewedJobId === job.id ? (resumeError?.statusCode ?? 400) : 409, resumeError?.text),
      pendingResume: pendingResume ?? (resume && (await storePendingResume(context, job.companyId, resume))),
    };
  }

  await receiveApplication(context, job, {
    ...data,
    sourceBoardId: sourceId,
    language: context.language,
    resume,
    confirmation: { mail: createConfirmationMail(context, job, data.email), ipAddress },
    // The honeypot. A candidate's form filler can fill it too.
    possibleSpam: Boolean(values.homepage),
  });
  return undefined;
}
