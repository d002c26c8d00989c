import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';

/** Asks before the screen is left while `hasChanges`. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const onClose = () => setBlockedAction(undefined);
  const { closeThenRun, onDismiss } = useSheetDismissal(onClose);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      {...{ onClose, onDismiss }}
      visible={Boolean(blockedAction)}
      title="Discard your changes?"
      text="They haven’t been saved."
      cancelLabel="Keep editing"
      confirmButton={{
        label: 'Discard changes',
        variant: 'destructive',
        onPress: () => blockedAction && closeThenRun(() => navigation.dispatch(blockedAction)),
      }}
    />
  );
}
