import type { ActionItem } from '@hirebell/contracts/action-items';
import { ENDING_SOON_DAYS, getEffectiveStatus } from '@hirebell/contracts/live-window';
import { evaluateJobPerformance, findMissedCheckpoint } from '@hirebell/contracts/performance-alerts';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import type { JobRow } from '../jobs';
import { IS_FILLED_EXPRESSION } from '../live-window';
import { findNearbyPay } from '../nearby-pay';

/** Possible spam counts only once the team has advanced it, so that bots cannot make a failing ad look healthy. */
const APPLICANT_COUNT_EXPRESSION = sql<number>`(
  SELECT COUNT(*) FROM applicants WHERE jobId = jobs.id AND NOT (possibleSpam AND stage IN ('new', 'rejected'))
)`;

function selectJobProgress({ database }: Context) {
  return database
    .selectFrom('jobs')
    .select([
      'postedAt',
      APPLICANT_COUNT_EXPRESSION.as('applicantCount'),
      IS_FILLED_EXPRESSION.as('isFilled'),
      sql<Date | null>`(
        SELECT MAX(job_events.createdAt) FROM job_events WHERE jobId = jobs.id AND type = 'edited'
      )`.as('editedAt'),
      sql<number | null>`(
        SELECT MAX(checkpointDay) FROM performance_checks WHERE jobId = jobs.id AND dismissedAt IS NOT NULL
      )`.as('dismissedDay'),
    ])
    .where('postedAt', 'is not', null)
    .$narrowType<{ postedAt: Date }>();
}

function countBoards(status: 'live' | 'failed') {
  return sql<number>`(SELECT COUNT(*) FROM distributions WHERE jobId = jobs.id AND distributions.status = ${status})`;
}

/** Evaluates the job as it is now. Returns null unless it is live and has missed a checkpoint that no one dismissed. */
export async function findPerformanceAlert(context: Context, job: JobRow) {
  const now = context.clock.now();
  if (getEffectiveStatus(job, now) !== 'live') return null;
  const row = await selectJobProgress(context)
    .select([
      sql<number>`(SELECT COALESCE(SUM(viewCount), 0) FROM page_views WHERE jobId = jobs.id)`.as('pageViewCount'),
      countBoards('live').as('liveBoardCount'),
      countBoards('failed').as('failedBoardCount'),
    ])
    .where('id', '=', job.id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Job', job.id));
  const progress = { ...row, isFilled: Boolean(row.isFilled) };
  const checkpoint = findMissedCheckpoint(progress, now);
  if (!checkpoint || checkpoint.checkpointDay === row.dismissedDay) return null;

  const earlierChecks = await context.database
    .selectFrom('performance_checks')
    .select('recommendation')
    .where('jobId', '=', job.id)
    .where('checkpointDay', '<', checkpoint.checkpointDay)
    .execute();
  const earlierRecommendations = earlierChecks.flatMap(({ recommendation }) => recommendation ?? []);
  const nearbyPay = await findNearbyPay(context, job);
  return evaluateJobPerformance({ ...job, ...progress, earlierRecommendations, nearbyPay }, now);
}

/** Leaves out a job that has been edited since its checkpoint, or that is about to expire. */
export async function listPerformanceAlertItems(context: Context, { companyId }: MemberActor): Promise<ActionItem[]> {
  const now = context.clock.now();
  const jobs = await selectJobProgress(context)
    .select(['id as jobId', 'title as jobTitle'])
    .where('companyId', '=', companyId)
    .where('status', '=', 'live')
    .where('expiresAt', '>', new Date(now.getTime() + ENDING_SOON_DAYS * millisecondsInDay))
    .orderBy('listedAt')
    .execute();
  return jobs.flatMap(({ jobId, jobTitle, ...job }) => {
    const checkpoint = findMissedCheckpoint({ ...job, isFilled: Boolean(job.isFilled) }, now);
    if (!checkpoint || checkpoint.isEditedSince || checkpoint.checkpointDay === job.dismissedDay) return [];
    const { elapsedDays } = checkpoint;
    return { type: 'performance_alert', jobId, jobTitle, applicantCount: job.applicantCount, elapsedDays };
  });
}
