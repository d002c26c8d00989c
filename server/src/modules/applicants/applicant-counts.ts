import { stageSchema, type ApplicantCounts } from '@hirebell/contracts/applicants';
import { millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { prepareQuery } from '../../platform/database/prepared-query';
import type { TableRow } from '../../platform/database/schema';
import { createNotFoundError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';

export type CountChange = [
  jobId: string,
  facet: TableRow<'applicant_counts'>['facet'],
  facetValue: string,
  delta: number,
];

/** Every time zone's midnight falls on a multiple of this, so counts per interval add up to counts per local day. */
const COUNT_INTERVAL_MS = 15 * millisecondsInMinute;

/** Returns the changes for adding or deleting an applicant. An interval is identified by its start in epoch milliseconds. */
export function listCountChanges(
  {
    jobId,
    stage,
    sourceBoardId,
    appliedAt,
  }: Pick<TableRow<'applicants'>, 'jobId' | 'stage' | 'sourceBoardId' | 'appliedAt'>,
  delta: 1 | -1,
): CountChange[] {
  return [
    [jobId, 'stage', stage, delta],
    [jobId, 'source', sourceBoardId, delta],
    [jobId, 'interval', String(appliedAt.getTime() - (appliedAt.getTime() % COUNT_INTERVAL_MS)), delta],
  ];
}

/**
 * Adds `delta` for each occurrence of a job in `jobIds`. Also locks the jobs' rows, which serializes the applications
 * and counter updates of one job.
 */
export async function adjustApplicantTotals(database: Database, jobIds: string[], delta: number): Promise<void> {
  const distinctIds = [...new Set(jobIds)];
  const deltas = distinctIds.map((jobId) => delta * jobIds.filter((id) => id === jobId).length);
  const { numAffectedRows } = await sql`
    UPDATE jobs FORCE INDEX (PRIMARY)
    SET applicantCount = applicantCount + ELT(FIELD(id, ${sql.val(distinctIds)}), ${sql.val(deltas)})
    WHERE id IN (${sql.val(distinctIds)})`.execute(database);
  if (Number(numAffectedRows) !== distinctIds.length) throw createNotFoundError('Job', distinctIds.join(', '));
}

/** The caller holds the jobs' row locks. */
export async function adjustFacetCounts(database: Database, changes: CountChange[]): Promise<void> {
  await sql`
    INSERT INTO applicant_counts (jobId, facet, facetValue, applicantCount) VALUES ${sql.val(changes)}
    ON DUPLICATE KEY UPDATE applicantCount = applicantCount + VALUES(applicantCount)`.execute(database);
}

const selectCounts = prepareQuery(
  (database, { companyId, userId, jobId }: { companyId: string; userId: string; jobId: string }) =>
    database
      .selectFrom('jobs')
      .leftJoin('unread_applicant_counts as unread', (join) =>
        join.onRef('unread.jobId', '=', 'jobs.id').on('userId', '=', userId),
      )
      .leftJoin('applicant_counts as counts', (join) =>
        join.on('counts.jobId', '=', jobId).on('facet', 'in', ['stage', 'source']),
      )
      .select(['unreadCount', 'facet', 'facetValue', 'counts.applicantCount'])
      .where('jobs.id', '=', jobId)
      .where('companyId', '=', companyId),
);

export async function getApplicantCounts(
  { database, boardCatalog }: Context,
  { companyId, userId }: MemberActor,
  jobId: string,
): Promise<ApplicantCounts> {
  const rows = await selectCounts(database, { companyId, userId, jobId });
  if (!rows[0]) throw createNotFoundError('Job', jobId);

  const counts: ApplicantCounts = {
    total: 0,
    unread: rows[0].unreadCount ?? 0,
    stages: { new: 0, reviewing: 0, interview: 0, offer: 0, hired: 0, rejected: 0 },
    sources: [],
  };
  for (const { facet, facetValue, applicantCount } of rows) {
    if (!facetValue || !applicantCount) continue;
    if (facet === 'source') {
      counts.sources.push({ id: facetValue, name: getSourceName(boardCatalog, facetValue), count: applicantCount });
    } else {
      counts.stages[stageSchema.parse(facetValue)] = applicantCount;
      counts.total += applicantCount;
    }
  }
  counts.sources.sort((first, second) => second.count - first.count);
  return counts;
}
