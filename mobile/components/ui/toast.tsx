import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStore, useStore } from '@/lib/store';
import { radii, spacing } from '@/lib/theme/metrics';

import { AppText } from './app-text';

const HEADER_CLEARANCE = 56;

const toastStore = createStore({ id: 0, text: '', durationMs: 0, visible: false });

export function showToast(text: string, durationMs = 4000): void {
  toastStore.setState({ id: toastStore.getState().id + 1, text, durationMs, visible: true });
}

/** Shows toasts below the header, where neither the keyboard nor a pinned button covers them. */
export function ToastHost() {
  const toast = useStore(toastStore);
  const insets = useSafeAreaInsets();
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
  wrapper: { bottom: 'auto' },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.button },
});
