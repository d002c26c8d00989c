// Keyboard avoidance, dragging and the reduced-motion setting. A browser provides these itself, and the libraries
// that a phone needs for them would be a fifth of the web bundle.

import { Platform } from 'react-native';

import * as browserInteraction from './browser-interaction';

const interaction: typeof browserInteraction =
  Platform.OS === 'web'
    ? browserInteraction
    : // eslint-disable-next-line @typescript-eslint/no-require-imports -- The web build drops this branch, but no import.
      (require('./native-interaction') as typeof import('./native-interaction'));

export const {
  DragArea,
  GestureRoot,
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardHeight,
  useReducedMotion,
} = interaction;
