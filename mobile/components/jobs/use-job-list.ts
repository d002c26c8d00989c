import type { Job, JobSummary, JobTab } from '@hirebell/contracts/jobs';
import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';

import { useMembership } from '@/context/session-provider';
import { useEditWrites } from '@/hooks/use-job-sync-state';
import { useListedJobs } from '@/hooks/use-listed-jobs';
import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/use-screen-query';
import { filterEditWrites } from '@/lib/api/job-writes';
import { createJobListQuery, createJobQuery, jobCountsQuery } from '@/lib/api/jobs';
import { flattenPages } from '@/lib/api/query-client';
import { applyEditWrites, getSyncState, type JobSyncState } from '@/lib/jobs/queued-edits';

export type ListedJob = JobSummary & { syncState?: JobSyncState };

/** Returns the jobs that have queued edits, the last one edited first. */
function useEditedJobs(): (Job & ListedJob)[] {
  const { company } = useMembership();
  const allWrites = useEditWrites();
  const entries = [...new Set(allWrites.map(({ payload }) => payload.jobId))].reverse().map((jobId) => {
    const writes = filterEditWrites(allWrites, jobId);
    return { jobId, writes, syncState: getSyncState(writes) };
  });
  const queries = useQueries({
    queries: entries.map(({ jobId, syncState }) => ({
      ...createJobQuery(jobId),
      enabled: syncState === 'failed',
      staleTime: Infinity,
    })),
    subscribed: useIsFocused(),
  });
  return entries.flatMap(({ writes, syncState }, index) => {
    const job = applyEditWrites(queries[index]?.data, writes, company);
    return job ? { ...job, syncState } : [];
  });
}

/** One tab of the Jobs list and the count of each tab, with this device's unsynced drafts and edits included. */
export function useJobList(tab: JobTab) {
  const listQuery = useScreenInfiniteQuery(createJobListQuery(tab));
  const countsQuery = useScreenQuery(jobCountsQuery);
  const serverDrafts = useListedJobs('drafts');
  const editedJobs = useEditedJobs();

  const unlistedDrafts = editedJobs.filter(
    ({ id, status }) => status === 'draft' && !serverDrafts.some((draft) => draft.id === id),
  );
  const listedJobs = flattenPages(listQuery.data).map((job): ListedJob => {
    const editedJob = editedJobs.find(({ id }) => id === job.id);
    if (!editedJob) return job;
    const { title, location, remote, payMin, payMax, payPeriod, currency, extraPay, syncState } = editedJob;
    return { ...job, title, location, remote, payMin, payMax, payPeriod, currency, extraPay, syncState };
  });
  const jobs = tab === 'drafts' ? [...unlistedDrafts, ...listedJobs] : listedJobs;

  const counts = { active: 0, drafts: 0, closed: 0, ...countsQuery.data };
  counts.drafts += unlistedDrafts.length;
  // The counts and the list are separate requests, so a complete list is counted directly.
  if (listQuery.data && !listQuery.hasNextPage) counts[tab] = jobs.length;

  return {
    jobs,
    counts,
    failedJobs: editedJobs.filter(({ syncState }) => syncState === 'failed'),
    listQuery,
    refetchAll: () => Promise.all([listQuery.refetch(), countsQuery.refetch()]),
  };
}
