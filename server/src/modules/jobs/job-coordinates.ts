import type { JobFields } from '@hirebell/contracts/jobs';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { getJobPostcode } from '../ads';
import { getCompanyRow } from '../companies';
import { indexJob } from '../job-search';
import { locateAddress, resolveLocation } from '../locations';

type JobAddress = Pick<JobFields, 'location' | 'city' | 'region' | 'country'>;

/** For a stored `city` that is not one, such as the "Main Store" of "Boulder - Main Store". */
function findNamedCoordinates(location: string, company: TableRow<'companies'>) {
  const { isFound, coordinates } = resolveLocation(location, company);
  return isFound ? coordinates : null;
}

export function getJobCoordinates(job: JobAddress, company: TableRow<'companies'>) {
  const postcode = getJobPostcode({
    ...job,
    companyCity: company.city,
    companyRegion: company.region,
    companyCountry: company.country,
    companyPostcode: company.postcode,
  });
  const coordinates =
    locateAddress({ ...job, postcode }, locateAddress(company)) ?? findNamedCoordinates(job.location, company);
  return coordinates ?? { latitude: null, longitude: null };
}

function fillCoordinates(context: Context, jobId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const job = await database.selectFrom('jobs').selectAll().where('id', '=', jobId).forUpdate().executeTakeFirst();
    if (job?.latitude !== null) return;
    const coordinates = getJobCoordinates(job, await getCompanyRow(transaction, job.companyId));
    if (coordinates.latitude === null) return;
    await database.updateTable('jobs').set(coordinates).where('id', '=', jobId).execute();
    await indexJob(transaction, jobId);
  });
}

/** Locates the jobs that were stored without coordinates, or in a town that only a newer gazetteer has. */
export async function fillMissingCoordinates(context: Context): Promise<void> {
  const jobs = await context.database
    .selectFrom('jobs')
    .select('id')
    .where('latitude', 'is', null)
    .orderBy('expiresAt', 'desc')
    .execute();
  for (const { id } of jobs) await fillCoordinates(context, id);
}
