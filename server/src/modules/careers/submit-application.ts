import { createApplicationSchema, RESUME_TOO_LARGE_MESSAGE } from '@hirebell/contracts/applications';
import { getFieldErrors } from '@hirebell/contracts/common';
import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { createBatchedRateLimiter } from '../../platform/http/rate-limit';
import { receiveApplication } from '../applicants';
import type { ApplicationRequest, ResumeFile } from './application-request';
import { createConfirmationMail } from './confirmation-mail';
import type { FormRejection } from './job-pages';
import { getPendingResume, readPendingResume, storePendingResume } from './pending-resumes';
import type { PublicJob } from './public-jobs';

export const SUBMISSION_LIMIT = {
  name: 'careers.submissions_per_address',
  maxCount: 300,
  windowMs: millisecondsInHour,
};

const enforceSubmissionLimit = createBatchedRateLimiter(SUBMISSION_LIMIT);

// Zod compiles an object schema on first use, which costs far more than parsing with it.
const schemaCache = new LRUCache<PublicJob['screeningQuestions'], ReturnType<typeof createApplicationSchema>>({
  max: 200,
  memoMethod: (questionsJson) => createApplicationSchema(parseJsonColumn(questionsJson)),
});

interface Submission extends ApplicationRequest {
  /** The job whose page the candidate read. */
  viewedJobId: string;
  sourceId: string;
  ipAddress: string;
}

async function resolveResume(
  context: Context,
  companyId: string,
  { values, upload, isUploadTooLarge, uploadFailure }: Submission,
): Promise<{ resume?: ResumeFile; resumeError?: string }> {
  if (uploadFailure) throw uploadFailure.error;
  if (upload?.content.length) return { resume: upload };
  const pendingResume = getPendingResume(values);
  const resume = pendingResume && (await readPendingResume(context, companyId, pendingResume));
  if (isUploadTooLarge) return { resume, resumeError: RESUME_TOO_LARGE_MESSAGE };
  if (upload) return { resume, resumeError: 'That file is empty. Choose it again, or choose another.' };
  if (pendingResume && !resume) return { resumeError: 'We keep an unsent file for one day. Choose it again.' };
  return { resume };
}

/** Stores the application to the live `job`, or returns why the form must be shown again. */
export async function submitApplication(
  context: Context,
  job: PublicJob,
  submission: Submission,
): Promise<FormRejection | undefined> {
  const { values, viewedJobId, sourceId, ipAddress } = submission;
  await enforceSubmissionLimit(context, ipAddress);
  // The honeypot. A script that fills it gets the same answer as a candidate.
  if (values.homepage) return undefined;

  const answers = Object.fromEntries(
    parseJsonColumn(job.screeningQuestions).map(({ id }) => [id, values[`answers.${id}`]]),
  );
  const { data, error } = schemaCache.memo(job.screeningQuestions).safeParse({ ...values, answers });
  const { resume, resumeError } = await resolveResume(context, job.companyId, submission);
  const isReposted = viewedJobId !== job.id;
  if (!data || resumeError || isReposted) {
    return {
      statusCode: isReposted ? 409 : submission.isUploadTooLarge ? 413 : 400,
      reason: isReposted
        ? 'This job was posted again after you opened it. We kept your answers: check them and send again.'
        : 'We kept your answers. Please check:',
      errors: { ...(error && getFieldErrors(error)), ...(resumeError && { resume: resumeError }) },
      pendingResume: resume && (await storePendingResume(context, job.companyId, resume)),
    };
  }

  const confirmation = { mail: createConfirmationMail(context, job, data.email), ipAddress };
  await receiveApplication(context, job, { ...data, sourceBoardId: sourceId, resume, confirmation });
  return undefined;
}
