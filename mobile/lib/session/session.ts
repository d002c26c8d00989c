import type { Session, User } from '@hirebell/contracts/accounts';
import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { fetchCurrentUser } from '@/lib/api/auth';
import { cacheKeys } from '@/lib/api/cache-keys';
import { invalidateCachedQueries } from '@/lib/api/cache-updates';
import { setCredentials } from '@/lib/api/http-client';
import type { HttpRequestError } from '@/lib/api/http-error';
import { queryClient } from '@/lib/api/query-client';
import { clearUserStorage } from '@/lib/offline/user-storage';
import type { WriteDefinition } from '@/lib/offline/write-definition';
import { createStore } from '@/lib/store';

import { deleteStoredSession, readStoredSession, storeSession, storeUser } from './stored-session';
import { scheduleTokenRevocation } from './token-revocation';
import { closeUserData, openUserData } from './user-data';

/** Undefined until the stored session has been read; null when signed out. */
export const sessionStore = createStore<Session | null | undefined>(undefined);

/** True from a 401 until the next sign-in or sign-out. */
export const isTokenRejectedStore = createStore(false);

// A transition awaits storage between its steps, so an overlapping one could restore a session that has ended.
const runTransition = pLimit(1);
const runRefresh = pLimit(1);

let writeDefinitions: WriteDefinition[] = [];

function handleAccessDenied({ code }: HttpRequestError): void {
  if (code === 'unauthenticated') {
    isTokenRejectedStore.setState(true);
    void endSession();
  }
  if (code === 'membership_required' || code === 'owner_required') refreshSessionUser().catch(() => undefined);
}

function deactivateSession(): Promise<void> {
  setCredentials(null);
  sessionStore.setState(null);
  return closeUserData();
}

async function activateSession(session: Session): Promise<void> {
  if (sessionStore.getState()) await deactivateSession();
  setCredentials({ token: session.token, onAccessDenied: handleAccessDenied });
  await openUserData(session.user, writeDefinitions);
  sessionStore.setState(session);
  isTokenRejectedStore.setState(false);
}

/** Activates the stored session unless it is already active. Unreadable storage counts as signed out. */
export function restoreSession(definitions: WriteDefinition[]): Promise<void> {
  writeDefinitions = definitions;
  return runTransition(async () => {
    try {
      const session = await readStoredSession();
      if (!session) await deactivateSession();
      else if (session.token !== sessionStore.getState()?.token) await activateSession(session);
    } catch (error) {
      console.warn('Restoring the stored session failed', error);
      await deactivateSession();
    }
  });
}

export function startSession(session: Session): Promise<void> {
  return runTransition(async () => {
    // A password reset can sign in over another session, whose pushes must stop.
    const replacedToken = sessionStore.getState()?.token;
    await storeSession(session);
    await activateSession(session);
    if (replacedToken && replacedToken !== session.token) await scheduleTokenRevocation(replacedToken);
  });
}

/** Returns to Welcome and keeps the stored queue for the same user's next sign-in. */
export function endSession(): Promise<void> {
  return runTransition(async () => {
    await Promise.all([deactivateSession(), deleteStoredSession()]);
  });
}

/** Revokes the bearer token and deletes everything that the device stores for the user. */
export function signOut(): Promise<void> {
  return runTransition(async () => {
    isTokenRejectedStore.setState(false);
    const session = sessionStore.getState();
    if (!session) return;
    // Concurrent, so that a step that fails skips no other.
    await Promise.all([
      deactivateSession(),
      deleteStoredSession(),
      clearUserStorage(session.user.id),
      scheduleTokenRevocation(session.token),
    ]);
  });
}

export function setSessionUser(nextUser: User): Promise<void> {
  return runTransition(async () => {
    const session = sessionStore.getState();
    if (session?.user.id !== nextUser.id) return;
    const user = replaceEqualDeep(session.user, nextUser);
    if (user === session.user) return;

    if (user.company?.id !== session.user.company?.id) await openUserData(user, writeDefinitions);
    sessionStore.setState({ ...session, user });
    if (user.role !== 'owner') queryClient.removeQueries({ queryKey: cacheKeys.ownerBilling });
    await storeUser(user);
  });
}

/** Fetches the profile, role and company. Calls run in sequence, so an older response never replaces a newer one. */
export function refreshSessionUser(): Promise<void> {
  return runRefresh(async () => setSessionUser(await fetchCurrentUser()));
}

/** Never rejects, so that a failed refresh is not reported as the failure of the write before it. */
export function refreshUserAfterWrite(): Promise<void> {
  return refreshSessionUser().catch(() => invalidateCachedQueries(cacheKeys.currentUser));
}
