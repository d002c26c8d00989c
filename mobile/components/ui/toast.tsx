import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useId, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardStickyView } from '@/lib/platform/interaction';
import { createStore, useStore } from '@/lib/store';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { XIcon } from './icons';

const DEFAULT_DURATION_MS = 4000;

interface ToastAction {
  label: string;
  onPress(): void;
}

/** In mount order. A modal covers the app's host, so it mounts its own. */
const mountedHostIds = new Set<string>();

/** The last of `hostIds` shows the toast, so it outlasts its modal and does not cover a later one. */
const toastStore = createStore({
  id: 0,
  text: '',
  durationMs: 0,
  visible: false,
  hostIds: [] as string[],
  action: undefined as ToastAction | undefined,
});

export function showToast(text: string, durationMs = DEFAULT_DURATION_MS, action?: ToastAction): void {
  const id = toastStore.getState().id + 1;
  toastStore.setState({ id, text, durationMs, action, visible: true, hostIds: [...mountedHostIds] });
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

/** The bar at the bottom of the focused screen. */
const bottomBarStore = createStore({ height: 0 });

/** Returns the `onLayout` handler of a bar at the bottom of a screen, above which toasts then appear. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const [bar, setBar] = useState({ height: 0 });
  useFocusEffect(
    useCallback(() => {
      bottomBarStore.setState(bar);
      return () => {
        if (bottomBarStore.getState() === bar) bottomBarStore.setState({ height: 0 });
      };
    }, [bar]),
  );
  return (event) => setBar({ height: event.nativeEvent.layout.height });
}

/** Takes up layout space while it shows a toast. */
export function ToastHost() {
  const hostId = useId();
  const toast = useStore(toastStore);
  useEffect(() => registerHost(hostId), [hostId]);

  if (toast.hostIds.at(-1) !== hostId) return null;
  const hideToast = () => toastStore.setState({ ...toast, visible: false });
  return (
    <Snackbar
      key={toast.id}
      elevation={0}
      visible={toast.visible}
      duration={toast.durationMs}
      action={toast.action}
      onDismiss={hideToast}
      icon={() => <AppIcon icon={XIcon} color="surface" />}
      iconAccessibilityLabel="Hide message"
      onIconPress={toast.durationMs > DEFAULT_DURATION_MS ? hideToast : undefined}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <AppText variant="label" color="surface" maxFontSizeMultiplier={MAX_FONT_SCALES.control} selectable>
        {toast.text}
      </AppText>
    </Snackbar>
  );
}

/** Shows toasts above the keyboard, the tab bar and pinned buttons. */
export function FloatingToastHost() {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, useStore(bottomBarStore).height);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.floatingHost, { bottom }]}
      pointerEvents="box-none"
    >
      <ToastHost />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  floatingHost: { position: 'absolute', left: 0, right: 0 },
  wrapper: { position: 'relative', zIndex: 1, maxWidth: MAX_CONTENT_WIDTH, paddingBottom: 0 },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.button },
});
