import type { JobSummary } from '@hirebell/contracts/jobs';

import { createJobListQuery } from '@/lib/api/jobs';
import { flattenPages } from '@/lib/api/query-client';

import { useScreenInfiniteQuery } from './use-screen-query';

/** How many past jobs step 1 offers before a search. */
export const RECENT_JOB_COUNT = 3;

/** Returns one published job for each title, ended jobs first. */
export function usePastJobs(): JobSummary[] {
  const closedJobs = flattenPages(useScreenInfiniteQuery(createJobListQuery('closed')).data);
  const activeJobs = flattenPages(useScreenInfiniteQuery(createJobListQuery('active')).data);
  return [...closedJobs, ...activeJobs].filter(
    (job, index, jobs) => jobs.findIndex(({ title }) => title === job.title) === index,
  );
}
