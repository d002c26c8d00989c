import { idSchema, type Page } from '@hirebell/contracts/common';
import {
  NEWEST_APPLICANT_COUNT,
  type Job,
  type JobCounts,
  type JobListQuery,
  type JobSummary,
  type JobTab,
} from '@hirebell/contracts/jobs';
import { getDaysLeft, getEffectiveStatus, isEndedStatus } from '@hirebell/contracts/live-window';
import { sql, type InferResult } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { createNotFoundError } from '../../platform/http/http-error';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getJobPageUrl, getShortUrl } from '../ads';
import { listDistributions } from '../boards';
import { getOutcomesByJobId } from './job-outcomes';
import { parseJobFields } from './job-rows';

const sortKeySchema = z.tuple([z.coerce.date(), idSchema]);

// One subquery per name, because MariaDB has no LATERAL and MySQL no LIMIT in an aggregate. A name is a single line.
const newestApplicantNamesExpression = sql<string>`CONCAT_WS('\n', ${sql.join(
  Array.from(
    { length: NEWEST_APPLICANT_COUNT },
    (_, offset) =>
      sql`(SELECT name FROM applicants WHERE jobId = jobs.id ORDER BY appliedAt DESC, id DESC LIMIT 1 OFFSET ${offset})`,
  ),
)})`;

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
      'jobs.payMin',
      'jobs.payMax',
      'jobs.payPeriod',
      'jobs.currency',
      'jobs.extraPay',
      'jobs.openingCount',
      'jobs.status',
      'jobs.expiresAt',
      'jobs.closedAt',
      'jobs.removalReason',
      'jobs.publishRequestedAt',
      'jobs.updatedAt',
      sql<number | null>`IF(jobs.status = 'draft', (
        SELECT cancelRequestedAt IS NULL FROM postings WHERE jobId = jobs.id ORDER BY postings.createdAt DESC LIMIT 1
      ), 0)`.as('paymentFailed'),
      sql<number>`(SELECT COUNT(*) FROM applicants WHERE jobId = jobs.id)`.as('applicantCount'),
      sql<number>`(SELECT COUNT(*) FROM unread_applicants WHERE userId = ${userId} AND jobId = jobs.id)`.as(
        'newApplicantCount',
      ),
      newestApplicantNamesExpression.as('newestApplicantNames'),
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
    payMin: row.payMin,
    payMax: row.payMax,
    payPeriod: row.payPeriod,
    currency: row.currency,
    extraPay: parseJsonColumn(row.extraPay),
    openingCount: row.openingCount,
    status,
    daysLeft: status === 'live' && row.expiresAt ? getDaysLeft(row.expiresAt, now) : null,
    expiresAt: row.expiresAt?.toISOString() ?? null,
    closedAt: row.closedAt?.toISOString() ?? null,
    removalReason: row.removalReason,
    publishRequestedAt: status === 'draft' ? (row.publishRequestedAt?.toISOString() ?? null) : null,
    paymentFailed: row.paymentFailed === 1,
    updatedAt: row.updatedAt.toISOString(),
    applicantCount: row.applicantCount,
    newApplicantCount: row.newApplicantCount,
    newestApplicantNames: row.newestApplicantNames.split('\n').filter(Boolean),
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
  const page = createPage(
    await query.execute(),
    limit,
    (row) => [row.listedAt, row.id],
    (row) => mapJobSummary(row, now),
  );
  if (tab !== 'closed') return page;
  const jobIds = page.items.map(({ id }) => id);
  const outcomes = await getOutcomesByJobId(context, jobIds);
  return { ...page, items: page.items.map((job) => ({ ...job, outcome: outcomes.get(job.id) })) };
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
  const [distributions, outcomes] = row.postedAt
    ? await Promise.all([
        listDistributions(context, jobId, isEndedStatus(summary.status)),
        getOutcomesByJobId(context, [jobId]),
      ])
    : [[]];
  return Object.assign(summary, parseJobFields(row), {
    companyId: row.companyId,
    version: row.version,
    postedAt: row.postedAt?.toISOString() ?? null,
    repostOfJobId: row.repostOfJobId,
    replacesJobId: row.replacesJobId,
    repostedAsJobId: row.repostedAsJobId,
    publicUrl: getJobPageUrl(context.settings, row.slug, jobId),
    shortUrl: getShortUrl(context.settings, row.shortCode),
    outcome: outcomes?.get(jobId),
    distributions,
  });
}
