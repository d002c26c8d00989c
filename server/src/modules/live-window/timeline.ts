import { getEffectiveStatus } from '@hirebell/contracts/live-window';
import type { TimelineEvent } from '@hirebell/contracts/timeline';

import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/http/http-error';

/** Returns the job's events, oldest first. The end and the repost are derived from dates, so they are exact. */
export async function listTimelineEvents(context: Context, companyId: string, jobId: string): Promise<TimelineEvent[]> {
  const rows = await context.database
    .selectFrom('jobs')
    .leftJoin('jobs as nextRound', 'nextRound.repostOfJobId', 'jobs.id')
    .leftJoin('job_events', 'job_events.jobId', 'jobs.id')
    .select(['jobs.status', 'jobs.expiresAt', 'jobs.closedAt', 'nextRound.postedAt as repostedAt'])
    .select(['type', 'detail', 'job_events.createdAt'])
    .where('jobs.id', '=', jobId)
    .where('jobs.companyId', '=', companyId)
    .orderBy('job_events.id')
    .execute();
  const [job] = rows;
  if (!job) throw createNotFoundError('Job', jobId);

  const events: TimelineEvent[] = [];
  function appendEvent(type: TimelineEvent['type'] | null, createdAt: Date | null, detail: string | null = null): void {
    if (type && createdAt) events.push({ type, detail, createdAt: createdAt.toISOString() });
  }

  for (const { type, createdAt, detail } of rows) appendEvent(type, createdAt, detail);
  appendEvent('closed', job.closedAt);
  if (getEffectiveStatus(job, context.clock.now()) === 'expired') appendEvent('expired', job.expiresAt);
  appendEvent('reposted', job.repostedAt);
  return events.sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}
