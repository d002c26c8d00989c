import type { User } from '@hirebell/contracts/accounts';

import { useMembership } from '@/context/session-provider';
import { profileWrite } from '@/lib/api/account-writes';
import { useQueuedWrites } from '@/lib/offline/write-queue';

/** Returns the signed-in user with this device's queued changes applied. */
export function useCurrentProfile(): User {
  const { user } = useMembership();
  return useQueuedWrites(profileWrite)
    .filter((write) => !write.failure)
    .reduce<User>((profile, { payload }) => ({ ...profile, ...payload }), user);
}
