import { darkColors, lightColors, type ColorName, type ColorTokens } from '@hirebell/contracts/design-tokens';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const ColorsContext = createContext<ColorTokens>(lightColors);

export function useColors(): ColorTokens {
  return use(ColorsContext);
}

/** Returns a hook for a style sheet that depends on the color scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ColorTokens) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}

/** A status is dark text on a pale tint of the same hue. */
export const TONE_COLORS = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
