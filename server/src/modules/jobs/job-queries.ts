import { idSchema, type Page } from '@hirebell/contracts/common';
import type { Job, JobCounts, JobListQuery, JobSummary, JobTab } from '@hirebell/contracts/jobs';
import { isEndedStatus } from '@hirebell/contracts/live-window';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context';
import { formatTimestamp } from '../../database/columns';
import { prepareQuery } from '../../database/prepared-query';
import { createNotFoundError } from '../../http/http-error';
import { createPage, decodeCursor } from '../../http/pagination';
import type { MemberActor } from '../../http/sessions';
import { getJobPageUrl, getShortUrl } from '../../urls';
import { listDistributions } from '../boards/distribution-queries';
import { JOB_SUMMARY_COLUMNS, mapJobSummary, parseJobFields } from './job-rows';

const sortKeySchema = z.tuple([z.coerce.date(), idSchema]);
const FIRST_PAGE_SORT_KEY: z.output<typeof sortKeySchema> = [new Date('9999-01-01'), ''];

function createTabExpression(now: Date) {
  return sql<JobTab>`CASE
    WHEN status = 'draft' THEN 'drafts'
    WHEN status = 'pending_payment' OR (status = 'live' AND expiresAt > ${now}) THEN 'active'
    ELSE 'closed' END`;
}

interface JobPageParameters {
  companyId: string;
  userId: string;
  tab: JobTab;
  now: Date;
  beforeTime: Date;
  beforeId: string;
  rowLimit: number;
}

const selectJobPage = prepareQuery(
  (database, { companyId, userId, tab, now, beforeTime, beforeId, rowLimit }: JobPageParameters) =>
    database
      .selectFrom('jobs')
      .leftJoin('unread_applicant_counts', (join) => join.onRef('jobId', '=', 'id').on('userId', '=', userId))
      .select([...JOB_SUMMARY_COLUMNS, 'listedAt', 'unreadCount'])
      .where('companyId', '=', companyId)
      .where(createTabExpression(now), '=', tab)
      .where(({ eb, or, and }) =>
        or([eb('listedAt', '<', beforeTime), and([eb('listedAt', '=', beforeTime), eb('id', '<', beforeId)])]),
      )
      .orderBy('listedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(rowLimit),
);

export async function listJobs(
  context: Context,
  { companyId, userId }: MemberActor,
  { tab, cursor, limit }: JobListQuery,
): Promise<Page<JobSummary>> {
  const now = context.clock.now();
  const [beforeTime, beforeId] = cursor ? decodeCursor(cursor, sortKeySchema) : FIRST_PAGE_SORT_KEY;
  const rows = await selectJobPage(context.database, {
    companyId,
    userId,
    tab,
    now,
    beforeTime,
    beforeId,
    rowLimit: limit + 1,
  });
  return createPage(
    rows,
    limit,
    (row) => [row.listedAt, row.id],
    (row) => mapJobSummary(row, now),
  );
}

export async function countJobsByTab({ database, clock }: Context, companyId: string): Promise<JobCounts> {
  const rows = await database
    .selectFrom('jobs')
    .select(({ fn }) => [createTabExpression(clock.now()).as('tab'), fn.countAll<number>().as('jobCount')])
    .where('companyId', '=', companyId)
    .groupBy('tab')
    .execute();
  const counts: JobCounts = { active: 0, drafts: 0, closed: 0 };
  for (const { tab, jobCount } of rows) counts[tab] = jobCount;
  return counts;
}

const selectJob = prepareQuery(
  (database, { companyId, userId, jobId }: { companyId: string; userId: string; jobId: string }) =>
    database
      .selectFrom('jobs')
      .innerJoin('companies', 'companies.id', 'jobs.companyId')
      .leftJoin('jobs as nextRound', 'nextRound.repostOfJobId', 'jobs.id')
      .leftJoin('unread_applicant_counts', (join) => join.onRef('jobId', '=', 'jobs.id').on('userId', '=', userId))
      .selectAll('jobs')
      .select(['companies.slug', 'nextRound.id as repostedAsJobId', 'unreadCount'])
      .where('jobs.id', '=', jobId)
      .where('jobs.companyId', '=', companyId),
);

export async function getJob(context: Context, { companyId, userId }: MemberActor, jobId: string): Promise<Job> {
  const [row] = await selectJob(context.database, { companyId, userId, jobId });
  if (!row) throw createNotFoundError('Job', jobId);

  const summary = mapJobSummary(row, context.clock.now());
  return {
    ...summary,
    ...parseJobFields(row),
    companyId,
    version: row.version,
    postedAt: formatTimestamp(row.postedAt),
    repostOfJobId: row.repostOfJobId,
    repostedAsJobId: row.repostedAsJobId,
    publicUrl: getJobPageUrl(context.settings, row.slug, jobId),
    shortUrl: getShortUrl(context.settings, row.shortCode),
    distributions: row.postedAt ? await listDistributions(context, jobId, isEndedStatus(summary.status)) : [],
  };
}
