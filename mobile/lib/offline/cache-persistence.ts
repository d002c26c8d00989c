import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { hasErrorCode } from '@/lib/api/http-error';
import { queryClient } from '@/lib/api/query-client';
import { appVersion } from '@/lib/config';

import { getCacheStorageKey } from './user-storage';

// The cache is one AsyncStorage value. Android cannot read one over about 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 600_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the most recently fetched queries that fit, each with its first page only and without its error state. */
function serializeCache(client: PersistedClient): string {
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap((query) => {
      const { data } = query.state;
      const firstPage = isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data;
      const state = {
        ...query.state,
        data: firstPage,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      };
      const length = remainingCharacters > 0 ? JSON.stringify(state).length + query.queryHash.length * 2 : Infinity;
      if (length > remainingCharacters) return [];
      remainingCharacters -= length;
      return [{ ...query, state }];
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/**
 * Restores the user's cached queries and keeps saving them. A query opts out with `meta: { isPersisted: false }`.
 * Returns the function that stops saving and deletes the cache.
 */
export async function startCachePersistence(userId: string): Promise<() => Promise<void>> {
  let isActive = true;
  const persister = createAsyncStoragePersister({
    key: getCacheStorageKey(userId),
    serialize: serializeCache,
    throttleTime: 500,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled save can run after sign-out.
      setItem: (key, value) => (isActive ? AsyncStorage.setItem(key, value) : undefined),
    },
  });
  const options = { queryClient, persister, buster: appVersion };

  // The library deletes an unreadable cache before it rejects, and the data is fetched again.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      // A stored query has no error, so a deleted record would reappear after a restart.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.isPersisted !== false && !hasErrorCode(state.error, 'not_found'),
    },
  });

  return async () => {
    isActive = false;
    unsubscribe();
    queryClient.clear();
    await persister.removeClient();
  };
}
