import { RuleError } from '@/domain/rule-error';
import type { Squawk, SquawkStatus } from '@/domain/squawk';
import type { Trip } from '@/domain/trip';
import { findAircraft } from './aircraft';
import type { Reader, Transaction } from './database';
import { createPage, type Page, PAGE_SIZE } from './page';
import { getPhotosByOwner } from './photos';
import { findTrip } from './trips';

export type SquawkInput = Omit<Squawk, 'createdAt' | 'photos'>;

async function selectSquawks(
  reader: Reader,
  condition: string,
  parameters: object,
  order = 'created_at, rowid',
): Promise<Squawk[]> {
  const rows = await reader.getAll<Omit<Squawk, 'photos'>>(
    `SELECT id, aircraft_id AS aircraftId, trip_id AS tripId, system, description, severity,
       status, created_at AS createdAt
     FROM squawks WHERE ${condition} ORDER BY ${order}`,
    parameters,
  );
  const photosByOwner = await getPhotosByOwner(reader, rows);
  return rows.map((row) => ({ ...row, photos: photosByOwner[row.id] ?? [] }));
}

export async function findSquawk(reader: Reader, id: string): Promise<Squawk | null> {
  return (await selectSquawks(reader, 'id = :id', { id }))[0] ?? null;
}

export function listOpenSquawks(reader: Reader, aircraftId: string): Promise<Squawk[]> {
  return selectSquawks(reader, "status = 'Open' AND aircraft_id = :aircraftId", { aircraftId });
}

export async function countClosedSquawks(reader: Reader, aircraftId: string): Promise<number> {
  const { squawkCount } = await reader.getOne<{ squawkCount: number }>(
    `SELECT count(*) AS squawkCount FROM squawks
     WHERE status = 'Closed' AND aircraft_id = :aircraftId`,
    { aircraftId },
  );
  return squawkCount;
}

/** Lists the newest first. cursor is the last squawk of the previous page. */
export async function listClosedSquawks(
  reader: Reader,
  aircraftId: string,
  cursor: Squawk | null,
): Promise<Page<Squawk, Squawk>> {
  const squawks = await selectSquawks(
    reader,
    "status = 'Closed' AND aircraft_id = :aircraftId AND (created_at, id) < (:createdAt, :id)",
    { aircraftId, createdAt: cursor?.createdAt ?? Number.MAX_SAFE_INTEGER, id: cursor?.id ?? '' },
    `created_at DESC, id DESC LIMIT ${PAGE_SIZE}`,
  );
  return createPage(squawks, (squawk) => squawk);
}

/** Lists the systems of the latest squawks, newest first, with repeats. */
export async function listRecentSystems(reader: Reader): Promise<string[]> {
  const rows = await reader.getAll<{ system: string }>(
    `SELECT system FROM squawks ORDER BY rowid DESC LIMIT ${PAGE_SIZE}`,
  );
  return rows.map((row) => row.system);
}

/** Resolves parentId, which is the id of a trip or of an aircraft. */
export async function getSquawkParent(
  reader: Reader,
  parentId: string,
): Promise<Pick<Squawk, 'aircraftId' | 'tripId'>> {
  const trip = await findTrip(reader, parentId);
  if (trip) return { aircraftId: trip.aircraftId, tripId: trip.id };
  if (await findAircraft(reader, parentId)) return { aircraftId: parentId, tripId: null };
  throw new RuleError("This squawk's trip or aircraft was deleted.");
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

/** tripId is the trip on which the status changes. */
export async function setSquawkStatus(
  transaction: Transaction,
  change: { id: string; tripId: string; status: SquawkStatus },
): Promise<void> {
  const squawk = await findSquawk(transaction, change.id);
  if (!squawk) throw new RuleError('This squawk was deleted.');
  await saveSquawk(transaction, { ...squawk, ...change });
}

/** Also deletes the photo rows, which exist before a new squawk is written. */
export async function deleteSquawk(transaction: Transaction, id: string): Promise<void> {
  await transaction.run('DELETE FROM squawks WHERE id = :id', { id });
  await transaction.run('DELETE FROM photos WHERE owner_id = :id', { id });
}
