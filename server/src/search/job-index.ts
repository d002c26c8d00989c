// The inverted index behind the public job search. A FULLTEXT index cannot return matches in date order.

import { EMPLOYMENT_TYPE_LABELS } from '@hirebell/contracts/jobs';
import { findRegions } from '@hirebell/contracts/regions';

import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { extractTerms, extractTermsWithPrefixes } from './terms';

/** Replaces the job's terms, or deletes them unless it is live. Call it after publishing or editing the job. */
export function indexJob(context: Context, jobId: string): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    const job = await database.selectFrom('jobs').selectAll().where('id', '=', jobId).forUpdate().executeTakeFirst();
    await database.deleteFrom('job_search_terms').where('jobId', '=', jobId).execute();
    if (job?.status !== 'live' || !job.expiresAt) return;

    const company = await database
      .selectFrom('companies')
      .select(['name', 'city', 'postcode'])
      .where('id', '=', job.companyId)
      .executeTakeFirstOrThrow();
    const postcode = job.city === company.city ? `${company.postcode} ${company.postcode.replaceAll(' ', '')}` : '';
    const regionNames = findRegions(job.region ?? '').flatMap(({ code, name, country }) =>
      country === job.country ? [code, name] : [],
    );
    const locationTerms = extractTermsWithPrefixes(
      [job.location, job.city, job.region, ...regionNames, postcode, job.remote ? 'remote' : ''].join(' '),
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

/** Call it after changing the company's name, city or postcode. */
export async function indexCompanyJobs(context: Context, companyId: string): Promise<void> {
  const liveJobs = await context.database
    .selectFrom('jobs')
    .select('id')
    .where('companyId', '=', companyId)
    .where('status', '=', 'live')
    .execute();
  for (const { id } of liveJobs) await indexJob(context, id);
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
