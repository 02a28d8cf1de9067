import type { ReactNode } from 'react';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

/** Previous, next and Done above the keyboard, since number pads have no return key. */
export function KeyboardNavigation(): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? <KeyboardToolbar /> : null;
}
