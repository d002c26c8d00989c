import { randomUUID } from 'node:crypto';

import { createSearchText } from '@hirebell/contracts/applicant-search';
import { DEFAULT_LANGUAGE, type Language } from '@hirebell/contracts/i18n/language';
import { hasSameFirstName } from '@hirebell/contracts/names';
import { getRequirementStatus } from '@hirebell/contracts/screening';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';
import { lockJobRow } from '../jobs';
import { enqueuePushes, lockActiveMemberIds } from '../notifications';
import { createApplicantExistsError, lockApplicantByEmail, lockApplicantByPhone } from './applicant-matching';
import type { ApplicantRow } from './applicant-rows';
import { saveLanguage } from './candidate-changes';
import { supersedeCandidateChanges } from './change-log';
import { enqueueConfirmation, type Confirmation } from './confirmations';
import { insertUnreadMarks } from './read-marks';
import { saveSearchWords } from './search-words';
import {
  combineRecords,
  hasEqualContent,
  parseSubmission,
  serializeSubmission,
  type SubmissionRecord,
} from './submissions';

export interface Application {
  job: Pick<TableRow<'jobs'>, 'id' | 'companyId' | 'title' | 'screeningQuestions'>;
  email: string | null;
  sourceBoardId: string;
  content: Omit<SubmissionRecord, 'submittedAt'>;
  /** Of the public form. An application from a board or a member has none. */
  language?: Language;
  /** The member who entered the application, and so is not notified of it. */
  enteredByUserId?: string;
  /** The only existing applicant that an application with `enteredByUserId` may change. */
  updateApplicantId?: string;
  /** Sent only for a person's first application that is not possible spam. */
  confirmation?: Confirmation;
}

interface ApplicationResult {
  applicantId: string;
  isNew: boolean;
  /** False for a repeat that changes nothing, such as a board's retry. */
  isStored: boolean;
}

function createColumns({ job, email }: Application, record: SubmissionRecord) {
  return {
    ...serializeSubmission(record),
    email,
    searchText: createSearchText({ ...record, email }),
    meetsRequirements: getRequirementStatus(parseJsonColumn(job.screeningQuestions), record.answers) !== 'unmet',
  };
}

async function insertApplicant(
  transaction: Context,
  id: string,
  application: Application,
  record: SubmissionRecord,
): Promise<void> {
  const { job, sourceBoardId, language } = application;
  const rowKey = { id, jobId: job.id, companyId: job.companyId };
  await transaction.database
    .insertInto('applicants')
    .values({
      ...rowKey,
      ...createColumns(application, record),
      sourceBoardId,
      language,
      appliedAt: record.submittedAt,
    })
    .execute();
  await saveSearchWords(transaction, rowKey, record);
}

/**
 * Anyone can type another person's email address, so the replaced values and the same person's withdrawal are kept.
 * Possible spam never replaces a genuine record, and is kept beside it.
 */
async function updateApplicant(
  transaction: Context,
  row: ApplicantRow,
  application: Application,
  record: SubmissionRecord,
): Promise<void> {
  const { database } = transaction;
  const currentRecord = parseSubmission(row);
  const isReplacing = currentRecord.possibleSpam || !record.possibleSpam;
  await database
    .insertInto('earlier_submissions')
    .values({ ...serializeSubmission(isReplacing ? currentRecord : record), applicantId: row.id })
    .execute();
  if (!isReplacing) return;

  const nextRecord = combineRecords(currentRecord, record);
  const isAnotherPerson = !hasSameFirstName(row.name, record.name);
  // Before the update, so that an interview's cancellation names the earlier person.
  if (isAnotherPerson)
    await publishEvent(transaction, 'applicantIdentityChanged', {
      companyId: row.companyId,
      applicantId: row.id,
      reason: 'person_changed',
    });
  await database
    .updateTable('applicants')
    .set(createColumns(application, nextRecord))
    .$if(isAnotherPerson, (query) =>
      query.set({
        stage: row.stage === 'rejected' ? 'new' : row.stage,
        declinedAt: null,
        withdrawnAt: null,
        shortlistedAt: null,
        language: application.language ?? DEFAULT_LANGUAGE,
      }),
    )
    .where('id', '=', row.id)
    .execute();
  await saveSearchWords(transaction, row, nextRecord);
  if (!isAnotherPerson) return;

  await supersedeCandidateChanges(transaction, row.id);
  // The earlier person's link is now revoked. After possible spam, announceApplicant() sends the confirmation.
  if (application.confirmation && !currentRecord.possibleSpam)
    await enqueueConfirmation(transaction, row.companyId, row.id, application.confirmation);
}

/** A form that the same person sends again sets the language, even when its content is unchanged. */
async function updateLanguage(
  transaction: Context,
  row: ApplicantRow,
  { language, content }: Application,
): Promise<void> {
  if (!language || content.possibleSpam || !hasSameFirstName(row.name, content.name)) return;
  if (language !== row.language) await saveLanguage(transaction, row.id, language);
}

/** Only a member's entry is matched by phone, or a stranger could attach their own email address to a walk-in. */
async function lockExistingApplicant(
  transaction: Context,
  { job, email, content, enteredByUserId }: Application,
): Promise<ApplicantRow | undefined> {
  const contact = { ...content, companyId: job.companyId, jobId: job.id, email };
  const row = await lockApplicantByEmail(transaction, contact);
  return !row && enteredByUserId ? lockApplicantByPhone(transaction, contact) : row;
}

function assertUpdateAllowed({ enteredByUserId, updateApplicantId }: Application, row: ApplicantRow): void {
  if (!enteredByUserId || updateApplicantId === row.id) return;
  throw createApplicantExistsError(
    row,
    `email or phone belongs to applicant ${row.id}; send that id as updateApplicantId`,
  );
}

async function announceApplicant(
  transaction: Context,
  userIds: string[],
  applicantId: string,
  { job, content, sourceBoardId, confirmation }: Application,
): Promise<void> {
  await enqueuePushes(transaction, job.companyId, userIds, {
    type: 'new_applicant',
    jobId: job.id,
    applicantId,
    title: `New applicant for ${job.title}`,
    body: `${content.name} applied · ${getSourceName(transaction.boardCatalog, sourceBoardId)}`,
  });
  if (confirmation) await enqueueConfirmation(transaction, job.companyId, applicantId, confirmation);
}

/** Inserts or updates the applicant, with the unread marks, pushes and confirmation, in one transaction. */
export function storeApplication(context: Context, application: Application): Promise<ApplicationResult> {
  const { job, email, content, enteredByUserId } = application;
  return runTransaction(context, async (transaction) => {
    // The lock serializes a job's applications, so that submittedAt follows the commit order, as read marks assume.
    await lockJobRow(transaction, job.companyId, job.id);
    const row = await lockExistingApplicant(transaction, application);
    if (row) await updateLanguage(transaction, row, application);
    const record = { ...content, submittedAt: transaction.clock.now() };
    const applicantId = row?.id ?? randomUUID();

    if (row) {
      const currentRecord = parseSubmission(row);
      const nextEmail = email ?? row.email;
      if (
        nextEmail === row.email &&
        (await hasEqualContent(transaction, currentRecord, combineRecords(currentRecord, record)))
      )
        return { applicantId, isNew: false, isStored: false };
      assertUpdateAllowed(application, row);
      await updateApplicant(transaction, row, { ...application, email: nextEmail }, record);
    } else {
      await insertApplicant(transaction, applicantId, application, record);
    }

    const userIds = (await lockActiveMemberIds(transaction, job.companyId)).filter((id) => id !== enteredByUserId);
    await insertUnreadMarks(transaction, userIds, job.id, applicantId);
    const isAlreadyAnnounced = row?.possibleSpam === 0;
    if (!isAlreadyAnnounced && !record.possibleSpam)
      await announceApplicant(transaction, userIds, applicantId, application);
    return { applicantId, isNew: !row, isStored: true };
  });
}
