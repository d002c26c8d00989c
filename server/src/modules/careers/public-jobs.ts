import { getEffectiveStatus } from '@hirebell/contracts/live-window';
import { sql, type NotNull } from 'kysely';

import type { Context } from '../../platform/context';
import { batchQuery } from '../../platform/database/batched-query';
import type { Database } from '../../platform/database/connection';
import { prepareQuery } from '../../platform/database/prepared-query';
import { createNotFoundError } from '../../platform/http/http-error';
import { COMPANY_ADDRESS_COLUMNS } from '../ads';

/** Covers every value on a live job's page that can change, so equal revisions mean equal pages. */
const pageRevision = sql<string>`CONCAT_WS('\\n', jobs.version, name, slug, logoId, timeZone,
  companies.city, companies.region, companies.country, postcode)`;

function selectPublishedJobs(database: Database) {
  return database
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .selectAll('jobs')
    .select([
      'companies.name as companyName',
      'companies.slug as companySlug',
      ...COMPANY_ADDRESS_COLUMNS,
      'companies.logoId',
      'companies.timeZone',
      pageRevision.as('pageRevision'),
    ])
    .where('jobs.status', 'in', ['live', 'closed', 'expired'])
    .$narrowType<{ postedAt: NotNull; expiresAt: NotNull }>();
}

function prepareJobLookup(column: 'jobs.shortCode' | 'jobs.repostOfJobId') {
  return prepareQuery((database, { key }: { key: string }) => selectPublishedJobs(database).where(column, '=', key));
}

const selectJobsById = batchQuery(
  prepareQuery((database, { keys }: { keys: string[] }) =>
    selectPublishedJobs(database).where(sql<boolean>`jobs.id IN (${keys})`),
  ),
);
const selectJobByShortCode = prepareJobLookup('jobs.shortCode');
const selectNextRound = prepareJobLookup('jobs.repostOfJobId');

/** A job that is or was live, with the public fields of its company. */
export type PublicJob = Awaited<ReturnType<typeof selectJobsById>>[number];

export async function getPublicJob({ database }: Context, jobId: string): Promise<PublicJob> {
  const job = (await selectJobsById(database, jobId)).find(({ id }) => id === jobId);
  if (!job) throw createNotFoundError('Published job', jobId);
  return job;
}

export async function getPublicJobByShortCode({ database }: Context, shortCode: string): Promise<PublicJob> {
  const [job] = await selectJobByShortCode(database, { key: shortCode });
  if (!job) throw createNotFoundError('Published job with shortCode', shortCode);
  return job;
}

function isJobLive({ clock }: Context, job: PublicJob): boolean {
  return getEffectiveStatus(job, clock.now()) === 'live';
}

/** Returns `job` while it is live, and afterwards the later hiring round that is live, if there is one. */
export async function findLiveRound(context: Context, job: PublicJob): Promise<PublicJob | undefined> {
  let round: PublicJob | undefined = job;
  while (round && !isJobLive(context, round)) [round] = await selectNextRound(context.database, { key: round.id });
  return round;
}

const selectLivePageRevision = prepareQuery((database, { jobId, now }: { jobId: string; now: Date }) =>
  database
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(pageRevision.as('pageRevision'))
    .where('jobs.id', '=', jobId)
    .where('status', '=', sql.lit('live' as const))
    .where('expiresAt', '>', now),
);

/** Returns undefined unless the job is live. */
export async function findLivePageRevision({ database, clock }: Context, jobId: string): Promise<string | undefined> {
  const [row] = await selectLivePageRevision(database, { jobId, now: clock.now() });
  return row?.pageRevision;
}
