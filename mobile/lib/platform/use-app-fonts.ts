import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { fontAssets } from '@/lib/theme/typography';

/** Loads the fonts, and returns whether text can be rendered. A browser starts in its own font and swaps ours in. */
export function useAppFonts(): boolean {
  const [canRenderText, setCanRenderText] = useState(Platform.OS === 'web');
  useEffect(() => {
    const loads = Object.entries(fontAssets).map(([name, uri]) => loadAsync(name, { uri, display: FontDisplay.SWAP }));
    void Promise.allSettled(loads).then(() => setCanRenderText(true));
  }, []);
  return canRenderText;
}
