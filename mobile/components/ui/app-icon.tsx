import type { ColorName } from '@hirebell/contracts/design-tokens';
import { View } from 'react-native';

import { useColors } from '@/lib/theme/colors';
import { useFontScale } from '@/lib/theme/font-scale';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import type { IconComponent } from './icons';

interface AppIconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  weight?: 'regular' | 'bold' | 'fill';
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function AppIcon({ icon: Icon, size = 20, color = 'onSurfaceVariant', weight }: AppIconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Icon size={size} color={colors[color]} weight={weight} />
    </View>
  );
}

/** An icon beside text, which grows with the phone's font size setting. */
export function InlineIcon({ size = 20, ...iconProps }: AppIconProps) {
  const scale = useFontScale(MAX_FONT_SCALES.control);
  return <AppIcon {...iconProps} size={size * scale} />;
}
