// Both keys of job_search_terms list one term's jobs newest first, everywhere or in one city. A query therefore stops
// after one page of rows, however many jobs match.

import type { Coordinates } from '@hirebell/contracts/location';

import type { Context } from '../../platform/context';
import { getBoundingBox } from '../locations';
import { ANY_JOB_TERM } from './terms';

export interface Match {
  jobId: string;
  expiresAt: Date;
}

/** Selects the live jobs that have every term, newest first, from after `previousMatch`. It scans the first term. */
export function selectMatches(
  { database, clock }: Context,
  [firstTerm = ANY_JOB_TERM, ...otherTerms]: string[],
  coordinates?: Coordinates,
  previousMatch?: Match,
) {
  let query = database
    .selectFrom('job_search_terms as entry')
    .select(['entry.jobId', 'entry.expiresAt'])
    .where((eb) => eb.and({ term: firstTerm, ...coordinates }))
    .where('entry.expiresAt', '>', clock.now());
  // Scalar subqueries, unlike joins, leave the scan and so the order with the first term.
  for (const term of otherTerms) {
    query = query.where(
      (eb) =>
        eb
          .selectFrom('job_search_terms as other')
          .select('other.jobId')
          .where('other.term', '=', term)
          .whereRef('other.expiresAt', '=', 'entry.expiresAt')
          .whereRef('other.jobId', '=', 'entry.jobId'),
      'is not',
      null,
    );
  }
  if (previousMatch) {
    const { expiresAt, jobId } = previousMatch;
    query = query.where((eb) =>
      eb('expiresAt', '<', expiresAt).or(eb('expiresAt', '=', expiresAt).and('jobId', '<', jobId)),
    );
  }
  return query
    .where((eb) => eb.selectFrom('jobs').select('status').whereRef('jobs.id', '=', 'entry.jobId'), '=', 'live')
    .orderBy('entry.expiresAt', 'desc')
    .orderBy('entry.jobId', 'desc');
}

/** Reads one index entry per city. */
function selectCities({ database }: Context, term: string) {
  return database
    .selectFrom('job_search_terms')
    .select(['latitude', 'longitude'])
    .where('term', '=', term)
    .groupBy(['term', 'latitude', 'longitude'])
    .$narrowType<Coordinates>();
}

/** Selects the cities with a job that has `term`, in the square around the circle of `radiusMiles`. */
export function selectCitiesNear(context: Context, center: Coordinates, radiusMiles: number, term = ANY_JOB_TERM) {
  const { south, north, west, east } = getBoundingBox(center, radiusMiles);
  return selectCities(context, term)
    .where((eb) => eb.between('latitude', south, north))
    .where((eb) => eb.between('longitude', west, east));
}

export function selectCitiesWithJobs(context: Context, cities: Coordinates[]) {
  return selectCities(context, ANY_JOB_TERM).where((eb) => eb.or(cities.map((city) => eb.and(city))));
}
