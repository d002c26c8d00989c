import type { ColorName } from '@hirebell/contracts/design-tokens';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { BrandMarkShapes } from '@/components/illustrations/brand-mark';
import { useColors } from '@/lib/theme/colors';

const MIN_HEIGHT = 96;
const MAX_HEIGHT = 220;
/** What the screen's text, board count and buttons need. */
const RESERVED_HEIGHT = 460;

const AWNING_STRIPE_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const CONFETTI: { path: string; color: ColorName }[] = [
  { path: 'M30 62l9 7M262 150l9-5', color: 'brandDot' },
  { path: 'M62 22l4 10M246 66l10-6', color: 'primary' },
  { path: 'M14 122h.1M222 26h.1', color: 'success' },
  { path: 'M30 168l-8 6M270 104h.1', color: 'info' },
];

/** A storefront with the bell ringing on its roof and the ad in its window. */
export function PublishedIllustration() {
  const colors = useColors();
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT));
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 280 220">
      <Circle cx={140} cy={110} r={106} fill={colors.primaryContainer} />
      <Rect x={64} y={96} width={152} height={106} rx={10} fill={colors.surface} stroke={colors.outlineVariant} />
      {AWNING_STRIPE_INDEXES.map((index) => (
        <Path
          key={index}
          d={`M${70 + index * 20} 80h20L${80 + index * 24} 106a12 12 0 0 1-24 0Z`}
          fill={index % 2 === 0 ? colors.primary : colors.surfaceSelected}
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
      <Rect x={78} y={132} width={74} height={54} rx={8} fill={colors.successContainer} />
      <Path d="M166 202v-62a8 8 0 0 1 8-8h20a8 8 0 0 1 8 8v62Z" fill={colors.brandDot} />
      <Circle cx={175} cy={170} r={2.5} fill={colors.surface} />
      <Circle cx={115} cy={152} r={12} fill={colors.success} />
      <BrandMarkShapes transform="translate(108 19) rotate(-8) scale(0.875)" />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M110 152l4 4 7-8" stroke={colors.surface} strokeWidth={2.5} />
        <Path d="M97 174h36" stroke={colors.success} strokeWidth={5} />
        <Path d="M48 202h184" stroke={colors.onSurface} strokeWidth={3} />
        <Path
          d="M99 38q-3 10 2 20M88 34q-5 15 3 31M179 29q5 9 3 20M189 22q8 14 4 31"
          stroke={colors.primary}
          strokeWidth={3}
        />
        {CONFETTI.map(({ path, color }) => (
          <Path key={color} d={path} stroke={colors[color]} strokeWidth={7} />
        ))}
      </G>
    </Svg>
  );
}
