import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useStableCallback } from '@/hooks/use-stable-callback';
import { createStore, useStore } from '@/lib/store';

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

const presentedModalIdsStore = createStore<string[]>([]);

interface ModalLifecycleProps {
  id: string;
  onBlur(): void;
  /** Must keep its identity between renders. */
  onDismiss(): void;
}

/** Modal mounts its children exactly while it is on screen, whereas its own `onDismiss` never fires on Android. */
function ModalLifecycle({ id, onBlur, onDismiss }: ModalLifecycleProps) {
  const navigation = use(NavigationContext);

  // A notification or a link can open another screen, which the modal would cover.
  useEffect(() => navigation?.addListener('blur', onBlur), [navigation, onBlur]);

  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    presentedModalIdsStore.setState([...presentedModalIdsStore.getState(), id]);
    return () => {
      presentedModalIdsStore.setState(presentedModalIdsStore.getState().filter((otherId) => otherId !== id));
      onDismiss();
    };
  }, [id, onDismiss]);

  return null;
}

export function AppModal({ visible, title, onClose, onDismiss, exclusive, fullScreen, children }: AppModalProps) {
  const id = useId();
  const isMotionReduced = useReducedMotion();
  const [firstPresentedId = id] = useStore(presentedModalIdsStore);
  const handleDismissal = useStableCallback(() => onDismiss?.());
  const animationType = fullScreen ? 'slide' : 'fade';

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent={!fullScreen}
      visible={visible && (!exclusive || firstPresentedId === id)}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : animationType}
      onRequestClose={onClose}
    >
      {children}
      <ModalLifecycle id={id} onBlur={onClose} onDismiss={handleDismissal} />
    </Modal>
  );
}
