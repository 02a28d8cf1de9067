import { formatDecimal } from './decimal';

/** Rounds half up: 69 minutes gives 12 tenths of an hour. */
export function roundMinutesToTenths(minutes: number): number {
  return Math.floor((minutes + 3) / 6);
}

/** 42106 gives "4,210.6". */
export function formatHours(hourTenths: number): string {
  return formatDecimal(hourTenths, 1);
}

/** Like formatHours, with a dash for a duration that is not known. */
export function formatOptionalHours(hourTenths: number | null): string {
  return hourTenths === null ? '–' : formatHours(hourTenths);
}

/** 102 gives "1:42". */
export function formatElapsedTime(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
