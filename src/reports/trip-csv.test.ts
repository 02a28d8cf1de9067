import { parse } from 'papaparse';
import { getTripSheet } from '@/database/trip-sheet';
import type { ExpenseInput } from '@/domain/expense';
import type { Leg } from '@/domain/leg';
import { insertExpenseFixture } from '../../dev/fixtures';
import { insertClosedTripFixture } from '../../test/report-fixtures';
import { openTestContext } from '../../test/test-services';
import { formatTripCsv } from './trip-csv';

async function createCsv(leg: Partial<Leg> = {}, expense: Partial<ExpenseInput> = {}) {
  const { database } = await openTestContext();
  const text = await database.write(async (transaction) => {
    const { tripId } = await insertClosedTripFixture(transaction, { legs: [leg] });
    await insertExpenseFixture(transaction, { tripId, ...expense });
    return formatTripCsv(await getTripSheet(transaction, tripId));
  });
  const { data, meta } = parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
  });
  return { text, headers: meta.fields, legRow: data[0], expenseRow: data[1] };
}

test('begins with a BOM and the record type column', async () => {
  expect((await createCsv()).text).toMatch(/^\ufeffRecord type,Trip number,Registration,/);
});

test('writes a time after midnight with its own UTC date', async () => {
  const leg = { outMinutes: 1328, offMinutes: 1340, onMinutes: 1625, inMinutes: 1632 };
  expect((await createCsv(leg)).legRow).toMatchObject({
    Date: '2027-01-08',
    'Off (UTC)': '2027-01-08 22:20',
    'On (UTC)': '2027-01-09 03:05',
    'Flight hours': '4.8',
  });
});

test('leaves the block time blank when Out is missing', async () => {
  const { legRow } = await createCsv({ outMinutes: null });
  expect(legRow).toMatchObject({ 'Out (UTC)': '', 'Block hours': '' });
});

test.each([
  ['USD', 100_000_000, '1000000'],
  ['USD', 1538, '15.38'],
  ['KWD', 12_345, '12.345'],
  ['JPY', 1500, '1500'],
])('writes %s %i minor units as %s', async (currency, amountMinorUnits, expectedText) => {
  const { expenseRow } = await createCsv({}, { currency, amountMinorUnits });
  expect(expenseRow).toMatchObject({ Amount: expectedText, Currency: currency });
});

test.each(['=SUM(A1)', '+1 Aviation', '-2+3', '@FBO', '=A1\nsecond line'])(
  'writes the vendor %j as text, not as a formula',
  async (vendor) => {
    expect((await createCsv({}, { vendor })).expenseRow?.Vendor).toBe(`'${vendor}`);
  },
);

test.each(['<b>Jet & Co</b>', '羽田, "Inés"'])('keeps the vendor %s intact', async (vendor) => {
  expect((await createCsv({}, { vendor })).expenseRow?.Vendor).toBe(vendor);
});

test('has no optional column when the trip uses none', async () => {
  expect((await createCsv()).headers?.at(-1)).toBe('Remarks');
});

test('appends the optional columns that the trip uses', async () => {
  const { headers } = await createCsv({ operationKind: 'Part 135', oilAddedTenths: [null, 10] });
  expect(headers?.slice(-3)).toEqual(['Remarks', 'Operation', 'Oil added engine 2 (qt)']);
});
