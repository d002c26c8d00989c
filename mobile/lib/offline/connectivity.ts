import { focusManager, onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError } from 'axios';
import { addNetworkStateListener } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';

import { apiUrl } from '@/lib/config';

const PROBE_INTERVAL_MS = 2000;
const PROBE_TIMEOUT_MS = 10_000;

/** Everything but files still works then, so the app stays online. */
const storageFaultSchema = z.object({
  error: z.object({ code: z.enum(['file_store_unavailable', 'temporary_directory_unavailable']) }),
});

let activeProbe: Promise<boolean> | undefined;

/** "Online" means that the backend is reachable, which the device's network state alone does not show. */
export function setOnline(isOnline: boolean): void {
  onlineManager.setOnline(isOnline);
}

function isBackendReachable(): Promise<boolean> {
  activeProbe ??= axios
    .get(`${apiUrl}/health`, { timeout: PROBE_TIMEOUT_MS })
    .then(
      () => true,
      (error: unknown) => isAxiosError(error) && storageFaultSchema.safeParse(error.response?.data).success,
    )
    .finally(() => (activeProbe = undefined));
  return activeProbe;
}

async function probeBackend(): Promise<void> {
  if (!onlineManager.isOnline() && focusManager.isFocused() && (await isBackendReachable())) setOnline(true);
}

/** Distinguishes one slow request from a network that drops every request, which counts as offline. */
export async function verifyConnection(): Promise<boolean> {
  const isReachable = await isBackendReachable();
  if (!isReachable) setOnline(false);
  return isReachable;
}

export function waitForConnection(): Promise<void> {
  return new Promise((resolve) => {
    if (onlineManager.isOnline()) return resolve();
    const unsubscribe = onlineManager.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Tracks the network and the app's foreground state. Returns the function that stops tracking. */
export function monitorConnectivity(): () => void {
  const probeTimer = setInterval(probeBackend, PROBE_INTERVAL_MS);
  const networkSubscription = addNetworkStateListener(({ isConnected }) =>
    isConnected ? void probeBackend() : setOnline(false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // The system drops the requests of a suspended app, which counts as a lost connection.
    void probeBackend();
  });
  return () => {
    clearInterval(probeTimer);
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
