import type { ColorName } from '@hirebell/contracts/design-tokens';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { useColors } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, radii } from '@/lib/theme/metrics';

import { AppIcon } from './app-icon';
import { handleGuardedPress } from './double-tap-guard';
import type { IconComponent } from './icons';
import { LoadingIndicator } from './loading-indicator';

interface AppIconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  loading?: boolean;
  disabled?: boolean;
  /** Accepts every tap of a quick series, as a stepper does. */
  repeatable?: boolean;
}

export function AppIconButton({
  icon,
  label,
  onPress,
  color,
  background,
  loading,
  disabled,
  repeatable,
}: AppIconButtonProps) {
  const colors = useColors();
  return (
    <IconButton
      accessibilityLabel={label}
      icon={() => (loading ? <LoadingIndicator /> : <AppIcon icon={icon} color={color} size={22} />)}
      containerColor={background && colors[background]}
      disabled={disabled}
      onPress={(event) => (repeatable ? onPress() : handleGuardedPress(event, onPress))}
      style={[styles.button, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0, borderRadius: radii.button },
  disabled: { opacity: 0.4 },
});
