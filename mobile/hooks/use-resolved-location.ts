import type { ResolvedLocation } from '@hirebell/contracts/location';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { createResolvedLocationQuery } from '@/lib/api/locations';

import { useDebouncedValue } from './use-debounced-value';

/** Keeps the previous result while the user types. Undefined until the first result, and for new text offline. */
export function useResolvedLocation(location: string): ResolvedLocation | undefined {
  const { data, isPaused, isPlaceholderData } = useQuery({
    ...createResolvedLocationQuery(useDebouncedValue(location)),
    placeholderData: keepPreviousData,
  });
  return isPaused && isPlaceholderData ? undefined : data;
}
