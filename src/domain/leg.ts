import sumBy from 'lodash/sumBy';
import { MINUTES_PER_DAY } from './clock-time';
import type { CounterUsage } from './counters';
import { type CalendarDate, getUtcDate, getUtcInstant } from './dates';
import { roundMinutesToTenths } from './duration';
import type { Fuel } from './fuel';

export type OperationKind = 'Part 91' | 'Part 135' | 'Positioning';

/** Minutes after 00:00 UTC on the leg's date. A value of 1440 or more is on the next day. */
export type LegTimes = {
  outMinutes: number | null;
  offMinutes: number | null;
  onMinutes: number | null;
  inMinutes: number | null;
};

export const LEG_TIME_KEYS = ['outMinutes', 'offMinutes', 'onMinutes', 'inMinutes'] as const;
export type LegTimeKey = (typeof LEG_TIME_KEYS)[number];

export const LEG_TIME_LABELS = {
  outMinutes: 'Out',
  offMinutes: 'Off',
  onMinutes: 'On',
  inMinutes: 'In',
} as const;

export const BLANK_LEG_TIMES: LegTimes = {
  outMinutes: null,
  offMinutes: null,
  onMinutes: null,
  inMinutes: null,
};

/** The limit from a leg's first time to its last. */
export const MAX_LEG_MINUTES = MINUTES_PER_DAY;

export type LegTime = { key: LegTimeKey; minutes: number };

export type Leg = LegTimes & {
  id: string;
  tripId: string;
  fromAirport: string | null;
  toAirport: string | null;
  /** The UTC date from which the leg's times count, which is that of Out. */
  date: CalendarDate;
  fuelUplift: Fuel | null;
  fuelRemaining: Fuel | null;
  passengerIds: string[];
  remarks: string | null;
  landings: number;
  engineCycles: number;
  operationKind: OperationKind | null;
  /** Tenths of a quart, by engine position. Empty when no oil was added. */
  oilAddedTenths: (number | null)[];
};

type LegTotals = CounterUsage & { blockHourTenths: number };

function calculateHourTenths(
  startMinutes: number | null,
  endMinutes: number | null,
): number | null {
  if (startMinutes === null || endMinutes === null) return null;
  return roundMinutesToTenths(endMinutes - startMinutes);
}

export function calculateFlightHourTenths(times: LegTimes): number | null {
  return calculateHourTenths(times.offMinutes, times.onMinutes);
}

export function calculateBlockHourTenths(times: LegTimes): number | null {
  return calculateHourTenths(times.outMinutes, times.inMinutes);
}

/** Rounds each leg before adding, so that a printed column adds up. */
export function calculateLegTotals(legs: Leg[]): LegTotals {
  return {
    flightHourTenths: sumBy(legs, (leg) => calculateFlightHourTenths(leg) ?? 0),
    blockHourTenths: sumBy(legs, (leg) => calculateBlockHourTenths(leg) ?? 0),
    landings: sumBy(legs, (leg) => leg.landings),
    engineCycles: sumBy(legs, (leg) => leg.engineCycles),
  };
}

/** Returns the times that are set, in order, with their keys. */
export function listLegTimes(times: LegTimes): LegTime[] {
  return LEG_TIME_KEYS.flatMap((key) => {
    const minutes = times[key];
    return minutes === null ? [] : { key, minutes };
  });
}

/** Out ≤ Off < On ≤ In: only On may not equal the time before it. */
export function isLegTimeInOrder(time: LegTime, previous: LegTime): boolean {
  return time.key === 'onMinutes'
    ? time.minutes > previous.minutes
    : time.minutes >= previous.minutes;
}

/** Returns the times that are set, in order. */
export function listLegMinutes(times: LegTimes): number[] {
  return LEG_TIME_KEYS.flatMap((key) => times[key] ?? []);
}

/** Returns the UTC date of the leg's last time. */
export function getLegEndDate(leg: LegTimes & { date: CalendarDate }): CalendarDate {
  return getUtcDate(getUtcInstant(leg.date, listLegMinutes(leg).at(-1) ?? 0));
}

/** Two legs overlap when one begins before the other ends. Legs that only touch do not. */
export function areLegsOverlapping(
  first: LegTimes & { date: CalendarDate },
  second: LegTimes & { date: CalendarDate },
): boolean {
  const a = listLegMinutes(first).map((minutes) => getUtcInstant(first.date, minutes));
  const b = listLegMinutes(second).map((minutes) => getUtcInstant(second.date, minutes));
  return Math.min(...a) < Math.max(...b) && Math.min(...b) < Math.max(...a);
}

/** Gives "KTEB → KASE", with a dash for a missing airport. */
export function formatLegRoute(leg: Pick<Leg, 'fromAirport' | 'toAirport'>): string {
  return `${leg.fromAirport ?? '––––'} → ${leg.toAirport ?? '––––'}`;
}

/** Returns a leg that starts where previousLeg ends, with its passengers and its last UTC date. */
export function createNextLeg(
  key: Pick<Leg, 'id' | 'tripId'>,
  previousLeg: Leg | undefined,
  today: CalendarDate,
): Leg {
  return {
    ...key,
    ...BLANK_LEG_TIMES,
    fromAirport: previousLeg?.toAirport ?? null,
    toAirport: null,
    date: previousLeg ? getLegEndDate(previousLeg) : today,
    fuelUplift: null,
    fuelRemaining: null,
    passengerIds: previousLeg?.passengerIds ?? [],
    remarks: null,
    landings: 1,
    engineCycles: 1,
    operationKind: null,
    oilAddedTenths: [],
  };
}

/** Returns the next leg with the route of previousLeg reversed. */
export function createReturnLeg(id: string, previousLeg: Leg): Leg {
  const { tripId, date, fromAirport } = previousLeg;
  return { ...createNextLeg({ id, tripId }, previousLeg, date), toAirport: fromAirport };
}

/** Returns the one-based numbers of the other legs that overlap leg. */
export function listOverlappingLegNumbers(
  leg: LegTimes & Pick<Leg, 'id' | 'date'>,
  legs: Leg[],
): number[] {
  return legs.flatMap((other, index) =>
    other.id !== leg.id && areLegsOverlapping(leg, other) ? index + 1 : [],
  );
}
