import { useState } from 'react';

import { useIsOnline } from '@/lib/offline/connectivity';

/** State for pull-to-refresh and the refresh button. Background refetches do not show the spinner. */
export function useRefresh(refetch: () => Promise<unknown>) {
  const isOnline = useIsOnline();
  const [isRefetching, setIsRefetching] = useState(false);

  function onRefresh(): void {
    if (!isOnline) return;
    setIsRefetching(true);
    void refetch().finally(() => setIsRefetching(false));
  }

  // A refetch that loses the connection stays paused until it returns.
  return { refreshing: isRefetching && isOnline, onRefresh };
}
