import { createElement } from 'react';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { EmptyState } from '@/components/ui/empty-state';
import { WifiSlashIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useIsOnline } from '@/lib/offline/connectivity';
import { deferredRouteStore } from '@/lib/routes/deferred-route-store';
import { useStore } from '@/lib/store';

import { NavigationHeader } from './headers';

function LoadFailure() {
  // After a new release the script may be gone from the server. Offline, a reload would close the app.
  const action = useIsOnline() ? { label: 'Reload', onPress: () => window.location.reload() } : undefined;
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        illustration={<SpotIllustration icon={WifiSlashIcon} />}
        title="This screen hasn’t loaded yet"
        text="Check your connection. We’ll keep trying."
        action={action}
      />
    </Screen>
  );
}

/** Shows the default export of `routeFile` once the web release's second script has loaded. */
export function DeferredScreen({ routeFile }: { routeFile: string }) {
  const state = useStore(deferredRouteStore);
  if (typeof state === 'function') return createElement(state(routeFile).default);
  if (state === 'failed') return <LoadFailure />;
  return (
    <Screen>
      <SkeletonCards />
    </Screen>
  );
}
