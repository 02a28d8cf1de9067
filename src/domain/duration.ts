import { formatDecimal } from './decimal';

/** Rounds half up: 69 minutes gives 12 tenths of an hour. */
export function roundMinutesToTenths(minutes: number): number {
  return Math.floor((minutes + 3) / 6);
}

/** 42106 gives "4,210.6". */
export function formatHours(hourTenths: number): string {
  return formatDecimal(hourTenths, 1);
}
