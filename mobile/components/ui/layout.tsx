import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: LayoutProps) {
  return (
    <View
      {...viewProps}
      style={[{ gap: gap && spacing[gap], alignItems: align, justifyContent: justify }, fill && styles.fill, style]}
    />
  );
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  /** The gap between wrapped lines. Defaults to `gap`. */
  rowGap?: keyof typeof spacing;
}

export function Row({ gap = 'sm', align = 'center', wrap, rowGap, style, ...layoutProps }: RowProps) {
  return (
    <Column
      {...layoutProps}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, rowGap && { rowGap: spacing[rowGap] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
});

/**
 * For a child of a Row: `fill` takes the remaining width, `grow` adds a share of it to its own, and `shrink` wraps its
 * text when there is too little.
 */
export const flexStyles = { fill: styles.fill, grow: styles.grow, shrink: styles.shrink };
