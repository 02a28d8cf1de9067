import type { CalendarDate } from './dates';
import type { Leg } from './leg';
import type { Money } from './money';
import type { Trip } from './trip';

type LegAirports = Pick<Leg, 'fromAirport' | 'toAirport'>;

/** A trip as lists show it. */
export type TripListing = Pick<Trip, 'id' | 'tripNumber' | 'status'> & {
  /** The creation order, which is the cursor of trip lists. */
  sequence: number;
  registration: string;
  route: string;
  dateRange: [CalendarDate, CalendarDate] | null;
  flightHourTenths: number;
  /** The expense totals, or what remains to be paid in a list of owed trips. */
  amounts: Money[];
  isChangedSinceSent: boolean;
  hasUnfinishedEntries: boolean;
};

/** Gives "KHPN → TNCM → KHPN", and "KTEB → 2 stops → KTEB" from two stops on. */
export function formatTripRoute(legs: LegAirports[]): string {
  if (legs.length === 0) return 'No legs yet';
  const airports: string[] = [];
  for (const { fromAirport, toAirport } of legs) {
    if (fromAirport && fromAirport !== airports.at(-1)) airports.push(fromAirport);
    if (toAirport) airports.push(toAirport);
  }
  if (airports.length === 0) return 'No airports yet';
  if (airports.length <= 3) return airports.join(' → ');
  return `${airports[0]} → ${airports.length - 2} stops → ${airports.at(-1)}`;
}
