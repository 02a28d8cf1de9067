import type { Trip, TripSheet, TripSnapshot } from '@/domain/trip';
import { getAircraft } from './aircraft';
import { listChecklistEntries } from './checklists';
import type { Reader } from './database';
import { listTripExpenses } from './expenses';
import { listLegs } from './legs';
import { findPilot, getPassengerNames } from './people';
import { getPhotosByOwner } from './photos';
import { listShareEvents } from './share-events';
import { listTripSquawks } from './squawks';
import { listTripReadings } from './trend-readings';
import { getTripCounters } from './trip-counters';
import { listTripPayments } from './trip-payments';
import { findTrip, getTrip } from './trips';

async function findStoredSnapshot(reader: Reader, tripId: string): Promise<TripSnapshot | null> {
  const row = await reader.getFirst<{ snapshotJson: string }>(
    'SELECT snapshot_json AS snapshotJson FROM trip_snapshots WHERE trip_id = :tripId',
    { tripId },
  );
  return row && (JSON.parse(row.snapshotJson) as TripSnapshot);
}

/** A squawk photo that was deleted after the close has no file left, so it leaves the snapshot. */
async function removeDeletedPhotos(reader: Reader, snapshot: TripSnapshot): Promise<TripSnapshot> {
  const photosByOwner = await getPhotosByOwner(reader, snapshot.squawks);
  const squawks = snapshot.squawks.map((squawk) => ({
    ...squawk,
    photos: squawk.photos.filter(({ id }) => photosByOwner[squawk.id]?.some((p) => p.id === id)),
  }));
  return { ...snapshot, squawks };
}

async function getSnapshot(
  reader: Reader,
  trip: Trip,
  passengerIds: string[],
): Promise<TripSnapshot> {
  const stored = await findStoredSnapshot(reader, trip.id);
  if (stored && trip.status !== 'Draft') return removeDeletedPhotos(reader, stored);

  const { id, isArchived, counters, ...aircraft } = await getAircraft(reader, trip.aircraftId);
  return {
    // A reopened trip keeps the operator that it was flown for.
    aircraft: stored ? { ...aircraft, operator: stored.aircraft.operator } : aircraft,
    picName: (await findPilot(reader, trip.picId))?.name ?? null,
    sicName: (await findPilot(reader, trip.sicId))?.name ?? null,
    passengerNamesById: await getPassengerNames(reader, passengerIds),
    checklist: await listChecklistEntries(reader, trip),
    squawks: await listTripSquawks(reader, trip),
  };
}

export async function getTripSheet(reader: Reader, tripId: string): Promise<TripSheet> {
  const trip = await getTrip(reader, tripId);
  const legs = await listLegs(reader, tripId);
  const passengerIds = legs.flatMap((leg) => leg.passengerIds);
  return {
    ...trip,
    ...(await getSnapshot(reader, trip, passengerIds)),
    ...(await getTripCounters(reader, trip)),
    legs,
    expenses: await listTripExpenses(reader, tripId),
    trendReadings: await listTripReadings(reader, tripId),
    shareEvents: await listShareEvents(reader, tripId),
    payments: await listTripPayments(reader, tripId),
  };
}

export async function findTripSheet(reader: Reader, tripId: string): Promise<TripSheet | null> {
  return (await findTrip(reader, tripId)) && getTripSheet(reader, tripId);
}
