import type { ColorName } from '@hirebell/contracts/design-tokens';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/lib/offline/connectivity';
import { useColors } from '@/lib/theme/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/metrics';

import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { WifiSlashIcon, type IconComponent } from './icons';
import { flexStyles } from './layout';
import { LoadingIndicator } from './loading-indicator';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'surfaceVariant' },
  /** On an accent or tinted background. */
  inverse: { foreground: 'primary', background: 'surface' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary', background: undefined },
} satisfies Record<string, { foreground: ColorName; background?: ColorName }>;

export interface AppButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  /** A 44-high button with a smaller label, for use inside cards and rows. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Marks an action that needs a connection: while offline, the button is disabled and shows this label. */
  offlineLabel?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  variant = 'primary',
  compact,
  loading,
  offlineLabel,
  onPress,
  style,
  ...props
}: AppButtonProps) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const {
    label,
    icon,
    disabled,
    'aria-label': accessibleName,
  }: typeof props = offlineLabel && !isOnline ? { label: offlineLabel, icon: WifiSlashIcon, disabled: true } : props;
  const variantColors = VARIANT_COLORS[variant];
  const foreground = disabled ? 'placeholder' : variantColors.foreground;
  const background = variantColors.background && (disabled ? 'surfaceVariant' : variantColors.background);

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || loading}
      aria-label={accessibleName ?? label}
      aria-busy={loading}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
        // White is nearly invisible on the pale tint of a notice.
        variant === 'inverse' && { borderWidth: 1, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      {loading ? (
        <LoadingIndicator color={foreground} size={18} />
      ) : (
        icon && <AppIcon icon={icon} color={foreground} size={compact ? 18 : 20} />
      )}
      <AppText variant={compact ? 'label' : 'control'} color={foreground} align="center" style={flexStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, gap: 6 },
});
