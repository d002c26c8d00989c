import { useEffect } from 'react';

import { useListedJobs } from '@/hooks/use-listed-jobs';
import { RECENT_JOB_COUNT, usePastJobs } from '@/hooks/use-past-jobs';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { pricingQuery } from '@/lib/api/billing';
import { boardCatalogQuery } from '@/lib/api/boards';
import { getCachedJob } from '@/lib/api/job-requests';
import { createJobQuery } from '@/lib/api/jobs';
import { queryClient } from '@/lib/api/query-client';

const PREFETCHED_DRAFT_COUNT = 10;

/** Caches what posting steps 1 to 3 need offline: boards, prices, recent drafts and recent past jobs. */
export function usePostingPrefetch(): void {
  useScreenQuery(boardCatalogQuery);
  useScreenQuery(pricingQuery);
  const drafts = useListedJobs('drafts');
  const pastJobs = usePastJobs();

  useEffect(() => {
    for (const { id, updatedAt } of [
      ...drafts.slice(0, PREFETCHED_DRAFT_COUNT),
      ...pastJobs.slice(0, RECENT_JOB_COUNT),
    ]) {
      if ((getCachedJob(id)?.updatedAt ?? '') < updatedAt) void queryClient.prefetchQuery(createJobQuery(id));
    }
  }, [drafts, pastJobs]);
}
