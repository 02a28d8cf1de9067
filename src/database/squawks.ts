import type { Reader, Transaction } from './database';
import { getPhotosByOwner } from './photos';
import type { Squawk } from '@/domain/squawk';
import type { Trip } from '@/domain/trip';

export type SquawkInput = Omit<Squawk, 'createdAt' | 'photos'>;

async function selectSquawks(
  reader: Reader,
  condition: string,
  parameters: object,
): Promise<Squawk[]> {
  const rows = await reader.getAll<Omit<Squawk, 'photos'>>(
    `SELECT id, aircraft_id AS aircraftId, trip_id AS tripId, system, description, severity,
       status, created_at AS createdAt
     FROM squawks WHERE ${condition} ORDER BY created_at, rowid`,
    parameters,
  );
  const photosByOwner = await getPhotosByOwner(reader, rows);
  return rows.map((row) => ({ ...row, photos: photosByOwner[row.id] ?? [] }));
}

/** Lists the aircraft's open squawks, and those that were raised or closed on the trip. */
export function listTripSquawks(reader: Reader, trip: Trip): Promise<Squawk[]> {
  return selectSquawks(
    reader,
    "(status = 'Open' AND aircraft_id = :aircraftId) OR trip_id = :id OR closing_trip_id = :id",
    trip,
  );
}

/**
 * squawk.tripId is the trip from which the squawk is edited. A new squawk is raised on that trip,
 * and a squawk that becomes Closed is closed on it.
 */
export function saveSquawk(transaction: Transaction, squawk: SquawkInput): Promise<void> {
  return transaction.run(
    `INSERT INTO squawks (id, aircraft_id, trip_id, system, description, severity, status,
       created_at)
     VALUES (:id, :aircraftId, :tripId, :system, :description, :severity, :status, :now)
     ON CONFLICT DO UPDATE SET system = :system, description = :description,
       severity = :severity, status = :status,
       closing_trip_id = CASE WHEN :status = 'Open' THEN NULL
         WHEN status = 'Open' THEN :tripId ELSE closing_trip_id END`,
    { ...squawk, now: transaction.now },
  );
}
