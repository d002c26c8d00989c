import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { UsersIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { SkeletonCards } from '@/components/ui/skeleton';
import { hasErrorCode } from '@/lib/api/http-error';
import { createInviteLinkQuery } from '@/lib/api/team';
import { setReturnHref } from '@/lib/navigation';

import { InviteCard } from './invite-card';

const PENDING_HEADING = {
  title: 'You’re invited',
  subtitle: 'To join the hiring team, create an account or sign in with the email that got this invite.',
};
const ENDED_HEADING = {
  title: 'This invite has ended',
  subtitle: 'If you’ve already joined, sign in. Otherwise, ask the owner for a new invite.',
};

/** What an invite link shows while signed out. Both buttons return to the invite afterwards. */
export function InviteLanding({ inviteId, code }: { inviteId: string; code: string }) {
  const preview = useQuery(createInviteLinkQuery(inviteId));
  const hasEnded = hasErrorCode(preview.error, 'not_found');

  function openAuthScreen(href: '/sign-up' | '/sign-in'): void {
    if (!hasEnded) setReturnHref({ pathname: '/invite', params: { code } });
    router.replace(href);
  }

  const footer = (
    <>
      {!hasEnded && <AppButton label="Create account" onPress={() => openAuthScreen('/sign-up')} />}
      <AppButton
        variant={hasEnded ? 'primary' : 'secondary'}
        label="Sign in"
        onPress={() => openAuthScreen('/sign-in')}
      />
    </>
  );

  return (
    <Screen header={<NavigationHeader title="Hirebell" fallbackHref="/welcome" />} footer={footer}>
      <PageHeading variant="headline" {...(hasEnded ? ENDED_HEADING : PENDING_HEADING)} />
      {preview.isLoading && <SkeletonCards cardCount={1} />}
      {preview.data && <InviteCard invite={preview.data} />}
      {!preview.isLoading && !preview.data && (
        <Column fill align="center" justify="center">
          <SpotIllustration icon={UsersIcon} />
        </Column>
      )}
    </Screen>
  );
}
