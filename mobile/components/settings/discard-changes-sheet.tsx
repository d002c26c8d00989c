import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';

/** While `hasChanges`, asks before Back, a swipe or the hardware button removes the screen. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const { closeThenRun, onDismiss } = useSheetDismissal(() => setBlockedAction(undefined));
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      visible={Boolean(blockedAction)}
      title="Discard your changes?"
      text="What you typed here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmButton={{
        label: 'Discard',
        variant: 'destructive',
        onPress: () => closeThenRun(() => blockedAction && navigation.dispatch(blockedAction)),
      }}
      onClose={() => setBlockedAction(undefined)}
      onDismiss={onDismiss}
    />
  );
}
