// The inverted index behind the public job search. A FULLTEXT index cannot return matches in date order.

import { EMPLOYMENT_TYPE_LABELS } from '@hirebell/contracts/jobs';
import { findRegion } from '@hirebell/contracts/location';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { COMPANY_ADDRESS_COLUMNS, getJobPostcode } from '../ads';
import { extractTerms, extractTermsWithPrefixes } from './terms';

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
    const keywordTerms = [
      ...extractTermsWithPrefixes(`${job.title} ${company.name}`),
      ...extractTerms(`${EMPLOYMENT_TYPE_LABELS[job.employmentType]} ${job.description}`),
      ...locationTerms,
    ];
    const sortKey = { expiresAt: job.expiresAt, jobId };
    await database
      .insertInto('job_search_terms')
      // The collation equates more spellings than extractTerms() does, such as "ł" and "l".
      .ignore()
      .values([
        ...[...new Set(keywordTerms)].map((term) => ({ field: 'keyword' as const, term, ...sortKey })),
        ...[...new Set(locationTerms)].map((term) => ({ field: 'location' as const, term, ...sortKey })),
      ])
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
