import type { AircraftDetails } from './aircraft';
import type { ChecklistEntry } from './checklist';
import {
  addCounters,
  areCountersEqual,
  calculateEndingCounters,
  type Counter,
  hasLowerCounter,
} from './counters';
import type { CalendarDate, Instant } from './dates';
import type { Expense } from './expense';
import { calculateLegTotals, getLegEndDate, type Leg } from './leg';
import type { Money } from './money';
import type { ShareEvent } from './share-event';
import type { Squawk } from './squawk';
import type { TrendReading } from './trend';

export type TripStatus = 'Draft' | 'Closed' | 'Sent';

export type TripHeader = {
  id: string;
  tripNumber: string;
  aircraftId: string;
  picId: string | null;
  sicId: string | null;
  client: string | null;
};

export type Trip = TripHeader & {
  status: TripStatus;
  createdAt: Instant;
  closedAt: Instant | null;
  /** Increases at each close and with each change to the trip's expenses or receipts. */
  revision: number;
  /** The revision of the last report that was sent. */
  sentRevision: number | null;
};

/** What a trip shows of other records: live for a Draft, and stored at close for the rest. */
export type TripSnapshot = {
  aircraft: AircraftDetails;
  picName: string | null;
  sicName: string | null;
  passengerNamesById: Record<string, string>;
  checklist: ChecklistEntry[];
  squawks: Squawk[];
};

export type TripCounters = {
  /** The aircraft's counters now. */
  aircraftCounters: Counter[];
  beginCounters: Counter[];
  /** The aircraft's counters when the begin values were overridden. Null when they were not. */
  overrideBaseline: Counter[] | null;
  /** Null for a Draft. */
  endCounters: Counter[] | null;
  /** Ending values minus computed values, as of the last close. */
  corrections: Counter[];
};

export type TripPayment = Money & { id: string; date: CalendarDate };

/** Everything that a trip's screens and reports show. */
export type TripSheet = Trip &
  TripSnapshot &
  TripCounters & {
    legs: Leg[];
    expenses: Expense[];
    trendReadings: TrendReading[];
    shareEvents: ShareEvent[];
    payments: TripPayment[];
  };

export function isChangedSinceSent(
  trip: Pick<Trip, 'status' | 'revision' | 'sentRevision'>,
): boolean {
  return trip.status === 'Sent' && trip.revision !== trip.sentRevision;
}

/** Returns the first and last UTC dates of legs, or null when there are none. */
export function getTripDateRange(legs: Leg[]): [CalendarDate, CalendarDate] | null {
  const dates = legs.flatMap((leg) => [leg.date, getLegEndDate(leg)]).sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  return firstDate && lastDate ? [firstDate, lastDate] : null;
}

/** Begin values plus the legs, without the pilot's corrections. */
export function calculateFlownCounters(sheet: TripSheet): Counter[] {
  return calculateEndingCounters(sheet.beginCounters, calculateLegTotals(sheet.legs));
}

/** The ending values that the close screen offers. */
export function calculateProposedEndCounters(sheet: TripSheet): Counter[] {
  return addCounters(calculateFlownCounters(sheet), sheet.corrections);
}

/** True when closing would replace aircraft totals that the overridden begin values omit. */
export function doesCloseDiscardHours(counters: TripCounters): boolean {
  const { aircraftCounters, beginCounters, overrideBaseline } = counters;
  if (!overrideBaseline || areCountersEqual(beginCounters, aircraftCounters)) return false;
  return (
    !areCountersEqual(overrideBaseline, aircraftCounters) ||
    hasLowerCounter(beginCounters, aircraftCounters)
  );
}

/** True when the aircraft's totals changed after this trip closed. */
export function doesReopenDiscardHours({ aircraftCounters, endCounters }: TripCounters): boolean {
  return endCounters !== null && !areCountersEqual(endCounters, aircraftCounters);
}
