// The concurrent applications of one company share a transaction, whose statement count does not depend on their number.

import { randomUUID } from 'node:crypto';

import { getSourceName } from '../../adapters/board-catalog';
import { batchOperation } from '../../platform/batched-operation';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { isDuplicateKeyError } from '../../platform/errors';
import { enqueuePushes, lockActiveMemberIds } from '../notifications';
import { adjustApplicantTotals, adjustFacetCounts, listCountChanges } from './applicant-counts';
import { enqueueConfirmations, type Confirmation } from './confirmations';
import { insertUnreadMarks } from './read-marks';
import { createSearchText, insertSearchTerms } from './search-terms';
import { mergeSubmission, serializeSubmission, type SubmissionRecord } from './submissions';

export interface Application {
  job: Pick<TableRow<'jobs'>, 'id' | 'companyId' | 'title'>;
  email: string;
  sourceBoardId: string;
  record: SubmissionRecord;
  /** The member who entered the application, and so is not notified of it. */
  enteredByUserId?: string;
  /** Sent only when the applicant is new. */
  confirmation?: Confirmation;
}

interface ApplicationResult {
  applicantId: string;
  isNew: boolean;
  isChanged: boolean;
}

function createApplicantRow({ job, email, sourceBoardId, record }: Application) {
  return {
    ...serializeSubmission(record),
    jobId: job.id,
    id: randomUUID(),
    companyId: job.companyId,
    email,
    sourceBoardId,
    stage: 'new' as const,
    appliedAt: record.submittedAt,
    searchText: createSearchText({ ...record, email }),
  };
}

interface BatchEntry extends Application {
  row: ReturnType<typeof createApplicantRow>;
}

/** Returns the entries that were inserted. The email address of each other entry has already applied to its job. */
async function insertApplicantRows(database: Database, entries: BatchEntry[]): Promise<BatchEntry[]> {
  try {
    const rows = entries.map(({ row }) => row);
    await database.insertInto('applicants').values(rows).execute();
    return entries;
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
    if (entries.length === 1) return [];
    const insertedEntries = [];
    for (const entry of entries) insertedEntries.push(...(await insertApplicantRows(database, [entry])));
    return insertedEntries;
  }
}

async function notifyMembers(transaction: Context, companyId: string, newEntries: BatchEntry[]): Promise<void> {
  const memberIds = await lockActiveMemberIds(transaction, companyId);
  for (const excludedUserId of new Set(newEntries.map(({ enteredByUserId }) => enteredByUserId))) {
    const recipientIds = memberIds.filter((id) => id !== excludedUserId);
    const entries = newEntries.filter(({ enteredByUserId }) => enteredByUserId === excludedUserId);
    const rows = entries.map(({ row }) => row);
    const payloads = entries.map(({ job, row }) => ({
      type: 'new_applicant' as const,
      jobId: job.id,
      applicantId: row.id,
      title: `New applicant for ${job.title}`,
      body: `${row.name} applied · ${getSourceName(transaction.boardCatalog, row.sourceBoardId)}`,
    }));
    await insertUnreadMarks(transaction.database, recipientIds, rows);
    await enqueuePushes(transaction, companyId, recipientIds, ...payloads);
  }
}

async function recordNewApplicants(transaction: Context, companyId: string, newEntries: BatchEntry[]): Promise<void> {
  const rows = newEntries.map(({ row }) => row);
  const confirmations = newEntries.flatMap(({ confirmation }) => confirmation ?? []);
  await insertSearchTerms(transaction.database, rows);
  await adjustFacetCounts(
    transaction.database,
    rows.flatMap((row) => listCountChanges(row, 1)),
  );
  await notifyMembers(transaction, companyId, newEntries);
  await enqueueConfirmations(transaction, companyId, confirmations);
}

async function writeApplications(
  transaction: Context,
  companyId: string,
  applications: Application[],
): Promise<ApplicationResult[]> {
  const { database } = transaction;
  const entries = applications.map((application) => ({ ...application, row: createApplicantRow(application) }));
  const jobIds = entries.map(({ job }) => job.id);
  await adjustApplicantTotals(database, jobIds, 1);
  const newEntries = await insertApplicantRows(database, entries);
  if (newEntries.length > 0) await recordNewApplicants(transaction, companyId, newEntries);

  const results = [];
  for (const entry of entries) {
    if (newEntries.includes(entry)) {
      results.push({ applicantId: entry.row.id, isNew: true, isChanged: true });
    } else {
      await adjustApplicantTotals(database, [entry.job.id], -1);
      results.push({ ...(await mergeSubmission(transaction, entry.job, entry.email, entry.record)), isNew: false });
    }
  }
  return results;
}

async function commitApplications(
  context: Context,
  companyId: string,
  applications: Application[],
): Promise<PromiseSettledResult<ApplicationResult>[]> {
  let isCommitStarted = false;
  try {
    return await runTransaction(context, async (transaction) => {
      const results = await writeApplications(transaction, companyId, applications);
      isCommitStarted = true;
      return results.map((value) => ({ status: 'fulfilled', value }));
    });
  } catch (reason) {
    // A commit that reports an error may have succeeded, so it is not repeated.
    if (isCommitStarted || applications.length === 1) return applications.map(() => ({ status: 'rejected', reason }));
    const outcomes = [];
    for (const application of applications)
      outcomes.push(...(await commitApplications(context, companyId, [application])));
    return outcomes;
  }
}

const commitInBatch = batchOperation(commitApplications);

/** Resolves once `application` is committed. One that fails does not fail the others of its batch. */
export async function commitApplication(context: Context, application: Application): Promise<ApplicationResult> {
  const outcome = await commitInBatch(context, application.job.companyId, application);
  if (outcome.status === 'rejected') throw outcome.reason;
  return outcome.value;
}
