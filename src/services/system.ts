import type { Instant } from '@/domain/dates';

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
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
};
