import { formatClockTime, MINUTES_PER_DAY, parseClockTime } from './clock-time';
import {
  BLANK_LEG_TIMES,
  isLegTimeInOrder,
  LEG_TIME_KEYS,
  LEG_TIME_LABELS,
  type LegTime,
  type LegTimeKey,
  type LegTimes,
  listLegTimes,
  MAX_LEG_MINUTES,
} from './leg';

/** The form field that holds the text of each time. */
export const TIME_FIELDS = {
  outMinutes: 'outTime',
  offMinutes: 'offTime',
  onMinutes: 'onTime',
  inMinutes: 'inTime',
} as const;

/**
 * The time for which "Next day" was chosen. It applies only while that field still holds
 * nextDayClockMinutes and no earlier time precedes it on the same day, so a corrected time never
 * keeps the day, and clearing the times before it does not move it.
 */
type NextDayChoice = { nextDayKey: LegTimeKey | null; nextDayClockMinutes: number | null };

export const NO_NEXT_DAY: NextDayChoice = { nextDayKey: null, nextDayClockMinutes: null };

export type TypedLegTimes = Record<(typeof TIME_FIELDS)[LegTimeKey], string> & NextDayChoice;

type LegTimeError = {
  key: LegTimeKey;
  message: string;
  /** Set when the time may be on the next day. */
  nextDayOffer?: NextDayChoice;
};

export type ResolvedLegTimes = {
  /** Valid times only: null from the first error on. */
  times: LegTimes;
  /** The first time that is on the next day, even if it has an error. */
  nextDayKey: LegTimeKey | null;
  errors: LegTimeError[];
};

function describeTime({ key, minutes }: LegTime): string {
  return `${LEG_TIME_LABELS[key]} (${formatClockTime(minutes)})`;
}

function listFormatErrors(typed: TypedLegTimes): LegTimeError[] {
  return LEG_TIME_KEYS.filter((key) => {
    const text = typed[TIME_FIELDS[key]];
    return text.trim() !== '' && parseClockTime(text) === null;
  }).map((key) => ({
    key,
    message: `${LEG_TIME_LABELS[key]} must be a time from 0000 to 2359, such as 1405.`,
  }));
}

function findSequenceError(time: LegTime, earlierTimes: LegTime[]): LegTimeError | null {
  const [first] = earlierTimes;
  const previous = earlierTimes.at(-1);
  if (!first || !previous) return null;
  const { key, minutes } = time;
  const label = LEG_TIME_LABELS[key];
  if (!isLegTimeInOrder(time, previous)) {
    const relation = key === 'onMinutes' ? 'must be after' : "can't be before";
    const message = `${label} ${relation} ${describeTime(previous)}.`;
    // A second midnight would always exceed MAX_LEG_MINUTES.
    if (minutes >= MINUTES_PER_DAY) return { key, message };
    return { key, message, nextDayOffer: { nextDayKey: key, nextDayClockMinutes: minutes } };
  }
  if (minutes - first.minutes > MAX_LEG_MINUTES) {
    return { key, message: `${label} is more than 24 hours after ${describeTime(first)}.` };
  }
  return null;
}

/** Converts the four typed clock times to minutes after 00:00 UTC on the leg's date. */
export function resolveLegTimes(typed: TypedLegTimes): ResolvedLegTimes {
  const times = { ...BLANK_LEG_TIMES };
  const errors = listFormatErrors(typed);
  let nextDayKey: LegTimeKey | null = null;

  for (const key of LEG_TIME_KEYS) {
    if (errors[0]?.key === key) break;
    const clockMinutes = parseClockTime(typed[TIME_FIELDS[key]]);
    if (clockMinutes === null) continue;

    const earlierTimes = listLegTimes(times);
    const previous = earlierTimes.at(-1);
    const isChosen = typed.nextDayKey === key && typed.nextDayClockMinutes === clockMinutes;
    const followsPrevious = previous && isLegTimeInOrder({ key, minutes: clockMinutes }, previous);
    if (isChosen && !followsPrevious) nextDayKey = key;
    const minutes = clockMinutes + (nextDayKey === null ? 0 : MINUTES_PER_DAY);
    const error = findSequenceError({ key, minutes }, earlierTimes);
    if (error) return { times, nextDayKey, errors: [error, ...errors] };
    times[key] = minutes;
  }
  return { times, nextDayKey, errors };
}

function formatTypedTime(minutes: number | null): string {
  return minutes === null ? '' : formatClockTime(minutes);
}

/** The inverse of resolveLegTimes. */
export function getTypedLegTimes(times: LegTimes): TypedLegTimes {
  const nextDayTime = listLegTimes(times).find(({ minutes }) => minutes >= MINUTES_PER_DAY);
  return {
    outTime: formatTypedTime(times.outMinutes),
    offTime: formatTypedTime(times.offMinutes),
    onTime: formatTypedTime(times.onMinutes),
    inTime: formatTypedTime(times.inMinutes),
    nextDayKey: nextDayTime?.key ?? null,
    nextDayClockMinutes: nextDayTime ? nextDayTime.minutes - MINUTES_PER_DAY : null,
  };
}
