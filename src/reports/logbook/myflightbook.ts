import { formatUtcTime, getUtcDate, getUtcInstant } from '@/domain/dates';
import { calculateBlockHourTenths, type LegTimeKey, type OperationKind } from '@/domain/leg';
import { formatLogbookComments, type LogbookEntry } from '@/domain/logbook';
import { convertScaledCell, type CsvCell, formatCsv } from '../csv';

function getBlockHours(entry: LogbookEntry): CsvCell {
  return convertScaledCell(calculateBlockHourTenths(entry), 1);
}

/** Gives "2027-01-08 22:08", with the next date for a time after midnight. */
function formatDateTime(entry: LogbookEntry, key: LegTimeKey): CsvCell {
  const minutes = entry[key];
  if (minutes === null) return null;
  const instant = getUtcInstant(entry.date, minutes);
  return `${getUtcDate(instant)} ${formatUtcTime(instant)}`;
}

/** Blank when the leg names no rules, as a positioning leg does not. */
function formatOperationFlag({ operationKind }: LogbookEntry, kind: OperationKind): CsvCell {
  if (operationKind === null || operationKind === 'Positioning') return null;
  return operationKind === kind ? 'Yes' : 'No';
}

// The importer reads columns named "Off" and "On" as block times, and overwrites existing
// flights when there is a "Flight ID" column. None of the three may be added.
const COLUMNS: Record<string, (entry: LogbookEntry) => CsvCell> = {
  Date: (entry) => entry.date,
  'Tail Number': (entry) => entry.registration,
  Model: (entry) => entry.aircraftType,
  From: (entry) => entry.fromAirport,
  To: (entry) => entry.toAirport,
  'Total Flight Time': getBlockHours,
  PIC: (entry) => (entry.seat === 'PIC' ? getBlockHours(entry) : null),
  SIC: (entry) => (entry.seat === 'SIC' ? getBlockHours(entry) : null),
  Landings: (entry) => entry.landings,
  'Block Out Time': (entry) => formatDateTime(entry, 'outMinutes'),
  'Flight Start': (entry) => formatDateTime(entry, 'offMinutes'),
  'Flight End': (entry) => formatDateTime(entry, 'onMinutes'),
  'Block In Time': (entry) => formatDateTime(entry, 'inMinutes'),
  'Name of PIC': (entry) => entry.picName,
  'Name of SIC': (entry) => entry.sicName,
  'Passenger Names': (entry) => entry.passengerNames.join('; '),
  'Part 91 Flight': (entry) => formatOperationFlag(entry, 'Part 91'),
  'Part 135 Flight': (entry) => formatOperationFlag(entry, 'Part 135'),
  Comments: (entry) => formatLogbookComments(entry),
};

export function formatMyFlightbookCsv(entries: LogbookEntry[]): string {
  const rows = entries.map((entry) => Object.values(COLUMNS).map((getCell) => getCell(entry)));
  return formatCsv([Object.keys(COLUMNS), ...rows]);
}
