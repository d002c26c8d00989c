import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every stored value of a user has this prefix, so another user never reads it and sign-out deletes all of it. */
export function getUserStorageKey(userId: string, name: string): string {
  return `hirebell:user:${userId}:${name}`;
}

export async function listUserStorageKeys(userId: string, namePrefix = ''): Promise<string[]> {
  const prefix = getUserStorageKey(userId, namePrefix);
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function clearUserStorage(userId: string): Promise<void> {
  const keys = await listUserStorageKeys(userId);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
