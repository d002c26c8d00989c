import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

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
  if (!isOnline) {
    return (
      <EmptyState
        illustration={<SpotIllustration icon={WifiSlashIcon} />}
        title="Not on this device yet"
        text="This will load as soon as you’re back online."
      />
    );
  }
  if (!query.error) return <SkeletonCards />;
  if (hasErrorCode(query.error, 'not_found', 'owner_required')) {
    return (
      <EmptyState
        illustration={<SpotIllustration icon={MagnifyingGlassIcon} />}
        title="Not available"
        text={getErrorText(query.error)}
        action={{ label: 'Go to Jobs', variant: 'secondary', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<SpotIllustration icon={WarningIcon} />}
      title="This didn’t load"
      text={getErrorText(query.error)}
      action={{ label: 'Retry', variant: 'secondary', loading: query.isFetching, onPress: () => query.refetch() }}
    />
  );
}
