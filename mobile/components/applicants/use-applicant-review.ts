import type { ApplicantCriteria, ApplicantSummary } from '@hirebell/contracts/applicants';
import { useEffect } from 'react';

import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/use-screen-query';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { applicantReadWrite } from '@/lib/api/applicant-writes';
import { createApplicantListQuery, createApplicantQuery } from '@/lib/api/applicants';
import { hasErrorCode } from '@/lib/api/http-error';
import { flattenPages, queryClient } from '@/lib/api/query-client';
import { matchesFilters } from '@/lib/applicants/criteria';
import { useQueuedApplicantChanges } from '@/lib/applicants/queued-changes';
import { useIsOnline } from '@/lib/offline/connectivity';
import { enqueueWrite } from '@/lib/offline/write-queue';

import { useLoadedApplicants } from './use-loaded-applicants';

const NEXT_PAGE_DISTANCE = 3;

/** Returns the list that the applicant was opened from, in its order, and loads more of it near its end. */
function useSurroundingApplicants(applicantId: string, jobId: string, criteria: ApplicantCriteria) {
  const isOnline = useIsOnline();
  const query = useScreenInfiniteQuery({
    ...createApplicantListQuery(jobId, criteria),
    // A refetch would reorder the list, or drop its rows, as the user reads and rates them.
    enabled: ({ state }) => jobId !== '' && !flattenPages(state.data).some(({ id }) => id === applicantId),
  });
  const applicants = useLoadedApplicants(jobId, criteria, query.data).filter(
    (applicant) => isOnline || applicant.id === applicantId || matchesFilters(applicant, criteria),
  );
  const index = applicants.findIndex(({ id }) => id === applicantId);

  const { fetchNextPage, dataUpdatedAt } = query;
  const isNextPageNeeded =
    index >= 0 &&
    applicants.length - index <= NEXT_PAGE_DISTANCE &&
    query.hasNextPage &&
    query.fetchStatus === 'idle' &&
    !query.isError;
  // An accepted write cancels the request and changes dataUpdatedAt, possibly before any render sees it in flight.
  useEffect(() => {
    if (isNextPageNeeded) void fetchNextPage();
  }, [isNextPageNeeded, fetchNextPage, dataUpdatedAt]);

  return index < 0 ? {} : { previous: applicants[index - 1], current: applicants[index], next: applicants[index + 1] };
}

/**
 * Loads an applicant and marks them as read. `summary` comes from the list until `detail` arrives, so the screen
 * opens at once, and stages and ratings also work offline for an applicant who was never opened.
 */
export function useApplicantReview(applicantId: string, listJobId: string | undefined, criteria: ApplicantCriteria) {
  const query = useScreenQuery(createApplicantQuery(applicantId));
  const isDeleted = hasErrorCode(query.error, 'not_found');
  const detail = isDeleted ? undefined : query.data;
  const jobId = detail?.jobId ?? listJobId ?? '';
  const { applyToApplicant } = useQueuedApplicantChanges(jobId);
  const { previous, current, next } = useSurroundingApplicants(applicantId, jobId, criteria);
  const summary: ApplicantSummary | undefined = isDeleted ? undefined : (detail ?? current);

  const markRead = useStableCallback(() => {
    // The unread badges subtract each queued mark.
    if (!summary || !applyToApplicant(summary).unread) return;
    const { name: applicantName, submittedAt: appliedUntil } = summary;
    void enqueueWrite(applicantReadWrite, { jobId, applicantId, applicantName, appliedUntil });
  });
  // Depends on the server's state only, so that a mark that fails is not queued again.
  useEffect(() => markRead(), [markRead, applicantId, summary?.unread, summary?.submittedAt]);

  const nextId = next?.id;
  useEffect(() => {
    if (nextId) void queryClient.prefetchQuery(createApplicantQuery(nextId));
  }, [nextId]);

  return {
    query,
    jobId,
    detail: detail && applyToApplicant(detail),
    summary: summary && applyToApplicant(summary),
    previousId: previous?.id,
    nextId,
  };
}
