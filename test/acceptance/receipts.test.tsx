import { fireEvent, screen, within } from '@testing-library/react-native';
import { listTripExpenses } from '@/database/expenses';
import { insertAircraftFixture, insertExpenseFixture, insertTripFixture } from '../../dev/fixtures';
import { renderApp } from '../render-app';
import { pressButton, pressRadio, typeText } from '../user-actions';

function renderDraftTrip(isCameraAllowed = true) {
  return renderApp({
    configure: (services) => {
      services.imagePicker.isCameraAllowed = isCameraAllowed;
    },
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      const tripId = await insertTripFixture(transaction, { aircraftId });
      await insertExpenseFixture(transaction, { tripId, amountMinorUnits: 10_000 });
      return tripId;
    },
    getRoutes: (tripId) => [{ name: 'Trip', params: { tripId } }],
  });
}

async function addExpenseWithReceipt() {
  await pressButton('Add expense');
  await typeText('Amount', '245');
  await pressButton('Type: Choose');
  await pressRadio('Handling');
  await pressButton('Capture receipt');
  await pressButton('Use photo');
  await pressButton('No');
  await pressButton('Done');
}

afterEach(() => jest.restoreAllMocks());

it('AC-6 shows a thumbnail on an expense with a camera receipt', async () => {
  await renderDraftTrip();
  await addExpenseWithReceipt();
  await pressButton(/^Expenses/);

  const row = await screen.findByRole('button', { name: /^Handling/ });
  expect(within(row).getByLabelText('Photo')).toBeVisible();
});

it('AC-6 records that the paper receipt is not kept', async () => {
  const app = await renderDraftTrip();
  await addExpenseWithReceipt();

  const expenses = await app.read((reader) => listTripExpenses(reader, app.seeded));
  expect(expenses[1]).toMatchObject({ typeName: 'Handling', isPaperKept: false });
});

it('AC-6 adds the expense to the trip total', async () => {
  await renderDraftTrip();
  await addExpenseWithReceipt();

  expect(await screen.findByText('2 · $345.00')).toBeVisible();
});

it('stores an expense with a camera receipt in 7 taps from the Trip editor', async () => {
  const app = await renderDraftTrip();
  const pressSpy = jest.spyOn(fireEvent, 'press');
  await addExpenseWithReceipt();

  const expenses = await app.read((reader) => listTripExpenses(reader, app.seeded));
  expect(expenses[1]?.receiptPages).toHaveLength(1);
  expect(pressSpy).toHaveBeenCalledTimes(7);
});

describe('with camera access denied', () => {
  async function pressCaptureReceipt() {
    const app = await renderDraftTrip(false);
    await pressButton('Add expense');
    await pressButton('Capture receipt');
    return app;
  }

  it('AC-9 explains why the camera is needed', async () => {
    await pressCaptureReceipt();

    expect(await screen.findByText(/needs the camera to photograph receipts/)).toBeVisible();
  });

  it('AC-9 takes the receipt from the photo library instead', async () => {
    const app = await pressCaptureReceipt();
    await pressButton('Choose from photo library');
    await screen.findByRole('button', { name: 'Use photo' });

    expect(app.services.imagePicker.openedSources).toEqual(['library']);
  });

  it('AC-9 links to the system settings', async () => {
    const app = await pressCaptureReceipt();
    await pressButton('Open Settings');

    expect(app.services.openedUrls).toEqual(['app-settings:']);
  });
});
