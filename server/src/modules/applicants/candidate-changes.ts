// What a candidate can change on their own page. Repeating a change has no further effect.

import { createSearchText } from '@hirebell/contracts/applicant-search';
import { MAX_CERTIFICATE_COUNT, type CandidateChange } from '@hirebell/contracts/candidate-changes';
import type { Language } from '@hirebell/contracts/i18n/language';
import type { Updateable } from 'kysely';

import type { Context } from '../../platform/context';
import type { DatabaseSchema, TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { HttpError } from '../../platform/http/http-error';
import {
  commitOrDeleteDocument,
  findContentHash,
  storeDocument,
  type NamedFile,
  type StoredDocument,
} from '../documents';
import { getJobLabel, lockJobRow } from '../jobs';
import { enqueuePushes, lockActiveMemberIds } from '../notifications';
import { lockApplicantRow, type ApplicantRow } from './applicant-rows';
import { insertCandidateChange, listCertificates } from './change-log';
import { insertUnreadMarks } from './read-marks';
import { saveSearchWords } from './search-words';
import {
  createPhoneFields,
  hasEqualContent,
  insertEarlierSubmission,
  parseSubmission,
  serializeSubmission,
  type SubmissionRecord,
} from './submissions';

export interface ApplicationKey {
  companyId: string;
  jobId: string;
  applicantId: string;
}

interface Change {
  type: CandidateChange['type'];
  certificate?: StoredDocument;
  /** Returns false when there is nothing to change. */
  applyChange(transaction: Context, row: ApplicantRow, job: TableRow<'jobs'>): Promise<boolean>;
}

async function updateApplicantRow(
  { database }: Context,
  id: string,
  columns: Updateable<DatabaseSchema['applicants']>,
): Promise<void> {
  await database.updateTable('applicants').set(columns).where('id', '=', id).execute();
}

/** Applies and logs a change, and makes the applicant unread. Returns whether anything changed. */
function commitChange(
  context: Context,
  { companyId, jobId, applicantId }: ApplicationKey,
  { type, certificate, applyChange }: Change,
): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    // As for an application, the job's lock makes submittedAt follow the commit order.
    const job = await lockJobRow(transaction, companyId, jobId);
    const row = await lockApplicantRow(transaction, applicantId);
    if (!(await applyChange(transaction, row, job))) return false;

    await updateApplicantRow(transaction, applicantId, { submittedAt: transaction.clock.now() });
    await insertCandidateChange(transaction, applicantId, type, certificate);
    const userIds = await lockActiveMemberIds(transaction, companyId);
    await insertUnreadMarks(transaction, userIds, jobId, applicantId);
    if (type === 'withdrawal') {
      await enqueuePushes(transaction, companyId, userIds, {
        type: 'applicant_withdrawn',
        jobId,
        applicantId,
        title: `${row.name} withdrew`,
        body: `No longer applying for ${await getJobLabel(transaction, job)}`,
      });
    }
    return true;
  });
}

async function commitFileChange(
  context: Context,
  key: ApplicationKey,
  file: NamedFile,
  createChange: (document: StoredDocument) => Change,
): Promise<void> {
  const document = await storeDocument(context, key.companyId, file);
  await commitOrDeleteDocument(context, document, async () => ({
    isStored: await commitChange(context, key, createChange(document)),
  }));
}

/** Keeps the replaced values as an earlier submission. */
async function reviseSubmission(
  transaction: Context,
  row: ApplicantRow,
  fields: Partial<SubmissionRecord>,
): Promise<boolean> {
  const currentRecord = parseSubmission(row);
  const record = { ...currentRecord, ...fields };
  if (await hasEqualContent(transaction, currentRecord, record)) return false;

  await insertEarlierSubmission(transaction, row.id, currentRecord);
  const searchText = createSearchText({ ...record, email: row.email });
  await updateApplicantRow(transaction, row.id, { ...serializeSubmission(record), searchText });
  if (fields.resume) await saveSearchWords(transaction, row, record);
  return true;
}

export async function changePhone(context: Context, key: ApplicationKey, phone: string): Promise<void> {
  await commitChange(context, key, {
    type: 'phone',
    applyChange: (transaction, row, { country }) =>
      reviseSubmission(transaction, row, createPhoneFields(phone, country)),
  });
}

export function replaceResume(context: Context, key: ApplicationKey, file: NamedFile): Promise<void> {
  return commitFileChange(context, key, file, (resume) => ({
    type: 'resume',
    applyChange: (transaction, row) => reviseSubmission(transaction, row, { resume, resumeTooLarge: false }),
  }));
}

/** Throws a 409 error with the code `certificate_limit` beyond MAX_CERTIFICATE_COUNT. */
export function addCertificate(context: Context, key: ApplicationKey, file: NamedFile): Promise<void> {
  return commitFileChange(context, key, file, (certificate) => ({
    type: 'certificate',
    certificate,
    async applyChange(transaction, { id }) {
      const documents = [certificate, ...(await listCertificates(transaction, id))];
      const hashes = await Promise.all(documents.map((document) => findContentHash(transaction, document)));
      if (new Set(hashes).size < documents.length) return false;
      if (documents.length > MAX_CERTIFICATE_COUNT)
        throw new HttpError(409, 'certificate_limit', `applicantId ${id} has ${MAX_CERTIFICATE_COUNT} certificates`);
      return true;
    },
  }));
}

/** The stage stays as it is: it is the team's own record. */
export async function setWithdrawal(context: Context, key: ApplicationKey, isWithdrawn: boolean): Promise<void> {
  await commitChange(context, key, {
    type: isWithdrawn ? 'withdrawal' : 'reinstatement',
    async applyChange(transaction, { id, withdrawnAt }) {
      if (isWithdrawn === (withdrawnAt !== null)) return false;
      await updateApplicantRow(transaction, id, { withdrawnAt: isWithdrawn ? transaction.clock.now() : null });
      return true;
    },
  });
}

export function saveLanguage(context: Context, applicantId: string, language: Language): Promise<void> {
  return updateApplicantRow(context, applicantId, { language });
}
