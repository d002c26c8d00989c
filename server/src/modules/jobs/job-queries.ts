import { idSchema, type Page } from '@hirebell/contracts/common';
import type { Job, JobCounts, JobListQuery, JobSummary, JobTab } from '@hirebell/contracts/jobs';
import { getDaysLeft, getEffectiveStatus, isEndedStatus } from '@hirebell/contracts/live-window';
import { sql, type InferResult } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/http/http-error';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getJobPageUrl, getShortUrl } from '../ads';
import { listDistributions } from '../boards';
import { parseJobFields } from './job-rows';

const sortKeySchema = z.tuple([z.coerce.date(), idSchema]);

/** A live job is in Closed from `expiresAt` onward, before the expiry job changes its status. */
function createTabExpression(now: Date) {
  return sql<JobTab>`CASE
    WHEN status = 'draft' THEN 'drafts'
    WHEN status = 'pending_payment' OR (status = 'live' AND expiresAt > ${now}) THEN 'active'
    ELSE 'closed' END`;
}

function selectJobSummaries({ database }: Context, { companyId, userId }: MemberActor) {
  return database
    .selectFrom('jobs')
    .select([
      'jobs.id',
      'jobs.title',
      'jobs.location',
      'jobs.remote',
      'jobs.status',
      'jobs.expiresAt',
      'jobs.closedAt',
      'jobs.publishRequestedAt',
      'jobs.updatedAt',
      sql<number | null>`IF(jobs.status = 'draft', (
        SELECT cancelRequestedAt IS NULL FROM postings WHERE jobId = jobs.id ORDER BY postings.createdAt DESC LIMIT 1
      ), 0)`.as('paymentFailed'),
      sql<number>`(SELECT COUNT(*) FROM applicants WHERE jobId = jobs.id)`.as('applicantCount'),
      sql<number>`(SELECT COUNT(*) FROM unread_applicants WHERE userId = ${userId} AND jobId = jobs.id)`.as(
        'newApplicantCount',
      ),
    ])
    .where('jobs.companyId', '=', companyId);
}

function mapJobSummary(row: InferResult<ReturnType<typeof selectJobSummaries>>[number], now: Date): JobSummary {
  const status = getEffectiveStatus(row, now);
  return {
    id: row.id,
    title: row.title,
    location: row.location,
    remote: row.remote === 1,
    status,
    daysLeft: status === 'live' && row.expiresAt ? getDaysLeft(row.expiresAt, now) : null,
    expiresAt: row.expiresAt?.toISOString() ?? null,
    closedAt: row.closedAt?.toISOString() ?? null,
    publishRequestedAt: status === 'draft' ? (row.publishRequestedAt?.toISOString() ?? null) : null,
    paymentFailed: row.paymentFailed === 1,
    updatedAt: row.updatedAt.toISOString(),
    applicantCount: row.applicantCount,
    newApplicantCount: row.newApplicantCount,
  };
}

export async function listJobs(
  context: Context,
  member: MemberActor,
  { tab, cursor, limit }: JobListQuery,
): Promise<Page<JobSummary>> {
  const now = context.clock.now();
  let query = selectJobSummaries(context, member)
    .select('listedAt')
    .where(createTabExpression(now), '=', tab)
    .orderBy('listedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    const [listedAt, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where((eb) => eb('listedAt', '<', listedAt).or(eb('listedAt', '=', listedAt).and('id', '<', id)));
  }
  return createPage(
    await query.execute(),
    limit,
    (row) => [row.listedAt, row.id],
    (row) => mapJobSummary(row, now),
  );
}

export async function countJobsByTab({ database, clock }: Context, companyId: string): Promise<JobCounts> {
  const rows = await database
    .selectFrom('jobs')
    .select([createTabExpression(clock.now()).as('tab'), database.fn.countAll<number>().as('jobCount')])
    .where('companyId', '=', companyId)
    .groupBy('tab')
    .execute();
  const counts = { active: 0, drafts: 0, closed: 0 };
  for (const { tab, jobCount } of rows) counts[tab] = jobCount;
  return counts;
}

export async function getJob(context: Context, member: MemberActor, jobId: string): Promise<Job> {
  const row = await selectJobSummaries(context, member)
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .leftJoin('jobs as nextRound', 'nextRound.repostOfJobId', 'jobs.id')
    .selectAll('jobs')
    .select(['companies.slug', 'nextRound.id as repostedAsJobId'])
    .where('jobs.id', '=', jobId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));

  const summary = mapJobSummary(row, context.clock.now());
  return {
    ...summary,
    ...parseJobFields(row),
    companyId: row.companyId,
    version: row.version,
    postedAt: row.postedAt?.toISOString() ?? null,
    repostOfJobId: row.repostOfJobId,
    repostedAsJobId: row.repostedAsJobId,
    publicUrl: getJobPageUrl(context.settings, row.slug, jobId),
    shortUrl: getShortUrl(context.settings, row.shortCode),
    distributions: row.postedAt ? await listDistributions(context, jobId, isEndedStatus(summary.status)) : [],
  };
}
