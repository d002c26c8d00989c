import type { ColorName } from '@hirebell/contracts/design-tokens';
import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/lib/theme/colors';
import {
  FONT_FAMILIES,
  MAX_VARIANT_SCALES,
  MaxFontScaleContext,
  textStyles,
  type FontWeight,
  type TextVariant,
} from '@/lib/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'onSurface', weight, align, style, ...textProps }: AppTextProps) {
  const colors = useColors();
  const maxFontScale = Math.min(use(MaxFontScaleContext), MAX_VARIANT_SCALES[variant] ?? Infinity);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create(textStyles);
