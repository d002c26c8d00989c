import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/lib/theme/typography';

import { useToastClearance } from './toast';

/** The controls that are pinned to the bottom of a screen, above the home indicator. */
export function BottomBar({ onLayout, children }: Pick<ViewProps, 'onLayout' | 'children'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const updateToastClearance = useToastClearance();

  function handleLayout(event: LayoutChangeEvent) {
    updateToastClearance(event);
    onLayout?.(event);
  }

  return (
    <View onLayout={handleLayout} style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      <MaxFontScaleContext value={MAX_FONT_SCALES.control}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.barBorder,
    backgroundColor: colors.surface,
  },
}));
