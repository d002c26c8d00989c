import { queryOptions, useQuery } from '@tanstack/react-query';

import { queryClient } from '@/lib/api/query-client';

// Kept in the query cache, so that they outlast a restart and are deleted at sign-out.
const noticesQuery = queryOptions({ queryKey: ['write-notices'], queryFn: (): string[] => [], enabled: false });

/** Tells the user, until they dismiss it, that the server applied only part of a queued write. */
export function addWriteNotice(text: string): void {
  queryClient.setQueryData(noticesQuery.queryKey, (texts = []) => [...new Set([...texts, text])]);
}

export function dismissWriteNotices(): void {
  queryClient.setQueryData(noticesQuery.queryKey, []);
}

export function useWriteNotices(): string[] {
  return useQuery(noticesQuery).data ?? [];
}
