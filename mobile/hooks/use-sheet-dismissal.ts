import { useRef } from 'react';
import { Platform } from 'react-native';

/** iOS cannot present a sheet, picker or share dialog while a modal is closing. Pass `onDismiss` to the Sheet. */
export function useSheetDismissal(closeSheet: () => void) {
  const pendingActionRef = useRef<(() => void) | null>(null);

  function runAfterDismissal(action: () => void): void {
    closeSheet();
    if (Platform.OS === 'ios') pendingActionRef.current = action;
    else action();
  }

  function onDismiss(): void {
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  }

  return { runAfterDismissal, onDismiss };
}
