import { jobCountsSchema, jobPageSchema, jobSchema, type Job, type JobTab } from '@hirebell/contracts/jobs';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';
import { cursorPaging, queryClient } from './query-client';

export function createJobListQuery(tab: JobTab) {
  return infiniteQueryOptions({
    queryKey: cacheKeys.jobList(tab),
    queryFn: ({ pageParam }) => requestJson(jobPageSchema, { url: '/jobs', params: { tab, cursor: pageParam } }),
    ...cursorPaging,
  });
}

export const jobCountsQuery = queryOptions({
  queryKey: cacheKeys.jobCounts,
  queryFn: () => requestJson(jobCountsSchema, { url: '/jobs/counts' }),
});

export function createJobQuery(jobId: string) {
  return queryOptions({
    queryKey: cacheKeys.job(jobId),
    queryFn: () => requestJson(jobSchema, { url: `/jobs/${jobId}` }),
  });
}

/** Stores a job that a write returned, and refreshes the lists. */
export function storeJobInCache(job: Job): Promise<void> {
  queryClient.setQueryData(cacheKeys.job(job.id), job);
  return queryClient.invalidateQueries({ queryKey: cacheKeys.jobLists });
}
