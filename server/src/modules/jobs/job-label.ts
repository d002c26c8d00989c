import { formatJobLabel } from '@hirebell/contracts/jobs';
import { LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';
import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import type { JobRow } from './job-rows';

/** Names the job in a notice to its team, apart from the company's other live and recently expired jobs. */
export async function getJobLabel(
  { database, clock }: Context,
  job: Pick<JobRow, 'companyId' | 'title' | 'location'>,
): Promise<string> {
  const otherJobs = await database
    .selectFrom('jobs')
    .select(['title', 'location'])
    .distinct()
    .where('companyId', '=', job.companyId)
    .where('expiresAt', '>', new Date(clock.now().getTime() - LIVE_WINDOW_DAYS * millisecondsInDay))
    .where('title', '=', job.title)
    .execute();
  return formatJobLabel(job, otherJobs);
}
