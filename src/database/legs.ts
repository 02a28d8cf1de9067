import uniq from 'lodash/uniq';
import type { FuelUnit } from '@/domain/fuel';
import { calculateFlightHourTenths, type Leg } from '@/domain/leg';
import { RuleError } from '@/domain/rule-error';
import type { Reader, Transaction } from './database';
import { deleteDraft } from './form-drafts';
import { alignLegReadings } from './trend-readings';
import { getDraftTrip } from './trips';

type LegKey = Pick<Leg, 'id' | 'tripId'>;

/** Bounds the legs that are read for airport suggestions. */
const RECENT_LEG_COUNT = 30;

type LegRow = Omit<Leg, 'fuelUplift' | 'fuelRemaining' | 'passengerIds' | 'oilAddedTenths'> & {
  upliftTenths: number;
  upliftUnit: FuelUnit | null;
  remainingTenths: number;
  remainingUnit: FuelUnit | null;
  passengerIdsJson: string;
  oilAddedJson: string;
};

function convertLegRow(row: LegRow): Leg {
  const { upliftTenths, upliftUnit, remainingTenths, remainingUnit, ...columns } = row;
  const { passengerIdsJson, oilAddedJson, ...leg } = columns;
  return {
    ...leg,
    fuelUplift: upliftUnit && { quantityTenths: upliftTenths, unit: upliftUnit },
    fuelRemaining: remainingUnit && { quantityTenths: remainingTenths, unit: remainingUnit },
    passengerIds: JSON.parse(passengerIdsJson) as string[],
    oilAddedTenths: JSON.parse(oilAddedJson) as Leg['oilAddedTenths'],
  };
}

export async function listLegs(reader: Reader, tripId: string): Promise<Leg[]> {
  const rows = await reader.getAll<LegRow>(
    `SELECT id, trip_id AS tripId, from_airport AS fromAirport, to_airport AS toAirport, date,
       out_minutes AS outMinutes, off_minutes AS offMinutes, on_minutes AS onMinutes,
       in_minutes AS inMinutes, fuel_uplift_tenths AS upliftTenths, fuel_uplift_unit AS upliftUnit,
       fuel_remaining_tenths AS remainingTenths, fuel_remaining_unit AS remainingUnit, remarks,
       landings, engine_cycles AS engineCycles, operation_kind AS operationKind,
       oil_added_json AS oilAddedJson,
       (SELECT json_group_array(passenger_id ORDER BY position) FROM leg_passengers
        WHERE leg_id = legs.id) AS passengerIdsJson
     FROM legs WHERE trip_id = :tripId ORDER BY position`,
    { tripId },
  );
  return rows.map(convertLegRow);
}

/** Updates the leg, or appends it to its trip. */
export async function saveLeg(transaction: Transaction, leg: Leg): Promise<void> {
  await getDraftTrip(transaction, leg.tripId);
  await transaction.run(
    `INSERT INTO legs (id, trip_id, position, from_airport, to_airport, date, out_minutes,
       off_minutes, on_minutes, in_minutes, flight_hour_tenths, fuel_uplift_tenths,
       fuel_uplift_unit, fuel_remaining_tenths, fuel_remaining_unit, remarks, landings,
       engine_cycles, operation_kind, oil_added_json)
     VALUES (:id, :tripId, (SELECT coalesce(max(position), 0) + 1 FROM legs WHERE trip_id = :tripId),
       :fromAirport, :toAirport, :date, :outMinutes, :offMinutes, :onMinutes, :inMinutes,
       :flightHourTenths, :upliftTenths, :upliftUnit, :remainingTenths, :remainingUnit, :remarks,
       :landings, :engineCycles, :operationKind, :oilAddedJson)
     ON CONFLICT DO UPDATE SET from_airport = :fromAirport, to_airport = :toAirport, date = :date,
       out_minutes = :outMinutes, off_minutes = :offMinutes, on_minutes = :onMinutes,
       in_minutes = :inMinutes, flight_hour_tenths = :flightHourTenths,
       fuel_uplift_tenths = :upliftTenths, fuel_uplift_unit = :upliftUnit,
       fuel_remaining_tenths = :remainingTenths, fuel_remaining_unit = :remainingUnit,
       remarks = :remarks, landings = :landings, engine_cycles = :engineCycles,
       operation_kind = :operationKind, oil_added_json = :oilAddedJson`,
    {
      ...leg,
      flightHourTenths: calculateFlightHourTenths(leg),
      upliftTenths: leg.fuelUplift?.quantityTenths ?? null,
      upliftUnit: leg.fuelUplift?.unit ?? null,
      remainingTenths: leg.fuelRemaining?.quantityTenths ?? null,
      remainingUnit: leg.fuelRemaining?.unit ?? null,
      oilAddedJson: JSON.stringify(leg.oilAddedTenths),
    },
  );
  await transaction.run('DELETE FROM leg_passengers WHERE leg_id = :id', leg);
  await transaction.run(
    `INSERT INTO leg_passengers (leg_id, passenger_id, position)
     SELECT :id, value, key FROM json_each(:passengerIdsJson)`,
    { id: leg.id, passengerIdsJson: JSON.stringify(leg.passengerIds) },
  );
  await alignLegReadings(transaction, leg);
}

export async function getLeg(reader: Reader, { id, tripId }: LegKey): Promise<Leg> {
  const leg = (await listLegs(reader, tripId)).find((candidate) => candidate.id === id);
  if (!leg) throw new RuleError('This leg was deleted.');
  return leg;
}

/** Deletes the leg and its draft. Its trend readings stay on the trip. */
export async function deleteLeg(transaction: Transaction, { id, tripId }: LegKey): Promise<void> {
  await getDraftTrip(transaction, tripId);
  await deleteDraft(transaction, { kind: 'leg', recordId: id });
  await transaction.run('DELETE FROM legs WHERE id = :id', { id });
}

/** Swaps the leg with its neighbour. An offset past either end changes nothing. */
export async function moveLeg(
  transaction: Transaction,
  { id, tripId }: LegKey,
  offset: -1 | 1,
): Promise<void> {
  await getDraftTrip(transaction, tripId);
  const rows = await transaction.getAll<{ id: string; position: number }>(
    'SELECT id, position FROM legs WHERE trip_id = :tripId ORDER BY position',
    { tripId },
  );
  const index = rows.findIndex((row) => row.id === id);
  const row = rows[index];
  const neighbour = rows[index + offset];
  if (!row || !neighbour) return;
  const statement = 'UPDATE legs SET position = :position WHERE id = :id';
  await transaction.run(statement, { id, position: neighbour.position });
  await transaction.run(statement, { id: neighbour.id, position: row.position });
}

/** Returns the distinct airports of the latest legs of all trips, most recent first. */
export async function listRecentAirports(reader: Reader): Promise<string[]> {
  const rows = await reader.getAll<Pick<Leg, 'fromAirport' | 'toAirport'>>(
    `SELECT from_airport AS fromAirport, to_airport AS toAirport FROM legs
     ORDER BY date DESC, rowid DESC LIMIT ${RECENT_LEG_COUNT}`,
  );
  return uniq(rows.flatMap((row) => [row.toAirport, row.fromAirport])).filter(
    (airport) => airport !== null,
  );
}
