import type { JobSummary, JobTab } from '@hirebell/contracts/jobs';

import { createJobListQuery } from '@/lib/api/jobs';
import { flattenPages } from '@/lib/api/query-client';

import { useScreenInfiniteQuery } from './use-screen-query';

/** Returns the loaded pages of one tab of the Jobs list, without queued edits. */
export function useListedJobs(tab: JobTab): JobSummary[] {
  return flattenPages(useScreenInfiniteQuery(createJobListQuery(tab)).data);
}
