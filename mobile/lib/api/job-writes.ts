// The write queue is the only store of typed text that the server lacks. Input that the server cannot take
// (over a limit, in conflict, or for a published or deleted draft) stays in it as a failed write.

import { jobEditSchema, listChangedFields, mergeJobEdits, type JobEdit } from '@hirebell/contracts/job-edits';
import { jobContentSchema, listInputNames, parseJobInput } from '@hirebell/contracts/job-input';
import { z } from 'zod';

import { defineWrite, type QueuedWrite, type WriteDefinition } from '@/lib/offline/write-definition';
import { enqueueWrite } from '@/lib/offline/write-queue';
import { deleteWrite, findWrite, updateWrite, writeStore } from '@/lib/offline/write-store';

import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries } from './cache-updates';
import { sendRequest } from './http-client';
import { hasErrorCode, HttpRequestError } from './http-error';
import { getCachedJob, sendJobEdit } from './job-requests';
import { removeJobFromLists, storeJobInCache } from './jobs';
import { getJobOrderingKey } from './ordering-keys';

/** The sender skips a failed write, so the next write of the same job takes over its input. */
async function mergeFailedWrites(edit: JobEdit, writeId: string): Promise<JobEdit> {
  const writes = filterEditWrites(writeStore.getState(), edit.jobId);
  const currentWrite = writes.find(({ id }) => id === writeId);
  if (!currentWrite) return edit;
  const failedWrites = writes.filter(
    ({ type, sequence }) => type === currentWrite.type && sequence < currentWrite.sequence,
  );
  if (failedWrites.length === 0) return edit;

  const mergedEdit = [...failedWrites.map(({ payload }) => payload), edit].reduce(mergeJobEdits);
  await updateWrite(writeId, { payload: mergedEdit });
  await Promise.all(failedWrites.map(({ id }) => deleteWrite(id)));
  return mergedEdit;
}

/** What the editor saves as the user types. It never changes a published ad. */
export const autosaveWrite = defineWrite<JobEdit>({
  type: 'jobs.autosave',
  payloadSchema: jobEditSchema,
  getOrderingKey: getJobOrderingKey,
  mergePayloads: mergeJobEdits,
  async send(queuedEdit, writeId): Promise<void> {
    const edit = await mergeFailedWrites(queuedEdit, writeId);
    const cachedJob = getCachedJob(edit.jobId);
    if (cachedJob?.postedAt) {
      if (listChangedFields(edit, cachedJob).length === 0) return;
      throw new HttpRequestError(409, 'job_not_draft', `jobId ${edit.jobId} has status ${cachedJob.status}`);
    }

    const job = await sendJobEdit('PUT', edit, writeId);
    // Deleting the draft discards this write while its request is in transit.
    if (!findWrite(writeId)) return;
    void storeJobInCache(job);

    const { changes, invalidInput } = parseJobInput(edit.input, edit.base.currency);
    const invalidNames = listInputNames(invalidInput);
    if (invalidNames.length === 0) return;
    await updateWrite(writeId, { payload: { ...edit, base: { ...edit.base, ...changes }, input: invalidInput } });
    throw new HttpRequestError(400, 'invalid_input', `A draft cannot store the input of ${invalidNames.join(', ')}`);
  },
});

/** A confirmed change to the title and description of a published ad. */
export const publishedEditWrite = defineWrite<JobEdit>({
  type: 'jobs.edit_published',
  payloadSchema: jobEditSchema,
  getOrderingKey: getJobOrderingKey,
  mergePayloads: mergeJobEdits,
  async send(queuedEdit, writeId): Promise<void> {
    void storeJobInCache(await sendJobEdit('PATCH', await mergeFailedWrites(queuedEdit, writeId), writeId));
  },
});

export const publishRequestWrite = defineWrite<{ jobId: string; title: string }>({
  type: 'jobs.request_publication',
  payloadSchema: z.object({ jobId: z.string(), title: z.string() }),
  getOrderingKey: getJobOrderingKey,
  async send({ jobId }) {
    try {
      await sendRequest({ method: 'POST', url: `/jobs/${jobId}/publish-request` });
    } catch (error) {
      // The owner has already published it.
      if (!hasErrorCode(error, 'job_not_draft')) throw error;
    }
    invalidateCachedQueries(cacheKeys.jobLists, cacheKeys.job(jobId));
  },
  describeFailure: ({ title }) => ({ title: `Your request to publish “${title}”` }),
});

export const jobWrites: WriteDefinition[] = [autosaveWrite, publishedEditWrite, publishRequestWrite];

/** Returns the queued edits of one job, or of all jobs, oldest first. */
export function filterEditWrites(writes: QueuedWrite[], jobId?: string): QueuedWrite<JobEdit>[] {
  return writes.filter(
    (write): write is QueuedWrite<JobEdit> =>
      (write.type === autosaveWrite.type || write.type === publishedEditWrite.type) &&
      (jobId === undefined || write.orderingKey === getJobOrderingKey({ jobId })),
  );
}

/** `edit.base` may be a whole job: only its content is stored. */
export function enqueueJobEdit(edit: JobEdit, definition = autosaveWrite): Promise<void> {
  return enqueueWrite(definition, { ...edit, base: jobContentSchema.parse(edit.base) });
}

export async function discardJobEdits(jobId: string): Promise<void> {
  await Promise.all(filterEditWrites(writeStore.getState(), jobId).map(({ id }) => deleteWrite(id)));
}

export async function deleteDraft(jobId: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/jobs/${jobId}` });
  void removeJobFromLists(jobId);
  await discardJobEdits(jobId);
}
