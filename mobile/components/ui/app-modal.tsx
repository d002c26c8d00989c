import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

import { useStableCallback } from '@/hooks/use-stable-callback';
import { useReducedMotion } from '@/lib/platform/interaction';
import { createStore, useStore } from '@/lib/store';

import { DoubleTapGuard, restartDoubleTapGuard } from './double-tap-guard';

export interface AppModalProps {
  visible: boolean;
  /** The accessible name. */
  title: string;
  onClose(): void;
  /** Called once the modal has left the screen. */
  onDismiss?(): void;
  /** For a modal that opens without a tap: it waits for any other to leave, because iOS would not present it. */
  exclusive?: boolean;
  fullScreen?: boolean;
  children?: ReactNode;
}

export const presentedModalIdsStore = createStore<string[]>([]);
/** Tells the enclosing modal whether a modal among its children is on screen. */
const NestedModalContext = createContext<((isPresented: boolean) => void) | null>(null);

interface ModalLifecycleProps {
  id: string;
  onBlur(): void;
  /** Must keep its identity between renders. */
  onDismiss(): void;
}

/** Modal mounts its children exactly while it is on screen, whereas its own `onDismiss` never fires on Android. */
function ModalLifecycle({ id, onBlur, onDismiss }: ModalLifecycleProps) {
  const navigation = use(NavigationContext);
  const reportPresence = use(NestedModalContext);

  // A notification or a link can open another screen, which the modal would cover.
  useEffect(() => navigation?.addListener('blur', onBlur), [navigation, onBlur]);

  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    restartDoubleTapGuard();
    presentedModalIdsStore.setState([...presentedModalIdsStore.getState(), id]);
    reportPresence?.(true);
    return () => {
      reportPresence?.(false);
      presentedModalIdsStore.setState(presentedModalIdsStore.getState().filter((otherId) => otherId !== id));
      onDismiss();
    };
  }, [id, onDismiss, reportPresence]);

  return null;
}

export function AppModal({ visible, title, onClose, onDismiss, exclusive, fullScreen, children }: AppModalProps) {
  const id = useId();
  const isMotionReduced = useReducedMotion();
  const [firstPresentedId = id] = useStore(presentedModalIdsStore);
  // Dismissing a modal that presents another makes iOS dismiss only the other, and the first then blocks every touch.
  const [hasNestedModal, setHasNestedModal] = useState(false);
  const handleDismissal = useStableCallback(() => onDismiss?.());
  const animationType = fullScreen ? 'slide' : 'fade';

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent={!fullScreen}
      visible={hasNestedModal || (visible && (!exclusive || firstPresentedId === id))}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : animationType}
      onRequestClose={onClose}
    >
      <NestedModalContext value={setHasNestedModal}>{children}</NestedModalContext>
      <ModalLifecycle id={id} onBlur={onClose} onDismiss={handleDismissal} />
      <DoubleTapGuard />
    </Modal>
  );
}
