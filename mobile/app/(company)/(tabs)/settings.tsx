import type { ProfileChanges } from '@hirebell/contracts/accounts';
import { router } from 'expo-router';
import { useState } from 'react';

import { AccountNotice } from '@/components/account/account-notice';
import { LegalLinks } from '@/components/account/legal-links';
import { CompanySettingsGroup } from '@/components/company/company-settings-group';
import { TabHeader } from '@/components/navigation/headers';
import { PushPermissionNotice } from '@/components/notifications/push-permission-notice';
import { ProfileSummary } from '@/components/settings/profile-summary';
import { SignOutSheet } from '@/components/settings/sign-out-sheet';
import { useCurrentProfile } from '@/components/settings/use-current-profile';
import { AppText } from '@/components/ui/app-text';
import {
  ChatCircleIcon,
  EnvelopeSimpleIcon,
  LifebuoyIcon,
  LockSimpleIcon,
  SignOutIcon,
  TrashIcon,
  UserIcon,
  UserPlusIcon,
} from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { profileWrite } from '@/lib/api/account-writes';
import { appVersion } from '@/lib/config';
import { enqueueWrite } from '@/lib/offline/write-queue';

function saveChanges(changes: ProfileChanges): void {
  void enqueueWrite(profileWrite, changes);
}

export default function SettingsRoute() {
  const profile = useCurrentProfile();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen header={<TabHeader title="Settings" subtitle={profile.company?.name} />} gap="xl">
      <ProfileSummary profile={profile} />
      <AccountNotice />
      <PushPermissionNotice />

      <ListGroup caption="Notifications">
        <SwitchRow
          icon={UserPlusIcon}
          label="New applicant"
          description="When someone applies, or is still unread after a day"
          checked={profile.notifyNewApplicant}
          onChange={(notifyNewApplicant) => saveChanges({ notifyNewApplicant })}
        />
        <SwitchRow
          icon={ChatCircleIcon}
          tone="info"
          label="New message"
          description="When an applicant replies"
          checked={profile.notifyNewMessage}
          onChange={(notifyNewMessage) => saveChanges({ notifyNewMessage })}
        />
      </ListGroup>

      <ListGroup caption="Support">
        <ListRow
          icon={LifebuoyIcon}
          tone="success"
          label="Get help with my listing"
          onPress={() => router.push('/support')}
        />
      </ListGroup>

      <CompanySettingsGroup />

      <ListGroup caption="Account">
        <ListRow icon={UserIcon} tone="info" label="Edit profile" onPress={() => router.push('/account/profile')} />
        <ListRow
          icon={EnvelopeSimpleIcon}
          tone="success"
          label="Change email"
          onPress={() => router.push('/change-email')}
        />
        <ListRow icon={LockSimpleIcon} label="Change password" onPress={() => router.push('/account/password')} />
        <ListRow icon={SignOutIcon} tone="neutral" label="Sign out" onPress={() => setIsSignOutOpen(true)} />
        <ListRow icon={TrashIcon} tone="error" label="Delete account" onPress={() => router.push('/delete-account')} />
      </ListGroup>

      <LegalLinks />
      <AppText variant="metadata" weight="regular" color="onSurfaceVariant" align="center" selectable>
        {`Hirebell ${appVersion}`}
      </AppText>
      <SignOutSheet visible={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
