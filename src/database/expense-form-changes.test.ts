import { type ExpenseFormValues, getNewExpenseFormValues } from '@/domain/expense-form';
import { insertAircraftFixture, insertExpenseFixture, insertTripFixture } from '../../dev/fixtures';
import { openTestContext } from '../../test/test-services';
import { getTripChanges, getTypeChanges } from './expense-form-changes';
import { getExpenseDefaults } from './expense-history';
import { setLibraryEntryArchived } from './library';

const DAY_RATE = { typeId: 'day-rate', paymentTypeId: 'bill-to-client', quantityHundredths: 100 };

/** Whitlock last paid 1,500.00 a day, and Orion EUR 900.00. The trip "open" is for Whitlock. */
async function openDatabaseWithRates() {
  const { database } = await openTestContext();
  await database.write(async (transaction) => {
    const aircraftId = await insertAircraftFixture(transaction);
    const clientsById = { past: 'Whitlock', orion: 'Orion', open: 'whitlock', other: 'Vega' };
    for (const [id, client] of Object.entries(clientsById)) {
      await insertTripFixture(transaction, { aircraftId, id, client });
    }
    const expenses = [
      { tripId: 'past', paymentTypeId: 'cash', currency: 'CHF' },
      { ...DAY_RATE, tripId: 'past', rateThousandths: 1_400_000 },
      { ...DAY_RATE, tripId: 'past', rateThousandths: 1_500_000 },
      { ...DAY_RATE, tripId: 'orion', rateThousandths: 900_000, currency: 'EUR' },
    ];
    for (const expense of expenses) await insertExpenseFixture(transaction, expense);
  });
  return database;
}

function createFormState(changes: Partial<ExpenseFormValues>) {
  const values = getNewExpenseFormValues({
    currency: 'USD',
    date: '2027-01-10',
    tripId: null,
    paymentTypeId: 'company-card',
    paymentTypeName: 'Company card',
  });
  return { expenseId: 'new', values: { ...values, ...changes }, decimalSeparator: '.' };
}

async function pickType(typeId: string, values: Partial<ExpenseFormValues>) {
  const database = await openDatabaseWithRates();
  return database.read((reader) => getTypeChanges(reader, createFormState(values), typeId));
}

it.each([
  ['open', { rate: '1500.00', currency: 'USD' }],
  ['orion', { rate: '900.00', currency: 'EUR' }],
  ['other', { rate: '' }],
])('offers the last rate of the client of trip %s', async (tripId, expected) => {
  expect(await pickType('day-rate', { tripId })).toMatchObject(expected);
});

it('bills a first day rate to the client', async () => {
  const changes = await pickType('day-rate', { tripId: 'other' });
  expect(changes.paymentTypeId).toBe('bill-to-client');
});

it('keeps an amount that was typed first as the rate of one day', async () => {
  const changes = await pickType('day-rate', { tripId: 'open', amount: '1750' });
  expect(changes).toMatchObject({ quantity: '1', rate: '1750' });
});

it('stops billing the client when a rate type changes to a plain one', async () => {
  const changes = await pickType('fuel', { quantityUnit: 'day', paymentTypeId: 'bill-to-client' });
  expect(changes.paymentTypeId).toBe('cash');
});

describe('after Mileage was picked by mistake on a stored expense', () => {
  async function correctType(typeId: string) {
    const database = await openDatabaseWithRates();
    await database.write(async (transaction) => {
      await insertExpenseFixture(transaction, { id: 'stored', paymentTypeId: 'fuel-card' });
      await insertExpenseFixture(transaction, { paymentTypeId: 'cash' });
    });
    const mileage = {
      quantityUnit: 'mile',
      paymentTypeId: 'bill-to-client',
      currency: 'EUR',
    } as const;
    const state = { ...createFormState(mileage), expenseId: 'stored' };
    return database.read((reader) => getTypeChanges(reader, state, typeId));
  }

  it('restores the payment type and currency with the stored type', async () => {
    expect(await correctType('fuel')).toMatchObject({
      paymentTypeId: 'fuel-card',
      currency: 'USD',
    });
  });

  it('restores the payment type and currency with another plain type', async () => {
    expect(await correctType('oil')).toMatchObject({ paymentTypeId: 'fuel-card', currency: 'USD' });
  });
});

it('fills a blank rate when the trip is picked', async () => {
  const database = await openDatabaseWithRates();
  const state = createFormState({ typeId: 'day-rate', quantityUnit: 'day' });

  const changes = await database.read((reader) => getTripChanges(reader, state, 'open'));
  expect(changes.rate).toBe('1500.00');
});

describe('getExpenseDefaults', () => {
  it("takes the currency and payment type of the trip's last plain expense", async () => {
    const database = await openDatabaseWithRates();

    const defaults = await database.read((reader) => getExpenseDefaults(reader, 'past'));
    expect(defaults).toMatchObject({ currency: 'CHF', paymentTypeId: 'cash' });
  });

  it("takes the last payment type of any trip for a trip's first expense", async () => {
    const database = await openDatabaseWithRates();

    const defaults = await database.read((reader) => getExpenseDefaults(reader, 'other'));
    expect(defaults).toMatchObject({ currency: 'USD', paymentTypeId: 'cash' });
  });

  it("prefers the trip's own payment type to a later one of another trip", async () => {
    const database = await openDatabaseWithRates();
    await database.write((transaction) =>
      insertExpenseFixture(transaction, { tripId: 'other', paymentTypeId: 'fuel-card' }),
    );

    const defaults = await database.read((reader) => getExpenseDefaults(reader, 'past'));
    expect(defaults.paymentTypeId).toBe('cash');
  });

  it('skips an archived payment type', async () => {
    const database = await openDatabaseWithRates();
    await database.write((transaction) =>
      setLibraryEntryArchived(transaction, 'paymentType', 'cash', true),
    );

    const defaults = await database.read((reader) => getExpenseDefaults(reader, 'past'));
    expect(defaults.paymentTypeId).toBe('company-card');
  });
});
