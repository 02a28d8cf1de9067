import type { Confirmation } from '@/components/overlay/ConfirmSheet';
import type { Metric } from '@/components/ui/MetricRow';
import { formatClockTime, MINUTES_PER_DAY } from '@/domain/clock-time';
import { formatHours, formatOptionalHours } from '@/domain/duration';
import {
  calculateBlockHourTenths,
  calculateFlightHourTenths,
  calculateLegTotals,
  type Leg,
  LEG_TIME_KEYS,
  LEG_TIME_LABELS,
  type LegTimes,
  listLegTimes,
} from '@/domain/leg';
import { joinDetails } from '@/domain/text';

export const BLANK_TIME = '––:––';

function formatDayMark(minutes: number): string {
  return minutes >= MINUTES_PER_DAY ? '\u00a0+1' : '';
}

/** Gives "22:20 – 03:05Z +1" from Off to On, or else the latest time, such as "Out 22:08Z". */
export function formatLegTimeSpan(times: LegTimes): string {
  const { offMinutes, onMinutes } = times;
  if (offMinutes !== null && onMinutes !== null) {
    const span = `${formatClockTime(offMinutes)}\u00a0– ${formatClockTime(onMinutes)}Z`;
    return span + formatDayMark(onMinutes);
  }
  const lastTime = listLegTimes(times).at(-1);
  if (!lastTime) return 'No times yet';
  const { key, minutes } = lastTime;
  return `${LEG_TIME_LABELS[key]} ${formatClockTime(minutes)}Z${formatDayMark(minutes)}`;
}

export function listTimeMetrics(times: LegTimes): Metric[] {
  return LEG_TIME_KEYS.map((key) => {
    const minutes = times[key];
    return {
      label: LEG_TIME_LABELS[key] + formatDayMark(minutes ?? 0),
      value: minutes === null ? BLANK_TIME : formatClockTime(minutes),
    };
  });
}

export function listDurationMetrics(times: LegTimes): Metric[] {
  return [
    { label: 'Flight time', value: formatOptionalHours(calculateFlightHourTenths(times)) },
    { label: 'Block time', value: formatOptionalHours(calculateBlockHourTenths(times)) },
  ];
}

/** Gives "Legs · 6.1 h flight". */
export function formatLegsTitle(legs: Leg[]): string {
  const { flightHourTenths } = calculateLegTotals(legs);
  return joinDetails('Legs', flightHourTenths > 0 && `${formatHours(flightHourTenths)} h flight`);
}

/** Gives "Overlaps leg 2" or "Overlaps legs 1, 3". */
export function describeOverlap(legNumbers: number[]): string {
  return `Overlaps ${legNumbers.length === 1 ? 'leg' : 'legs'} ${legNumbers.join(', ')}`;
}

export function createDeleteLegConfirmation(legNumber: number): Confirmation {
  return {
    title: `Delete leg ${legNumber}?`,
    message: 'Its times, fuel, pax and remarks go with it. Trend readings stay on the trip.',
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}
