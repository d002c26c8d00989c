import type { ColorName } from '@hirebell/contracts/design-tokens';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Row } from './layout';

interface SummaryRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** The larger type of a total. */
  emphasized?: boolean;
}

export function SummaryRow({ label, value, valueColor, emphasized }: SummaryRowProps) {
  return (
    <Row gap="lg" align={emphasized ? 'center' : 'flex-start'} style={styles.row}>
      <AppText
        variant={emphasized ? 'cardTitle' : 'body'}
        color={emphasized ? 'onSurface' : 'onSurfaceVariant'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={emphasized ? 'title' : 'label'} color={valueColor} align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
