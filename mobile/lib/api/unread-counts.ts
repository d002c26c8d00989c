import { unreadCountsSchema } from '@hirebell/contracts/notifications';
import { queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';

export const unreadCountsQuery = queryOptions({
  queryKey: cacheKeys.unreadCounts,
  queryFn: () => requestJson(unreadCountsSchema, { url: '/me/unread-counts' }),
});
