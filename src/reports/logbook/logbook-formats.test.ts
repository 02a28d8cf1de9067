import zipObject from 'lodash/zipObject';
import { parse } from 'papaparse';
import type { LogbookEntry } from '@/domain/logbook';
import { formatForeFlightCsv } from './foreflight';
import { formatMyFlightbookCsv } from './myflightbook';

const ENTRY: LogbookEntry = {
  tripNumber: '2027-003',
  registration: 'N482TS',
  aircraftType: 'Citation XLS+',
  date: '2027-01-08',
  fromAirport: 'KVNY',
  toAirport: 'KTEB',
  outMinutes: 1328,
  offMinutes: 1340,
  onMinutes: 1625,
  inMinutes: 1632,
  landings: 1,
  operationKind: 'Part 135',
  remarks: 'Smooth,\n"on time"',
  seat: 'PIC',
  picName: 'Sam Okafor',
  sicName: 'Ana Ruiz',
  passengerNames: ['Dana Whitlock', 'Inés Carreño'],
};

function parseRows(text: string): string[][] {
  return parse<string[]>(text, { delimiter: ',', skipEmptyLines: true }).data;
}

/** Returns the filled cells of the last row, by the header row above it. */
function parseOnlyFlight(text: string): Record<string, string> {
  const [header = [], cells = []] = parseRows(text).slice(-2);
  return Object.fromEntries(Object.entries(zipObject(header, cells)).filter(([, cell]) => cell));
}

describe('ForeFlight', () => {
  function formatFlight(changes: Partial<LogbookEntry>) {
    return parseOnlyFlight(formatForeFlightCsv([{ ...ENTRY, ...changes }]));
  }

  it('begins with the identification row, without a BOM or quotes', () => {
    expect(formatForeFlightCsv([ENTRY])).toMatch(
      /^ForeFlight Logbook Import ,This row is required/,
    );
  });

  it('has 79 cells in every row', () => {
    const rows = parseRows(formatForeFlightCsv([ENTRY]));
    expect(new Set(rows.map((row) => row.length))).toEqual(new Set([79]));
  });

  it('lists each aircraft once, before the flights', () => {
    const rows = parseRows(
      formatForeFlightCsv([ENTRY, { ...ENTRY, registration: 'N19KA' }, ENTRY]),
    );
    expect(rows.slice(2, 11).map(([cell]) => cell)).toEqual([
      'Aircraft Table',
      'Text',
      'AircraftID',
      'N482TS',
      'N19KA',
      '',
      'Flights Table',
      'Date',
      'Date',
    ]);
  });

  it('writes a flight with block time as PIC time', () => {
    expect(formatFlight({})).toEqual({
      Date: '2027-01-08',
      AircraftID: 'N482TS',
      From: 'KVNY',
      To: 'KTEB',
      TimeOut: '22:08',
      TimeOff: '22:20',
      TimeOn: '03:05',
      TimeIn: '03:12',
      TotalTime: '5.1',
      PIC: '5.1',
      Person1: 'Ana Ruiz;SIC;',
      Person2: 'Dana Whitlock;Passenger;',
      Person3: 'Inés Carreño;Passenger;',
      PilotComments: 'Trip 2027-003 · Part 135 · 1 landing · Smooth, "on time"',
    });
  });

  it('writes SIC time in place of PIC time for the SIC', () => {
    const { PIC, SIC, Person1 } = formatFlight({ seat: 'SIC' });
    expect({ PIC, SIC, Person1 }).toEqual({ SIC: '5.1', Person1: 'Sam Okafor;PIC;' });
  });

  it('names people beyond the six columns in the comments', () => {
    const flight = formatFlight({ passengerNames: ['A', 'B', 'C', 'D', 'E', 'F', 'G'] });
    expect(flight.PilotComments).toContain('Also aboard: F, G');
  });

  it('keeps a semicolon in a name from shifting the role', () => {
    expect(formatFlight({ sicName: 'Ruiz; Ana' }).Person1).toBe('Ruiz, Ana;SIC;');
  });
});

describe('MyFlightbook', () => {
  function formatFlight(changes: Partial<LogbookEntry>) {
    return parseOnlyFlight(formatMyFlightbookCsv([{ ...ENTRY, ...changes }]));
  }

  it('writes a flight with the next date on times after midnight', () => {
    expect(formatFlight({})).toEqual({
      Date: '2027-01-08',
      'Tail Number': 'N482TS',
      Model: 'Citation XLS+',
      From: 'KVNY',
      To: 'KTEB',
      'Total Flight Time': '5.1',
      PIC: '5.1',
      Landings: '1',
      'Block Out Time': '2027-01-08 22:08',
      'Flight Start': '2027-01-08 22:20',
      'Flight End': '2027-01-09 03:05',
      'Block In Time': '2027-01-09 03:12',
      'Name of PIC': 'Sam Okafor',
      'Name of SIC': 'Ana Ruiz',
      'Passenger Names': 'Dana Whitlock; Inés Carreño',
      'Part 91 Flight': 'No',
      'Part 135 Flight': 'Yes',
      Comments: 'Trip 2027-003 · Part 135 · Smooth, "on time"',
    });
  });

  it('writes SIC time in place of PIC time for the SIC', () => {
    const { PIC, SIC } = formatFlight({ seat: 'SIC' });
    expect({ PIC, SIC }).toEqual({ SIC: '5.1' });
  });

  it('leaves a missing Off time blank', () => {
    expect(formatFlight({ offMinutes: null })).not.toHaveProperty(['Flight Start']);
  });

  it.each(['Off', 'On', 'Flight ID'])('has no "%s" column', (name) => {
    expect(parseRows(formatMyFlightbookCsv([ENTRY]))[0]).not.toContain(name);
  });

  it('escapes a name that looks like a formula', () => {
    expect(formatFlight({ sicName: '=SUM(A1)' })['Name of SIC']).toBe("'=SUM(A1)");
  });
});
