import { getAircraft, saveTypedCounters } from '@/database/aircraft';
import type { Transaction } from '@/database/database';
import { getTripSheet } from '@/database/trip-sheet';
import { type Counter, getAirframeCounter, listComponents } from '@/domain/counters';
import type { TripHeader } from '@/domain/trip';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertTripFixture,
} from '../dev/fixtures';
import { openTestContext } from './test-services';

/** The same values for the airframe and both engines of the aircraft fixture. */
export function createUniformCounters(hourTenths: number, cycles = 900): Counter[] {
  return listComponents(2, false).map((component) => ({ component, hourTenths, cycles }));
}

/** A Draft with one complete leg. */
export async function insertFlownTrip(
  transaction: Transaction,
  header: Partial<TripHeader> & Pick<TripHeader, 'aircraftId'>,
  flightMinutes = 90,
) {
  const tripId = await insertTripFixture(transaction, header);
  const onMinutes = 840 + flightMinutes;
  await insertLegFixture(transaction, { tripId, onMinutes, inMinutes: onMinutes + 8 });
  return tripId;
}

/** A database with the aircraft fixture (1200.0 hours, 900 cycles), and shorthands for its trips. */
export async function openTripStore() {
  const { database, services } = await openTestContext();
  const { read, write } = database;
  const aircraftId = await write((transaction) => insertAircraftFixture(transaction));
  return {
    read,
    write,
    services,
    aircraftId,
    insertDraft: (flightMinutes?: number, header: Partial<TripHeader> = {}) =>
      write((transaction) =>
        insertFlownTrip(transaction, { aircraftId, ...header }, flightMinutes),
      ),
    closeTrip: (tripId: string) => write((transaction) => closeTripFixture(transaction, tripId)),
    editAircraftHours: (hourTenths: number, cycles?: number) =>
      write((transaction) =>
        saveTypedCounters(transaction, aircraftId, createUniformCounters(hourTenths, cycles)),
      ),
    getSheet: (tripId: string) => read((reader) => getTripSheet(reader, tripId)),
    getAirframe: async () =>
      getAirframeCounter((await read((reader) => getAircraft(reader, aircraftId))).counters),
  };
}

export type TripStore = Awaited<ReturnType<typeof openTripStore>>;
