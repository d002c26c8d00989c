import { actionItemPageSchema } from '@hirebell/contracts/action-items';
import { queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';

export const actionItemsQuery = queryOptions({
  queryKey: [...cacheKeys.jobs, 'action-items'],
  queryFn: async () => (await requestJson(actionItemPageSchema, { url: '/action-items' })).items,
});
