import isEqual from 'lodash/isEqual';
import { type Aircraft, type AircraftDetails, normalizeRegistration } from '@/domain/aircraft';
import type { Counter } from '@/domain/counters';
import { RuleError } from '@/domain/rule-error';
import { normalizeSearchText } from '@/domain/text';
import { getAircraftCounters, setAircraftCounters } from './aircraft-counters';
import type { Reader, SqlRow, Transaction } from './database';

type AircraftRow = SqlRow<Omit<Aircraft, 'counters' | 'engineSerials'>> & {
  engineSerialsJson: string;
};

export async function findAircraft(reader: Reader, id: string): Promise<Aircraft | null> {
  const row = await reader.getFirst<AircraftRow>(
    `SELECT id, registration, type, serial, operator, engine_count AS engineCount,
       engine_kind AS engineKind, torque_unit AS torqueUnit,
       engine_serials_json AS engineSerialsJson, is_archived AS isArchived
     FROM aircraft WHERE id = :id`,
    { id },
  );
  if (!row) return null;
  const { engineSerialsJson, ...columns } = row;
  return {
    ...columns,
    isArchived: row.isArchived === 1,
    engineSerials: JSON.parse(engineSerialsJson) as Aircraft['engineSerials'],
    counters: await getAircraftCounters(reader, id),
  };
}

export async function getAircraft(reader: Reader, id: string): Promise<Aircraft> {
  const aircraft = await findAircraft(reader, id);
  if (!aircraft) throw new RuleError('This aircraft was deleted.');
  return aircraft;
}

/** Returns an aircraft other than id with the same registration, an active one if there is any. */
export async function findDuplicateAircraft(
  reader: Reader,
  id: string,
  registration: string,
): Promise<Aircraft | null> {
  const row = await reader.getFirst<{ id: string }>(
    `SELECT id FROM aircraft
     WHERE id <> :id AND replace(replace(registration, '-', ''), ' ', '') = :registration
     ORDER BY is_archived LIMIT 1`,
    { id, registration: normalizeRegistration(registration) },
  );
  return row && findAircraft(reader, row.id);
}

export async function hasTrips(reader: Reader, aircraftId: string): Promise<boolean> {
  const row = await reader.getFirst('SELECT 1 FROM trips WHERE aircraft_id = :aircraftId LIMIT 1', {
    aircraftId,
  });
  return row !== null;
}

/** Inserts or updates everything but the counters. */
export async function saveAircraftDetails(
  transaction: Transaction,
  id: string,
  details: AircraftDetails,
): Promise<void> {
  const stored = await findAircraft(transaction, id);
  if (stored && stored.engineCount !== details.engineCount && (await hasTrips(transaction, id))) {
    throw new RuleError('The engine count is fixed once the aircraft has a trip.');
  }
  await transaction.run(
    `INSERT INTO aircraft (id, registration, type, serial, operator, engine_count, engine_kind,
       torque_unit, engine_serials_json, search_text, created_at)
     VALUES (:id, :registration, :type, :serial, :operator, :engineCount, :engineKind,
       :torqueUnit, :engineSerialsJson, :searchText, :now)
     ON CONFLICT DO UPDATE SET registration = :registration, type = :type, serial = :serial,
       operator = :operator, engine_count = :engineCount, engine_kind = :engineKind,
       torque_unit = :torqueUnit, engine_serials_json = :engineSerialsJson,
       search_text = :searchText`,
    {
      ...details,
      id,
      engineSerialsJson: JSON.stringify(details.engineSerials),
      searchText: normalizeSearchText(
        details.registration,
        details.type,
        details.operator,
        normalizeRegistration(details.registration),
      ),
      now: transaction.now,
    },
  );
}

/** Stores typed counters: the starting values of a new aircraft, or else a manual edit. */
export async function saveTypedCounters(
  transaction: Transaction,
  aircraftId: string,
  counters: Counter[],
): Promise<void> {
  const storedCounters = await getAircraftCounters(transaction, aircraftId);
  if (isEqual(storedCounters, counters)) return;
  const kind = storedCounters.length === 0 ? 'Created' : 'ManualEdit';
  await setAircraftCounters(transaction, aircraftId, counters, { kind, tripNumber: null });
}
