import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, sizes } from '@/theme/metrics';

type Props = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a button by default, at least 44 pt, dimmed while pressed. */
export function Touchable({ onPress, style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
});
