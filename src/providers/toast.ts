import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastContent = {
  message: string;
  tone?: 'success' | 'warning' | 'danger';
  action?: { label: string; onPress(): void };
};

export function showToast(content: ToastContent): void {
  const needsAttention = content.action !== undefined || content.tone === 'danger';
  Toast.show({ type: 'message', props: content, visibilityTime: needsAttention ? 7000 : 2500 });
  // Banner announces the danger tone itself.
  if (content.tone !== 'danger') AccessibilityInfo.announceForAccessibility(content.message);
}
