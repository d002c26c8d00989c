import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStore } from '@/lib/store';

const RETRY_DELAY_MS = 3000;

/** The device refused a change that cannot wait in memory. */
export class DeviceStorageError extends Error {}

/** The changes that AsyncStorage has refused or not yet confirmed. A null value removes the key. */
const pendingChanges = new Map<string, { value: string | null }>();

/** The keys whose last change AsyncStorage refused. */
export const unstoredKeysStore = createStore<string[]>([]);

let retryTimer: ReturnType<typeof setTimeout> | undefined;

export function clearPendingChange(key: string): void {
  pendingChanges.delete(key);
  const keys = unstoredKeysStore.getState();
  if (keys.includes(key)) unstoredKeysStore.setState(keys.filter((otherKey) => otherKey !== key));
}

function recordRefusal(key: string): void {
  retryTimer ??= setTimeout(retryUnstoredChanges, RETRY_DELAY_MS);
  const keys = unstoredKeysStore.getState();
  if (!keys.includes(key)) unstoredKeysStore.setState([...keys, key]);
}

async function storeChange(key: string, value: string | null): Promise<boolean> {
  const change = { value };
  pendingChanges.set(key, change);
  const isStored = await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value)).then(
    () => true,
    () => false,
  );
  const isLatestChange = pendingChanges.get(key) === change;
  if (isLatestChange && isStored) clearPendingChange(key);
  else if (isLatestChange) recordRefusal(key);
  return isStored;
}

export async function retryUnstoredChanges(): Promise<void> {
  clearTimeout(retryTimer);
  retryTimer = undefined;
  await Promise.all([...pendingChanges].map(([key, { value }]) => storeChange(key, value)));
}

/**
 * AsyncStorage that keeps working while the device's storage is full. A refused change resolves to false instead of
 * rejecting. It stays in memory, where reads find it, and is retried until it is stored.
 */
export const deviceStorage = {
  async getItem(key: string): Promise<string | null> {
    const change = pendingChanges.get(key);
    return change ? change.value : AsyncStorage.getItem(key);
  },
  async getAllKeys(): Promise<string[]> {
    const keys = new Set([...pendingChanges.keys(), ...(await AsyncStorage.getAllKeys())]);
    return [...keys].filter((key) => pendingChanges.get(key)?.value !== null);
  },
  setItem: (key: string, value: string) => storeChange(key, value),
  removeItem: (key: string) => storeChange(key, null),
};
