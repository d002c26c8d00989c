import { darkColors, lightColors, type ColorTokens } from '@hirebell/contracts/design-tokens';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme as paperDefaults, PaperProvider } from 'react-native-paper';

import { ColorsContext } from '@/lib/theme/colors';
import { radii } from '@/lib/theme/metrics';
import { FONT_FAMILIES } from '@/lib/theme/typography';

const fonts = configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } });

// Both schemes extend Paper's DefaultTheme, because importing MD3DarkTheme makes its Babel plugin bundle every component.
function createThemes(colors: ColorTokens, inverseColors: ColorTokens) {
  const dark = colors === darkColors;
  const { primary, background, surface: card, onSurface: text, outlineVariant: border, badge: notification } = colors;
  return {
    colors,
    paperTheme: {
      ...paperDefaults,
      dark,
      fonts,
      roundness: radii.input,
      colors: {
        ...paperDefaults.colors,
        ...colors,
        onError: card,
        onSurfaceDisabled: `${text}61`,
        surfaceDisabled: `${text}1f`,
        inverseSurface: text,
        inverseOnSurface: card,
        inversePrimary: inverseColors.primary,
      },
    },
    navigationTheme: {
      ...DefaultTheme,
      dark,
      colors: { primary, background, card, text, border, notification },
    },
  };
}

const lightThemes = createThemes(lightColors, darkColors);
const darkThemes = createThemes(darkColors, lightColors);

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
