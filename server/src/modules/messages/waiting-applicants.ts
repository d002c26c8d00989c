import { MAX_BULK_APPLICANTS, type Stage } from '@hirebell/contracts/applicants';
import type { WaitingApplicants } from '@hirebell/contracts/messages';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { HAS_CONVERSATION } from '../applicants';
import { getJobRow } from '../jobs';

const UNDECIDED_STAGES: Stage[] = ['new', 'reviewing', 'interview'];

const IS_WAITING = sql`(stage IN (${sql.val(UNDECIDED_STAGES)}) OR (stage = 'rejected' AND NOT ${HAS_CONVERSATION}))`;

async function countWaitingApplicants({ database }: Context, jobId: string, hiredApplicantId: string): Promise<number> {
  const { rows } = await sql<{ totalCount: number | null }>`
    SELECT SUM(IF(facet = 'stage', applicantCount, -applicantCount))
      - (SELECT COUNT(*) FROM applicants WHERE jobId = ${jobId} AND id = ${hiredApplicantId} AND ${IS_WAITING})
      AS totalCount
    FROM applicant_counts
    WHERE jobId = ${jobId} AND facet IN ('stage', 'messaged')
      AND (facetValue = 'rejected' OR (facet = 'stage' AND facetValue IN (${sql.val(UNDECIDED_STAGES)})))`.execute(
    database,
  );
  return rows[0]?.totalCount ?? 0;
}

/** Lists those who await a decision: applicants before the offer stage, and rejected ones who were never messaged. */
export async function listWaitingApplicants(
  context: Context,
  companyId: string,
  jobId: string,
  hiredApplicantId = '',
): Promise<WaitingApplicants> {
  await getJobRow(context, companyId, jobId);
  const { rows: items } = await sql<WaitingApplicants['items'][number]>`
    SELECT id, name FROM applicants FORCE INDEX (byName)
    WHERE jobId = ${jobId} AND id != ${hiredApplicantId} AND ${IS_WAITING}
    ORDER BY name LIMIT ${MAX_BULK_APPLICANTS}`.execute(context.database);
  const isComplete = items.length < MAX_BULK_APPLICANTS;
  return {
    items,
    totalCount: isComplete ? items.length : await countWaitingApplicants(context, jobId, hiredApplicantId),
  };
}
