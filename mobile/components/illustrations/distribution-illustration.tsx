import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { TONE_COLORS, useColors, type Tone } from '@/lib/theme/colors';

import { BrandMarkShapes } from './brand-mark';

const BOARD_TILES: { x: number; y: number; tone: Tone }[] = [
  { x: 48, y: 148, tone: 'info' },
  { x: 78, y: 78, tone: 'warning' },
  { x: 170, y: 34, tone: 'primary' },
  { x: 262, y: 78, tone: 'error' },
  { x: 292, y: 148, tone: 'success' },
];

/** One ad fanning out to job boards. It fills its parent and keeps its aspect ratio. */
export function DistributionIllustration() {
  const colors = useColors();
  const cardProps = { fill: colors.surface, stroke: colors.outlineVariant };
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 340 320">
      <Circle cx={170} cy={168} r={144} fill={colors.primaryContainer} />
      {BOARD_TILES.map(({ x, y }) => (
        <Path
          key={x}
          d={`M170 214Q170 ${y + 16} ${x} ${y}`}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
      ))}
      {BOARD_TILES.map(({ x, y, tone }) => (
        <G key={x} transform={`translate(${x - 40} ${y - 22})`}>
          <Rect width={80} height={44} rx={12} {...cardProps} />
          <Rect x={9} y={10} width={24} height={24} rx={7} fill={colors[TONE_COLORS[tone].background]} />
          <Circle cx={21} cy={22} r={5} fill={colors[TONE_COLORS[tone].foreground]} />
          <Path d="M43 18h25M43 27h14" stroke={colors.outlineVariant} strokeWidth={5} strokeLinecap="round" />
          <Circle cx={76} cy={3} r={9} fill={colors.success} />
          <Path
            d="M72 3l3 3 5-6"
            fill="none"
            stroke={colors.surface}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
      <G transform="translate(68 196)">
        <Rect width={204} height={118} rx={18} {...cardProps} />
        <BrandMarkShapes transform="translate(16 16) scale(0.75)" />
        <Rect x={76} y={24} width={96} height={11} rx={5.5} fill={colors.onSurface} />
        <Rect x={76} y={45} width={62} height={8} rx={4} fill={colors.outlineVariant} />
        <Rect x={16} y={78} width={62} height={24} rx={12} fill={colors.successContainer} />
        <Path d="M29 90h.1M40 90h25" stroke={colors.success} strokeWidth={6} strokeLinecap="round" />
        <Rect x={116} y={76} width={72} height={28} rx={9} fill={colors.primary} />
        <Path
          d="M142 90h20m-6-6 6 6-6 6"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
      <Circle cx={304} cy={244} r={7} fill={colors.brandDot} />
      <Path d="M30 226v14M23 233h14" stroke={colors.primary} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
