import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Covers its parent for DOUBLE_TAP_TIMEOUT_MS after it mounts, so that the second tap of a double tap cannot press a
 * control that has just appeared in the same position.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.overlay]} />;
}

const styles = StyleSheet.create({
  overlay: { zIndex: 1 },
});
