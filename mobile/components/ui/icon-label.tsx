import type { ColorName } from '@hirebell/contracts/design-tokens';
import { StyleSheet, View } from 'react-native';

import { InlineIcon } from './app-icon';
import { AppText } from './app-text';
import type { IconComponent } from './icons';
import { flexStyles, Row } from './layout';

/** A line of metadata, such as a location or a date. */
export function IconLabel({
  icon,
  label,
  color = 'onSurfaceVariant',
}: {
  icon: IconComponent;
  label: string;
  color?: ColorName;
}) {
  return (
    <Row gap="xs" align="flex-start" style={flexStyles.shrink}>
      <View style={styles.icon}>
        <InlineIcon icon={icon} size={16} color={color} />
      </View>
      <AppText variant="metadata" color={color} style={flexStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Centers the icon on the label's first line.
  icon: { marginTop: 1 },
});
