import { darkColors, lightColors, type ColorTokens } from '@hirebell/contracts/design-tokens';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { ColorsContext } from '@/lib/theme/colors';
import { radii } from '@/lib/theme/metrics';
import { FONT_FAMILIES } from '@/lib/theme/typography';

const fonts = configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } });

function createThemes(baseTheme: MD3Theme, colors: ColorTokens) {
  const { primary, background, surface: card, onSurface: text, outlineVariant: border, badge: notification } = colors;
  return {
    colors,
    paperTheme: {
      ...baseTheme,
      fonts,
      roundness: radii.input,
      colors: { ...baseTheme.colors, ...colors, inverseSurface: text, inverseOnSurface: card },
    },
    navigationTheme: {
      ...DefaultTheme,
      dark: baseTheme.dark,
      colors: { primary, background, card, text, border, notification },
    },
  };
}

const lightThemes = createThemes(MD3LightTheme, lightColors);
const darkThemes = createThemes(MD3DarkTheme, darkColors);

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const { colors, paperTheme, navigationTheme } = useColorScheme() === 'dark' ? darkThemes : lightThemes;
  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={paperTheme}>
        <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      </PaperProvider>
    </ColorsContext>
  );
}
