import { checkoutQuoteSchema } from '@hirebell/contracts/billing';
import { jobSchema, type Job } from '@hirebell/contracts/jobs';
import { jobResultsSchema } from '@hirebell/contracts/results';
import { timelineSchema } from '@hirebell/contracts/timeline';
import { queryOptions, skipToken } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';
import { storeJobInCache } from './jobs';
import { queryClient } from './query-client';

/** The query is disabled while `jobId` is null. */
export function createResultsQuery(jobId: string | null) {
  return queryOptions({
    queryKey: [...cacheKeys.job(jobId ?? ''), 'results'],
    queryFn: jobId ? () => requestJson(jobResultsSchema, { url: `/jobs/${jobId}/results` }) : skipToken,
  });
}

export function createTimelineQuery(jobId: string) {
  return queryOptions({
    queryKey: [...cacheKeys.job(jobId), 'timeline'],
    queryFn: async () => (await requestJson(timelineSchema, { url: `/jobs/${jobId}/timeline` })).items,
  });
}

/** What a copy of a live job would cost now. */
export function createReplacementQuoteQuery(jobId: string) {
  return queryOptions({
    queryKey: [...cacheKeys.job(jobId), 'replacement-quote'],
    queryFn: () => requestJson(checkoutQuoteSchema, { url: `/jobs/${jobId}/quote` }),
    meta: { isPersisted: false },
  });
}

/** Refetches a job with its timeline and results. */
export function refreshJob(jobId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: cacheKeys.job(jobId) });
}

async function requestJobAction(jobId: string, action: 'close' | 'repost' | 'replace'): Promise<Job> {
  try {
    const job = await requestJson(jobSchema, { method: 'POST', url: `/jobs/${jobId}/${action}` });
    void storeJobInCache(job);
    return job;
  } finally {
    // A refusal means that the cached status is outdated, and a success extends the timeline.
    void refreshJob(jobId);
  }
}

/** Returns the closed job. */
export function closeJob(jobId: string): Promise<Job> {
  return requestJobAction(jobId, 'close');
}

/** Returns the next round: a new draft, or the job that an earlier call created. */
export function repostJob(jobId: string): Promise<Job> {
  return requestJobAction(jobId, 'repost');
}

/** Returns the draft that closes the job when it is published. */
export function createReplacementDraft(jobId: string): Promise<Job> {
  return requestJobAction(jobId, 'replace');
}
