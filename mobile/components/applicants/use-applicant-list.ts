import type { ApplicantCriteria } from '@hirebell/contracts/applicants';
import { formatCount } from '@hirebell/contracts/text';
import { keepPreviousData } from '@tanstack/react-query';

import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/use-screen-query';
import { createApplicantCountsQuery, createApplicantListQuery } from '@/lib/api/applicants';
import { matchesFilters } from '@/lib/applicants/criteria';
import { useQueuedApplicantChanges } from '@/lib/applicants/queued-changes';
import { useIsOnline } from '@/lib/offline/connectivity';

import { useLoadedApplicants } from './use-loaded-applicants';

/** Returns a job's applicants and counts with queued changes applied. Offline, it filters the cached applicants. */
export function useApplicantList(jobId: string, criteria: ApplicantCriteria) {
  const isOnline = useIsOnline();
  const { applyToApplicant, applyToCounts } = useQueuedApplicantChanges(jobId);
  const countsQuery = useScreenQuery(createApplicantCountsQuery(jobId));
  const query = useScreenInfiniteQuery({
    ...createApplicantListQuery(jobId, criteria),
    placeholderData: keepPreviousData,
  });
  const loadedApplicants = useLoadedApplicants(jobId, criteria, query.data);
  const counts = countsQuery.data && applyToCounts(countsQuery.data);

  function describeOfflineLimit(): string | undefined {
    if (counts && loadedApplicants.length < counts.total && !criteria.search)
      return `Until you’re back online, this list covers only the ${formatCount(loadedApplicants.length, 'applicant')} saved on this device.`;
    return (
      criteria.search &&
      'Until you’re back online, search covers only the names, emails and phones saved on this device.'
    );
  }

  return {
    query,
    counts,
    applicants: loadedApplicants.map(applyToApplicant).filter((applicant) => matchesFilters(applicant, criteria)),
    /** True while an empty list does not yet show whether the job or only the result is empty. */
    isAwaitingResults: isOnline && (query.isPlaceholderData || countsQuery.isLoading),
    /** Says what the list lacks while offline. */
    offlineText: isOnline ? undefined : describeOfflineLimit(),
    refetchList: () => Promise.all([query.refetch(), countsQuery.refetch()]),
  };
}

export type ApplicantList = ReturnType<typeof useApplicantList>;
