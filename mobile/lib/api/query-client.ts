import type { Page } from '@hirebell/contracts/common';
import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { HttpRequestError } from './http-error';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 2000,
      // Cached data is what the app shows offline, so it is never collected.
      gcTime: Infinity,
      retry: (failureCount, error) =>
        error instanceof HttpRequestError && error.isTransient && error.code !== 'timeout' && failureCount < 2,
    },
    mutations: {
      // Offline writes use the write queue. Any other mutation must fail now instead of running later.
      networkMode: 'always',
      // Short, because variables hold cards and passwords. Not 0: a pending mutation whose screen has closed repeats this timer.
      gcTime: 200,
    },
  },
});

/** The paging options of a `{ items, nextCursor }` list. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Item>(page: Page<Item>) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns the items of every cached list whose key starts with `queryKey`. */
export function listCachedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient.getQueriesData<InfiniteData<Page<Item>>>({ queryKey }).flatMap(([, data]) => flattenPages(data));
}
