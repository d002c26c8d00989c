import { getEffectiveStatus } from '@hirebell/contracts/live-window';
import type { InferResult, NotNull } from 'kysely';

import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/http/http-error';
import { COMPANY_ADDRESS_COLUMNS } from '../ads';

function selectPublishedJobs({ database }: Context) {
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
    ])
    .where('jobs.status', 'in', ['live', 'closed', 'expired'])
    .$narrowType<{ postedAt: NotNull; expiresAt: NotNull }>();
}

/** A job that is or was live, with the public fields of its company. */
export type PublicJob = InferResult<ReturnType<typeof selectPublishedJobs>>[number];

export function findPublicJob(context: Context, jobId: string): Promise<PublicJob | undefined> {
  return selectPublishedJobs(context).where('jobs.id', '=', jobId).executeTakeFirst();
}

export async function getPublicJob(context: Context, jobId: string): Promise<PublicJob> {
  const job = await findPublicJob(context, jobId);
  if (!job) throw createNotFoundError('Published job', jobId);
  return job;
}

export function getPublicJobByShortCode(context: Context, shortCode: string): Promise<PublicJob> {
  return selectPublishedJobs(context)
    .where('shortCode', '=', shortCode)
    .executeTakeFirstOrThrow(() => createNotFoundError('Published job with shortCode', shortCode));
}

export function isJobLive({ clock }: Context, job: PublicJob): boolean {
  return getEffectiveStatus(job, clock.now()) === 'live';
}

/** Returns the hiring round that a link to `job` leads to: the live one, or else the last one that was published. */
export async function getCurrentRound(context: Context, job: PublicJob): Promise<PublicJob> {
  if (isJobLive(context, job)) return job;
  const nextRound = await selectPublishedJobs(context).where('repostOfJobId', '=', job.id).executeTakeFirst();
  return nextRound ? getCurrentRound(context, nextRound) : job;
}
