import type { JobOutcome } from '@hirebell/contracts/job-outcome';
import { TABS_BY_STATUS } from '@hirebell/contracts/jobs';
import { getEffectiveStatus } from '@hirebell/contracts/live-window';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';

/** Maps each of `jobIds` that has been published to its outcome. The caller has checked the jobs' company. */
export async function getOutcomesByJobId(
  { database, clock }: Context,
  jobIds: string[],
): Promise<Map<string, JobOutcome>> {
  const outcomes = new Map<string, JobOutcome>();
  if (jobIds.length === 0) return outcomes;

  const rows = await database
    .selectFrom('postings')
    .leftJoin('jobs as repost', 'repost.repostOfJobId', 'postings.jobId')
    .leftJoin('applicants as hire', (join) =>
      join.onRef('hire.jobId', '=', 'postings.jobId').on('hire.stage', '=', 'hired'),
    )
    .select([
      'postings.jobId',
      'postings.id as receiptId',
      'postings.currency',
      sql<number>`postings.total - (
        SELECT COALESCE(SUM(amount), 0) FROM refunds WHERE postingId = postings.id AND refunds.status = 'succeeded'
      )`.as('totalCost'),
    ])
    .select(['repost.id as repostId', 'repost.status', 'repost.expiresAt', 'hire.id', 'hire.name'])
    .where('postings.jobId', 'in', jobIds)
    .where('postings.status', '=', 'succeeded')
    .orderBy('hire.name')
    .execute();

  for (const { jobId, repostId, status, expiresAt, id, name, ...payment } of rows) {
    const isRepostActive =
      status && TABS_BY_STATUS[getEffectiveStatus({ status, expiresAt }, clock.now())] === 'active';
    const outcome = outcomes.get(jobId) ?? { ...payment, activeRepostId: isRepostActive ? repostId : null, hires: [] };
    if (id !== null && name !== null) outcome.hires.push({ id, name });
    outcomes.set(jobId, outcome);
  }
  return outcomes;
}
