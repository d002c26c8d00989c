import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { getErrorText } from '@/lib/api/error-text';
import { hasErrorCode } from '@/lib/api/http-error';
import { useIsOnline } from '@/lib/offline/connectivity';

import { EmptyState } from './empty-state';
import { MagnifyingGlassIcon, WarningIcon, WifiSlashIcon } from './icons';
import { SkeletonCards } from './skeleton';

/** What a screen shows while its query has no data: a skeleton, the offline state, or the error with Retry. */
export function QueryFallback({
  query,
}: {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown };
}) {
  const isOnline = useIsOnline();
  // Each refetch of a query without data clears its error, so a poll would flash the skeleton.
  const [error, setError] = useState(query.error);
  if (error !== query.error && !query.isFetching) setError(query.error);

  if (!isOnline) {
    return (
      <EmptyState
        illustration={<SpotIllustration icon={WifiSlashIcon} />}
        title="Not on this device yet"
        text="This will load as soon as you’re back online."
      />
    );
  }
  if (!error) return <SkeletonCards />;
  if (hasErrorCode(error, 'not_found', 'owner_required')) {
    return (
      <EmptyState
        illustration={<SpotIllustration icon={MagnifyingGlassIcon} />}
        title="Not available"
        text={getErrorText(error)}
        action={{ label: 'Go to Jobs', variant: 'secondary', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<SpotIllustration icon={WarningIcon} />}
      title="This didn’t load"
      text={getErrorText(error)}
      action={{ label: 'Retry', variant: 'secondary', loading: query.isFetching, onPress: () => query.refetch() }}
    />
  );
}
