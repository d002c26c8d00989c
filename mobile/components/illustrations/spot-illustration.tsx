import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AppIcon } from '@/components/ui/app-icon';
import type { IconComponent } from '@/components/ui/icons';
import { useColors } from '@/lib/theme/colors';

/** In a shorter window, the full size would push an empty state's button out of view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;
const REDUCED_SCALE = 0.45;

/** The drawing of an empty or error state: stacked cards under an accent disc that holds the state's icon. */
export function SpotIllustration({ icon }: { icon: IconComponent }) {
  const colors = useColors();
  const scale = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT ? REDUCED_SCALE : 1;
  const cardProps = { rx: 12, fill: colors.surface, stroke: colors.outlineVariant };
  return (
    <View aria-hidden>
      <Svg width={200 * scale} height={160 * scale} viewBox="0 0 200 160">
        <Circle cx={100} cy={78} r={72} fill={colors.primaryContainer} />
        <Rect x={46} y={26} width={104} height={56} {...cardProps} transform="rotate(-7 98 54)" />
        <Rect x={30} y={48} width={130} height={66} {...cardProps} />
        <Rect x={42} y={60} width={26} height={26} rx={8} fill={colors.primaryContainer} />
        <G fill={colors.outlineVariant}>
          <Rect x={76} y={63} width={62} height={8} rx={4} />
          <Rect x={76} y={77} width={38} height={6} rx={3} />
          <Rect x={42} y={96} width={66} height={6} rx={3} />
        </G>
        <Circle cx={148} cy={110} r={28} fill={colors.primary} />
        <Circle cx={170} cy={42} r={6} fill={colors.brandDot} />
        <Path d="M20 122v12M14 128h12" stroke={colors.primary} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
      <View style={{ position: 'absolute', left: 134 * scale, top: 96 * scale }}>
        <AppIcon icon={icon} size={28 * scale} color="onPrimary" />
      </View>
    </View>
  );
}
