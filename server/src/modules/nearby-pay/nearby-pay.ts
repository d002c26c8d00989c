import type { Coordinates } from '@hirebell/contracts/location';
import type { NearbyPay } from '@hirebell/contracts/nearby-pay';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { extractTerms } from '../job-search';
import { getBoundingBox, measureMiles } from '../locations';
import { getRoleKey, listRoleNames } from './role-key';

const RADIUS_MILES = 25;
const MIN_COMPANY_COUNT = 5;

type ComparedJob = Pick<TableRow<'jobs'>, 'companyId' | 'title' | 'latitude' | 'longitude' | 'payPeriod' | 'currency'>;

/** Lists the other companies' live ads that state pay and contain one of `terms`, oldest first. */
function listAdsNear({ database, clock }: Context, job: ComparedJob, center: Coordinates, terms: string[]) {
  const { south, north, west, east } = getBoundingBox(center, RADIUS_MILES);
  return database
    .selectFrom('job_search_terms as terms')
    .innerJoin('jobs', 'jobs.id', 'terms.jobId')
    .select(['companyId', 'title', 'terms.latitude', 'terms.longitude'])
    .select([sql<number>`COALESCE(payMin, payMax)`.as('payMin'), sql<number>`COALESCE(payMax, payMin)`.as('payMax')])
    .$narrowType<Coordinates>()
    .where('term', 'in', terms)
    .where((eb) => eb.between('terms.latitude', south, north).and(eb.between('terms.longitude', west, east)))
    .where('terms.expiresAt', '>', clock.now())
    .where('status', '=', 'live')
    .where('companyId', '!=', job.companyId)
    .where('payPeriod', '=', job.payPeriod)
    .where('currency', '=', job.currency)
    .where((eb) => eb('payMin', 'is not', null).or('payMax', 'is not', null))
    .orderBy('terms.expiresAt')
    .execute();
}

function getQuantile(amounts: number[], fraction: number): number {
  return amounts.toSorted((first, second) => first - second)[Math.round((amounts.length - 1) * fraction)] ?? 0;
}

/**
 * Returns the lower quartile of the minimums and the upper quartile of the maximums that other companies offer for the
 * job's role nearby, so that one mistyped amount cannot stretch the range. Each company counts once, by its latest ad.
 */
export async function findNearbyPay(context: Context, job: ComparedJob): Promise<NearbyPay | null> {
  const { latitude, longitude, payPeriod, currency } = job;
  const roleNames = listRoleNames(job.title);
  const terms = roleNames.flatMap((name) => extractTerms(name).slice(0, 1));
  if (terms.length === 0 || latitude === null || longitude === null) return null;

  const center = { latitude, longitude };
  const roleKeys = roleNames.map(getRoleKey);
  const matchingAds = (await listAdsNear(context, job, center, terms)).filter(
    (ad) => measureMiles(center, ad) <= RADIUS_MILES && roleKeys.includes(getRoleKey(ad.title)),
  );
  const ads = [...new Map(matchingAds.map((ad) => [ad.companyId, ad])).values()];
  if (ads.length < MIN_COMPANY_COUNT) return null;

  const minimums = ads.map((ad) => ad.payMin);
  const maximums = ads.map((ad) => ad.payMax);
  return {
    payMin: getQuantile(minimums, 0.25),
    payMax: getQuantile(maximums, 0.75),
    payPeriod,
    currency,
    companyCount: ads.length,
  };
}
