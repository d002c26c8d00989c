import { TONE_COLORS, useColors, type Tone } from '@/lib/theme/colors';
import { useHasLargeText } from '@/lib/theme/font-scale';
import { radii } from '@/lib/theme/metrics';

import { AppIcon } from './app-icon';
import type { IconComponent } from './icons';
import { Column } from './layout';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  /** Keeps the tile with large text, because no text is beside it. */
  standalone?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 32, standalone }: IconTileProps) {
  const colors = useColors();
  if (useHasLargeText() && !standalone) return null;

  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.input, backgroundColor: colors[background] }}
    >
      <AppIcon icon={icon} color={foreground} size={Math.round(size * 0.56)} />
    </Column>
  );
}
