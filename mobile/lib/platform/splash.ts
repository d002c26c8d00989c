import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

/** The browser's splash is part of public/index.html. */
export function hideSplash(): void {
  if (Platform.OS === 'web') document.getElementById('splash')?.remove();
  else void SplashScreen.hideAsync();
}
