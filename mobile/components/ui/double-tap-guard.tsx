// A tap soon after another, and close to it, is the second half of a double tap. It is ignored, whichever control
// is there by then. A tap anywhere else, such as on the next star or row, is never delayed.

import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { createStore, useStore } from '@/lib/store';

const DOUBLE_TAP_TIMEOUT_MS = 400;
/** Less than MIN_TOUCH_SIZE, which is the distance between the centers of adjacent controls. */
const DOUBLE_TAP_RADIUS = 28;

interface TapPoint {
  pageX: number;
  pageY: number;
}

const guardedPointStore = createStore<TapPoint | undefined>(undefined);
let lastTapPoint: TapPoint | undefined;
let guardTimer: ReturnType<typeof setTimeout> | undefined;

/** Guards the point of the last tap. A screen or modal calls it as it appears, because rendering can outlast the timeout. */
export function restartDoubleTapGuard(): void {
  clearTimeout(guardTimer);
  guardedPointStore.setState(lastTapPoint);
  if (lastTapPoint) guardTimer = setTimeout(() => guardedPointStore.setState(undefined), DOUBLE_TAP_TIMEOUT_MS);
}

function isGuardedPoint({ pageX, pageY }: TapPoint): boolean {
  const center = guardedPointStore.getState();
  return center !== undefined && Math.hypot(pageX - center.pageX, pageY - center.pageY) < DOUBLE_TAP_RADIUS - 1;
}

/** Calls `onPress` unless `event` is the second tap. A press by keyboard or screen reader has no position. */
export function handleGuardedPress(event: GestureResponderEvent | undefined, onPress: () => void): void {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  const point = pageX || pageY ? { pageX, pageY } : undefined;
  // While the JavaScript thread is busy, a phone delivers the second tap before DoubleTapGuard has rendered.
  if (point && isGuardedPoint(point)) return;
  lastTapPoint = point;
  restartDoubleTapGuard();
  onPress();
}

/** Covers the guarded point, so that it also protects fields and backdrops. AppFrame and AppModal each render one. */
export function DoubleTapGuard() {
  const point = useStore(guardedPointStore);
  return point && <View collapsable={false} style={[styles.overlay, { left: point.pageX, top: point.pageY }]} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    zIndex: 1,
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
  },
});
