import uniqBy from 'lodash/uniqBy';
import { formatClockTime } from '@/domain/clock-time';
import { calculateBlockHourTenths } from '@/domain/leg';
import { formatLogbookComments, type LogbookEntry } from '@/domain/logbook';
import { formatCount } from '@/domain/text';
import { convertScaledCell, type CsvCell, formatCsv } from '../csv';
import { AIRCRAFT_COLUMNS, type Column, FLIGHT_COLUMNS } from './foreflight-columns';

type Cells<Name extends string> = Partial<Record<Name, CsvCell>>;
type FlightColumnName = (typeof FLIGHT_COLUMNS)[number]['name'];
type Person = { name: string; role: 'PIC' | 'SIC' | 'Passenger' };

/** Identifies the file, trailing spaces included. formatCsv would put these cells in quotes. */
const IDENTIFICATION_CELLS = [
  'ForeFlight Logbook Import ',
  'This row is required for importing into ForeFlight. Do not delete or modify. ',
];
const PERSON_COLUMN_COUNT = 6;

function padRow(cells: CsvCell[]): CsvCell[] {
  return FLIGHT_COLUMNS.map((_column, index) => cells[index] ?? null);
}

function createTableRows<Name extends string>(
  title: string,
  columns: Column<Name>[],
  records: Cells<Name>[],
): CsvCell[][] {
  return [
    [],
    [title],
    columns.map(({ type }) => type),
    columns.map(({ name }) => name),
    ...records.map((record) => columns.map(({ name }) => record[name] ?? null)),
  ].map(padRow);
}

/** Lists the other pilot, then the passengers. */
function listPeople({ seat, picName, sicName, passengerNames }: LogbookEntry): Person[] {
  const passengers = passengerNames.map((name): Person => ({ name, role: 'Passenger' }));
  const name = seat === 'PIC' ? sicName : picName;
  return name ? [{ name, role: seat === 'PIC' ? 'SIC' : 'PIC' }, ...passengers] : passengers;
}

/** Gives "name;role;email". A semicolon inside the name would shift the other parts. */
function formatPerson(person: Person | undefined): CsvCell {
  return person ? `${person.name.replace(/;/g, ',')};${person.role};` : null;
}

function formatTime(minutes: number | null): CsvCell {
  return minutes === null ? null : formatClockTime(minutes);
}

function createFlightCells(entry: LogbookEntry): Cells<FlightColumnName> {
  const blockHours = convertScaledCell(calculateBlockHourTenths(entry), 1);
  const people = listPeople(entry);
  const surplusNames = people.slice(PERSON_COLUMN_COUNT).map(({ name }) => name);
  return {
    Date: entry.date,
    AircraftID: entry.registration,
    From: entry.fromAirport,
    To: entry.toAirport,
    TimeOut: formatTime(entry.outMinutes),
    TimeOff: formatTime(entry.offMinutes),
    TimeOn: formatTime(entry.onMinutes),
    TimeIn: formatTime(entry.inMinutes),
    TotalTime: blockHours,
    [entry.seat]: blockHours,
    Person1: formatPerson(people[0]),
    Person2: formatPerson(people[1]),
    Person3: formatPerson(people[2]),
    Person4: formatPerson(people[3]),
    Person5: formatPerson(people[4]),
    Person6: formatPerson(people[5]),
    // Every landing column is for day or for night, which a leg does not record.
    PilotComments: formatLogbookComments(
      entry,
      formatCount(entry.landings, 'landing'),
      surplusNames.length > 0 && `Also aboard: ${surplusNames.join(', ')}`,
    ),
  };
}

export function formatForeFlightCsv(entries: LogbookEntry[]): string {
  const aircraft = uniqBy(entries, (entry) => entry.registration).map((entry) => ({
    AircraftID: entry.registration,
    Model: entry.aircraftType,
  }));
  const rows = [
    ...createTableRows('Aircraft Table', AIRCRAFT_COLUMNS, aircraft),
    ...createTableRows('Flights Table', FLIGHT_COLUMNS, entries.map(createFlightCells)),
  ];
  return `${padRow(IDENTIFICATION_CELLS).join(',')}\r\n${formatCsv(rows, { hasBom: false })}`;
}
