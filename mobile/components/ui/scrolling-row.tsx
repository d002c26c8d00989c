import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

interface ScrollingRowProps extends Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'> {
  ref?: Ref<ScrollView>;
}

/** A row of chips or tabs that scrolls sideways across its parent's gutters. */
export function ScrollingRow({ ref, style, contentContainerStyle, children }: ScrollingRowProps) {
  return (
    <ScrollView
      ref={ref}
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
