import type { User } from '@hirebell/contracts/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { AcceptInviteForm } from '@/components/team/accept-invite-form';
import { InviteLanding } from '@/components/team/invite-landing';
import { showToast } from '@/components/ui/toast';
import { useSessionUser } from '@/context/session-provider';
import { requestPushPermission } from '@/lib/platform/push';

/** Leaves for Jobs when the session gains a new company, which also covers an acceptance whose response was lost. */
function SignedInInvite({ user, code }: { user: User; code: string }) {
  const [initialCompanyId] = useState(user.company?.id);
  const joinedCompanyName = user.company?.id === initialCompanyId ? undefined : user.company?.name;

  useEffect(() => {
    if (joinedCompanyName === undefined) return;
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
    showToast(`Welcome to ${joinedCompanyName}`);
    void requestPushPermission();
  }, [joinedCompanyName]);

  return joinedCompanyName === undefined && <AcceptInviteForm key={code} user={user} code={code} />;
}

export default function InviteRoute() {
  const params = useLocalSearchParams();
  const code = String(params.code ?? '');
  const user = useSessionUser();
  return user ? (
    <SignedInInvite user={user} code={code} />
  ) : (
    <InviteLanding inviteId={String(params.inviteId ?? '')} code={code} />
  );
}
