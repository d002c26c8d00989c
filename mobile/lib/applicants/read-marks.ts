import type { ApplicantSummary } from '@hirebell/contracts/applicants';

/** A mark without `appliedUntil` covers every submission. */
export function isCoveredByReadMark(
  { submittedAt }: ApplicantSummary,
  { appliedUntil }: { appliedUntil?: string },
): boolean {
  return !appliedUntil || submittedAt <= appliedUntil;
}
