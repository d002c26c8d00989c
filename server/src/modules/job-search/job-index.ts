// The inverted index behind the public job search. A FULLTEXT index cannot return matches in date order.

import { formatJobTerms } from '@hirebell/contracts/job-terms';
import { EMPLOYMENT_TYPE_LABELS } from '@hirebell/contracts/jobs';
import { findRegion } from '@hirebell/contracts/regions';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { COMPANY_ADDRESS_COLUMNS, getJobPostcode, parseJobTerms } from '../ads';
import {
  ANY_JOB_TERM,
  extractCompoundTerms,
  extractSynonymTerms,
  extractTerms,
  extractTermsWithPrefixes,
  getLocationTerm,
  getTypeTerm,
  REMOTE_TERM,
} from './terms';

/** Replaces the job's terms, or deletes them unless it is live. Call it after a change to the job or its company. */
export function indexJob(context: Context, jobId: string): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    const job = await database.selectFrom('jobs').selectAll().where('id', '=', jobId).forUpdate().executeTakeFirst();
    await database.deleteFrom('job_search_terms').where('jobId', '=', jobId).execute();
    if (job?.status !== 'live' || !job.expiresAt) return;

    const company = await database
      .selectFrom('companies')
      .select(['name', ...COMPANY_ADDRESS_COLUMNS])
      .where('id', '=', job.companyId)
      .executeTakeFirstOrThrow();
    const postcode = getJobPostcode({ ...job, ...company });
    const region = findRegion(job);
    const addressParts = [job.city, job.region, region?.code, region?.name, postcode, postcode?.replaceAll(' ', '')];
    const locationTerms = extractTermsWithPrefixes(
      [job.location, ...addressParts, job.remote ? 'remote' : ''].join(' '),
    );
    const { extraPay, schedule, benefits } = formatJobTerms(parseJobTerms(job));
    const typeLabel = EMPLOYMENT_TYPE_LABELS[job.employmentType];
    const terms = new Set([
      ANY_JOB_TERM,
      getTypeTerm(job.employmentType),
      ...(job.remote ? [REMOTE_TERM] : []),
      ...extractTermsWithPrefixes(`${job.title} ${company.name}`),
      ...extractSynonymTerms(job.title),
      ...[job.title, typeLabel].flatMap(extractCompoundTerms),
      ...extractTerms([typeLabel, extraPay, schedule, benefits, job.description].join(' ')),
      ...locationTerms,
      ...locationTerms.map(getLocationTerm),
    ]);
    const { expiresAt, latitude, longitude } = job;
    if (latitude !== null && longitude !== null)
      await database.insertInto('job_search_cities').ignore().values({ latitude, longitude }).execute();
    await database
      .insertInto('job_search_terms')
      // The collation equates more spellings than extractTerms() does, such as "ł" and "l".
      .ignore()
      .values([...terms].map((term) => ({ term, expiresAt, jobId, latitude, longitude })))
      .execute();
  });
}

/** Deletes the terms of ended jobs and indexes live jobs that have none, so an emptied table is rebuilt. */
export async function reconcileJobIndex(context: Context): Promise<void> {
  const { database } = context;
  const [liveJobs, indexedJobs] = await Promise.all([
    database.selectFrom('jobs').select('id').where('status', '=', 'live').execute(),
    database.selectFrom('job_search_terms').select('jobId').distinct().execute(),
  ]);
  const mismatchedJobIds = new Set(liveJobs.map(({ id }) => id));
  for (const { jobId } of indexedJobs) {
    if (!mismatchedJobIds.delete(jobId)) mismatchedJobIds.add(jobId);
  }
  for (const jobId of mismatchedJobIds) await indexJob(context, jobId);
}
