import { isDeepStrictEqual } from 'node:util';

import type { Submission } from '@hirebell/contracts/applicants';
import { hasSameFirstName } from '@hirebell/contracts/names';
import { normalizePhone } from '@hirebell/contracts/phone';
import type { Selectable } from 'kysely';

import type { Context } from '../../platform/context';
import { parseJsonColumn, serializeJsonColumn } from '../../platform/database/columns';
import { createDocumentLinks, findContentHash, type StoredDocument } from '../documents';
import type { SubmissionColumns } from './tables';

/** The fields of an applicant that a repeated application can replace. */
export interface SubmissionRecord extends Omit<Submission, 'resume' | 'submittedAt'> {
  resume: StoredDocument | null;
  submittedAt: Date;
}

export function createPhoneFields(text: string | null | undefined, country: string) {
  return text ? normalizePhone(text, country) : { phone: null, formattedPhone: null };
}

export function serializeSubmission(record: SubmissionRecord) {
  return {
    ...record,
    answers: serializeJsonColumn(record.answers),
    resume: record.resume && serializeJsonColumn(record.resume),
  };
}

export function parseSubmission(row: Selectable<SubmissionColumns>): SubmissionRecord {
  return {
    name: row.name,
    phone: row.phone,
    formattedPhone: row.formattedPhone,
    coverLetter: row.coverLetter,
    answers: parseJsonColumn(row.answers),
    resume: row.resume && parseJsonColumn(row.resume),
    resumeTooLarge: row.resumeTooLarge === 1,
    possibleSpam: row.possibleSpam === 1,
    submittedAt: row.submittedAt,
  };
}

export async function insertEarlierSubmission(
  { database }: Context,
  applicantId: string,
  record: SubmissionRecord,
): Promise<void> {
  await database
    .insertInto('earlier_submissions')
    .values({ ...serializeSubmission(record), applicantId })
    .execute();
}

export function mapSubmission(context: Context, userId: string, row: Selectable<SubmissionColumns>): Submission {
  const record = parseSubmission(row);
  return {
    ...record,
    resume: record.resume && createDocumentLinks(context, userId, record.resume),
    submittedAt: record.submittedAt.toISOString(),
  };
}

/** Fills the empty fields of `next` from `current`, unless they are two people who share an email address. */
export function combineRecords(current: SubmissionRecord, next: SubmissionRecord): SubmissionRecord {
  if (!hasSameFirstName(current.name, next.name)) return next;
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
    possibleSpam: next.possibleSpam && current.possibleSpam,
    submittedAt: next.submittedAt,
  };
}

export async function hasEqualContent(
  context: Context,
  first: SubmissionRecord,
  second: SubmissionRecord,
): Promise<boolean> {
  const omitIdentity = (record: SubmissionRecord) => ({
    ...record,
    submittedAt: null,
    resume: { ...record.resume, id: null },
  });
  if (!isDeepStrictEqual(omitIdentity(first), omitIdentity(second))) return false;
  if (!first.resume || !second.resume || first.resume.id === second.resume.id) return true;

  return (await findContentHash(context, first.resume)) === (await findContentHash(context, second.resume));
}
