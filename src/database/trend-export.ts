import type { AircraftDetails } from '@/domain/aircraft';
import type { Instant } from '@/domain/dates';
import type { TrendReading } from '@/domain/trend';
import { getInstantBounds, type TrendExportRow, type TrendFilter } from '@/domain/trend-export';
import { getAircraft } from './aircraft';
import type { Reader } from './database';
import { READING_COLUMNS } from './trend-readings';

/** The instants are null when readingCount is 0. */
export type TrendSummary = {
  readingCount: number;
  entryCount: number;
  tripCount: number;
  firstTakenAt: Instant | null;
  lastTakenAt: Instant | null;
};

type JoinedRow = TrendReading &
  Pick<TrendExportRow, 'tripNumber' | 'tripRevision' | 'fromAirport' | 'toAirport'> & {
    closedAircraftJson: string | null;
  };

function createCondition(filter: TrendFilter): string {
  return `${filter.tripId ? 'trip_id = :tripId' : 'trend_readings.aircraft_id = :aircraftId'}
    AND taken_at >= :startAt AND taken_at < :endAt`;
}

export function getTrendSummary(reader: Reader, filter: TrendFilter): Promise<TrendSummary> {
  return reader.getOne(
    `SELECT count(*) AS readingCount, count(DISTINCT entry_id) AS entryCount,
       count(DISTINCT trip_id) AS tripCount,
       min(taken_at) AS firstTakenAt, max(taken_at) AS lastTakenAt
     FROM trend_readings WHERE ${createCondition(filter)}`,
    { ...filter, ...getInstantBounds(filter) },
  );
}

/**
 * Lists readings in time order. Those of a closed trip carry the aircraft as it was at close, so
 * that an engine change does not relabel them. An engine serial that was blank then is today's.
 */
export async function listTrendExportRows(
  reader: Reader,
  filter: TrendFilter,
): Promise<TrendExportRow[]> {
  const aircraft = await getAircraft(reader, filter.aircraftId);
  const rows = await reader.getAll<JoinedRow>(
    `SELECT ${READING_COLUMNS}, trip_number AS tripNumber, revision AS tripRevision,
       (SELECT from_airport FROM legs WHERE id = leg_id) AS fromAirport,
       (SELECT to_airport FROM legs WHERE id = leg_id) AS toAirport,
       (SELECT json_extract(snapshot_json, '$.aircraft') FROM trip_snapshots
        WHERE trip_id = trips.id AND trips.status <> 'Draft') AS closedAircraftJson
     FROM trend_readings JOIN trips ON trips.id = trip_id
     WHERE ${createCondition(filter)} ORDER BY taken_at, entry_id, engine_position`,
    { ...filter, ...getInstantBounds(filter) },
  );
  return rows.map(({ closedAircraftJson, ...row }) => {
    const { registration, type, serial, engineKind, torqueUnit, engineSerials } = closedAircraftJson
      ? (JSON.parse(closedAircraftJson) as AircraftDetails)
      : aircraft;
    const index = row.enginePosition - 1;
    const engineSerial = engineSerials[index] ?? aircraft.engineSerials[index] ?? null;
    return { ...row, registration, type, serial, engineKind, torqueUnit, engineSerial };
  });
}
