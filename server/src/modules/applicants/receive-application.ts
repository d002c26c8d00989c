import { randomUUID } from 'node:crypto';

import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { normalizePhone } from '@hirebell/contracts/phone';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../context';
import { parseJsonColumn } from '../../database/columns';
import type { TableRow } from '../../database/schema';
import { runTransaction } from '../../database/transaction';
import { isDuplicateKeyError } from '../../errors';
import { HttpError } from '../../http/http-error';
import { deleteDocument, storeDocument } from '../documents/documents';
import { enqueuePushes } from '../notifications/push';
import { lockActiveMemberIds } from '../notifications/recipients';
import { adjustApplicantCounts, adjustJobApplicantCount, listCountChanges } from './applicant-counts';
import { insertUnreadMarks } from './read-marks';
import { createSearchText, insertSearchTerms } from './search-terms';
import { mergeSubmission, serializeSubmission, type SubmissionRecord } from './submissions';

export type ReceivingJob = Pick<TableRow<'jobs'>, 'id' | 'companyId' | 'title' | 'country' | 'screeningQuestions'>;

/** The output of one of the schemas in contracts/applications, with its source and file. */
export interface ApplicationSubmission {
  name: string;
  email: string;
  phone?: string | null;
  coverLetter?: string | null;
  /** Keyed by question id. */
  answers?: Record<string, string> | null;
  sourceBoardId: string;
  /** A file over MAX_RESUME_BYTES is not stored, and the applicant is marked `resumeTooLarge`. */
  resume?: { fileName: string; content: Buffer } | null;
  /** The member who entered the application, and so is not notified of it. */
  enteredByUserId?: string;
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

/** Returns the new applicant's id, or undefined when `submission.email` has already applied to the job. */
async function insertApplicant(
  transaction: Context,
  { id: jobId, companyId, title }: ReceivingJob,
  { email, sourceBoardId, enteredByUserId }: ApplicationSubmission,
  record: SubmissionRecord,
): Promise<string | undefined> {
  const { database, boardCatalog } = transaction;
  const applicant = {
    ...serializeSubmission(record),
    jobId,
    id: randomUUID(),
    companyId,
    email,
    sourceBoardId,
    appliedAt: record.submittedAt,
    searchText: createSearchText({ ...record, email }),
  };

  await adjustJobApplicantCount(database, jobId, 1);
  try {
    await database.insertInto('applicants').values(applicant).execute();
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
    await adjustJobApplicantCount(database, jobId, -1);
    return undefined;
  }

  await insertSearchTerms(database, [applicant]);
  await adjustApplicantCounts(database, jobId, listCountChanges({ ...applicant, stage: 'new' }, 1));
  const recipientIds = (await lockActiveMemberIds(transaction, companyId)).filter((id) => id !== enteredByUserId);
  await insertUnreadMarks(database, jobId, recipientIds, [applicant.id]);
  await enqueuePushes(transaction, companyId, recipientIds, {
    type: 'new_applicant',
    jobId,
    applicantId: applicant.id,
    title: `New applicant for ${title}`,
    body: `${record.name} applied · ${getSourceName(boardCatalog, sourceBoardId)}`,
  });
  return applicant.id;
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
    const { isChanged, ...result } = await runTransaction(context, async (transaction) => {
      const applicantId = await insertApplicant(transaction, job, submission, record);
      if (applicantId) return { applicantId, isNew: true, isChanged: true };
      return { ...(await mergeSubmission(transaction, job, submission.email, record)), isNew: false };
    });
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
