import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatUtcDateTime, formatUtcTime, getUtcDate, getUtcInstant, type Instant } from './dates';
import {
  isLegTimeInOrder,
  type Leg,
  LEG_TIME_KEYS,
  LEG_TIME_LABELS,
  type LegTime,
  type LegTimeKey,
  listLegTimes,
  MAX_LEG_MINUTES,
} from './leg';
import { RuleError } from './rule-error';

/** Longer after On than this, "In now" would be a wrong time and is no longer offered. */
const MAX_TAXI_IN_MINUTES = 120;

export type ActiveLeg = {
  leg: Leg;
  legNumber: number;
  /** The time that the next stamp sets. */
  nextKey: LegTimeKey;
  /** Minutes since the leg's last time. Null before Out, and when outside the leg's 24 hours. */
  elapsedMinutes: number | null;
};

/** Returns the whole minutes from 00:00 UTC on the leg's date to instant. */
function getLegMinutes(leg: Pick<Leg, 'date'>, instant: Instant): number {
  return differenceInMinutes(instant, getUtcInstant(leg.date, 0), { roundingMethod: 'floor' });
}

/** Returns the key after the last time that is set, or null once In is set. */
function findNextKey(leg: Leg): LegTimeKey | null {
  const lastTime = listLegTimes(leg).at(-1);
  return LEG_TIME_KEYS[lastTime ? LEG_TIME_KEYS.indexOf(lastTime.key) + 1 : 0] ?? null;
}

function calculateElapsedMinutes(leg: Leg, now: Instant): number | null {
  const times = listLegTimes(leg);
  const [first] = times;
  const last = times.at(-1);
  if (!first || !last) return null;
  const minutes = getLegMinutes(leg, now);
  const isWithinLeg = minutes >= last.minutes && minutes - first.minutes <= MAX_LEG_MINUTES;
  return isWithinLeg ? minutes - last.minutes : null;
}

function describeActiveLeg(legs: Leg[], index: number, now: Instant): ActiveLeg | null {
  const leg = legs[index];
  const nextKey = leg && findNextKey(leg);
  if (!leg || !nextKey) return null;
  const elapsedMinutes = calculateElapsedMinutes(leg, now);
  const isTaxiingIn =
    leg.outMinutes !== null && elapsedMinutes !== null && elapsedMinutes <= MAX_TAXI_IN_MINUTES;
  if (nextKey === 'inMinutes' && !isTaxiingIn) return null;
  return { leg, legNumber: index + 1, nextKey, elapsedMinutes };
}

/** Returns the last leg that has a time while it is under way, or else the leg after it. */
export function findActiveLeg(legs: Leg[], now: Instant): ActiveLeg | null {
  const startedIndex = legs.map((leg) => listLegTimes(leg).length > 0).lastIndexOf(true);
  const startedLeg = describeActiveLeg(legs, startedIndex, now);
  if (startedLeg && startedLeg.elapsedMinutes !== null) return startedLeg;
  return describeActiveLeg(legs, startedIndex + 1, now) ?? startedLeg;
}

function describeTime(leg: Leg, { key, minutes }: LegTime, now: Instant): string {
  const instant = getUtcInstant(leg.date, minutes);
  const isToday = getUtcDate(instant) === getUtcDate(now);
  const text = isToday ? `${formatUtcTime(instant)}Z` : formatUtcDateTime(instant);
  return `${LEG_TIME_LABELS[key]} (${text})`;
}

/**
 * Returns leg with key set to the UTC minute of instant. The first stamp also sets the date.
 * Throws a RuleError when the stamp would break the order or MAX_LEG_MINUTES.
 */
export function applyStamp(leg: Leg, key: LegTimeKey, instant: Instant): Leg {
  const label = LEG_TIME_LABELS[key];
  if (findNextKey(leg) !== key) {
    throw new RuleError(`${label} was not logged: this leg's times have changed.`);
  }
  const times = listLegTimes(leg);
  const [first] = times;
  const previous = times.at(-1);
  const date = first ? leg.date : getUtcDate(instant);
  const minutes = getLegMinutes({ date }, instant);

  if (previous && !isLegTimeInOrder({ key, minutes }, previous)) {
    throw new RuleError(
      `${label} was not logged: it is ${formatUtcTime(instant)}Z now, ` +
        `which is not after ${describeTime(leg, previous, instant)}.`,
    );
  }
  // Off needs at least one more minute inside the limit, for On.
  const limitMinutes = MAX_LEG_MINUTES - (key === 'offMinutes' ? 1 : 0);
  if (first && minutes - first.minutes > limitMinutes) {
    throw new RuleError(
      `${label} was not logged: ${describeTime(leg, first, instant)} is over 24 hours ago. ` +
        'Open the leg and type the time.',
    );
  }
  return { ...leg, date, [key]: minutes };
}

/** One applied stamp, with the leg as it was before and after. */
export type Stamp = { key: LegTimeKey; previousLeg: Leg; stampedLeg: Leg };

/** Returns leg without the stamp. Throws a RuleError when its date or times changed since. */
export function revertStamp(leg: Leg, { key, previousLeg, stampedLeg }: Stamp): Leg {
  const isUnchanged =
    leg.date === stampedLeg.date && LEG_TIME_KEYS.every((name) => leg[name] === stampedLeg[name]);
  if (!isUnchanged) throw new RuleError("Couldn't undo: this leg's times have changed since.");
  return { ...leg, date: previousLeg.date, [key]: null };
}
