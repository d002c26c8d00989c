import type { ComponentType } from 'react';

import { createStore } from '@/lib/store';

const RETRY_DELAY_MS = 2000;

type RouteLoader = (routeFile: string) => { default: ComponentType };

export const deferredRouteStore = createStore<RouteLoader | 'loading' | 'failed'>('loading');

/** Retries until the script has loaded, so that screens not yet visited open offline. */
export async function loadDeferredRoutes(): Promise<void> {
  try {
    deferredRouteStore.setState((await import('./all-routes')).allRoutes);
  } catch {
    deferredRouteStore.setState('failed');
    setTimeout(loadDeferredRoutes, RETRY_DELAY_MS);
  }
}
