import { listChangedFields, listConflictingFields, type JobEdit } from '@hirebell/contracts/job-edits';
import { parseJobInput } from '@hirebell/contracts/job-input';
import { jobSchema, type Job } from '@hirebell/contracts/jobs';

import { requestJson } from './http-client';
import { hasErrorCode } from './http-error';
import { createJobQuery, storeJobInCache } from './jobs';
import { queryClient } from './query-client';

/** No stored job has this version, so the server creates the draft, recognizes a replay, or answers 409. */
const UNKNOWN_VERSION = 0;

export function getCachedJob(jobId: string): Job | undefined {
  return queryClient.getQueryData(createJobQuery(jobId).queryKey);
}

/**
 * Sends the valid fields of an edit. It claims a version only after checking that this version has no
 * conflict with the edit, so it merges with a teammate's save of other fields and never overwrites one.
 */
export async function sendJobEdit(method: 'PUT' | 'PATCH', edit: JobEdit, mutationId: string): Promise<Job> {
  const url = `/jobs/${edit.jobId}`;
  const { changes } = parseJobInput(edit.input, edit.base.currency);
  const cachedJob = getCachedJob(edit.jobId);
  let version = cachedJob && listConflictingFields(edit, cachedJob).length === 0 ? cachedJob.version : UNKNOWN_VERSION;

  for (;;) {
    const initialContent = method === 'PUT' && version === UNKNOWN_VERSION ? edit.base : undefined;
    try {
      return await requestJson(jobSchema, {
        method,
        url,
        data: { ...initialContent, ...changes, version, mutationId },
      });
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict', 'job_not_draft')) throw error;
      const currentJob = await requestJson(jobSchema, { url });
      void storeJobInCache(currentJob);
      if (listChangedFields(edit, currentJob).length === 0) return currentJob;
      if (error.code === 'job_not_draft' || listConflictingFields(edit, currentJob).length > 0) throw error;
      version = currentJob.version;
    }
  }
}
