import { resolvedLocationSchema } from '@hirebell/contracts/location';
import { queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';

export function createResolvedLocationQuery(text: string) {
  return queryOptions({
    queryKey: cacheKeys.resolvedLocation(text),
    queryFn: () => requestJson(resolvedLocationSchema, { url: '/locations/resolve', params: { text } }),
    meta: { isPersisted: false },
  });
}
