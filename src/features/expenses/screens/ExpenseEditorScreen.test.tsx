import { screen } from '@testing-library/react-native';
import { savePaymentType } from '@/database/expense-types';
import { findExpense } from '@/database/expenses';
import { listDraftsByKind } from '@/database/form-drafts';
import { findTrip } from '@/database/trips';
import {
  insertAircraftFixture,
  insertExpenseFixture,
  insertTripFixture,
} from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import {
  fillField,
  pickDate,
  pressButton,
  pressRadio,
  typeText,
} from '../../../../test/user-actions';

/** The trip has one expense, "stored": Fuel for EUR 1,486.20 in cash. */
async function renderEditor(expenseId: 'new' | 'stored') {
  const app = await renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      const tripId = await insertTripFixture(transaction, { aircraftId });
      const expense = { id: 'stored', tripId, currency: 'EUR', paymentTypeId: 'cash' };
      await insertExpenseFixture(transaction, expense);
      return tripId;
    },
    getRoutes: (tripId) => [{ name: 'ExpenseEditor', params: { expenseId, tripId } }],
  });
  return { ...app, readExpense: () => app.read((reader) => findExpense(reader, expenseId)) };
}

it("stores a new expense with the trip's last currency and payment type", async () => {
  const app = await renderEditor('new');
  await typeText('Amount', '15,38');
  await pressRadio('Pilot');
  await pressRadio('Meals');
  await pressButton('Done');

  expect(await app.readExpense()).toMatchObject({
    tripId: app.seeded,
    amountMinorUnits: 1538,
    currency: 'EUR',
    paymentTypeName: 'Cash',
    category: 'Pilot',
    date: '2027-01-10',
  });
});

it('says that a cash expense is owed to the pilot', async () => {
  await renderEditor('new');

  expect(await screen.findByText('Owed to you')).toBeVisible();
});

it('says that a company card expense is paid by the operator', async () => {
  await renderEditor('new');
  await pressButton('Paid with: Cash');
  await pressRadio('Company card');

  expect(await screen.findByText('Paid by the operator')).toBeVisible();
});

it('says that a stored expense is owed after its payment type changed in Library', async () => {
  await renderApp({
    seed: async (transaction) => {
      await insertExpenseFixture(transaction, { id: 'stored', paymentTypeId: 'cash' });
      await savePaymentType(transaction, { id: 'cash', name: 'Cash', isReimbursed: false });
    },
    getRoutes: () => [{ name: 'ExpenseEditor', params: { expenseId: 'stored', tripId: null } }],
  });

  expect(await screen.findByText('Owed to you')).toBeVisible();
});

it('stores nothing when left untouched', async () => {
  const app = await renderEditor('new');
  await pressButton('Back');

  expect(await app.read((reader) => listDraftsByKind(reader, 'expense'))).toEqual([]);
});

it('restores an invalid amount after a restart', async () => {
  const app = await renderEditor('new');
  await typeText('Amount', '12x');
  await app.restart();

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('12x');
});

it('shows a field error instead of rounding when the currency has fewer decimals', async () => {
  await renderEditor('stored');
  await pressButton('Currency: EUR');
  await typeText('Code, name or country', 'japan');
  await pressRadio('JPY');

  expect(await screen.findByText('Amount must be a whole number.')).toBeVisible();
});

it('stores the picked date', async () => {
  const app = await renderEditor('stored');
  await pressButton('Date: Jan 8, 2027');
  await pickDate('2027-02-17');

  expect((await app.readExpense())?.date).toBe('2027-02-17');
});

it('fills the vendor from a suggestion', async () => {
  await renderEditor('new');
  await typeText('Vendor', 'roar');
  await pressButton('Roaring Fork Air');

  expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Roaring Fork Air');
});

it('stores a day rate as quantity × rate', async () => {
  const app = await renderEditor('new');
  await pressRadio('Pilot');
  await pressRadio('Day rate');
  await fillField('Days', '2.5');
  await fillField('Rate per day', '1500');

  expect(await app.readExpense()).toMatchObject({ amountMinorUnits: 375_000, isReimbursed: true });
});

it('adds an expense type from the picker', async () => {
  const app = await renderEditor('stored');
  await pressButton('Type: Fuel');
  await typeText('Search or type a new name', 'Oxygen');
  await pressButton('Add “Oxygen”');

  expect(await app.readExpense()).toMatchObject({ typeName: 'Oxygen', category: 'Aircraft' });
});

it('asks whether a payment type from the picker is reimbursed', async () => {
  const app = await renderEditor('stored');
  await pressButton('Paid with: Cash');
  await typeText('Search or type a new name', 'My Amex');
  await pressButton('Add “My Amex”');
  await pressButton('Yes, it is owed to me');

  expect(await app.readExpense()).toMatchObject({ paymentTypeName: 'My Amex', isReimbursed: true });
});

it('moves the expense to Unassigned', async () => {
  const app = await renderEditor('stored');
  await pressButton('Trip: 2027-001');
  await pressButton('Unassigned');

  expect((await app.readExpense())?.tripId).toBeNull();
});

it('leaves the trip unchanged when the camera is cancelled', async () => {
  const app = await renderEditor('stored');
  app.services.imagePicker.outcome = 'cancelled';
  await pressButton('Capture receipt');
  await pressButton('Done');

  expect((await app.read((reader) => findTrip(reader, app.seeded)))?.revision).toBe(1);
});

it('deletes the expense after a confirmation', async () => {
  const app = await renderEditor('stored');
  await pressButton('Delete expense');
  await pressButton('Delete');

  expect(await app.readExpense()).toBeNull();
});
