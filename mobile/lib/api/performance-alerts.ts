import { performanceAlertResponseSchema } from '@hirebell/contracts/performance-alerts';
import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { defineWrite } from '@/lib/offline/write-definition';

import { actionItemsQuery } from './action-items';
import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries, updateCachedQueries } from './cache-updates';
import { requestJson, sendRequest } from './http-client';

export function createPerformanceAlertQuery(jobId: string) {
  return queryOptions({
    queryKey: [...cacheKeys.job(jobId), 'performance-alert'],
    queryFn: () => requestJson(performanceAlertResponseSchema, { url: `/jobs/${jobId}/performance-alert` }),
  });
}

export const alertDismissalWrite = defineWrite({
  type: 'job.dismiss_performance_alert',
  payloadSchema: z.object({ jobId: z.string(), checkpointDay: z.number() }),
  getOrderingKey: ({ jobId }) => `performance-alert:${jobId}`,
  async send({ jobId, checkpointDay }) {
    await sendRequest({ method: 'DELETE', url: `/jobs/${jobId}/performance-alert`, params: { checkpointDay } });
    const { queryKey } = createPerformanceAlertQuery(jobId);
    await updateCachedQueries(queryKey, () => ({ alert: null }));
    invalidateCachedQueries(queryKey, actionItemsQuery.queryKey);
  },
  describeFailure: () => ({ title: 'Hide a check-up' }),
});
