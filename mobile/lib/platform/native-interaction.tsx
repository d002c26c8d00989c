import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '@/lib/theme/metrics';

import type { DragAreaProps } from './browser-interaction';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
export { useReducedMotion } from 'react-native-reanimated';

export function DragArea({ onDrag, onDragEnd, children }: DragAreaProps) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY, velocityY }, isCompleted) =>
      isCompleted ? onDragEnd(translationY, velocityY) : onDragEnd(0, 0),
    );
  return (
    <GestureDetector gesture={gesture}>
      <View>{children}</View>
    </GestureDetector>
  );
}

export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
