import { Platform } from 'react-native';

import { queryClient } from '@/lib/api/query-client';
import { clearPendingChange } from '@/lib/offline/device-storage';
import { loadStoredTexts } from '@/lib/offline/stored-texts';
import type { WriteDefinition } from '@/lib/offline/write-definition';
import { isLoadedEntryKey, reloadWrites } from '@/lib/offline/write-store';

import { restoreSession, sessionStore } from './session';

/**
 * The tabs of a browser share the stored session and queue. A tab follows another's sign-in and sign-out, and never
 * sends an outdated copy of a write. Returns the function that stops following.
 */
export function monitorOtherTabs(writeDefinitions: WriteDefinition[]): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;

  async function handleStorageChange({ key, newValue }: StorageEvent): Promise<void> {
    // The other tab's change supersedes one that this tab could not store.
    if (key) clearPendingChange(key);
    if (!isLoadedEntryKey(key)) return restoreSession(writeDefinitions);
    // A new entry stays with the tab that queued it, whose cache needs the response.
    await reloadWrites({ includeNewEntries: false });
    if (newValue === null) await queryClient.invalidateQueries();
  }

  async function handleFocus(): Promise<void> {
    await restoreSession(writeDefinitions);
    await reloadWrites({ includeNewEntries: true });
    const session = sessionStore.getState();
    if (session) await loadStoredTexts(session.user.id);
  }

  const controller = new AbortController();
  window.addEventListener('storage', handleStorageChange, { signal: controller.signal });
  window.addEventListener('focus', handleFocus, { signal: controller.signal });
  return () => controller.abort();
}
