import type { ApplicantSummary } from '@hirebell/contracts/applicants';

type RatingFields = Pick<ApplicantSummary, 'averageRating' | 'ratingCount' | 'myRating'>;

/** Returns the rating fields after the user's own rating changes to `stars`. Applying it twice changes nothing. */
export function replaceOwnRating(
  { averageRating, ratingCount, myRating }: RatingFields,
  stars: number | null,
): RatingFields {
  const nextSum = Math.round((averageRating ?? 0) * ratingCount) - (myRating ?? 0) + (stars ?? 0);
  const nextCount = ratingCount - Number(myRating !== null) + Number(stars !== null);
  return { averageRating: nextCount > 0 ? nextSum / nextCount : null, ratingCount: nextCount, myRating: stars };
}
