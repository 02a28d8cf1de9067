import type { FuelUnit } from './fuel';

export type Appearance = 'system' | 'light' | 'dark';

export type Settings = {
  defaultCurrency: string;
  fuelUnit: FuelUnit;
  appearance: Appearance;
  isCrashLogEnabled: boolean;
  isWelcomeSeen: boolean;
  /** The pilot marked as "me", whose logbook is exported. */
  ownPilotId: string | null;
};
