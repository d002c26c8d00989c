import type { JobSummary } from '@hirebell/contracts/jobs';

import { useListedJobs } from './use-listed-jobs';

/** How many past jobs step 1 offers before a search. */
export const RECENT_JOB_COUNT = 3;

/** Returns one published job for each title, ended jobs first. */
export function usePastJobs(): JobSummary[] {
  const closedJobs = useListedJobs('closed');
  const activeJobs = useListedJobs('active');
  return [...closedJobs, ...activeJobs].filter(
    (job, index, jobs) => jobs.findIndex(({ title }) => title === job.title) === index,
  );
}
