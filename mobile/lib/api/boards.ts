import { boardPageSchema, distributionPageSchema } from '@hirebell/contracts/boards';
import { queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';
import { createJobQuery } from './jobs';
import { queryClient } from './query-client';

export const boardCatalogQuery = queryOptions({
  queryKey: cacheKeys.boards,
  queryFn: async () => (await requestJson(boardPageSchema, { url: '/boards' })).items,
  staleTime: 60_000,
});

export async function retryBoards(jobId: string, boardIds: string[]): Promise<void> {
  const { items } = await requestJson(distributionPageSchema, {
    method: 'POST',
    url: '/boards/distribute',
    data: { jobId, boardIds },
  });
  queryClient.setQueryData(createJobQuery(jobId).queryKey, (job) => job && { ...job, distributions: items });
}
