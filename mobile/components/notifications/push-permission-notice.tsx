import * as Linking from 'expo-linking';

import { AppButton } from '@/components/ui/app-button';
import { BellRingingIcon, BellSlashIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { pushPermissionStore, requestPushPermission } from '@/lib/platform/push';
import { useStore } from '@/lib/store';

/** Says why this device shows no notifications. Renders nothing once they are allowed. */
export function PushPermissionNotice() {
  const permission = useStore(pushPermissionStore);
  switch (permission) {
    case 'denied':
      return (
        <Notice
          tone="warning"
          icon={BellSlashIcon}
          title="Notifications are turned off"
          text="This phone won’t alert you when someone applies or replies. Unread badges still work."
        >
          <AppButton
            compact
            variant="inverse"
            label="Open phone settings"
            onPress={() => void Linking.openSettings()}
          />
        </Notice>
      );
    case 'undetermined':
      return (
        <Notice
          tone="primary"
          icon={BellRingingIcon}
          title="Know the moment someone applies"
          text="Allow notifications and this phone will tell you about new applicants and replies."
        >
          <AppButton
            compact
            variant="inverse"
            label="Allow notifications"
            onPress={() => void requestPushPermission()}
          />
        </Notice>
      );
    case 'unsupported':
      return (
        <Notice
          tone="info"
          icon={BellSlashIcon}
          text="Push notifications only reach the Hirebell phone app. Unread badges still work here."
        />
      );
    default:
      return null;
  }
}
