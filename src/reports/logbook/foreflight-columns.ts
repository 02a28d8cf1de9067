export type Column<Name extends string> = { name: Name; type: string };

const DURATION = 'Decimal or HH:MM';

function createColumns<const Name extends string>(type: string, names: Name[]): Column<Name>[] {
  return names.map((name) => ({ name, type }));
}

// An import file lists every column of both tables, in this order, including the unused ones.

export const AIRCRAFT_COLUMNS = [
  ...createColumns('Text', ['AircraftID', 'equipType', 'TypeCode']),
  ...createColumns('YYYY', ['Year']),
  ...createColumns('Text', ['Make', 'Model', 'GearType', 'EngineType', 'Category/Class']),
  ...createColumns('Boolean', ['complexAircraft', 'highPerformance', 'pressurized', 'taa']),
  ...createColumns('Text', ['equipType (EASA)', 'Category/Class (EASA)']),
  ...createColumns('Boolean', ['complexAircraft (EASA)', 'multiPilot (EASA)', 'sphp (EASA)']),
];

export const FLIGHT_COLUMNS = [
  ...createColumns('Date', ['Date']),
  ...createColumns('Text', ['AircraftID', 'From', 'To', 'Route']),
  ...createColumns('HH:MM', ['TimeOut', 'TimeOff', 'TimeOn', 'TimeIn', 'OnDuty', 'OffDuty']),
  ...createColumns(DURATION, [
    'TotalTime',
    'PIC',
    'SIC',
    'Night',
    'Solo',
    'CrossCountry',
    'PICUS',
    'MultiPilot',
    'IFR',
    'Examiner',
    'NVG',
  ]),
  ...createColumns('Number', ['NVGOps']),
  ...createColumns('Decimal', ['Distance']),
  ...createColumns('Number', [
    'Takeoff Day',
    'Takeoff Night',
    'Landing Full-Stop Day',
    'Landing Full-Stop Night',
    'Landing Touch-and-Go Day',
    'Landing Touch-and-Go Night',
  ]),
  ...createColumns(DURATION, [
    'ActualInstrument',
    'SimulatedInstrument',
    'GroundTraining',
    'GroundTrainingGiven',
  ]),
  ...createColumns('Decimal', ['HobbsStart', 'HobbsEnd', 'TachStart', 'TachEnd']),
  ...createColumns('Number', ['Holds']),
  ...createColumns('Packed Detail', [
    'Approach1',
    'Approach2',
    'Approach3',
    'Approach4',
    'Approach5',
    'Approach6',
  ]),
  ...createColumns(DURATION, ['DualGiven', 'DualReceived', 'SimulatedFlight']),
  ...createColumns('Text', ['InstructorName', 'InstructorComments']),
  ...createColumns('Packed Detail', [
    'Person1',
    'Person2',
    'Person3',
    'Person4',
    'Person5',
    'Person6',
  ]),
  ...createColumns('Text', ['PilotComments']),
  ...createColumns('Boolean', [
    'Flight Review',
    'IPC',
    'Checkride',
    'FAA 61.58',
    'NVG Proficiency',
  ]),
  ...createColumns('Text', ['[Text]CustomFieldName']),
  ...createColumns('Decimal', ['[Numeric]CustomFieldName']),
  ...createColumns(DURATION, ['[Hours]CustomFieldName']),
  ...createColumns('Number', ['[Counter]CustomFieldName']),
  ...createColumns('Date', ['[Date]CustomFieldName']),
  ...createColumns('DateTime', ['[DateTime]CustomFieldName']),
  ...createColumns('Boolean', ['[Toggle]CustomFieldName']),
  ...createColumns('Number', [
    'Takeoff Day Towered',
    'Takeoff Night Towered',
    'Landing Full-Stop Day Towered',
    'Landing Touch-and-Go Day Towered',
    'Landing Full-Stop Night Towered',
    'Landing Touch-and-Go Night Towered',
  ]),
  ...createColumns('Boolean', [
    'Initial Check (EASA)',
    'Proficiency Check (EASA)',
    'IR Proficiency Check (EASA)',
    'Refresher Training (EASA)',
  ]),
];
