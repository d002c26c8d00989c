import type { Job } from '@hirebell/contracts/jobs';
import { applyElapsedTime } from '@hirebell/contracts/live-window';

import { useJob } from '@/hooks/use-job';
import { useServerTime } from '@/hooks/use-server-time';
import { POLL_INTERVAL_MS } from '@/lib/api/query-client';

const FAST_POLL_INTERVAL_MS = 1000;

function getPollIntervalMs(job: Job | undefined): number | false {
  if (!job) return false;
  const isChanging =
    job.status === 'pending_payment' ||
    job.distributions.some(({ status, delivery }) => status === 'pending' && delivery === 'api');
  return isChanging ? FAST_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** Like useJob(), but the job keeps up with the server and, while offline, with the clock. */
export function useLiveJob(jobId: string) {
  const now = useServerTime();
  const { job, query } = useJob(jobId, { refetchInterval: ({ state }) => getPollIntervalMs(state.data) });
  return { job: job && applyElapsedTime(job, now), query };
}
