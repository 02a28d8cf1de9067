import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastContent } from '@/providers/toast';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { Banner } from './Banner';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_CLEARANCE = 88;

function ToastMessage({ message, tone = 'success', action }: ToastContent): ReactNode {
  const colors = useColors();
  const bannerAction = action && {
    label: action.label,
    onPress: () => {
      Toast.hide();
      action.onPress();
    },
  };
  return (
    <View style={[styles.toast, { boxShadow: `0 4px 16px ${colors.shadow}` }]}>
      <Banner message={message} tone={tone} action={bannerAction} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

export function ToastHost(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_CLEARANCE;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      keyboardOffset={sizes.keyboardToolbar + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: sizes.contentWidth - spacing.xl, borderRadius: radii.button },
});
