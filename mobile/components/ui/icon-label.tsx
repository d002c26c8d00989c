import type { ColorName } from '@hirebell/contracts/design-tokens';
import { View } from 'react-native';

import { useFontScale } from '@/lib/theme/font-scale';
import { textStyles } from '@/lib/theme/typography';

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
  // Centers the icon on the label's first line.
  const height = textStyles.metadata.lineHeight * useFontScale();
  return (
    <Row gap="xs" align="flex-start" style={flexStyles.shrink}>
      <View style={{ height, justifyContent: 'center' }}>
        <InlineIcon icon={icon} size={16} color={color} />
      </View>
      <AppText variant="metadata" color={color} style={flexStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}
