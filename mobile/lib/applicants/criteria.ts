import { searchApplicants } from '@hirebell/contracts/applicant-search';
import {
  applicantCriteriaSchema,
  type ApplicantCriteria,
  type ApplicantSort,
  type ApplicantSummary,
} from '@hirebell/contracts/applicants';

export const DEFAULT_CRITERIA: ApplicantCriteria = { sort: 'newest' };

export const CLEARED_FILTERS = {
  stage: undefined,
  minRating: undefined,
  sourceBoardId: undefined,
  hasCoverLetter: undefined,
  unread: undefined,
  meetsRequirements: undefined,
  search: undefined,
} satisfies Record<Exclude<keyof ApplicantCriteria, 'sort'>, undefined>;

/** The criteria are route parameters, so that they survive a reload and reach the detail screen. */
export function parseCriteriaParams(params: unknown): ApplicantCriteria {
  const criteria = applicantCriteriaSchema.safeParse(params).data ?? DEFAULT_CRITERIA;
  // The sort by interview time belongs to the Interview tab, and applies again on a return to it.
  return criteria.sort === 'interview' && criteria.stage !== 'interview'
    ? { ...criteria, ...DEFAULT_CRITERIA }
    : criteria;
}

export function formatCriteriaParams(criteria: Partial<ApplicantCriteria>): Record<string, string | undefined> {
  return Object.fromEntries(Object.entries(criteria).map(([name, value]) => [name, value?.toString()]));
}

/** Checks every filter except the search. */
export function matchesFilters(applicant: ApplicantSummary, criteria: ApplicantCriteria): boolean {
  return (
    (applicant.averageRating ?? 0) >= (criteria.minRating ?? 0) &&
    (['stage', 'sourceBoardId', 'hasCoverLetter', 'unread', 'meetsRequirements'] as const).every(
      (name) => criteria[name] === undefined || criteria[name] === applicant[name],
    )
  );
}

function compareByDate(first: ApplicantSummary, second: ApplicantSummary): number {
  return Date.parse(first.appliedAt) - Date.parse(second.appliedAt);
}

function getInterviewTime({ interview }: ApplicantSummary): number {
  return interview?.startTime ? Date.parse(interview.startTime) : Number.MAX_SAFE_INTEGER;
}

const COMPARATORS: Record<ApplicantSort, typeof compareByDate> = {
  newest: (first, second) => compareByDate(second, first),
  oldest: compareByDate,
  rating: (first, second) => (second.averageRating ?? 0) - (first.averageRating ?? 0) || compareByDate(second, first),
  name: (first, second) => first.name.localeCompare(second.name),
  interview: (first, second) => getInterviewTime(first) - getInterviewTime(second) || COMPARATORS.name(first, second),
};

/** Searches and sorts cached applicants while the server is unreachable. */
export function searchAndSortLocally(applicants: ApplicantSummary[], criteria: ApplicantCriteria): ApplicantSummary[] {
  return searchApplicants(applicants, criteria.search ?? '').sort(COMPARATORS[criteria.sort]);
}
