import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { restoreBrowserAddress, useUnloadPrompt } from '@/lib/platform/browser-navigation';

import { ConfirmSheet } from './confirm-sheet';

const UNSAVED_PROMPT = {
  title: 'Discard your changes?',
  text: 'What you typed here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Leaving cannot undo a write that has been sent. */
const SAVING_PROMPT = {
  title: 'Leave before it’s confirmed?',
  text: 'Your changes may already be saved. Leaving doesn’t undo them.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay here',
};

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
  const prompt = useIsMutating() > 0 ? SAVING_PROMPT : UNSAVED_PROMPT;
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
      visible={Boolean(blockedAction) && !isSaved}
      title={prompt.title}
      text={prompt.text}
      cancelLabel={prompt.cancelLabel}
      confirmButton={{
        label: prompt.confirmLabel,
        variant: 'destructive',
        onPress: () => runAfterDismissal(() => blockedAction && navigation.dispatch(blockedAction)),
      }}
      onClose={() => setBlockedAction(undefined)}
      onDismiss={onDismiss}
    />
  );
}
