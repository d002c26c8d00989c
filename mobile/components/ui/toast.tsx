import { useEffect, useId } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStore, useStore } from '@/lib/store';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/lib/theme/metrics';

import { AppText } from './app-text';

const HEADER_CLEARANCE = 56;

/** In mount order. A modal covers the app's host, so it mounts its own. */
const mountedHostIds = new Set<string>();

/** The last of `hostIds` shows the toast, so it outlasts its modal and does not cover a later one. */
const toastStore = createStore({ id: 0, text: '', durationMs: 0, visible: false, hostIds: [] as string[] });

export function showToast(text: string, durationMs = 4000): void {
  const id = toastStore.getState().id + 1;
  toastStore.setState({ id, text, durationMs, visible: true, hostIds: [...mountedHostIds] });
  // Snackbar is a live region, which VoiceOver does not support.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}

function registerHost(hostId: string): () => void {
  mountedHostIds.add(hostId);
  return () => {
    mountedHostIds.delete(hostId);
    const toast = toastStore.getState();
    toastStore.setState({ ...toast, hostIds: toast.hostIds.filter((id) => id !== hostId) });
  };
}

/** Shows toasts below the header, where neither the keyboard nor a pinned button covers them. */
export function ToastHost() {
  const hostId = useId();
  const toast = useStore(toastStore);
  const insets = useSafeAreaInsets();
  useEffect(() => registerHost(hostId), [hostId]);

  if (toast.hostIds.at(-1) !== hostId) return null;
  return (
    <Snackbar
      key={toast.id}
      elevation={0}
      visible={toast.visible}
      duration={toast.durationMs}
      onDismiss={() => toastStore.setState({ ...toast, visible: false })}
      wrapperStyle={[styles.wrapper, { top: insets.top + HEADER_CLEARANCE }]}
      style={styles.toast}
    >
      <AppText variant="label" color="surface" selectable>
        {toast.text}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.button },
});
