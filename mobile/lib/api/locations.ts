import {
  locationSuggestionsSchema,
  postcodeLocationSchema,
  resolvedLocationSchema,
} from '@hirebell/contracts/location';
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

export function createLocationSuggestionsQuery(text: string) {
  return queryOptions({
    queryKey: cacheKeys.locationSuggestions(text),
    queryFn: () => requestJson(locationSuggestionsSchema, { url: '/locations/suggestions', params: { text } }),
    meta: { isPersisted: false },
  });
}

/** Rejects with a 404 error for an unknown ZIP code. */
export function fetchZipCodeLocation(postcode: string) {
  return requestJson(postcodeLocationSchema, { url: '/locations/postcode', params: { postcode } });
}
