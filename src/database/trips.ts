import { RuleError } from '@/domain/rule-error';
import { normalizeSearchText } from '@/domain/text';
import type { Trip, TripHeader } from '@/domain/trip';
import { getAircraft } from './aircraft';
import type { Reader, Transaction } from './database';
import { incrementTripsCreated } from './entitlement';
import { reserveNextTripNumber } from './trip-numbers';

export function findTrip(reader: Reader, id: string): Promise<Trip | null> {
  return reader.getFirst(
    `SELECT id, trip_number AS tripNumber, aircraft_id AS aircraftId, pic_id AS picId,
       sic_id AS sicId, client, status, created_at AS createdAt, closed_at AS closedAt,
       revision, sent_revision AS sentRevision
     FROM trips WHERE id = :id`,
    { id },
  );
}

export async function getTrip(reader: Reader, id: string): Promise<Trip> {
  const trip = await findTrip(reader, id);
  if (!trip) throw new RuleError('This trip was deleted.');
  return trip;
}

/** Returns the trip, and refuses a change to one that is closed. */
export async function getDraftTrip(reader: Reader, id: string): Promise<Trip> {
  const trip = await getTrip(reader, id);
  if (trip.status !== 'Draft') {
    throw new RuleError(`Trip ${trip.tripNumber} is closed. Reopen it to change it.`);
  }
  return trip;
}

/** Refuses an aircraft that lacks the engine of one of the trip's trend readings. */
export async function assertAircraftFitsTrip(
  reader: Reader,
  tripId: string,
  aircraftId: string,
): Promise<void> {
  const aircraft = await getAircraft(reader, aircraftId);
  const orphanReading = await reader.getFirst<{ position: number }>(
    `SELECT engine_position AS position FROM trend_readings
     WHERE trip_id = :tripId AND engine_position > :engineCount LIMIT 1`,
    { tripId, engineCount: aircraft.engineCount },
  );
  if (orphanReading) {
    throw new RuleError(
      `This trip has a trend reading for engine ${orphanReading.position}, ` +
        `which ${aircraft.registration} doesn't have.`,
    );
  }
}

async function moveTripToAircraft(
  transaction: Transaction,
  tripId: string,
  aircraftId: string,
): Promise<void> {
  await assertAircraftFitsTrip(transaction, tripId, aircraftId);
  const statements = [
    'DELETE FROM trip_counters WHERE trip_id = :tripId',
    'DELETE FROM trip_snapshots WHERE trip_id = :tripId',
    'DELETE FROM checklist_results WHERE trip_id = :tripId',
    "DELETE FROM form_drafts WHERE record_id = :tripId AND kind IN ('beginValues', 'endValues')",
    'UPDATE trend_readings SET aircraft_id = :aircraftId WHERE trip_id = :tripId',
    'UPDATE squawks SET aircraft_id = :aircraftId WHERE trip_id = :tripId',
    `UPDATE squawks SET closing_trip_id = NULL
     WHERE closing_trip_id = :tripId AND aircraft_id <> :aircraftId`,
  ];
  for (const statement of statements) await transaction.run(statement, { tripId, aircraftId });
}

/** Inserts the trip and counts it toward the trial, or updates the header of a Draft. */
export async function saveTripHeader(transaction: Transaction, header: TripHeader): Promise<void> {
  const parameters = {
    ...header,
    searchText: normalizeSearchText(header.tripNumber, header.client),
    now: transaction.now,
  };
  if (!(await findTrip(transaction, header.id))) {
    await reserveNextTripNumber(transaction);
    await incrementTripsCreated(transaction);
    await transaction.run(
      `INSERT INTO trips (id, trip_number, aircraft_id, pic_id, sic_id, client, search_text,
         created_at)
       VALUES (:id, :tripNumber, :aircraftId, :picId, :sicId, :client, :searchText, :now)`,
      parameters,
    );
    return;
  }
  const trip = await getDraftTrip(transaction, header.id);
  if (trip.aircraftId !== header.aircraftId) {
    await moveTripToAircraft(transaction, header.id, header.aircraftId);
  }
  await transaction.run(
    `UPDATE trips SET trip_number = :tripNumber, aircraft_id = :aircraftId, pic_id = :picId,
       sic_id = :sicId, client = :client, search_text = :searchText
     WHERE id = :id`,
    parameters,
  );
}

/** Leaves the trip's expenses Unassigned, its open squawks on the aircraft, and the counters. */
export async function deleteTrip(transaction: Transaction, tripId: string): Promise<void> {
  const statements = [
    `DELETE FROM squawks
     WHERE trip_id = :tripId AND status = 'Closed' AND coalesce(closing_trip_id, :tripId) = :tripId`,
    `UPDATE form_drafts SET parent_id = NULL, values_json = json_replace(values_json, '$.tripId', NULL)
     WHERE parent_id = :tripId AND kind = 'expense'`,
    `UPDATE form_drafts SET parent_id = (SELECT aircraft_id FROM trips WHERE id = :tripId)
     WHERE parent_id = :tripId AND kind = 'squawk'`,
    'DELETE FROM form_drafts WHERE parent_id = :tripId OR record_id = :tripId',
    'DELETE FROM trips WHERE id = :tripId',
  ];
  for (const statement of statements) await transaction.run(statement, { tripId });
}
