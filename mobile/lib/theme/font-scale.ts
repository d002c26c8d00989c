import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from './typography';

const LARGE_TEXT_SCALE = 1.5;

/** Returns the phone's font size setting, limited by `maxScale` and by the enclosing bar's limit. */
export function useFontScale(maxScale = Infinity): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext), maxScale);
}

/** Whether text is so large that it needs a row's whole width. Decoration is then left out, and columns are stacked. */
export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}
