import { useLocalSearchParams } from 'expo-router';

import { AcceptInviteForm } from '@/components/team/accept-invite-form';
import { InviteLanding } from '@/components/team/invite-landing';
import { useSessionUser } from '@/context/session-provider';

export default function InviteRoute() {
  const code = String(useLocalSearchParams().code ?? '');
  const user = useSessionUser();
  return user ? <AcceptInviteForm key={code} user={user} code={code} /> : <InviteLanding code={code} />;
}
