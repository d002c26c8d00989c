import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

/** State for pull-to-refresh and the refresh button. Background refetches do not show the spinner. */
export function useRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
