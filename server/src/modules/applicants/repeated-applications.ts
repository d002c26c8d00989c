// Anyone can type another person's email address, so a repeated application deletes nothing that is stored.

import { DEFAULT_LANGUAGE } from '@hirebell/contracts/i18n/language';
import { canBookInterview } from '@hirebell/contracts/interviews';
import { hasSameFirstName } from '@hirebell/contracts/names';

import type { Context } from '../../platform/context';
import { publishEvent } from '../../platform/events';
import { createApplicantColumns, type Application } from './application';
import { createApplicantExistsError } from './applicant-matching';
import type { ApplicantRow } from './applicant-rows';
import { saveLanguage } from './candidate-changes';
import { supersedeCandidateChanges } from './change-log';
import { enqueueConfirmation } from './confirmations';
import { saveSearchWords } from './search-words';
import {
  combineRecords,
  hasEqualContent,
  insertEarlierSubmission,
  parseSubmission,
  type SubmissionRecord,
} from './submissions';

function isVerified({ enteredByUserId, isEmailVerified = false }: Application): boolean {
  return isEmailVerified || enteredByUserId !== undefined;
}

/** Whether a change of person would undo a withdrawal, an upcoming booking or an open invitation. */
async function hasProtectedState({ database, clock }: Context, row: ApplicantRow): Promise<boolean> {
  if (row.withdrawnAt) return true;
  const interview = await database
    .selectFrom('interviews')
    .select(['startTime', 'lastOfferedTime'])
    .where(({ and }) => and({ applicantId: row.id, latestFlag: 1 }))
    .executeTakeFirst();
  const pendingTime = interview?.startTime ?? (canBookInterview(row) && interview?.lastOfferedTime);
  return Boolean(pendingTime && pendingTime > clock.now());
}

/** Stores `record` as an earlier submission, unless it repeats the last one under its name. */
async function storeBesideRecord(
  transaction: Context,
  applicantId: string,
  record: SubmissionRecord,
): Promise<boolean> {
  const lastRow = await transaction.database
    .selectFrom('earlier_submissions')
    .selectAll()
    .where(({ and }) => and({ applicantId, name: record.name }))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (lastRow && (await hasEqualContent(transaction, parseSubmission(lastRow), record))) return false;
  await insertEarlierSubmission(transaction, applicantId, record);
  return true;
}

async function resetForAnotherPerson(transaction: Context, row: ApplicantRow, application: Application): Promise<void> {
  await publishEvent(transaction, 'applicantIdentityChanged', {
    companyId: row.companyId,
    applicantId: row.id,
    reason: isVerified(application) ? 'person_changed' : 'person_changed_unverified',
  });
  await transaction.database
    .updateTable('applicants')
    .set({
      stage: row.stage === 'rejected' ? 'new' : row.stage,
      declinedAt: null,
      withdrawnAt: null,
      shortlistedAt: null,
      language: application.language ?? DEFAULT_LANGUAGE,
    })
    .where('id', '=', row.id)
    .execute();
  await supersedeCandidateChanges(transaction, row.id);
}

async function replaceRecord(
  transaction: Context,
  row: ApplicantRow,
  application: Application,
  record: SubmissionRecord,
): Promise<void> {
  await insertEarlierSubmission(transaction, row.id, parseSubmission(row));
  // Before the name changes, so that an interview's cancellation names the earlier person.
  if (!hasSameFirstName(row.name, record.name)) await resetForAnotherPerson(transaction, row, application);
  await transaction.database
    .updateTable('applicants')
    .set(createApplicantColumns(application, record))
    .where('id', '=', row.id)
    .execute();
  await saveSearchWords(transaction, row, record);
}

function assertUpdateAllowed({ enteredByUserId, updateApplicantId }: Application, row: ApplicantRow): void {
  if (!enteredByUserId || updateApplicantId === row.id) return;
  throw createApplicantExistsError(
    row,
    `email or phone belongs to applicant ${row.id}; send that id as updateApplicantId`,
  );
}

/**
 * Replaces the locked row's record, and returns false for a repeat that changes nothing. Possible spam is stored beside
 * a genuine record instead, as is an unverified application that would undo another person's withdrawal or interview.
 */
export async function mergeApplication(
  transaction: Context,
  row: ApplicantRow,
  application: Application,
  record: SubmissionRecord,
): Promise<boolean> {
  const { language, confirmation } = application;
  const isSamePerson = hasSameFirstName(row.name, record.name);
  // Also when the content is unchanged.
  if (language && language !== row.language && isSamePerson && !record.possibleSpam)
    await saveLanguage(transaction, row.id, language);

  const currentRecord = parseSubmission(row);
  const nextRecord = combineRecords(currentRecord, record);
  const email = application.email ?? row.email;
  if (email === row.email && (await hasEqualContent(transaction, currentRecord, nextRecord))) return false;
  assertUpdateAllowed(application, row);

  if (record.possibleSpam && !currentRecord.possibleSpam) return storeBesideRecord(transaction, row.id, record);
  if (isSamePerson || isVerified(application) || !(await hasProtectedState(transaction, row)))
    await replaceRecord(transaction, row, { ...application, email }, nextRecord);
  else if (!(await storeBesideRecord(transaction, row.id, record))) return false;

  // After possible spam, the caller announces the applicant, which includes the confirmation.
  if (confirmation && !isSamePerson && !currentRecord.possibleSpam)
    await enqueueConfirmation(transaction, row.companyId, row.id, confirmation);
  return true;
}
