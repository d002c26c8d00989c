import {
  jobCountsSchema,
  jobPageSchema,
  jobSchema,
  jobSummarySchema,
  jobTabSchema,
  TABS_BY_STATUS,
  type Job,
  type JobSummary,
  type JobTab,
} from '@hirebell/contracts/jobs';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';
import { cursorPaging, flattenPages, queryClient } from './query-client';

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

/** Moves a job to the list of its status, or out of every list, so that the lists are also right offline. */
function updateCachedLists(jobId: string, summary: JobSummary | null): Promise<void> {
  for (const tab of jobTabSchema.options) {
    const { queryKey } = createJobListQuery(tab);
    const list = queryClient.getQueryData(queryKey);
    const replacements = summary && TABS_BY_STATUS[summary.status] === tab ? [summary] : [];
    const isListed = flattenPages(list).some(({ id }) => id === jobId);
    if (!list || (!isListed && replacements.length === 0)) continue;

    const pages = list.pages.map((page, index) => ({
      ...page,
      items: [
        ...(index === 0 && !isListed ? replacements : []),
        ...page.items.flatMap((item) => (item.id === jobId ? replacements : item)),
      ],
    }));
    queryClient.setQueryData(queryKey, { ...list, pages });
    queryClient.setQueryData(
      jobCountsQuery.queryKey,
      (counts) => counts && { ...counts, [tab]: counts[tab] + replacements.length - Number(isListed) },
    );
  }
  return queryClient.invalidateQueries({ queryKey: cacheKeys.jobLists });
}

/** Stores a job that a write returned, and refreshes the lists. */
export function storeJobInCache(job: Job): Promise<void> {
  const queryKey = cacheKeys.job(job.id);
  // A read that started before the write would restore the older text.
  void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, job);
  return updateCachedLists(job.id, jobSummarySchema.parse(job));
}

export function removeJobFromLists(jobId: string): Promise<void> {
  return updateCachedLists(jobId, null);
}
