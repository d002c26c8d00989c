import { userSchema, type Session, type User } from '@hirebell/contracts/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseJson } from '@/lib/json';
import { secureStorage } from '@/lib/platform/secure-storage';

const TOKEN_KEY = 'hirebell.token';
const USER_KEY = 'hirebell:current-user';

export async function readStoredSession(): Promise<Session | null> {
  const [token, userJson] = await Promise.all([secureStorage.getItem(TOKEN_KEY), AsyncStorage.getItem(USER_KEY)]);
  const user = parseJson(userSchema, userJson);
  return token && user ? { token, user } : null;
}

export function storeUser(user: User): Promise<void> {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** In this order, an interruption never leaves one user stored with another's token. */
export async function storeSession({ token, user }: Session): Promise<void> {
  await AsyncStorage.removeItem(USER_KEY);
  await secureStorage.setItem(TOKEN_KEY, token);
  await storeUser(user);
}

export async function deleteStoredSession(): Promise<void> {
  await Promise.all([secureStorage.removeItem(TOKEN_KEY), AsyncStorage.removeItem(USER_KEY)]);
}
