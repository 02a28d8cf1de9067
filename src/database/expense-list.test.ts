import type { ExpenseInput } from '@/domain/expense';
import { insertAircraftFixture, insertExpenseFixture, insertTripFixture } from '../../dev/fixtures';
import { openTestContext } from '../../test/test-services';
import type { Reader } from './database';
import {
  type ExpenseCursor,
  type ExpenseFilter,
  type ListedExpense,
  listExpensePage,
} from './expense-list';

const NO_FILTER = { search: '', category: null, tripId: null };

/** Creates the trips "older" and "newer", and expenses in the given order. */
async function openDatabaseWith(expenses: Partial<ExpenseInput>[]) {
  const { database } = await openTestContext();
  await database.write(async (transaction) => {
    const aircraftId = await insertAircraftFixture(transaction);
    await insertTripFixture(transaction, { aircraftId, id: 'older', client: 'Whitlock' });
    await insertTripFixture(transaction, { aircraftId, id: 'newer' });
    for (const expense of expenses) await insertExpenseFixture(transaction, expense);
  });
  return database;
}

async function listAllPages(
  expenses: Partial<ExpenseInput>[],
  filter: Partial<ExpenseFilter> = {},
) {
  const database = await openDatabaseWith(expenses);
  return database.read(async (reader) => {
    const items: ListedExpense[] = [];
    let cursor: ExpenseCursor | null = null;
    do {
      const page = await listExpensePage(reader, { ...NO_FILTER, ...filter }, cursor);
      items.push(...page.items);
      cursor = page.nextCursor as ExpenseCursor | null;
    } while (cursor);
    return items;
  });
}

function createExpenses(count: number, expense: Partial<ExpenseInput>) {
  return Array.from({ length: count }, () => expense);
}

it('lists Unassigned first, then the newest trip, each with its latest date first', async () => {
  const items = await listAllPages([
    { id: 'newer-late', tripId: 'newer', date: '2027-01-09' },
    { id: 'newer-early', tripId: 'newer', date: '2027-01-08' },
    { id: 'unassigned', date: '2026-01-01' },
    { id: 'older', tripId: 'older', date: '2027-01-10' },
  ]);

  expect(items.map((item) => item.id)).toEqual([
    'unassigned',
    'newer-late',
    'newer-early',
    'older',
  ]);
});

it.each([0, 49, 50, 51])('lists each expense once with %d Unassigned', async (count) => {
  const items = await listAllPages([
    ...createExpenses(count, {}),
    ...createExpenses(60, { tripId: 'newer' }),
    ...createExpenses(45, { tripId: 'older' }),
  ]);

  expect(items).toHaveLength(count + 105);
  expect(new Set(items.map((item) => item.id)).size).toBe(count + 105);
});

it('totals a group per currency, including its rows on later pages', async () => {
  const items = await listAllPages([
    { tripId: 'newer', amountMinorUnits: 500, currency: 'EUR' },
    ...createExpenses(60, { tripId: 'newer', amountMinorUnits: 100 }),
    { tripId: 'older', amountMinorUnits: 7 },
  ]);

  expect(items[0]?.groupTotals).toEqual([
    { currency: 'USD', amountMinorUnits: 6000 },
    { currency: 'EUR', amountMinorUnits: 500 },
  ]);
});

it('totals only the expenses of the filtered category', async () => {
  const items = await listAllPages([{}, { typeId: 'hotel', amountMinorUnits: 900 }], {
    category: 'Pilot',
  });

  expect(items).toMatchObject([{ groupTotals: [{ currency: 'USD', amountMinorUnits: 900 }] }]);
});

it.each([
  ['CAFE', ['cafe']],
  ['%', ['percent']],
  ['whitlock', ['percent']],
  ['n482', ['percent']],
  ['_', []],
])('finds %s as %j', async (search, expected) => {
  const items = await listAllPages(
    [
      { id: 'cafe', vendor: 'Café Inés' },
      { id: 'percent', vendor: '100% Jet', tripId: 'older' },
    ],
    { search },
  );

  expect(items.map((item) => item.id)).toEqual(expected);
});

it('lists only the expenses of tripId', async () => {
  const items = await listAllPages([{}, { id: 'match', tripId: 'older' }, { tripId: 'newer' }], {
    tripId: 'older',
  });

  expect(items.map((item) => item.id)).toEqual(['match']);
});

it('reads a page without scanning or sorting a table', async () => {
  const database = await openDatabaseWith([{}, { tripId: 'newer' }]);
  const steps: string[] = [];
  await database.read((reader) => {
    const getAll: Reader['getAll'] = async (source, parameters) => {
      const plan = await reader.getAll<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${source}`,
        parameters,
      );
      steps.push(...plan.map((step) => step.detail));
      return reader.getAll(source, parameters);
    };
    return listExpensePage({ ...reader, getAll }, NO_FILTER, null);
  });

  expect(steps.filter((step) => /SCAN (?!listed)|ORDER BY/.test(step))).toEqual([]);
});
