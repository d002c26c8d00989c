import type { ApplicantCounts } from '@hirebell/contracts/applicants';
import { max as findLatestDate } from 'date-fns/max';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getJobRow } from '../jobs';

export async function getApplicantCounts(
  context: Context,
  { companyId, userId }: MemberActor,
  jobId: string,
): Promise<ApplicantCounts> {
  const groups = await context.database
    .selectFrom('applicants')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(({ fn, selectFrom }) => [
      'stage',
      'sourceBoardId',
      fn.countAll<number>().as('count'),
      fn.max('submittedAt').as('lastSubmittedAt'),
      selectFrom('unread_applicants as mark')
        .select(fn.countAll<number>().as('count'))
        .where('mark.userId', '=', userId)
        .where('mark.jobId', '=', jobId)
        .as('jobUnreadCount'),
    ])
    .where('jobId', '=', jobId)
    .where('jobs.companyId', '=', companyId)
    .groupBy(['sourceBoardId', 'stage'])
    .orderBy('sourceBoardId')
    .execute();
  if (groups.length === 0) await getJobRow(context, companyId, jobId);

  const stages = { new: 0, reviewing: 0, interview: 0, offer: 0, hired: 0, rejected: 0 };
  const countBySource = new Map<string, number>();
  for (const { stage, sourceBoardId, count } of groups) {
    stages[stage] += count;
    countBySource.set(sourceBoardId, (countBySource.get(sourceBoardId) ?? 0) + count);
  }
  const sources = [...countBySource].map(([id, count]) => ({
    id,
    name: getSourceName(context.boardCatalog, id),
    count,
  }));
  return {
    total: groups.reduce((total, { count }) => total + count, 0),
    unread: groups[0]?.jobUnreadCount ?? 0,
    stages,
    sources: sources.sort((first, second) => second.count - first.count),
    lastSubmittedAt: groups[0] ? findLatestDate(groups.map((group) => group.lastSubmittedAt)).toISOString() : null,
  };
}
