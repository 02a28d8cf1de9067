import type { Leg } from '@/domain/leg';
import type { TrendReading } from '@/domain/trend';
import type { IttPoint } from '@/domain/trend-chart';
import { estimateReadingTime, isOnLegDates } from '@/domain/trend-time';
import type { Reader, Transaction } from './database';
import { getDraftTrip } from './trips';

export const READING_COLUMNS = `entry_id AS entryId, engine_position AS enginePosition,
  trip_id AS tripId, leg_id AS legId, altitude_feet AS altitudeFeet, oat_tenths AS oatTenths,
  ias_knots AS iasKnots, n1_tenths AS n1Tenths, n2_tenths AS n2Tenths,
  torque_foot_pound_tenths AS torqueFootPoundTenths, torque_psi_tenths AS torquePsiTenths,
  torque_percent_tenths AS torquePercentTenths, np_tenths AS npTenths, ng_tenths AS ngTenths,
  itt_celsius AS ittCelsius, fuel_flow_tenths AS fuelFlowTenths,
  oil_pressure_tenths AS oilPressureTenths, oil_temperature_celsius AS oilTemperatureCelsius,
  taken_at AS takenAt`;

export function listTripReadings(reader: Reader, tripId: string): Promise<TrendReading[]> {
  return reader.getAll(
    `SELECT ${READING_COLUMNS} FROM trend_readings WHERE trip_id = :tripId
     ORDER BY taken_at, entry_id, engine_position`,
    { tripId },
  );
}

/** Lists the engine's latest ITT values, oldest first. */
export async function listIttPoints(
  reader: Reader,
  filter: { aircraftId: string; enginePosition: number; limit: number },
): Promise<IttPoint[]> {
  const points = await reader.getAll<IttPoint>(
    `SELECT entry_id AS entryId, taken_at AS takenAt, itt_celsius AS ittCelsius
     FROM trend_readings
     WHERE aircraft_id = :aircraftId AND engine_position = :enginePosition
       AND itt_celsius IS NOT NULL
     ORDER BY taken_at DESC, entry_id DESC LIMIT :limit`,
    filter,
  );
  return points.reverse();
}

/** Moves the readings of leg that no longer fall on its dates, as after a corrected date. */
export async function alignLegReadings(transaction: Transaction, leg: Leg): Promise<void> {
  const entries = await transaction.getAll<Pick<TrendReading, 'entryId' | 'takenAt'>>(
    `SELECT DISTINCT entry_id AS entryId, taken_at AS takenAt FROM trend_readings
     WHERE leg_id = :id ORDER BY taken_at`,
    leg,
  );
  for (const [index, { entryId, takenAt }] of entries.entries()) {
    if (isOnLegDates(leg, takenAt)) continue;
    await transaction.run(
      'UPDATE trend_readings SET taken_at = :takenAt WHERE entry_id = :entryId',
      { entryId, takenAt: estimateReadingTime(leg, index) },
    );
  }
}

/** Replaces the readings of one entry. An empty list deletes the entry. */
export async function saveTrendEntry(
  transaction: Transaction,
  entry: Pick<TrendReading, 'entryId' | 'tripId'>,
  readings: Omit<TrendReading, 'entryId' | 'tripId'>[],
): Promise<void> {
  const { aircraftId } = await getDraftTrip(transaction, entry.tripId);
  await transaction.run('DELETE FROM trend_readings WHERE entry_id = :entryId', entry);
  for (const reading of readings) {
    await transaction.run(
      `INSERT INTO trend_readings (entry_id, engine_position, trip_id, aircraft_id, leg_id,
         altitude_feet, oat_tenths, ias_knots, n1_tenths, n2_tenths, torque_foot_pound_tenths,
         torque_psi_tenths, torque_percent_tenths, np_tenths, ng_tenths, itt_celsius,
         fuel_flow_tenths, oil_pressure_tenths, oil_temperature_celsius, taken_at)
       VALUES (:entryId, :enginePosition, :tripId, :aircraftId,
         (SELECT id FROM legs WHERE id = :legId),
         :altitudeFeet, :oatTenths, :iasKnots, :n1Tenths, :n2Tenths, :torqueFootPoundTenths,
         :torquePsiTenths, :torquePercentTenths, :npTenths, :ngTenths, :ittCelsius,
         :fuelFlowTenths, :oilPressureTenths, :oilTemperatureCelsius, :takenAt)`,
      { ...reading, ...entry, aircraftId },
    );
  }
}
