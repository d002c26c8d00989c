import type { User } from '@hirebell/contracts/accounts';

import { useMembership } from '@/context/session-provider';
import { profileWrite } from '@/lib/api/account-writes';
import { usePendingPayloads } from '@/lib/offline/write-queue';

/** Returns the signed-in user with this device's queued changes applied. */
export function useCurrentProfile(): User {
  const { user } = useMembership();
  return usePendingPayloads(profileWrite).reduce<User>((profile, changes) => ({ ...profile, ...changes }), user);
}
