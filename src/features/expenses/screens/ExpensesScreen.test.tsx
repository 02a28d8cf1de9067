import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findExpense } from '@/database/expenses';
import { savePhoto } from '@/operations/save-photo';
import {
  insertAircraftFixture,
  insertExpenseFixture,
  insertTripFixture,
} from '../../../../dev/fixtures';
import { renderApp, settleApp } from '../../../../test/render-app';
import { pressButton, pressRadio, pressTab, typeText } from '../../../../test/user-actions';

const IMAGE = { uri: 'file:///cache/source.jpg', width: 600, height: 800 };

/** An Unassigned taxi ride with a receipt, and a trip with fuel, a meal and a day rate. */
async function renderExpensesTab() {
  const app = await renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      const tripId = await insertTripFixture(transaction, { aircraftId });
      const expenses = [
        { id: 'taxi', typeId: 'ground-transport', vendor: 'City Cab', amountMinorUnits: 3840 },
        { tripId },
        { tripId, typeId: 'meals', vendor: null, amountMinorUnits: 8600, currency: 'EUR' },
        {
          tripId,
          typeId: 'day-rate',
          quantityHundredths: 100,
          rateThousandths: 1_500_000,
          amountMinorUnits: 150_000,
        },
      ];
      for (const expense of expenses) await insertExpenseFixture(transaction, expense);
      return tripId;
    },
    prepare: (context) => savePhoto(context, { kind: 'expense', id: 'taxi' }, IMAGE),
  });
  await pressTab('Expenses');
  await screen.findByText('Ground transport');
  return app;
}

/** Swipe actions are hidden from queries. The four expenses' follow those of the Trips tab. */
async function pressFirstSwipeAction(label: string) {
  fireEvent.press(screen.getAllByLabelText(label, { includeHiddenElements: true }).at(-4)!);
  await settleApp();
}

it("shows a trip's total per currency", async () => {
  await renderExpensesTab();

  expect(screen.getByText('$2,986.20 + €86.00')).toBeVisible();
});

it('marks only the expenses that need a receipt and have none', async () => {
  await renderExpensesTab();

  const rows = screen.getAllByRole('button', { name: /, No receipt$/ });
  expect(rows).toEqual([
    screen.getByRole('button', { name: /^Meals/ }),
    screen.getByRole('button', { name: /^Fuel/ }),
  ]);
});

it('filters by category', async () => {
  await renderExpensesTab();
  await pressRadio('Aircraft');

  await waitFor(() => expect(screen.queryAllByText('Meals')).toHaveLength(0));
});

it('shows a no-results state for a search without matches', async () => {
  await renderExpensesTab();
  await typeText('Vendor, type or trip', 'zzz');

  expect(await screen.findByText('No matching expenses')).toBeVisible();
});

it('deletes an expense from its swipe action', async () => {
  await renderExpensesTab();
  await pressFirstSwipeAction('Delete');
  await screen.findByText('Expense deleted.');

  await waitFor(() => expect(screen.queryAllByText('Ground transport')).toHaveLength(0));
});

it('restores the expense with its receipt on Undo', async () => {
  const app = await renderExpensesTab();
  await pressFirstSwipeAction('Delete');
  await pressButton('Undo');

  expect((await app.read((reader) => findExpense(reader, 'taxi')))?.receiptPages).toHaveLength(1);
});

it("adds a moved expense to the trip's total", async () => {
  await renderExpensesTab();
  await pressFirstSwipeAction('Move');
  await pressRadio('2027-001 · N482TS');

  expect(await screen.findByText('$3,024.60 + €86.00')).toBeVisible();
});

it('marks a stored expense whose edit is unfinished', async () => {
  await renderExpensesTab();
  await pressButton(/^Ground transport/);
  await typeText('Amount', '0');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /\$38\.40.*Unfinished$/ })).toBeVisible();
});
