import { userSchema, type Session, type User } from '@hirebell/contracts/accounts';

import { parseJson } from '@/lib/json';
import { deviceStorage, DeviceStorageError } from '@/lib/offline/device-storage';
import { secureStorage } from '@/lib/platform/secure-storage';

const TOKEN_KEY = 'hirebell.token';
const USER_KEY = 'hirebell:current-user';

export async function readStoredSession(): Promise<Session | null> {
  const [token, userJson] = await Promise.all([secureStorage.getItem(TOKEN_KEY), deviceStorage.getItem(USER_KEY)]);
  const user = parseJson(userSchema, userJson);
  return token && user ? { token, user } : null;
}

export function storeUser(user: User): Promise<boolean> {
  return deviceStorage.setItem(USER_KEY, JSON.stringify(user));
}

function storeToken(token: string): Promise<boolean> {
  return secureStorage.setItem(TOKEN_KEY, token).then(
    () => true,
    () => false,
  );
}

/** In this order, an interruption never leaves one user stored with another's token. */
export async function storeSession({ token, user }: Session): Promise<void> {
  const isStored = (await deviceStorage.removeItem(USER_KEY)) && (await storeToken(token)) && (await storeUser(user));
  if (isStored) return;
  await deleteStoredSession();
  throw new DeviceStorageError(`Storing the session of userId ${user.id} failed`);
}

export async function deleteStoredSession(): Promise<void> {
  await Promise.all([secureStorage.removeItem(TOKEN_KEY), deviceStorage.removeItem(USER_KEY)]);
}
