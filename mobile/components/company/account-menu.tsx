import { router } from 'expo-router';
import { useState } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { AppButton } from '@/components/ui/app-button';
import { EnvelopeSimpleIcon, SignOutIcon, TrashIcon, UserIcon } from '@/components/ui/icons';
import { signOut } from '@/lib/session/session';

/** The account actions of a user without a company, who has no Settings tab and no queued writes. */
export function AccountMenu({ email }: { email: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppButton compact variant="text" icon={UserIcon} label="Account" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title="Your account"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: 'Change email', icon: EnvelopeSimpleIcon, onPress: () => router.push('/change-email') },
          { label: 'Sign out', description: email, icon: SignOutIcon, onPress: () => void signOut() },
          { label: 'Delete account', icon: TrashIcon, tone: 'error', onPress: () => router.push('/delete-account') },
        ]}
      />
    </>
  );
}
