import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

type ScrollingRowProps = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** A row of chips or tabs that scrolls sideways across its parent's gutters. */
export function ScrollingRow({ style, contentContainerStyle, children }: ScrollingRowProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
