// The viewport's `interactive-widget` setting resizes the page around the keyboard, so the keyboard views are plain.

import { useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import type {
  KeyboardAwareScrollViewProps,
  KeyboardAwareScrollViewRef,
  KeyboardStickyViewProps,
} from 'react-native-keyboard-controller';

/** Distances are downward from the start of the drag, and `velocity` is per second. A cancelled drag ends with zeros. */
export interface DragAreaProps {
  onDrag(distance: number): void;
  onDragEnd(distance: number, velocity: number): void;
  children: ReactNode;
}

export function DragArea({ onDrag, onDragEnd, children }: DragAreaProps): ReactNode {
  const startRef = useRef({ pageY: 0, timestamp: 0 });
  function startDrag({ nativeEvent: { pageY, timestamp } }: GestureResponderEvent) {
    startRef.current = { pageY, timestamp };
  }
  function endDrag({ nativeEvent: { pageY, timestamp } }: GestureResponderEvent) {
    const distance = pageY - startRef.current.pageY;
    onDragEnd(distance, (1000 * distance) / (timestamp - startRef.current.timestamp));
  }
  return (
    <View
      style={styles.dragArea}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={({ nativeEvent }) => onDrag(nativeEvent.pageY - startRef.current.pageY)}
      onResponderRelease={endDrag}
      onResponderTerminate={() => onDragEnd(0, 0)}
    >
      {children}
    </View>
  );
}

export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.root}>{children}</View>;
}

export function KeyboardProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function KeyboardAvoidingView(
  props: ViewProps & { behavior: 'padding'; keyboardVerticalOffset?: number },
): ReactNode {
  return <View {...props} />;
}

export function KeyboardAwareScrollView(
  props: KeyboardAwareScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> },
): ReactNode {
  return <ScrollView {...props} />;
}

export function KeyboardStickyView(props: KeyboardStickyViewProps): ReactNode {
  return <View {...props} />;
}

export function useKeyboardHeight(): number {
  return 0;
}

export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  dragArea: { touchAction: 'none', userSelect: 'none' },
});
