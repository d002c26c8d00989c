import { brandMark, lightColors } from '@hirebell/contracts/design-tokens';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

/** The mark's shapes in a 64 x 64 box, for use inside another drawing. Its colors are the same in both themes. */
export function BrandMarkShapes({ transform }: { transform?: string }) {
  return (
    <G transform={transform}>
      <Rect width={64} height={64} rx={brandMark.cornerRadius} fill={lightColors.primary} />
      <Path d={brandMark.bellPath} fill={lightColors.onPrimary} />
      <Path
        d={brandMark.highlightPath}
        fill="none"
        stroke={lightColors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Circle {...brandMark.dot} fill={lightColors.brandDot} />
    </G>
  );
}

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <BrandMarkShapes />
    </Svg>
  );
}
