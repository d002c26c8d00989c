import { router } from 'expo-router';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { EmptyState } from '@/components/ui/empty-state';
import { UsersIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';
import { setReturnHref } from '@/lib/navigation';

/** What an invite link shows while signed out. Both buttons return to the link afterwards. */
export function InviteLanding({ code }: { code: string }) {
  function openAuthScreen(href: '/sign-up' | '/sign-in'): void {
    setReturnHref({ pathname: '/invite', params: { code } });
    router.replace(href);
  }

  const footer = (
    <>
      <AppButton label="Create account" onPress={() => openAuthScreen('/sign-up')} />
      <AppButton variant="secondary" label="Sign in" onPress={() => openAuthScreen('/sign-in')} />
    </>
  );

  return (
    <Screen header={<NavigationHeader title="Hirebell" fallbackHref="/welcome" />} footer={footer}>
      <EmptyState
        illustration={<SpotIllustration icon={UsersIcon} />}
        title="You’re invited to a hiring team"
        text="To join, create an account or sign in with the email address that the invite was sent to."
      />
    </Screen>
  );
}
