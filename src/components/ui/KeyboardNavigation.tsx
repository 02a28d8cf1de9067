import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Previous, next and Done above the keyboard, since number pads have no return key.
 * It stays mounted: it learns the focused field from an event that precedes the keyboard.
 */
export function KeyboardNavigation(): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { left, right } = useSafeAreaInsets();
  return (
    <View
      aria-hidden={!isKeyboardVisible}
      style={[StyleSheet.absoluteFill, styles.layer, !isKeyboardVisible && styles.hidden]}
    >
      <KeyboardToolbar insets={{ left, right }} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
