import { nearbyPayResponseSchema, type NearbyPayQuery } from '@hirebell/contracts/nearby-pay';
import { queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';

export function createNearbyPayQuery(params: NearbyPayQuery) {
  return queryOptions({
    queryKey: [...cacheKeys.nearbyPay, params],
    queryFn: () => requestJson(nearbyPayResponseSchema, { url: '/nearby-pay', params }),
    enabled: params.title !== '',
    meta: { isPersisted: false },
  });
}
