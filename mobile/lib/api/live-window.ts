import { jobSchema, type Job } from '@hirebell/contracts/jobs';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';
import { storeJobInCache } from './jobs';
import { queryClient } from './query-client';

async function requestJobAction(jobId: string, action: 'close' | 'repost'): Promise<Job> {
  try {
    const job = await requestJson(jobSchema, { method: 'POST', url: `/jobs/${jobId}/${action}` });
    void storeJobInCache(job);
    return job;
  } finally {
    // A refusal means that the cached status is outdated, and a success extends the timeline.
    void queryClient.invalidateQueries({ queryKey: cacheKeys.job(jobId) });
  }
}

/** Returns the closed job. */
export function closeJob(jobId: string): Promise<Job> {
  return requestJobAction(jobId, 'close');
}

/** Returns the next round: a new draft, or the job that an earlier call created. */
export function repostJob(jobId: string): Promise<Job> {
  return requestJobAction(jobId, 'repost');
}
