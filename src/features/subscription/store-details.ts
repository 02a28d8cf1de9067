import { Platform } from 'react-native';

type StoreDetails = {
  /** Fits in the middle of a sentence. */
  name: string;
  accountName: string;
  subscriptionsUrl: string;
  termsLabel: string;
  termsUrl: string;
};

const APP_STORE: StoreDetails = {
  name: 'the App Store',
  accountName: 'Apple Account',
  subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  termsLabel: "Apple's standard licence (EULA)",
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

const GOOGLE_PLAY: StoreDetails = {
  name: 'Google Play',
  accountName: 'Google account',
  subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  termsLabel: 'Google Play Terms of Service',
  termsUrl: 'https://play.google.com/about/play-terms/',
};

export const STORE = Platform.OS === 'android' ? GOOGLE_PLAY : APP_STORE;
