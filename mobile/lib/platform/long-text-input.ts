import { useLayoutEffect, type RefObject } from 'react';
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
