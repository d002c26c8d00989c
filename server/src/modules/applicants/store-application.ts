import { randomUUID } from 'node:crypto';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getJobLabel, lockJobRow } from '../jobs';
import { enqueuePushes, lockActiveMemberIds } from '../notifications';
import { lockApplicantByEmail, lockApplicantByPhone } from './applicant-matching';
import type { ApplicantRow } from './applicant-rows';
import { createApplicantColumns, type Application } from './application';
import { enqueueConfirmation } from './confirmations';
import { insertUnreadMarks } from './read-marks';
import { mergeApplication } from './repeated-applications';
import { saveSearchWords } from './search-words';
import type { SubmissionRecord } from './submissions';

interface ApplicationResult {
  applicantId: string;
  isNew: boolean;
  /** False for a repeat that changes nothing, such as a board's retry. */
  isStored: boolean;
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
      ...createApplicantColumns(application, record),
      sourceBoardId,
      language,
      appliedAt: record.submittedAt,
    })
    .execute();
  await saveSearchWords(transaction, rowKey, record);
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

async function announceApplicant(
  transaction: Context,
  userIds: string[],
  applicantId: string,
  jobLabel: string,
  { job, content, sourceBoardId, confirmation }: Application,
): Promise<void> {
  await enqueuePushes(transaction, job.companyId, userIds, {
    type: 'new_applicant',
    jobId: job.id,
    applicantId,
    title: `New applicant for ${jobLabel}`,
    body: `${content.name} applied · ${getSourceName(transaction.boardCatalog, sourceBoardId)}`,
  });
  if (confirmation) await enqueueConfirmation(transaction, job.companyId, applicantId, confirmation);
}

/** Inserts or updates the applicant, with the unread marks, pushes and confirmation, in one transaction. */
export function storeApplication(context: Context, application: Application): Promise<ApplicationResult> {
  const { job, content, enteredByUserId } = application;
  return runTransaction(context, async (transaction) => {
    // The lock serializes a job's applications, so that submittedAt follows the commit order, as read marks assume.
    const jobRow = await lockJobRow(transaction, job.companyId, job.id);
    const row = await lockExistingApplicant(transaction, application);
    const record = { ...content, submittedAt: transaction.clock.now() };
    const applicantId = row?.id ?? randomUUID();
    if (!row) await insertApplicant(transaction, applicantId, application, record);
    else if (!(await mergeApplication(transaction, row, application, record)))
      return { applicantId, isNew: false, isStored: false };

    const userIds = (await lockActiveMemberIds(transaction, job.companyId)).filter((id) => id !== enteredByUserId);
    await insertUnreadMarks(transaction, userIds, job.id, applicantId);
    const isAlreadyAnnounced = row?.possibleSpam === 0;
    if (!isAlreadyAnnounced && !record.possibleSpam)
      await announceApplicant(transaction, userIds, applicantId, await getJobLabel(transaction, jobRow), application);
    return { applicantId, isNew: !row, isStored: true };
  });
}
