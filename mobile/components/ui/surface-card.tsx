import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

import { Touchable } from './touchable';

interface SurfaceCardProps {
  children: ReactNode;
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function SurfaceCard({ children, onPress, style }: SurfaceCardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
}));
