import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { normalizePhone } from '@hirebell/contracts/phone';

import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import type { TableRow } from '../../platform/database/schema';
import { HttpError } from '../../platform/http/http-error';
import { deleteDocument, storeDocument, type NamedFile } from '../documents';
import { commitApplication, type Application } from './application-batches';
import type { SubmissionRecord } from './submissions';

export type ReceivingJob = Pick<TableRow<'jobs'>, 'id' | 'companyId' | 'title' | 'country' | 'screeningQuestions'>;

/** The output of one of the schemas in contracts/applications, with its source and file. */
interface ApplicationSubmission extends Omit<Application, 'job' | 'record'> {
  name: string;
  phone?: string | null;
  coverLetter?: string | null;
  /** Keyed by question id. */
  answers?: Record<string, string> | null;
  /** A file over MAX_RESUME_BYTES is not stored, and the applicant is marked `resumeTooLarge`. */
  resume?: NamedFile | null;
}

async function createSubmissionRecord(
  context: Context,
  job: ReceivingJob,
  { name, phone, coverLetter, answers, resume }: ApplicationSubmission,
): Promise<SubmissionRecord> {
  const resumeByteCount = resume?.content.length ?? 0;
  const resumeTooLarge = resumeByteCount > MAX_RESUME_BYTES;
  return {
    name,
    ...(phone ? normalizePhone(phone, job.country) : { phone: null, formattedPhone: null }),
    coverLetter: coverLetter || null,
    answers: parseJsonColumn(job.screeningQuestions).map(({ id, prompt }) => ({
      questionId: id,
      prompt,
      answer: answers?.[id] || null,
    })),
    resume:
      resume && resumeByteCount > 0 && !resumeTooLarge ? await storeDocument(context, job.companyId, resume) : null,
    resumeTooLarge,
    submittedAt: context.clock.now(),
  };
}

/**
 * Stores an application, or merges it into the applicant with the same job and email address. Resolves once the
 * record and its file are durable. The caller decides whether the job still accepts applications.
 */
export async function receiveApplication(
  context: Context,
  job: ReceivingJob,
  submission: ApplicationSubmission,
): Promise<{ applicantId: string; isNew: boolean }> {
  const record = await createSubmissionRecord(context, job, submission);
  let isResumeUnused = false;
  try {
    const { isChanged, ...result } = await commitApplication(context, { ...submission, job, record });
    isResumeUnused = !isChanged;
    return result;
  } catch (error) {
    // After a database error the commit may have succeeded, so the file must stay.
    isResumeUnused = error instanceof HttpError;
    throw error;
  } finally {
    if (isResumeUnused && record.resume) await deleteDocument(context, record.resume);
  }
}
