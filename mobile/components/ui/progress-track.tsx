import type { ColorName } from '@hirebell/contracts/design-tokens';
import { View } from 'react-native';

import { useColors } from '@/lib/theme/colors';

/** Decorative: the text beside it states the value. */
export function ProgressTrack({
  fraction,
  height = 4,
  color = 'primary',
}: {
  fraction: number;
  height?: number;
  color?: ColorName;
}) {
  const colors = useColors();
  const shape = { height, borderRadius: height };
  return (
    <View aria-hidden style={[shape, { backgroundColor: colors.outlineVariant }]}>
      <View
        style={[shape, { width: `${Math.min(1, Math.max(0, fraction)) * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}
