import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { InlineIcon } from './app-icon';
import { AppText } from './app-text';
import { IconTile } from './icon-tile';
import { CaretRightIcon, type IconComponent } from './icons';
import { Column, flexStyles, Row } from './layout';
import { Touchable } from './touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  description?: string;
  /** Limits the description to one line, for text without spaces such as an email address. */
  truncateDescription?: boolean;
  /** Shown below the description, such as a StatusPill. */
  badge?: ReactNode;
  /** Shown at the right of the label, or below it if both do not fit. */
  value?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron with a verb in the accent color. */
  actionLabel?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  label,
  description,
  truncateDescription,
  badge,
  value,
  icon,
  tone,
  leading,
  actionLabel,
  trailing,
  onPress,
  style,
  ...touchableProps
}: ListRowProps) {
  const indicator = actionLabel ? (
    <AppText variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
      {actionLabel}
    </AppText>
  ) : (
    <InlineIcon icon={CaretRightIcon} size={16} />
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column fill>
        <Row wrap justify="space-between" style={styles.labelLine}>
          <AppText variant="label" color={tone === 'error' ? 'error' : 'onSurface'} style={flexStyles.shrink}>
            {label}
          </AppText>
          {Boolean(value) && <AppText variant="label">{value}</AppText>}
        </Row>
        {Boolean(description) && (
          <AppText
            variant="metadata"
            weight="regular"
            color="onSurfaceVariant"
            numberOfLines={truncateDescription ? 1 : undefined}
          >
            {description}
          </AppText>
        )}
        {Boolean(badge) && <Row style={styles.badge}>{badge}</Row>}
      </Column>
      {trailing ?? (onPress && indicator)}
    </>
  );
  return onPress ? (
    <Touchable {...touchableProps} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labelLine: { rowGap: 0 },
  badge: { marginTop: spacing.xs },
});
