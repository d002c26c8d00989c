import { idSchema } from '@hirebell/contracts/common';
import type { Job, JobListQuery, JobTab } from '@hirebell/contracts/jobs';
import { isEndedStatus } from '@hirebell/contracts/live-window';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { formatTimestamp, type JsonText } from '../../platform/database/columns';
import { prepareQuery } from '../../platform/database/prepared-query';
import { createNotFoundError } from '../../platform/http/http-error';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getJobPageUrl, getShortUrl } from '../ads';
import { listDistributions } from '../boards';
import { createOverdueJobSource } from './job-counts';
import { parseJobFields } from './job-rows';
import { JOB_SUMMARY_JSON, parseJobSummary, serializeJobSummary, type JobSummaryValues } from './job-summaries';

const sortKeySchema = z.tuple([z.coerce.date(), idSchema]);
const FIRST_PAGE_SORT_KEY: z.output<typeof sortKeySchema> = [new Date('9999-01-01'), ''];

type SqlFragment = RawBuilder<unknown>;

interface JobPageParameters {
  companyId: string;
  userId: string;
  tab: JobTab;
  now: Date;
  beforeTime: Date;
  beforeId: string;
  rowLimit: number;
}

function prepareJobPageQuery(createSource: (parameters: JobPageParameters, pageClause: SqlFragment) => SqlFragment) {
  return prepareQuery((_database, parameters: JobPageParameters) => {
    const { beforeTime, beforeId, rowLimit } = parameters;
    const pageClause = sql`(listedAt < ${beforeTime} OR (listedAt = ${beforeTime} AND id < ${beforeId}))
      ORDER BY listedAt DESC, id DESC LIMIT ${rowLimit}`;
    return sql<{ summaryJson: JsonText<JobSummaryValues>; listedTimeMs: number }>`
      SELECT ${JOB_SUMMARY_JSON} AS summaryJson, TIMESTAMPDIFF(MICROSECOND, TIMESTAMP '1970-01-01 00:00:00', listedAt) DIV 1000 AS listedTimeMs
      FROM ${createSource(parameters, pageClause)}`;
  });
}

function createUnreadJoin(userId: string) {
  return sql`LEFT JOIN unread_applicant_counts FORCE INDEX (PRIMARY) ON userId = ${userId} AND jobId = id`;
}

const selectOpenJobPage = prepareJobPageQuery(
  ({ companyId, userId, tab, now }, pageClause) => sql`jobs FORCE INDEX (byTab) ${createUnreadJoin(userId)}
    WHERE companyId = ${companyId} AND storedTab = ${tab} AND (expiresAt IS NULL OR expiresAt > ${now}) AND ${pageClause}`,
);

const selectClosedJobPage = prepareJobPageQuery(
  ({ companyId, userId, now }, pageClause) => sql`(
      (SELECT id AS pageId FROM jobs FORCE INDEX (byTab)
        WHERE companyId = ${companyId} AND storedTab = 'closed' AND ${pageClause})
      UNION ALL (SELECT id FROM ${createOverdueJobSource(companyId, now)} AND ${pageClause})
    ) AS page STRAIGHT_JOIN jobs FORCE INDEX (PRIMARY) ON id = pageId ${createUnreadJoin(userId)} WHERE ${pageClause}`,
);

/** Returns the JSON text of a Page<JobSummary>. */
export async function getJobPageJson(
  context: Context,
  { companyId, userId }: MemberActor,
  { tab, cursor, limit }: JobListQuery,
): Promise<string> {
  const now = context.clock.now();
  const [beforeTime, beforeId] = cursor ? decodeCursor(cursor, sortKeySchema) : FIRST_PAGE_SORT_KEY;
  const rows = await (tab === 'closed' ? selectClosedJobPage : selectOpenJobPage)(context.database, {
    companyId,
    userId,
    tab,
    now,
    beforeTime,
    beforeId,
    rowLimit: limit + 1,
  });
  const { items, nextCursor } = createPage(
    rows,
    limit,
    (row) => [new Date(row.listedTimeMs), parseJobSummary(row.summaryJson, now).id],
    (row) => serializeJobSummary(row.summaryJson, now),
  );
  return `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

const selectJob = prepareQuery(
  (database, { companyId, userId, jobId }: { companyId: string; userId: string; jobId: string }) =>
    database
      .selectFrom('jobs')
      .innerJoin('companies', 'companies.id', 'jobs.companyId')
      .leftJoin('jobs as nextRound', 'nextRound.repostOfJobId', 'jobs.id')
      .leftJoin('unread_applicant_counts', (join) => join.onRef('jobId', '=', 'jobs.id').on('userId', '=', userId))
      .selectAll('jobs')
      .select(['companies.slug', 'nextRound.id as repostedAsJobId', JOB_SUMMARY_JSON.as('summaryJson')])
      .where('jobs.id', '=', jobId)
      .where('jobs.companyId', '=', companyId),
);

export async function getJob(context: Context, { companyId, userId }: MemberActor, jobId: string): Promise<Job> {
  const [row] = await selectJob(context.database, { companyId, userId, jobId });
  if (!row) throw createNotFoundError('Job', jobId);

  const summary = parseJobSummary(row.summaryJson, context.clock.now());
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
