import { applyElapsedTime } from '@hirebell/contracts/live-window';

import { useJob } from '@/hooks/use-job';
import { useServerTime } from '@/hooks/use-server-time';

/** Like useJob(), but the job's status and days left keep up with the clock, also offline. */
export function useLiveJob(jobId: string) {
  const now = useServerTime();
  const { job, query } = useJob(jobId);
  return { job: job && applyElapsedTime(job, now), query };
}
