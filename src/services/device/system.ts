import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import type { SystemServices } from '../system';

export function createDeviceSystem(): SystemServices {
  const [{ decimalSeparator, regionCode, currencyCode }] = getLocales();
  return {
    getNow: () => Date.now(),
    createId: randomUUID,
    locale: {
      // parseDecimal maps the Arabic decimal separator to a comma.
      decimalSeparator: (decimalSeparator ?? '.') === '.' ? '.' : ',',
      regionCode,
      currencyCode,
    },
    appVersion: Constants.expoConfig?.version ?? '',
    playHapticTap: () => {
      // A device without a vibrator rejects, and the action that was tapped has still happened.
      impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
    },
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
