import { deviceStorage } from './device-storage';

/** Every stored value of a user has this prefix, so another user never reads it and sign-out deletes all of it. */
export function getUserStorageKey(userId: string, name: string): string {
  return `hirebell:user:${userId}:${name}`;
}

export function getCacheStorageKey(userId: string): string {
  return getUserStorageKey(userId, 'cache');
}

export async function listUserStorageKeys(userId: string, namePrefix = ''): Promise<string[]> {
  const prefix = getUserStorageKey(userId, namePrefix);
  return (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function clearUserStorage(userId: string): Promise<void> {
  await Promise.all((await listUserStorageKeys(userId)).map(deviceStorage.removeItem));
}
