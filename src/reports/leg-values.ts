import type { Leg } from '@/domain/leg';
import type { TripSheet } from '@/domain/trip';

export function listPassengerNames(sheet: TripSheet, leg: Leg): string[] {
  return leg.passengerIds.flatMap((id) => sheet.passengerNamesById[id] ?? []);
}

/** True when a leg differs from the default of one landing and one engine cycle. */
export function hasCustomCycles(legs: Leg[]): boolean {
  return legs.some((leg) => leg.landings !== 1 || leg.engineCycles !== 1);
}
