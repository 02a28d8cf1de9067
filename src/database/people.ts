import type { Passenger, Pilot } from '@/domain/people';
import { normalizeSearchText } from '@/domain/text';
import type { Reader, SqlRow, Transaction } from './database';

export async function findPilot(reader: Reader, id: string | null): Promise<Pilot | null> {
  const row = await reader.getFirst<SqlRow<Pilot>>(
    `SELECT id, name, certificate_number AS certificateNumber, role, is_archived AS isArchived
     FROM pilots WHERE id = :id`,
    { id },
  );
  return row && { ...row, isArchived: row.isArchived === 1 };
}

export function savePilot(
  transaction: Transaction,
  pilot: Omit<Pilot, 'isArchived'>,
): Promise<void> {
  return transaction.run(
    `INSERT INTO pilots (id, name, certificate_number, role, search_text)
     VALUES (:id, :name, :certificateNumber, :role, :searchText)
     ON CONFLICT DO UPDATE SET name = :name, certificate_number = :certificateNumber,
       role = :role, search_text = :searchText`,
    { ...pilot, searchText: normalizeSearchText(pilot.name) },
  );
}

export async function findPassenger(reader: Reader, id: string): Promise<Passenger | null> {
  const row = await reader.getFirst<SqlRow<Passenger>>(
    'SELECT id, name, company, notes, is_archived AS isArchived FROM passengers WHERE id = :id',
    { id },
  );
  return row && { ...row, isArchived: row.isArchived === 1 };
}

/** Ids without a passenger are absent from the result. */
export async function getPassengerNames(
  reader: Reader,
  ids: string[],
): Promise<Record<string, string>> {
  const rows = await reader.getAll<{ id: string; name: string }>(
    'SELECT id, name FROM passengers WHERE id IN (SELECT value FROM json_each(:idsJson))',
    { idsJson: JSON.stringify(ids) },
  );
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}

export function savePassenger(
  transaction: Transaction,
  passenger: Omit<Passenger, 'isArchived'>,
): Promise<void> {
  return transaction.run(
    `INSERT INTO passengers (id, name, company, notes, search_text)
     VALUES (:id, :name, :company, :notes, :searchText)
     ON CONFLICT DO UPDATE SET name = :name, company = :company, notes = :notes,
       search_text = :searchText`,
    { ...passenger, searchText: normalizeSearchText(passenger.name, passenger.company) },
  );
}
