import { boardSchema } from '@hirebell/contracts/boards';
import { createPageSchema } from '@hirebell/contracts/common';
import { queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';

const boardPageSchema = createPageSchema(boardSchema);

export const boardCatalogQuery = queryOptions({
  queryKey: cacheKeys.boards,
  queryFn: async () => (await requestJson(boardPageSchema, { url: '/boards' })).items,
  staleTime: 60_000,
});
