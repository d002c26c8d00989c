import type { User } from '@hirebell/contracts/accounts';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, type ReactNode } from 'react';

import { cacheKeys } from '@/lib/api/cache-keys';
import { startChangeCheck } from '@/lib/api/change-check';
import { writeDefinitions } from '@/lib/api/write-definitions';
import { monitorConnectivity } from '@/lib/offline/connectivity';
import { monitorOtherTabs } from '@/lib/session/browser-tabs';
import { refreshSessionUser, restoreSession, sessionStore } from '@/lib/session/session';
import { revokeScheduledToken } from '@/lib/session/token-revocation';
import { useStore } from '@/lib/store';

const SessionUserContext = createContext<User | null>(null);

/** Renders nothing until the stored session, cache and queue have loaded. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const session = useStore(sessionStore);

  useEffect(() => {
    void restoreSession(writeDefinitions);
    void revokeScheduledToken();
    return onlineManager.subscribe((isOnline) => isOnline && void revokeScheduledToken());
  }, []);
  useEffect(() => monitorConnectivity(), []);
  useEffect(() => monitorOtherTabs(writeDefinitions), []);
  const token = session?.token;
  useEffect(() => (token ? startChangeCheck() : undefined), [token]);

  useQuery({
    queryKey: [...cacheKeys.currentUser, session?.user.id, session?.user.company?.id],
    queryFn: () => refreshSessionUser().then(() => null),
    enabled: Boolean(session),
    meta: { isPersisted: false },
  });

  return session === undefined ? null : (
    <SessionUserContext value={session?.user ?? null}>{children}</SessionUserContext>
  );
}

export function useSessionUser(): User | null {
  return use(SessionUserContext);
}

/** For the screens in app/(company), whose layout renders them only for a member. */
export function useMembership() {
  const user = useSessionUser();
  if (!user?.company) throw new Error('useMembership requires a signed-in user with a company');
  return { user, company: user.company, isOwner: user.role === 'owner' };
}
