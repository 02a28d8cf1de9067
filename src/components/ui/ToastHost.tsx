import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastContent } from '@/providers/toast';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { Banner } from './Banner';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_CLEARANCE = 88;

/** The library avoids the keyboard on iOS only, and an edge-to-edge window does not resize. */
function useBottomMargin(): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return Math.max(bottom + BOTTOM_CLEARANCE, keyboardHeight + sizes.keyboardToolbar + spacing.sm);
}

function ToastMessage({ message, tone = 'success', action }: ToastContent): ReactNode {
  const colors = useColors();
  const marginBottom = useBottomMargin();
  const bannerAction = action && {
    label: action.label,
    onPress: () => {
      Toast.hide();
      action.onPress();
    },
  };
  return (
    <Animated.View
      testID="toast"
      entering={FadeInDown.duration(200)}
      style={[styles.toast, { marginBottom, boxShadow: `0 4px 16px ${colors.shadow}` }]}
    >
      <Banner message={message} tone={tone} action={bannerAction} />
    </Animated.View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

/** The library's own animation ignores the reduced motion setting, which Reanimated follows. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={NO_ANIMATION}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast rests below the window.
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  toast: { width: '92%', maxWidth: sizes.contentWidth - spacing.xl, borderRadius: radii.button },
});
