import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';

import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import type { TableRow } from '../../platform/database/schema';
import { commitOrDeleteDocument, storeDocument, type NamedFile } from '../documents';
import type { Application } from './application';
import { storeApplication } from './store-application';
import { createPhoneFields } from './submissions';

export type ReceivingJob = Pick<TableRow<'jobs'>, 'id' | 'companyId' | 'title' | 'country' | 'screeningQuestions'>;

/** The output of one of the schemas in contracts/applications, with its source and file. */
interface ApplicationSubmission extends Omit<Application, 'job' | 'content'> {
  name: string;
  phone?: string | null;
  coverLetter?: string | null;
  /** Keyed by question id. */
  answers?: Record<string, string> | null;
  /** A file over MAX_RESUME_BYTES is not stored, and the applicant is marked `resumeTooLarge`. */
  resume?: NamedFile | null;
  /** The caller left out a file that it knows to be over that limit. */
  isResumeOmitted?: boolean;
  /** Marks the submission, which then causes no confirmation or push, and replaces no genuine record. */
  possibleSpam?: boolean;
}

async function createContent(
  context: Context,
  job: ReceivingJob,
  { name, phone, coverLetter, answers, resume, isResumeOmitted = false, possibleSpam = false }: ApplicationSubmission,
): Promise<Application['content']> {
  const resumeByteCount = resume?.content.length ?? 0;
  const resumeTooLarge = isResumeOmitted || resumeByteCount > MAX_RESUME_BYTES;
  return {
    name,
    ...createPhoneFields(phone, job.country),
    coverLetter: coverLetter || null,
    answers: parseJsonColumn(job.screeningQuestions).map(({ id, prompt }) => ({
      questionId: id,
      prompt,
      answer: answers?.[id] || null,
    })),
    resume:
      resume && resumeByteCount > 0 && !resumeTooLarge ? await storeDocument(context, job.companyId, resume) : null,
    resumeTooLarge,
    possibleSpam,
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
  const content = await createContent(context, job, submission);
  const { applicantId, isNew } = await commitOrDeleteDocument(context, content.resume, () =>
    storeApplication(context, { ...submission, job, content }),
  );
  return { applicantId, isNew };
}
