import { MAX_BULK_APPLICANTS } from '@hirebell/contracts/applicants';
import { useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { flattenPages } from '@/lib/api/query-client';
import { useIsOnline } from '@/lib/offline/connectivity';

import type { ApplicantList } from './use-applicant-list';

/** A selected applicant whom a filter hides is left out of `applicants`, so no action reaches an unseen person. */
export function useApplicantSelection({ applicants, query }: ApplicantList) {
  const isOnline = useIsOnline();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectedApplicants = applicants.filter(({ id }) => selectedIds?.includes(id));

  function toggleApplicant(applicantId: string): void {
    const currentIds = selectedIds ?? [];
    if (currentIds.includes(applicantId)) setSelectedIds(currentIds.filter((id) => id !== applicantId));
    else if (currentIds.length < MAX_BULK_APPLICANTS) setSelectedIds([...currentIds, applicantId]);
    else showToast(`You can select up to ${MAX_BULK_APPLICANTS} applicants at a time.`);
  }

  async function selectAll(): Promise<void> {
    let result: Pick<typeof query, 'data' | 'hasNextPage' | 'isError'> = query;
    while (isOnline && result.hasNextPage && !result.isError && flattenPages(result.data).length < MAX_BULK_APPLICANTS)
      result = await query.fetchNextPage();

    const loadedIds = [...new Set([...applicants, ...flattenPages(result.data)].map(({ id }) => id))];
    const ids = loadedIds.slice(0, MAX_BULK_APPLICANTS);
    setSelectedIds((currentIds) => currentIds && ids);
    if (isOnline && (result.hasNextPage || ids.length < loadedIds.length))
      showToast(`Selected the first ${ids.length}.`);
  }

  return {
    isActive: selectedIds !== null,
    applicants: selectedApplicants,
    isSelected: (applicantId: string) => selectedIds?.includes(applicantId),
    toggleApplicant,
    selectAll,
    selectNone: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
  };
}

export type ApplicantSelection = ReturnType<typeof useApplicantSelection>;
