import { MINUTES_PER_DAY } from './clock-time';
import { getUtcDate, getUtcInstant, type Instant } from './dates';
import { type Leg, listLegMinutes } from './leg';

const NOON_MINUTES = 720;

/** Returns the span in which leg may be under way: 24 hours, until it has an On or In time. */
function getLegSpan(leg: Leg): { startAt: Instant; endAt: Instant } {
  const [startMinutes] = listLegMinutes(leg);
  const latestEndMinutes =
    startMinutes === undefined ? MINUTES_PER_DAY - 1 : startMinutes + MINUTES_PER_DAY;
  return {
    startAt: getUtcInstant(leg.date, startMinutes ?? 0),
    endAt: getUtcInstant(leg.date, leg.inMinutes ?? leg.onMinutes ?? latestEndMinutes),
  };
}

function isLegInProgress(leg: Leg, now: Instant): boolean {
  const { startAt, endAt } = getLegSpan(leg);
  return startAt <= now && now <= endAt;
}

export function isOnLegDates(leg: Leg, instant: Instant): boolean {
  const date = getUtcDate(instant);
  return leg.date <= date && date <= getUtcDate(getLegSpan(leg).endAt);
}

/**
 * Returns the middle of the flight, limited to the leg's date. sequence is added as milliseconds,
 * so that the readings of one leg keep the order in which they were typed.
 */
export function estimateReadingTime(leg: Leg, sequence: number): Instant {
  const startMinutes = leg.offMinutes ?? listLegMinutes(leg)[0] ?? NOON_MINUTES;
  const endMinutes = leg.onMinutes ?? leg.inMinutes ?? startMinutes;
  const minutes = Math.min(Math.floor((startMinutes + endMinutes) / 2), MINUTES_PER_DAY - 1);
  return getUtcInstant(leg.date, minutes) + sequence;
}

/** Returns now without a leg or during it. A reading typed afterwards is dated by its leg. */
export function getReadingTime(leg: Leg | undefined, now: Instant, sequence: number): Instant {
  return !leg || isLegInProgress(leg, now) ? now : estimateReadingTime(leg, sequence);
}

/** Returns the last leg that has a time, which is the one being flown, or else the first leg. */
export function findDefaultLeg(legs: Leg[]): Leg | undefined {
  return legs.filter((leg) => listLegMinutes(leg).length > 0).at(-1) ?? legs[0];
}
