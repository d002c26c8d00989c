import { formatCount } from '@hirebell/contracts/text';

import { DECLINE_FLAG_PREFIX } from '@/components/messages/use-message-draft';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { storedTextsStore } from '@/lib/offline/stored-texts';
import { writeStore } from '@/lib/offline/write-store';
import { signOut } from '@/lib/session/session';
import { useStore } from '@/lib/store';

export function SignOutSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const textKeys = [...useStore(storedTextsStore).keys()].filter((key) => !key.includes(DECLINE_FLAG_PREFIX));
  const unsentCount = useStore(writeStore).length + textKeys.length;
  const { runAfterDismissal, onDismiss } = useSheetDismissal(onClose);

  return (
    <ConfirmSheet
      {...{ visible, onClose, onDismiss }}
      title="Sign out?"
      text="This device stops getting notifications. Your live jobs keep running, and your applicants will be here when you’re back."
      cancelLabel="Stay signed in"
      confirmButton={{
        label: unsentCount > 0 ? 'Discard and sign out' : 'Sign out',
        variant: 'destructive',
        onPress: () => runAfterDismissal(() => void signOut()),
      }}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} been sent`}
          text="Unsent drafts, notes, messages and other changes are lost if you sign out now."
        />
      )}
    </ConfirmSheet>
  );
}
