import { useRef } from 'react';
import { Platform, TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

/** Keeps the focused input visible when the keyboard shrinks a ScrollView. Android and browsers do this themselves. */
export function useFocusedInputScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + spacing.xl - layout.height;
      scrollRef.current?.scrollTo({ y: Math.max(bottomAlignedOffset, 0), animated: false });
    });
  }

  return { scrollRef, contentRef, revealFocusedInput };
}
