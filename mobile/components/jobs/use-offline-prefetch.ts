import { useEffect } from 'react';

import { useListedJobs } from '@/hooks/use-listed-jobs';
import { RECENT_JOB_COUNT, usePastJobs } from '@/hooks/use-past-jobs';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { pricingQuery } from '@/lib/api/billing';
import { boardCatalogQuery } from '@/lib/api/boards';
import { getCachedJob } from '@/lib/api/job-requests';
import { createJobQuery } from '@/lib/api/jobs';
import { queryClient } from '@/lib/api/query-client';

/** Of each tab. Ten live jobs with their boards fill about half of the stored cache. */
const PREFETCHED_JOB_COUNT = 10;

/** Caches the live jobs, and what posting steps 1 to 3 need offline: boards, prices, recent drafts and past jobs. */
export function useOfflinePrefetch(): void {
  useScreenQuery(boardCatalogQuery);
  useScreenQuery(pricingQuery);
  const activeJobs = useListedJobs('active');
  const drafts = useListedJobs('drafts');
  const pastJobs = usePastJobs();

  useEffect(() => {
    for (const { id, updatedAt, applicantCount } of [
      ...activeJobs.slice(0, PREFETCHED_JOB_COUNT),
      ...drafts.slice(0, PREFETCHED_JOB_COUNT),
      ...pastJobs.slice(0, RECENT_JOB_COUNT),
    ]) {
      const cachedJob = getCachedJob(id);
      if (!cachedJob || cachedJob.updatedAt < updatedAt || cachedJob.applicantCount !== applicantCount)
        void queryClient.prefetchQuery(createJobQuery(id));
    }
  }, [activeJobs, drafts, pastJobs]);
}
