import { normalizeNumberText } from './decimal';

export const MINUTES_PER_DAY = 1440;

/** Parses "1405", "14:05", "905" or "1405Z" to minutes after 00:00. Blank text gives null. */
export function parseClockTime(text: string): number | null {
  const match = /^(\d{1,2})[:. ]?(\d{2}) ?(?:z|utc)?$/i.exec(normalizeNumberText(text));
  if (!match) return null;
  const hours = Number(match[1]);
  const minutes = Number(match[2]);
  return hours < 24 && minutes < 60 ? hours * 60 + minutes : null;
}

/** Formats the time of day and omits whole days: 1625 gives "03:05". */
export function formatClockTime(minutes: number): string {
  const hoursText = String(Math.floor((minutes % MINUTES_PER_DAY) / 60)).padStart(2, '0');
  return `${hoursText}:${String(minutes % 60).padStart(2, '0')}`;
}

export function getDayOffset(minutes: number): number {
  return Math.floor(minutes / MINUTES_PER_DAY);
}
