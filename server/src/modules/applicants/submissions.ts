import { isDeepStrictEqual } from 'node:util';

import type { Submission } from '@hirebell/contracts/applicants';
import type { Selectable } from 'kysely';

import type { Context } from '../../platform/context';
import { parseJsonColumn, serializeJsonColumn } from '../../platform/database/columns';
import { describeDocument, hashDocument, type StoredDocument } from '../documents';
import { updateSearchCopies } from '../job-search';
import { createSearchText, deleteSearchTerms, insertSearchTerms } from './search-terms';
import type { SubmissionColumns } from './tables';

/** The fields of an applicant that a repeated application can replace. */
export interface SubmissionRecord extends Omit<Submission, 'resume' | 'submittedAt'> {
  resume: StoredDocument | null;
  submittedAt: Date;
}

export function serializeSubmission(record: SubmissionRecord) {
  return {
    ...record,
    answers: serializeJsonColumn(record.answers),
    resume: record.resume && serializeJsonColumn(record.resume),
  };
}

function parseSubmission(row: Selectable<SubmissionColumns>): SubmissionRecord {
  return {
    name: row.name,
    phone: row.phone,
    formattedPhone: row.formattedPhone,
    coverLetter: row.coverLetter,
    answers: parseJsonColumn(row.answers),
    resume: row.resume && parseJsonColumn(row.resume),
    resumeTooLarge: row.resumeTooLarge === 1,
    submittedAt: row.submittedAt,
  };
}

export function mapSubmission(context: Context, userId: string, row: Selectable<SubmissionColumns>): Submission {
  const record = parseSubmission(row);
  return {
    ...record,
    resume: record.resume && describeDocument(context, userId, record.resume),
    submittedAt: record.submittedAt.toISOString(),
  };
}

function combineRecords(current: SubmissionRecord, next: SubmissionRecord): SubmissionRecord {
  const currentAnswers = new Map(current.answers.map(({ questionId, answer }) => [questionId, answer]));
  return {
    name: next.name,
    phone: next.phone ?? current.phone,
    formattedPhone: next.formattedPhone ?? current.formattedPhone,
    coverLetter: next.coverLetter ?? current.coverLetter,
    answers: next.answers.map((entry) => ({
      ...entry,
      answer: entry.answer ?? currentAnswers.get(entry.questionId) ?? null,
    })),
    resume: next.resume ?? current.resume,
    resumeTooLarge: !next.resume && (next.resumeTooLarge || current.resumeTooLarge),
    submittedAt: next.submittedAt,
  };
}

async function hasEqualContent(context: Context, first: SubmissionRecord, second: SubmissionRecord): Promise<boolean> {
  const omitIdentity = (record: SubmissionRecord) => ({
    ...record,
    submittedAt: null,
    resume: { ...record.resume, id: null },
  });
  if (!isDeepStrictEqual(omitIdentity(first), omitIdentity(second))) return false;
  if (!first.resume || !second.resume || first.resume.id === second.resume.id) return true;

  return (await hashDocument(context, first.resume)) === (await hashDocument(context, second.resume));
}

/**
 * Applies a repeated application. Anyone can type another person's email address, so the replaced values are
 * kept. A board's retry changes nothing and is not recorded. The caller holds the job's row lock.
 */
export async function mergeSubmission(
  transaction: Context,
  { id: jobId, companyId }: { id: string; companyId: string },
  email: string,
  record: SubmissionRecord,
): Promise<{ applicantId: string; isChanged: boolean }> {
  const { database } = transaction;
  const row = await database
    .selectFrom('applicants')
    .selectAll()
    .where(({ and }) => and({ companyId, email, jobId }))
    .executeTakeFirstOrThrow();
  const currentRecord = parseSubmission(row);
  const mergedRecord = combineRecords(currentRecord, record);
  if (await hasEqualContent(transaction, currentRecord, mergedRecord)) return { applicantId: row.id, isChanged: false };

  const searchText = createSearchText({ ...mergedRecord, email });
  await database
    .updateTable('applicants')
    .set({ ...serializeSubmission(mergedRecord), searchText, hasEarlierSubmissions: true })
    .where('id', '=', row.id)
    .execute();
  await database
    .insertInto('earlier_submissions')
    .values({ ...serializeSubmission(currentRecord), applicantId: row.id })
    .execute();
  if (record.name !== row.name) await updateSearchCopies(transaction, 'applicantName', row.id, record.name);
  if (searchText !== row.searchText) {
    await deleteSearchTerms(database, row);
    await insertSearchTerms(database, [{ ...row, searchText }]);
  }
  return { applicantId: row.id, isChanged: true };
}
