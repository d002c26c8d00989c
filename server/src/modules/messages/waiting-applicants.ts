import { MAX_BULK_APPLICANTS, type Stage } from '@hirebell/contracts/applicants';
import type { WaitingApplicants } from '@hirebell/contracts/messages';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { getJobRow } from '../jobs';

const UNDECIDED_STAGES: Stage[] = ['new', 'reviewing', 'interview'];

const IS_WAITING = sql`(stage IN (${sql.val(UNDECIDED_STAGES)}) OR (stage = 'rejected' AND id NOT IN (SELECT applicantId FROM conversations)))`;

async function countWaitingApplicants({ database }: Context, jobId: string, hiredApplicantId: string): Promise<number> {
  const { rows } = await sql<{ totalCount: number | null }>`
    SELECT COUNT(*) AS totalCount FROM applicants
    WHERE jobId = ${jobId} AND id != ${hiredApplicantId} AND ${IS_WAITING}`.execute(database);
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
    SELECT id, name FROM applicants
    WHERE jobId = ${jobId} AND id != ${hiredApplicantId} AND ${IS_WAITING}
    ORDER BY name LIMIT ${MAX_BULK_APPLICANTS}`.execute(context.database);
  const isComplete = items.length < MAX_BULK_APPLICANTS;
  return {
    items,
    totalCount: isComplete ? items.length : await countWaitingApplicants(context, jobId, hiredApplicantId),
  };
}
