import sumBy from 'lodash/sumBy';
import { roundMinutesToTenths } from '@/domain/duration';
import type {
  LogbookEntry,
  LogbookFilter,
  LogbookTotals,
  OmittedLeg,
  Seat,
} from '@/domain/logbook';
import type { Reader, SqlRow } from './database';
import { createPage, type Page, PAGE_SIZE } from './page';

const LEGS_WITH_TRIPS = 'legs JOIN trips ON trips.id = legs.trip_id';
const SEAT = "CASE :pilotId WHEN trips.pic_id THEN 'PIC' WHEN trips.sic_id THEN 'SIC' END";
const IS_EXPORTED = `(${SEAT} IS NOT NULL AND out_minutes IS NOT NULL AND in_minutes IS NOT NULL)`;
const LEG_ORDER = 'legs.date, trips.sequence, legs.position';
const LEG_COLUMNS = `legs.date, from_airport AS fromAirport, to_airport AS toAirport,
  out_minutes AS outMinutes, off_minutes AS offMinutes, on_minutes AS onMinutes,
  in_minutes AS inMinutes, trip_number AS tripNumber, ${SEAT} AS seat`;

function getScopeCondition({ scope }: LogbookFilter): string {
  return 'tripId' in scope
    ? 'legs.trip_id = :tripId'
    : 'legs.date BETWEEN :firstDate AND :lastDate';
}

function getParameters({ pilotId, scope }: LogbookFilter): object {
  return { pilotId, ...scope };
}

/** Returns an expression: liveValue for a Draft, and snapshotPath in the snapshot otherwise. */
function selectTripValue(liveValue: string, snapshotPath: string): string {
  return `iif(trips.status = 'Draft', ${liveValue}, snapshot_json ->> (${snapshotPath}))`;
}

export async function getLogbookTotals(
  reader: Reader,
  filter: LogbookFilter,
): Promise<LogbookTotals> {
  type Group = { seat: Seat | null; blockMinutes: number | null; legCount: number };
  const groups = await reader.getAll<Group>(
    `SELECT ${SEAT} AS seat, in_minutes - out_minutes AS blockMinutes, count(*) AS legCount
     FROM ${LEGS_WITH_TRIPS} WHERE ${getScopeCondition(filter)} GROUP BY seat, blockMinutes`,
    getParameters(filter),
  );
  const exportedGroups = groups.filter((group) => group.seat && group.blockMinutes !== null);
  const legCount = sumBy(exportedGroups, (group) => group.legCount);

  function sumHourTenths(seat: Seat): number {
    return sumBy(
      exportedGroups.filter((group) => group.seat === seat),
      (group) => group.legCount * roundMinutesToTenths(group.blockMinutes ?? 0),
    );
  }

  return {
    legCount,
    omittedLegCount: sumBy(groups, (group) => group.legCount) - legCount,
    picHourTenths: sumHourTenths('PIC'),
    sicHourTenths: sumHourTenths('SIC'),
  };
}

/** Lists the legs that an export leaves out, oldest first. cursor is the last one listed. */
export async function listOmittedLegs(
  reader: Reader,
  filter: LogbookFilter,
  cursor: OmittedLeg | null,
): Promise<Page<OmittedLeg, OmittedLeg>> {
  const rows = await reader.getAll<SqlRow<OmittedLeg>>(
    `SELECT ${LEG_COLUMNS}, legs.id, legs.trip_id AS tripId, trips.status = 'Draft' AS isDraft,
       trips.sequence AS tripSequence, legs.position
     FROM ${LEGS_WITH_TRIPS}
     WHERE ${getScopeCondition(filter)} AND NOT ${IS_EXPORTED}
       AND (${LEG_ORDER}) > (:cursorDate, :cursorSequence, :cursorPosition)
     ORDER BY ${LEG_ORDER} LIMIT ${PAGE_SIZE}`,
    {
      ...getParameters(filter),
      // Starts the index search of a date range at the cursor.
      ...(cursor && { firstDate: cursor.date }),
      // SQLite may take its lower bound from cursorDate, which must not precede the range.
      cursorDate: cursor?.date ?? ('firstDate' in filter.scope ? filter.scope.firstDate : ''),
      cursorSequence: cursor?.tripSequence ?? 0,
      cursorPosition: cursor?.position ?? 0,
    },
  );
  const legs = rows.map((row) => ({ ...row, isDraft: row.isDraft === 1 }));
  return createPage(legs, (leg) => leg);
}

/** Lists every exported leg in the order of its Out time. */
export async function listLogbookEntries(
  reader: Reader,
  filter: LogbookFilter,
): Promise<LogbookEntry[]> {
  type Row = Omit<LogbookEntry, 'passengerNames'> & { passengerNamesJson: string };
  const passengerPath = "'$.passengerNamesById.' || json_quote(passenger_id)";
  const rows = await reader.getAll<Row>(
    `SELECT ${LEG_COLUMNS}, landings, operation_kind AS operationKind, remarks,
       ${selectTripValue('aircraft.registration', "'$.aircraft.registration'")} AS registration,
       ${selectTripValue('aircraft.type', "'$.aircraft.type'")} AS aircraftType,
       ${selectTripValue('pic.name', "'$.picName'")} AS picName,
       ${selectTripValue('sic.name', "'$.sicName'")} AS sicName,
       (SELECT json_group_array(${selectTripValue('passengers.name', passengerPath)}
          ORDER BY leg_passengers.position)
        FROM leg_passengers JOIN passengers ON passengers.id = passenger_id
        WHERE leg_id = legs.id) AS passengerNamesJson
     FROM ${LEGS_WITH_TRIPS}
       JOIN aircraft ON aircraft.id = trips.aircraft_id
       LEFT JOIN pilots pic ON pic.id = trips.pic_id
       LEFT JOIN pilots sic ON sic.id = trips.sic_id
       LEFT JOIN trip_snapshots ON trip_snapshots.trip_id = trips.id
     WHERE ${getScopeCondition(filter)} AND ${IS_EXPORTED}
     ORDER BY legs.date, out_minutes, trips.sequence, legs.position`,
    getParameters(filter),
  );
  return rows.map(({ passengerNamesJson, ...entry }) => ({
    ...entry,
    passengerNames: JSON.parse(passengerNamesJson) as string[],
  }));
}
