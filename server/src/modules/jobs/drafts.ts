import { isDeepStrictEqual } from 'node:util';

import { pickFields } from '@hirebell/contracts/job-input';
import { createDefaultJobFields, type JobFields, type SaveDraftRequest } from '@hirebell/contracts/jobs';
import { knownLocaleSchema } from '@hirebell/contracts/known-locale';
import { getBoardLocality } from '@hirebell/contracts/location';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { createNotFoundError, HttpError, parseInput } from '../../platform/http/http-error';
import { lockCompanyRow } from '../companies';
import { resolveLocation } from '../locations';
import { assertDraftStatus, assertJobVersion, recordMutation } from './job-mutations';
import { isDeletedDraft, parseJobFields, serializeJobFields } from './job-rows';
import { insertDraft } from './life-cycle';

/** The company lock serializes writes to a jobId that has no row to lock yet. */
async function lockDraftRows(transaction: Context, companyId: string, jobId: string) {
  const company = await lockCompanyRow(transaction, companyId);
  const job = await transaction.database
    .selectFrom('jobs')
    .selectAll()
    .where('id', '=', jobId)
    .forUpdate()
    .executeTakeFirst();
  if (job && job.companyId !== companyId) throw createNotFoundError('Job', jobId);
  return { company, job };
}

async function assertUnusedJobId(context: Context, companyId: string, jobId: string): Promise<void> {
  if (await isDeletedDraft(context, companyId, jobId))
    throw new HttpError(410, 'job_deleted', `jobId ${jobId} was deleted`);
  // A Posting outlives its job and company, and a new job with the same id would inherit it.
  const posting = await context.database
    .selectFrom('postings')
    .select('id')
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  if (posting) throw createNotFoundError('Job', jobId);
}

/** A stored code stays valid, because the app sends it back with each save. */
function assertKnownLocale(changes: Partial<JobFields>, currentFields: JobFields): void {
  const changedNames = (['country', 'currency'] as const).filter((name) => changes[name] !== currentFields[name]);
  parseInput(knownLocaleSchema, pickFields(changes, changedNames));
}

/** A town's confirmation does not carry over to a new location. */
function deriveLocationFields(
  changes: Partial<JobFields>,
  currentFields: JobFields,
  company: TableRow<'companies'>,
): Partial<JobFields> {
  const { location = currentFields.location } = changes;
  const isNewLocation = location !== currentFields.location;
  const { isTownConfirmed = currentFields.isTownConfirmed && !isNewLocation } = changes;
  if (!isNewLocation && isTownConfirmed === currentFields.isTownConfirmed) return {};

  const resolved = resolveLocation(location, company);
  return {
    ...getBoardLocality(resolved, isTownConfirmed),
    isTownConfirmed,
    ...(isNewLocation && resolved.isRemote && { remote: true }),
  };
}

/** Creates the draft or updates the given fields. Repeating a `mutationId` changes nothing. */
export function saveDraft(
  context: Context,
  companyId: string,
  jobId: string,
  { version, mutationId, ...changes }: SaveDraftRequest,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { company, job } = await lockDraftRows(transaction, companyId, jobId);
    const currentFields = job ? parseJobFields(job) : createDefaultJobFields(company);
    assertKnownLocale(changes, currentFields);
    const fields = {
      ...currentFields,
      ...deriveLocationFields(changes, currentFields, company),
      // A stated city is confirmed as typed.
      ...changes,
    };

    if (!job) {
      await assertUnusedJobId(transaction, companyId, jobId);
      await insertDraft(transaction, { id: jobId, companyId }, fields);
      await recordMutation(transaction, jobId, mutationId);
      return;
    }

    if ((await recordMutation(transaction, jobId, mutationId)).isReplay) return;
    assertDraftStatus(job);
    assertJobVersion(job, version);
    if (isDeepStrictEqual(fields, currentFields)) return;
    await transaction.database
      .updateTable('jobs')
      .set({ ...serializeJobFields(fields, company), version: job.version + 1, updatedAt: transaction.clock.now() })
      .where('id', '=', jobId)
      .execute();
  });
}

/** An unknown `jobId` also gets a tombstone, because the draft's first save may still be in transit. */
export function deleteDraft(context: Context, companyId: string, jobId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { job } = await lockDraftRows(transaction, companyId, jobId);
    if (job) {
      assertDraftStatus(job);
      await database.deleteFrom('jobs').where('id', '=', jobId).execute();
    }
    await database.insertInto('deleted_drafts').ignore().values({ companyId, jobId }).execute();
  });
}
