import { formatCount } from '@hirebell/contracts/text';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { useUnsentWriteCount } from '@/lib/offline/write-queue';
import { signOut } from '@/lib/session/session';

export function SignOutSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const unsentCount = useUnsentWriteCount();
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
