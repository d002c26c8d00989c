import { repostScheduleSchema, type ScheduleRepostRequest } from '@hirebell/contracts/scheduled-reposts';
import { queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries, updateCachedQueries } from './cache-updates';
import { requestJson } from './http-client';

export function createRepostScheduleQuery(jobId: string) {
  return queryOptions({
    queryKey: [...cacheKeys.job(jobId), 'repost-schedule'],
    queryFn: () => requestJson(repostScheduleSchema, { url: `/jobs/${jobId}/scheduled-repost` }),
  });
}

/** Schedules the repost, or cancels it without `data`. */
export async function updateRepostSchedule(jobId: string, data?: ScheduleRepostRequest): Promise<void> {
  try {
    const url = `/jobs/${jobId}/scheduled-repost`;
    const schedule = await requestJson(repostScheduleSchema, { method: data ? 'PUT' : 'DELETE', url, data });
    await updateCachedQueries(createRepostScheduleQuery(jobId).queryKey, () => schedule);
  } finally {
    // A refusal means that the cached price or status is outdated, and a success changes the action items.
    invalidateCachedQueries(cacheKeys.jobs);
  }
}
