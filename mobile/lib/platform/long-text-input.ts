import { useEffect, useLayoutEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

/**
 * Returns the `value` prop for a multiline input. React DOM also copies that prop to the textarea's
 * `defaultValue` on every keystroke, so on the web the value is set directly, and only when it differs.
 */
export function useLongTextValue(inputRef: RefObject<TextInput | null>, value: string): string | undefined {
  useLayoutEffect(() => setTextAreaValue(inputRef.current, value), [inputRef, value]);
  return Platform.OS === 'web' ? undefined : value;
}

function setTextAreaValue(element: unknown, value: string): void {
  if (Platform.OS === 'web' && element instanceof HTMLTextAreaElement && element.value !== value) element.value = value;
}

/** Offsets in UTF-16 code units. */
export interface TextSelection {
  start: number;
  end: number;
}

/** Focuses the input and selects each new `selection` once. TextInput's `selection` prop would pin the cursor. */
export function useTextSelection(inputRef: RefObject<TextInput | null>, selection: TextSelection | undefined): void {
  useEffect(() => {
    if (!selection) return;
    // An opening sheet takes the focus first.
    const frameId = requestAnimationFrame(() => {
      const input = inputRef.current;
      input?.focus();
      if (Platform.OS !== 'web') input?.setSelection(selection.start, selection.end);
      else if (input instanceof HTMLTextAreaElement) input.setSelectionRange(selection.start, selection.end);
    });
    return () => cancelAnimationFrame(frameId);
  }, [inputRef, selection]);
}
