import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStore, useStore } from '@/lib/store';

import { ToastHost } from './toast';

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

/** Modal mounts its children exactly while it is on screen, whereas its own `onDismiss` never fires on Android. */
function ModalLifecycle({ id, onClose, onDismiss }: { id: string } & Pick<AppModalProps, 'onClose' | 'onDismiss'>) {
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onClose);
  const handleDismissal = useEffectEvent(() => onDismiss?.());

  // A notification or a link can open another screen, which the modal would cover.
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    presentedModalIdsStore.setState([...presentedModalIdsStore.getState(), id]);
    return () => {
      presentedModalIdsStore.setState(presentedModalIdsStore.getState().filter((otherId) => otherId !== id));
      handleDismissal();
    };
  }, [id]);

  return null;
}

export function AppModal({ visible, title, onClose, onDismiss, exclusive, fullScreen, children }: AppModalProps) {
  const id = useId();
  const isMotionReduced = useReducedMotion();
  const [firstPresentedId = id] = useStore(presentedModalIdsStore);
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
      {visible && <ToastHost />}
      <ModalLifecycle {...{ id, onClose, onDismiss }} />
    </Modal>
  );
}
