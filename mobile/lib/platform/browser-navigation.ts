import type { NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** The browser's Back button changes the address first, and then reaches the navigator as a RESET action. */
export function restoreBrowserAddress(blockedAction: NavigationAction): void {
  if (Platform.OS === 'web' && blockedAction.type === 'RESET') window.history.forward();
}

/** While `isEnabled`, the browser asks before it reloads or closes the page. */
export function useUnloadPrompt(isEnabled: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return;
    const requestPrompt = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', requestPrompt);
    return () => window.removeEventListener('beforeunload', requestPrompt);
  }, [isEnabled]);
}
