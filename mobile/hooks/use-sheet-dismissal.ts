import { useRef } from 'react';
import { Platform } from 'react-native';

import { presentedModalIdsStore } from '@/components/ui/app-modal';

/** iOS cannot present a sheet, picker or share dialog while a modal is closing. Pass `onDismiss` to the Sheet. */
export function useSheetDismissal(closeSheet: () => void) {
  const pendingActionRef = useRef<(() => void) | null>(null);

  function runAfterDismissal(action: () => void): void {
    closeSheet();
    // A sheet that left during a request gets no further `onDismiss`.
    if (Platform.OS === 'ios' && presentedModalIdsStore.getState().length > 0) pendingActionRef.current = action;
    else action();
  }

  function onDismiss(): void {
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  }

  return { runAfterDismissal, onDismiss };
}
