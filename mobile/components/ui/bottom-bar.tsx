import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/lib/theme/typography';

/** The controls that are pinned to the bottom of a screen, above the home indicator. */
export function BottomBar({ onLayout, children }: Pick<ViewProps, 'onLayout' | 'children'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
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
