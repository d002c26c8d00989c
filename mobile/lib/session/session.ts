import { userSchema, type Session, type User } from '@hirebell/contracts/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';

import { fetchCurrentUser } from '@/lib/api/auth';
import { setCredentials } from '@/lib/api/http-client';
import type { HttpRequestError } from '@/lib/api/http-error';
import { startCachePersistence } from '@/lib/offline/cache-persistence';
import { clearUserStorage, getUserStorageKey } from '@/lib/offline/user-storage';
import type { WriteDefinition } from '@/lib/offline/write-definition';
import { startWriteSender } from '@/lib/offline/write-sender';
import { loadWrites, unloadWrites } from '@/lib/offline/write-store';
import { deleteDownloadedFiles } from '@/lib/platform/download';
import { secureStorage } from '@/lib/platform/secure-storage';
import { createStore } from '@/lib/store';

import { scheduleTokenRevocation } from './token-revocation';

const TOKEN_KEY = 'hirebell.token';
const USER_KEY = 'hirebell:current-user';

/** Undefined until the stored session has been read; null when signed out. */
export const sessionStore = createStore<Session | null | undefined>(undefined);

let writeDefinitions: WriteDefinition[] = [];
let stopOfflineServices: (() => Promise<void>) | undefined;

function handleAccessDenied({ code }: HttpRequestError): void {
  if (code === 'unauthenticated') void endSession();
  if (code === 'membership_required' || code === 'owner_required') refreshSessionUser().catch(() => undefined);
}

/** Stops the queue and deletes the query cache and downloads. The stored queue remains. */
async function closeUserData(): Promise<void> {
  const stopServices = stopOfflineServices;
  stopOfflineServices = undefined;
  await stopServices?.();
}

/** Loads the user's cache and queue. Data stored for a company that the user has since left is deleted first. */
async function openUserData(user: User): Promise<void> {
  await closeUserData();
  const companyKey = getUserStorageKey(user.id, 'company-id');
  const storedCompanyId = await AsyncStorage.getItem(companyKey);
  if (storedCompanyId && storedCompanyId !== user.company?.id) await clearUserStorage(user.id);
  if (user.company) await AsyncStorage.setItem(companyKey, user.company.id);

  const [stopCachePersistence] = await Promise.all([startCachePersistence(user.id), loadWrites(user.id)]);
  const stopWriteSender = startWriteSender(writeDefinitions);
  stopOfflineServices = () => {
    stopWriteSender();
    unloadWrites();
    deleteDownloadedFiles();
    return stopCachePersistence();
  };
}

async function activateSession(session: Session): Promise<void> {
  setCredentials({ token: session.token, onAccessDenied: handleAccessDenied });
  await openUserData(session.user);
  sessionStore.setState(session);
}

export async function restoreSession(definitions: WriteDefinition[]): Promise<void> {
  writeDefinitions = definitions;
  const [token, storedUser] = await Promise.all([secureStorage.getItem(TOKEN_KEY), AsyncStorage.getItem(USER_KEY)]);
  const user = userSchema.safeParse(JSON.parse(storedUser ?? 'null')).data;
  if (token && user) await activateSession({ token, user });
  else sessionStore.setState(null);
}

export async function startSession(session: Session): Promise<void> {
  await Promise.all([
    secureStorage.setItem(TOKEN_KEY, session.token),
    AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user)),
  ]);
  await activateSession(session);
}

/** Returns to Welcome and keeps the stored queue for the same user's next sign-in. */
export async function endSession(): Promise<void> {
  setCredentials(null);
  sessionStore.setState(null);
  await Promise.all([closeUserData(), secureStorage.removeItem(TOKEN_KEY), AsyncStorage.removeItem(USER_KEY)]);
}

/** Revokes the bearer token and deletes everything that the device stores for the user. */
export async function signOut(): Promise<void> {
  const session = sessionStore.getState();
  if (!session) return;
  await endSession();
  await Promise.all([clearUserStorage(session.user.id), scheduleTokenRevocation(session.token)]);
}

export async function setSessionUser(nextUser: User): Promise<void> {
  const session = sessionStore.getState();
  if (session?.user.id !== nextUser.id) return;
  const user = replaceEqualDeep(session.user, nextUser);
  if (user === session.user) return;

  const hasCompanyChanged = user.company?.id !== session.user.company?.id;
  if (hasCompanyChanged) await openUserData(user);
  sessionStore.setState({ ...session, user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

let lastRefresh: Promise<void> = Promise.resolve();

/** Fetches the profile, role and company. Calls run in sequence, so an older response never replaces a newer one. */
export function refreshSessionUser(): Promise<void> {
  lastRefresh = lastRefresh
    .catch(() => undefined)
    .then(fetchCurrentUser)
    .then(setSessionUser);
  return lastRefresh;
}
