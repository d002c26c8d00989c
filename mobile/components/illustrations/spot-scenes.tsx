import type { ColorTokens } from '@hirebell/contracts/design-tokens';
import { Circle, G, Path, Rect } from 'react-native-svg';

// Each scene is drawn in a 200 x 160 view box, and leaves the lower right corner to SpotIllustration's icon.

function getCardProps(colors: ColorTokens) {
  return { fill: colors.surface, stroke: colors.outlineVariant };
}

/** Draws a line of placeholder text for each of `widths`. */
function renderTextLines(fill: string, x: number, y: number, widths: number[]) {
  return widths.map((width, index) => (
    <Rect key={index} x={x} y={y + index * 12} width={width} height={6} rx={3} fill={fill} />
  ));
}

export function renderAdScene(colors: ColorTokens) {
  return (
    <>
      <Rect x={46} y={26} width={104} height={56} rx={12} {...getCardProps(colors)} transform="rotate(-7 98 54)" />
      <Rect x={30} y={48} width={130} height={66} rx={12} {...getCardProps(colors)} />
      <Rect x={42} y={60} width={26} height={26} rx={8} fill={colors.primaryContainer} />
      {renderTextLines(colors.outlineVariant, 76, 64, [62, 38])}
      {renderTextLines(colors.outlineVariant, 42, 96, [66])}
    </>
  );
}

export function renderPeopleScene(colors: ColorTokens) {
  return [44, 30, 40].map((x, index) => (
    <G key={index} transform={`translate(${x} ${22 + index * 38})`}>
      <Rect width={108} height={32} rx={10} {...getCardProps(colors)} />
      <Circle cx={18} cy={16} r={11} fill={colors.primaryContainer} />
      <Circle cx={18} cy={13} r={3.5} fill={colors.primary} />
      <Path d="M11.5 23a6.5 5 0 0 1 13 0z" fill={colors.primary} />
      {renderTextLines(colors.outlineVariant, 36, 7, [56 - index * 8, 30])}
    </G>
  ));
}

export function renderMessagesScene(colors: ColorTokens) {
  return (
    <>
      <Path d="M72 24h66a14 14 0 0 1 14 14v28H72a14 14 0 0 1-14-14V38a14 14 0 0 1 14-14z" fill={colors.primary} />
      {renderTextLines(colors.primaryContainer, 72, 36, [66, 40])}
      <Path d="M46 74h68a14 14 0 0 1 14 14v14a14 14 0 0 1-14 14H32V88a14 14 0 0 1 14-14z" {...getCardProps(colors)} />
      {[60, 76, 92].map((x) => (
        <Circle key={x} cx={x} cy={95} r={4.5} fill={colors.outlineVariant} />
      ))}
    </>
  );
}

export function renderReceiptScene(colors: ColorTokens) {
  return (
    <G transform="rotate(-5 92 76)">
      <Path
        d="M60 20h64a10 10 0 0 1 10 10v104l-14-8-14 8-14-8-14 8-14-8-14 8V30a10 10 0 0 1 10-10z"
        {...getCardProps(colors)}
      />
      {renderTextLines(colors.outlineVariant, 62, 36, [34, 60, 48, 54])}
      <Path d="M62 90h60" stroke={colors.outlineVariant} strokeWidth={2} strokeDasharray="4 4" />
      <Rect x={62} y={101} width={32} height={10} rx={5} fill={colors.primary} />
    </G>
  );
}

export function renderChartScene(colors: ColorTokens) {
  return (
    <>
      <Rect x={32} y={32} width={124} height={86} rx={12} {...getCardProps(colors)} />
      {[20, 38, 28, 58, 48].map((height, index) => (
        <Rect
          key={index}
          x={46 + index * 20}
          y={104 - height}
          width={13}
          height={height}
          rx={4}
          fill={index === 1 ? colors.primary : colors.outlineVariant}
        />
      ))}
    </>
  );
}

export function renderConnectionScene(colors: ColorTokens) {
  return (
    <>
      <Path d="M56 104a24 24 0 0 1-2-48 36 36 0 0 1 70-6 27 27 0 0 1 6 54z" {...getCardProps(colors)} />
      {[74, 90, 106].map((x) => (
        <Circle key={x} cx={x} cy={72} r={4.5} fill={colors.outlineVariant} />
      ))}
      <Path
        d="M76 114v22M98 114v14"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="3 7"
      />
    </>
  );
}
