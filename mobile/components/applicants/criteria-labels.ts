import {
  MAX_STARS,
  type ApplicantCounts,
  type ApplicantCriteria,
  type ApplicantSort,
} from '@hirebell/contracts/applicants';

import { DEFAULT_CRITERIA } from '@/lib/applicants/criteria';

export const SORT_LABELS: Record<ApplicantSort, string> = {
  newest: 'Newest',
  oldest: 'Oldest',
  rating: 'Top rated',
  name: 'Name A–Z',
  interview: 'Interview time',
};

export const FLAG_LABELS = {
  meetsRequirements: 'Meets requirements',
  unread: 'Unread',
  hasCoverLetter: 'Cover letter',
};

export function formatMinRating(minRating: number): string {
  return minRating === MAX_STARS ? `${MAX_STARS} stars` : `${minRating}+ stars`;
}

/** Names each choice of the filter sheet that differs from its default. */
export function listCriteriaLabels(criteria: ApplicantCriteria, counts: ApplicantCounts | undefined): string[] {
  const { sort, meetsRequirements, unread, hasCoverLetter, minRating, sourceBoardId } = criteria;
  return [
    meetsRequirements && FLAG_LABELS.meetsRequirements,
    unread && FLAG_LABELS.unread,
    hasCoverLetter && FLAG_LABELS.hasCoverLetter,
    minRating && formatMinRating(minRating),
    sourceBoardId && (counts?.sources.find(({ id }) => id === sourceBoardId)?.name ?? 'One source'),
    sort !== DEFAULT_CRITERIA.sort && SORT_LABELS[sort],
  ].filter((label) => typeof label === 'string');
}
