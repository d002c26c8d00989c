import { formatJobLabel } from '@hirebell/contracts/jobs';

import { createJobListQuery } from '@/lib/api/jobs';
import { flattenPages } from '@/lib/api/query-client';

import { useScreenInfiniteQuery } from './use-screen-query';

/** Returns the function that adds the location to a title that two of the cached jobs share. It requests nothing. */
export function useJobLabel(): (jobId: string | undefined, title: string) => string {
  const activeQuery = useScreenInfiniteQuery({ ...createJobListQuery('active'), enabled: false });
  const closedQuery = useScreenInfiniteQuery({ ...createJobListQuery('closed'), enabled: false });
  const jobs = [...flattenPages(activeQuery.data), ...flattenPages(closedQuery.data)];
  return (jobId, title) => {
    const job = jobs.find(({ id }) => id === jobId);
    return job ? formatJobLabel({ title, location: job.location }, jobs) : title;
  };
}
