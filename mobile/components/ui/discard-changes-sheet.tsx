import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { restoreBrowserAddress, useUnloadPrompt } from '@/lib/platform/browser-navigation';

import { ConfirmSheet } from './confirm-sheet';

interface DiscardChangesSheetProps {
  hasChanges: boolean;
  isSaved: boolean;
  /** Called after the render in which `isSaved` turns the prompt off, so it can leave the screen. */
  onSaved(): void;
}

/** While `hasChanges`, asks before Back, a swipe, the hardware button or a reload removes the screen. */
export function DiscardChangesSheet({ hasChanges, isSaved, onSaved }: DiscardChangesSheetProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const { runAfterDismissal, onDismiss } = useSheetDismissal(() => setBlockedAction(undefined));
  const isBlocking = hasChanges && !isSaved;
  useUnloadPrompt(isBlocking);
  usePreventRemove(isBlocking, ({ data: { action } }) => {
    restoreBrowserAddress(action);
    setBlockedAction(action);
  });

  const handleSaved = useStableCallback(onSaved);
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved, handleSaved]);

  return (
    <ConfirmSheet
      visible={Boolean(blockedAction)}
      title="Discard your changes?"
      text="What you typed here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmButton={{
        label: 'Discard',
        variant: 'destructive',
        onPress: () => runAfterDismissal(() => blockedAction && navigation.dispatch(blockedAction)),
      }}
      onClose={() => setBlockedAction(undefined)}
      onDismiss={onDismiss}
    />
  );
}
