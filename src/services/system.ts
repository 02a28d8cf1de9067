import type { Instant } from '@/domain/dates';
import type { Appearance } from '@/domain/settings';

export type DeviceLocale = {
  decimalSeparator: string;
  regionCode: string | null;
  currencyCode: string | null;
};

export type SystemServices = {
  getNow(): Instant;
  createId(): string;
  locale: DeviceLocale;
  appVersion: string;
  playHapticTap(): void;
  /** Makes native views, such as pickers and the keyboard, follow appearance. */
  setNativeAppearance(appearance: Appearance): void;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
};
