import type { AircraftDetails } from './aircraft';
import { MINUTES_PER_DAY } from './clock-time';
import { type CalendarDate, getUtcDate, getUtcInstant, type Instant } from './dates';
import type { Leg } from './leg';
import type { EngineConfiguration, TrendReading } from './trend';

/** Inclusive UTC dates. Null leaves that end of the range open. */
export type DateBounds = { firstDate: CalendarDate | null; lastDate: CalendarDate | null };

/** Selects the readings of an aircraft, or only those of one of its trips. */
export type TrendFilter = DateBounds & { aircraftId: string; tripId?: string };

/** A reading with the identity that its aircraft and engine had on the trip. */
export type TrendExportRow = TrendReading &
  EngineConfiguration &
  Pick<AircraftDetails, 'registration' | 'type' | 'serial'> &
  Pick<Leg, 'fromAirport' | 'toAirport'> & {
    engineSerial: string | null;
    tripNumber: string;
    tripRevision: number;
  };

export const OPEN_DATE_BOUNDS: DateBounds = { firstDate: null, lastDate: null };

/** Returns the dayCount days that end with the UTC date of now. */
export function getRecentDateBounds(now: Instant, dayCount: number): DateBounds {
  const lastDate = getUtcDate(now);
  const firstDate = getUtcDate(getUtcInstant(lastDate, (1 - dayCount) * MINUTES_PER_DAY));
  return { firstDate, lastDate };
}

export function getDateBoundsError({ firstDate, lastDate }: DateBounds): string | undefined {
  return firstDate && lastDate && lastDate < firstDate ? 'To must not be before From.' : undefined;
}

/** Converts bounds to instants. endAt is exclusive. */
export function getInstantBounds(bounds: DateBounds): { startAt: Instant; endAt: Instant } {
  const { firstDate, lastDate } = bounds;
  return {
    startAt: firstDate ? getUtcInstant(firstDate, 0) : Number.MIN_SAFE_INTEGER,
    endAt: lastDate ? getUtcInstant(lastDate, MINUTES_PER_DAY) : Number.MAX_SAFE_INTEGER,
  };
}
