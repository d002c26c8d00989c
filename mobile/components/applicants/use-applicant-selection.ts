import type { ApplicantSummary } from '@hirebell/contracts/applicants';
import { formatInteger } from '@hirebell/contracts/text';
import { useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { flattenPages } from '@/lib/api/query-client';
import { MAX_SELECTED_APPLICANTS } from '@/lib/applicants/batches';
import { useIsOnline } from '@/lib/offline/connectivity';

import type { ApplicantList } from './use-applicant-list';

function indexApplicants(applicants: ApplicantSummary[]): Map<string, ApplicantSummary> {
  return new Map(applicants.map((applicant) => [applicant.id, applicant]));
}

/** An applicant stays selected when a search or a filter hides their row. */
export function useApplicantSelection({ applicants, query }: ApplicantList) {
  const isOnline = useIsOnline();
  const [selectedById, setSelectedById] = useState<Map<string, ApplicantSummary> | null>(null);
  const listedById = indexApplicants(applicants);
  const selectedApplicants = Array.from(selectedById ?? [], ([id, applicant]) => listedById.get(id) ?? applicant);

  function toggleApplicant(applicantId: string): void {
    const applicant = listedById.get(applicantId);
    if (!applicant || selectedById?.has(applicantId))
      setSelectedById(indexApplicants(selectedApplicants.filter(({ id }) => id !== applicantId)));
    else if (selectedApplicants.length < MAX_SELECTED_APPLICANTS)
      setSelectedById(indexApplicants([...selectedApplicants, applicant]));
    else showToast(`You can select up to ${formatInteger(MAX_SELECTED_APPLICANTS)} applicants at a time.`);
  }

  async function selectAll(): Promise<void> {
    let result: Pick<typeof query, 'data' | 'hasNextPage' | 'isError'> = query;
    const loadedById = indexApplicants(flattenPages(query.data));
    while (
      isOnline &&
      result.hasNextPage &&
      !result.isError &&
      flattenPages(result.data).length < MAX_SELECTED_APPLICANTS
    )
      result = await query.fetchNextPage();

    // Unlike the pages that were loaded before, `applicants` has this device's queued changes applied.
    const fetchedApplicants = flattenPages(result.data).filter(({ id }) => !loadedById.has(id));
    const candidatesById = indexApplicants([...selectedApplicants, ...applicants, ...fetchedApplicants]);
    const nextById = new Map([...candidatesById].slice(0, MAX_SELECTED_APPLICANTS));
    setSelectedById((currentById) => currentById && nextById);
    if (result.hasNextPage || nextById.size < candidatesById.size)
      showToast(`Selected the first ${formatInteger(nextById.size)}. There are more in this list.`);
  }

  return {
    isActive: selectedById !== null,
    applicants: selectedApplicants,
    isAllSelected: applicants.length > 0 && applicants.every(({ id }) => selectedById?.has(id)),
    isSelected: (applicantId: string) => selectedById?.has(applicantId),
    toggleApplicant,
    selectAll,
    selectNone: () => setSelectedById(new Map()),
    endSelection: () => setSelectedById(null),
  };
}

export type ApplicantSelection = ReturnType<typeof useApplicantSelection>;
