import { setTimeout as delay } from 'node:timers/promises';

import type { Environment } from '../environment';
import { sendBoardApplicant } from './board-applicants';

const POLL_INTERVAL_MS = 1000;
/** When each canned applicant arrives, measured from the job's postedAt on the adjustable clock. */
const ARRIVAL_DELAYS_MS = [20_000, 27_000, 38_000, 52_000, 70_000];

/** Sends a few canned applicants to each job that goes live from now on. Returns the function that stops it. */
export function startAutoApplicants(environment: Environment): () => Promise<void> {
  const startedAt = environment.clock.now();
  const sentCountsByJobId = new Map<string, number>();
  const shutdown = new AbortController();

  async function sendDueApplicants(): Promise<void> {
    const now = environment.clock.now();
    const jobs = await environment.server.context.database
      .selectFrom('jobs')
      .select(['id', 'postedAt'])
      .$narrowType<{ postedAt: Date }>()
      .where('status', '=', 'live')
      .where('expiresAt', '>', now)
      .where('postedAt', '>=', startedAt)
      .execute();
    for (const { id: jobId, postedAt } of jobs) {
      const sentCount = sentCountsByJobId.get(jobId) ?? 0;
      if (now.getTime() - postedAt.getTime() < (ARRIVAL_DELAYS_MS[sentCount] ?? Infinity)) continue;
      sentCountsByJobId.set(jobId, sentCount + 1);
      await sendBoardApplicant(environment, { jobId });
    }
  }

  async function runPollingLoop(): Promise<void> {
    const { signal } = shutdown;
    while (!signal.aborted) {
      try {
        await delay(POLL_INTERVAL_MS, undefined, { signal });
        await sendDueApplicants();
      } catch (error) {
        if (!signal.aborted)
          environment.server.context.logger.error({ err: error }, 'Sending a canned applicant failed');
      }
    }
  }

  const pollingLoop = runPollingLoop();
  return () => {
    shutdown.abort();
    return pollingLoop;
  };
}
