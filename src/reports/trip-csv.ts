import range from 'lodash/range';
import { formatUtcTime, getUtcDate, getUtcInstant } from '@/domain/dates';
import type { Expense } from '@/domain/expense';
import { calculateBlockHourTenths, calculateFlightHourTenths, type Leg } from '@/domain/leg';
import { getCurrencyFractionDigits } from '@/domain/money';
import type { TripSheet } from '@/domain/trip';
import { convertScaledCell, type CsvCell, formatCsv } from './csv';
import { hasCustomCycles, listPassengerNames } from './leg-values';
import { getReceiptLabels } from './report-photos';

/** A row of a record type that has no getter in a column is blank there. */
type Column = {
  header: string;
  getLegCell?(leg: Leg, index: number): CsvCell;
  getExpenseCell?(expense: Expense): CsvCell;
};

/** Gives "2027-01-09 03:05", which spreadsheets read as a date and time. */
function formatLegTime({ date }: Leg, minutes: number | null): CsvCell {
  if (minutes === null) return null;
  const instant = getUtcInstant(date, minutes);
  return `${getUtcDate(instant)} ${formatUtcTime(instant)}`;
}

function formatBoolean(value: boolean | null): CsvCell {
  if (value === null) return null;
  return value ? 'Yes' : 'No';
}

function createTripColumn(header: string, value: CsvCell): Column {
  return { header, getLegCell: () => value, getExpenseCell: () => value };
}

function createLegColumn(header: string, getLegCell: Column['getLegCell']): Column {
  return { header, getLegCell };
}

function createExpenseColumn(header: string, getExpenseCell: Column['getExpenseCell']): Column {
  return { header, getExpenseCell };
}

function createFuelColumns(header: string, key: 'fuelUplift' | 'fuelRemaining'): Column[] {
  return [
    createLegColumn(header, (leg) => convertScaledCell(leg[key]?.quantityTenths ?? null, 1)),
    createLegColumn(`${header} unit`, (leg) => leg[key]?.unit ?? null),
  ];
}

function listFixedColumns(sheet: TripSheet): Column[] {
  const receiptLabels = getReceiptLabels(sheet.expenses);
  return [
    { header: 'Record type', getLegCell: () => 'Leg', getExpenseCell: () => 'Expense' },
    createTripColumn('Trip number', sheet.tripNumber),
    createTripColumn('Registration', sheet.aircraft.registration),
    createTripColumn('Operator', sheet.aircraft.operator),
    createTripColumn('Client', sheet.client),
    createTripColumn('PIC', sheet.picName),
    createTripColumn('SIC', sheet.sicName),
    { header: 'Date', getLegCell: (leg) => leg.date, getExpenseCell: (expense) => expense.date },
    createLegColumn('Leg', (_leg, index) => index + 1),
    createLegColumn('From', (leg) => leg.fromAirport),
    createLegColumn('To', (leg) => leg.toAirport),
    createLegColumn('Out (UTC)', (leg) => formatLegTime(leg, leg.outMinutes)),
    createLegColumn('Off (UTC)', (leg) => formatLegTime(leg, leg.offMinutes)),
    createLegColumn('On (UTC)', (leg) => formatLegTime(leg, leg.onMinutes)),
    createLegColumn('In (UTC)', (leg) => formatLegTime(leg, leg.inMinutes)),
    createLegColumn('Flight hours', (leg) => convertScaledCell(calculateFlightHourTenths(leg), 1)),
    createLegColumn('Block hours', (leg) => convertScaledCell(calculateBlockHourTenths(leg), 1)),
    ...createFuelColumns('Fuel uplift', 'fuelUplift'),
    ...createFuelColumns('Fuel remaining', 'fuelRemaining'),
    createLegColumn('Pax', (leg) => leg.passengerIds.length),
    createLegColumn('Passengers', (leg) => listPassengerNames(sheet, leg).join('; ')),
    createExpenseColumn('Category', (expense) => expense.category),
    createExpenseColumn('Expense type', (expense) => expense.typeName),
    createExpenseColumn('Vendor', (expense) => expense.vendor),
    createExpenseColumn('Payment type', (expense) => expense.paymentTypeName),
    createExpenseColumn('Amount', ({ amountMinorUnits, currency }) =>
      convertScaledCell(amountMinorUnits, getCurrencyFractionDigits(currency)),
    ),
    createExpenseColumn('Currency', (expense) => expense.currency),
    createExpenseColumn('Due to pilot', (expense) => formatBoolean(expense.isReimbursed)),
    createExpenseColumn('Receipt', (expense) => receiptLabels.get(expense.id) ?? null),
    createExpenseColumn('Paper kept', (expense) => formatBoolean(expense.isPaperKept)),
    { header: 'Remarks', getLegCell: (leg) => leg.remarks, getExpenseCell: ({ note }) => note },
  ];
}

/** The columns that only some trips use. They come last, so that no fixed column ever moves. */
function listOptionalColumns({ aircraft, legs, expenses }: TripSheet): Column[] {
  const cycleColumns = [
    createLegColumn('Landings', (leg) => leg.landings),
    createLegColumn('Engine cycles', (leg) => leg.engineCycles),
  ];
  const columns = [
    createLegColumn('Operation', (leg) => leg.operationKind),
    ...(hasCustomCycles(legs) ? cycleColumns : []),
    ...range(aircraft.engineCount).map((index) =>
      createLegColumn(`Oil added engine ${index + 1} (qt)`, (leg) =>
        convertScaledCell(leg.oilAddedTenths[index] ?? null, 1),
      ),
    ),
    createExpenseColumn('Quantity', (expense) => convertScaledCell(expense.quantityHundredths, 2)),
    createExpenseColumn('Quantity unit', (expense) => expense.quantityUnit),
    createExpenseColumn('Rate', (expense) => convertScaledCell(expense.rateThousandths, 3)),
  ];
  return columns.filter(({ getLegCell, getExpenseCell }) =>
    [
      ...(getLegCell ? legs.map(getLegCell) : []),
      ...(getExpenseCell ? expenses.map(getExpenseCell) : []),
    ].some((cell) => cell !== null),
  );
}

/** One header row, then a row per leg and a row per expense. docs/exports.md lists the columns. */
export function formatTripCsv(sheet: TripSheet): string {
  const columns = [...listFixedColumns(sheet), ...listOptionalColumns(sheet)];
  return formatCsv([
    columns.map(({ header }) => header),
    ...sheet.legs.map((leg, index) =>
      columns.map(({ getLegCell }) => getLegCell?.(leg, index) ?? null),
    ),
    ...sheet.expenses.map((expense) =>
      columns.map(({ getExpenseCell }) => getExpenseCell?.(expense) ?? null),
    ),
  ]);
}
