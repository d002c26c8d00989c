import { createDefaultJobFields, type JobFields, type SaveDraftRequest } from '@hirebell/contracts/jobs';

import type { Context } from '../../context';
import { lockCompanyRow } from '../../database/tenant-rows';
import { runTransaction } from '../../database/transaction';
import { createNotFoundError, HttpError } from '../../http/http-error';
import { generateCode } from '../../secrets';
import { parseJobFields, serializeJobFields } from './job-rows';

interface DraftIdentity {
  id: string;
  companyId: string;
  repostOfJobId?: string;
  lastMutationId?: string;
}

export async function insertDraft(
  { database, clock }: Context,
  identity: DraftIdentity,
  fields: JobFields,
): Promise<void> {
  const now = clock.now();
  await database
    .insertInto('jobs')
    .values({
      ...identity,
      ...serializeJobFields(fields),
      shortCode: generateCode().toLowerCase(),
      status: 'draft',
      version: 1,
      createdAt: now,
      updatedAt: now,
    })
    .execute();
}

/** Creates the draft or updates the given fields. Repeating a `mutationId` changes nothing. */
export function saveDraft(
  context: Context,
  companyId: string,
  jobId: string,
  { version, mutationId, ...changes }: SaveDraftRequest,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    // The company lock serializes two first saves of one jobId, which have no job row to lock.
    const company = await lockCompanyRow(transaction, companyId);
    const job = await database.selectFrom('jobs').selectAll().where('id', '=', jobId).forUpdate().executeTakeFirst();
    if (!job) {
      return insertDraft(
        transaction,
        { id: jobId, companyId, lastMutationId: mutationId },
        { ...createDefaultJobFields(company), ...changes },
      );
    }

    if (job.companyId !== companyId) throw createNotFoundError('Job', jobId);
    if (mutationId === job.lastMutationId) return;
    if (job.status !== 'draft') throw new HttpError(409, 'job_not_draft', `jobId ${jobId} has status ${job.status}`);
    if (version !== undefined && version !== job.version) {
      throw new HttpError(
        409,
        'version_conflict',
        `version ${version} does not match version ${job.version} of jobId ${jobId}`,
      );
    }
    await database
      .updateTable('jobs')
      .set(serializeJobFields({ ...parseJobFields(job), ...changes }))
      .set({ version: job.version + 1, lastMutationId: mutationId ?? null, updatedAt: clock.now() })
      .where('id', '=', jobId)
      .execute();
  });
}
