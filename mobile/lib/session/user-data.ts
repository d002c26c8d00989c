import type { User } from '@hirebell/contracts/accounts';

import { startCachePersistence } from '@/lib/offline/cache-persistence';
import { deviceStorage } from '@/lib/offline/device-storage';
import { loadStoredTexts, unloadStoredTexts } from '@/lib/offline/stored-texts';
import { clearUserStorage, getUserStorageKey } from '@/lib/offline/user-storage';
import type { WriteDefinition } from '@/lib/offline/write-definition';
import { startWriteSender } from '@/lib/offline/write-sender';
import { loadWrites, unloadWrites } from '@/lib/offline/write-store';
import { deleteDownloadedFiles } from '@/lib/platform/download';

let stopOfflineServices: (() => Promise<void>) | undefined;

/** Stops the queue and deletes the query cache and downloads. The stored queue remains. */
export async function closeUserData(): Promise<void> {
  const stopServices = stopOfflineServices;
  stopOfflineServices = undefined;
  await stopServices?.();
}

/** Loads the user's cache, queue and texts. Data stored for a company that the user has since left is deleted first. */
export async function openUserData(user: User, writeDefinitions: WriteDefinition[]): Promise<void> {
  await closeUserData();
  const companyKey = getUserStorageKey(user.id, 'company-id');
  const storedCompanyId = await deviceStorage.getItem(companyKey);
  if (storedCompanyId && storedCompanyId !== user.company?.id) await clearUserStorage(user.id);
  if (user.company) await deviceStorage.setItem(companyKey, user.company.id);

  await Promise.all([loadWrites(user.id, writeDefinitions), loadStoredTexts(user.id)]);
  const stopCachePersistence = await startCachePersistence(user.id);
  const stopWriteSender = startWriteSender(writeDefinitions);
  stopOfflineServices = async () => {
    stopWriteSender();
    unloadWrites();
    unloadStoredTexts();
    await stopCachePersistence();
    deleteDownloadedFiles();
  };
}
