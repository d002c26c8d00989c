import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { createContext } from 'react';
import { Platform } from 'react-native';

export const fontAssets = { Geist_400Regular, Geist_500Medium, Geist_600SemiBold, Geist_700Bold };

function getFontFamily(name: keyof typeof fontAssets): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const FONT_FAMILIES = {
  regular: getFontFamily('Geist_400Regular'),
  medium: getFontFamily('Geist_500Medium'),
  semibold: getFontFamily('Geist_600SemiBold'),
  bold: getFontFamily('Geist_700Bold'),
};

export type FontWeight = keyof typeof FONT_FAMILIES;

function createTextStyle(fontSize: number, weight: FontWeight, lineHeight: number, letterSpacing: number) {
  return { fontSize, fontFamily: FONT_FAMILIES[weight], lineHeight, letterSpacing };
}

export const textStyles = {
  amount: createTextStyle(34, 'bold', 40, -0.5),
  headline: createTextStyle(24, 'semibold', 30, -0.26),
  title: createTextStyle(22, 'bold', 28, -0.26),
  section: createTextStyle(20, 'semibold', 25, -0.45),
  cardTitle: createTextStyle(17, 'semibold', 22, -0.41),
  control: createTextStyle(17, 'medium', 22, -0.41),
  body: createTextStyle(15, 'regular', 20, -0.24),
  label: createTextStyle(15, 'medium', 20, -0.24),
  metadata: createTextStyle(13, 'medium', 18, -0.08),
  pill: createTextStyle(12, 'medium', 16, 0),
  caption: { ...createTextStyle(12, 'semibold', 16, 0.5), textTransform: 'uppercase' as const },
};

export type TextVariant = keyof typeof textStyles;

/** Limits on the phone's font size setting. Controls and headers grow less, so that they leave room for the content. */
export const MAX_FONT_SCALES = { content: 2, control: 1.5, compact: 1.3 } as const;

/** As in the platforms' own type scales, a larger style grows by a smaller factor. */
export const MAX_VARIANT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1.3,
  headline: 1.5,
  title: 1.55,
  section: 1.6,
  cardTitle: 1.8,
  control: 1.8,
};

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALES.content);
