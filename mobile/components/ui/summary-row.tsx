import type { ColorName } from '@hirebell/contracts/design-tokens';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

import { AppText } from './app-text';
import { flexStyles } from './layout';

interface SummaryRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** The larger type of a total. */
  emphasized?: boolean;
}

/** A value that does not fit beside its label moves below it. */
export function SummaryRow({ label, value, valueColor, emphasized }: SummaryRowProps) {
  return (
    <View style={styles.row}>
      <AppText
        variant={emphasized ? 'cardTitle' : 'body'}
        color={emphasized ? 'onSurface' : 'onSurfaceVariant'}
        style={flexStyles.shrink}
      >
        {label}
      </AppText>
      <AppText variant={emphasized ? 'title' : 'label'} color={valueColor} style={flexStyles.shrink}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: 2,
  },
});
