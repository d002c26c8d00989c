// Both keys of job_search_terms list one term's jobs newest first, everywhere or in one city. A query therefore stops
// after one page of rows, however many jobs match.

import type { Coordinates } from '@hirebell/contracts/location';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { getBoundingBox } from '../locations';
import { ANY_JOB_TERM } from './terms';

export interface Match {
  jobId: string;
  expiresAt: Date;
}

/** Without the hint, MariaDB can choose the other key, and then sorts every job of the term. */
function selectEntries({ database, clock }: Context, term: string, key: 'PRIMARY' | 'byCity') {
  return database
    .selectFrom(
      sql<TableRow<'job_search_terms'>>`job_search_terms`.as<'entry'>(sql`entry FORCE INDEX (${sql.id(key)})`),
    )
    .where('entry.term', '=', term)
    .where('entry.expiresAt', '>', clock.now());
}

/** Selects the expiry of a term's 50th newest job. The rarer the term, the earlier it is, if there is one at all. */
export function selectSampleExpiry(context: Context, term: string) {
  return selectEntries(context, term, 'PRIMARY').select('expiresAt').orderBy('expiresAt', 'desc').limit(1).offset(49);
}

/** Selects the live jobs that have every term, newest first, from after `previousMatch`. It scans the first term. */
export function selectMatches(
  context: Context,
  [firstTerm = ANY_JOB_TERM, ...otherTerms]: string[],
  coordinates?: Coordinates,
  previousMatch?: Match,
) {
  let query = selectEntries(context, firstTerm, coordinates ? 'byCity' : 'PRIMARY')
    .select(['entry.jobId', 'entry.expiresAt'])
    .where((eb) => eb.and(coordinates ?? {}));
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

/** Reads one index entry for the outer query's `city`. */
function selectCityJobId(context: Context, term: string) {
  return selectEntries(context, term, 'byCity')
    .select('jobId')
    .where('entry.latitude', '=', sql.ref<number>('city.latitude'))
    .where('entry.longitude', '=', sql.ref<number>('city.longitude'))
    .limit(1);
}

/** Selects the cities with a job that has `term`, in the square around the circle of `radiusMiles`. */
export function selectCitiesNear(context: Context, center: Coordinates, radiusMiles: number, term = ANY_JOB_TERM) {
  const { south, north, west, east } = getBoundingBox(center, radiusMiles);
  return context.database
    .selectFrom('job_search_cities as city')
    .selectAll()
    .where((eb) => eb.between('latitude', south, north))
    .where((eb) => eb.between('longitude', west, east))
    .where(selectCityJobId(context, term), 'is not', null);
}

export function selectCitiesWithJobs(context: Context, cities: Coordinates[]) {
  return context.database
    .selectFrom('job_search_cities as city')
    .selectAll()
    .where((eb) => eb.or(cities.map((city) => eb.and(city))))
    .where(selectCityJobId(context, ANY_JOB_TERM), 'is not', null);
}
