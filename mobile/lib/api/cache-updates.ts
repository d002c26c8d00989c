import type { Page } from '@hirebell/contracts/common';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from './query-client';

/** Returns no promise, because a refetch that starts offline is paused until the connection returns. */
export function invalidateCachedQueries(...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
}

/** Applies an accepted write to cached data, so that it stays on screen once it leaves the queue, then refetches. */
export async function updateCachedQueries<Data>(queryKey: QueryKey, updateData: (data: Data) => Data): Promise<void> {
  // A response that is already in flight predates the write.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData<Data>({ queryKey }, (data) => data && updateData(data));
  invalidateCachedQueries(queryKey);
}

export function updateCachedPages<ListPage>(
  queryKey: QueryKey,
  updatePage: (page: ListPage, pageIndex: number) => ListPage,
): Promise<void> {
  return updateCachedQueries<InfiniteData<ListPage>>(queryKey, (data) => ({
    ...data,
    pages: data.pages.map(updatePage),
  }));
}

export function updateCachedItems<Item>(queryKey: QueryKey, updateItems: (items: Item[]) => Item[]): Promise<void> {
  return updateCachedPages<Page<Item>>(queryKey, (page) => ({ ...page, items: updateItems(page.items) }));
}
