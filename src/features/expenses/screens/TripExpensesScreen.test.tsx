import { screen } from '@testing-library/react-native';
import { recordSend } from '@/database/share-events';
import { markTripPaid } from '@/database/trip-payments';
import { getTrip } from '@/database/trips';
import { insertExpenseFixture } from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { insertClosedTripFixture } from '../../../../test/report-fixtures';
import { pressButton } from '../../../../test/user-actions';

/** USD 100.00 was sent and paid. Then USD 30.00 and USD 12.00 were added. */
function renderTripWithLateExpenses() {
  return renderApp({
    seed: async (transaction) => {
      const { tripId } = await insertClosedTripFixture(transaction);
      const cashExpense = { tripId, paymentTypeId: 'cash' };
      await insertExpenseFixture(transaction, { ...cashExpense, amountMinorUnits: 10_000 });
      const { revision } = await getTrip(transaction, tripId);
      await recordSend(transaction, { tripId, revision, formats: ['PDF'], channel: 'Email' });
      await markTripPaid(transaction, tripId);
      await insertExpenseFixture(transaction, { ...cashExpense, amountMinorUnits: 3000 });
      await insertExpenseFixture(transaction, { ...cashExpense, amountMinorUnits: 1200 });
      return tripId;
    },
    getRoutes: (tripId) => [{ name: 'TripExpenses', params: { tripId } }],
  });
}

it('shows the total of the expenses that were added after a payment', async () => {
  await renderTripWithLateExpenses();

  expect(await screen.findByText('$42.00')).toBeVisible();
});

it('opens Send report from the notice of a change', async () => {
  await renderTripWithLateExpenses();
  await pressButton('Send again');

  expect(await screen.findByRole('button', { name: 'Send by e-mail' })).toBeVisible();
});
