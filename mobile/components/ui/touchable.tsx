import type { ComponentProps, KeyboardEvent, ReactNode } from 'react';
import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { handleGuardedPress } from './double-tap-guard';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'onPress'> & {
  children: ReactNode;
  onPress(): void;
};

/** The base of everything that can be pressed: it has a role, shows hover, focus and press, and ignores a double tap. */
export function Touchable({ children, role = 'button', onPress, ...rippleProps }: TouchableProps) {
  // react-native-web activates only the button role with the space bar.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || rippleProps.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <TouchableRipple
      borderless
      role={role}
      onPress={(event) => handleGuardedPress(event, onPress)}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
