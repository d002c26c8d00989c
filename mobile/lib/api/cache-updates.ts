import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './query-client';

/** Applies an accepted write to cached data, so that it stays on screen once it leaves the queue, then refetches. */
export async function updateCachedQueries<Data>(queryKey: QueryKey, updateData: (data: Data) => Data): Promise<void> {
  // A response that is already in flight predates the write.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData<Data>({ queryKey }, (data) => data && updateData(data));
  void queryClient.invalidateQueries({ queryKey });
}
