import type { ApplicantCriteria, ApplicantSummary } from '@hirebell/contracts/applicants';
import { useInfiniteQuery } from '@tanstack/react-query';

import { createApplicantListQuery, type ApplicantPages } from '@/lib/api/applicants';
import { flattenPages } from '@/lib/api/query-client';
import { DEFAULT_CRITERIA, searchAndSortLocally } from '@/lib/applicants/criteria';
import { useIsOnline } from '@/lib/offline/connectivity';

/**
 * Returns the rows of `pages`. Offline, it adds the cached unfiltered list, then searches and sorts on the
 * device. The caller applies the other filters.
 */
export function useLoadedApplicants(
  jobId: string,
  criteria: ApplicantCriteria,
  pages: ApplicantPages | undefined,
): ApplicantSummary[] {
  const isOnline = useIsOnline();
  const unfilteredPages = useInfiniteQuery({
    ...createApplicantListQuery(jobId, DEFAULT_CRITERIA),
    enabled: false,
  }).data;

  // A rating that changes between two page requests can also put an applicant on both pages.
  const rows = [...flattenPages(pages), ...(isOnline ? [] : flattenPages(unfilteredPages))];
  const applicants = [...new Map(rows.map((applicant) => [applicant.id, applicant])).values()];
  return isOnline ? applicants : searchAndSortLocally(applicants, criteria);
}
