import { type Page, test } from '@playwright/test';
import {
  fillField,
  openPreview,
  openScreen,
  pressButton,
  pressRadio,
  writeRecords,
} from '../preview';
import { captureScreen } from './capture';

async function passWelcome(page: Page) {
  await writeRecords(page, (transaction) =>
    transaction.run('UPDATE settings SET is_welcome_seen = 1'),
  );
  await openScreen(page, []);
}

/** Four engines and an APU, long names, and six-digit amounts in three currencies. */
function insertLargeTrip(page: Page) {
  return writeRecords(page, async (transaction, fixtures) => {
    const components = ['airframe', 'engine1', 'engine2', 'engine3', 'engine4', 'apu'] as const;
    const aircraftId = await fixtures.insertAircraftFixture(transaction, {
      registration: 'VP-BLX',
      type: 'Boeing 747-8 Intercontinental Business Jet',
      operator: 'Transcontinental Executive Aviation Management (Bermuda) Limited',
      engineCount: 4,
      counters: components.map((component) => ({
        component,
        hourTenths: 1_042_106,
        cycles: 28_740,
      })),
    });
    const tripId = await fixtures.insertTripFixture(transaction, {
      aircraftId,
      picId: await fixtures.insertPilotFixture(transaction, 'Maximiliane von Hohenberg-Carreño'),
      client: 'Whitlock, Featherstonehaugh & Partners International Holdings',
    });
    await fixtures.insertLegFixture(transaction, { tripId });
    for (const currency of ['USD', 'EUR', 'CHF']) {
      const expense = { tripId, currency, amountMinorUnits: 48_621_075 };
      await fixtures.insertExpenseFixture(transaction, { ...expense, paymentTypeId: 'cash' });
    }
    return { aircraftId, tripId };
  });
}

test('trips on first launch', async ({ page }) => {
  await openPreview(page, 'empty');
  await passWelcome(page);
  await captureScreen(page, 'trips-empty');
  await pressButton(page, 'New trip');
  await captureScreen(page, 'trips-new-first');
  await fillField(page, 'Client', 'Lund Design');
  await pressButton(page, 'Back');
  await captureScreen(page, 'trips-empty-unfinished');
  await openScreen(page, [{ name: 'OwedTrips' }]);
  await captureScreen(page, 'trips-owed-empty');
  await openScreen(page, [{ name: 'AircraftTrips', params: { aircraftId: 'unknown' } }]);
  await captureScreen(page, 'trips-aircraft-empty');
  await openScreen(page, [{ name: 'CloseTrip', params: { tripId: 'unknown' } }]);
  await captureScreen(page, 'trips-close-missing');
});

test('trips list and new trip', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: /^Owed to you/ }).waitFor();
  await page.getByRole('button', { name: /^Leg in progress/ }).waitFor();
  await captureScreen(page, 'trips-list');
  await page.getByRole('searchbox').fill('LFPB');
  await captureScreen(page, 'trips-no-results');
  await pressButton(page, 'Clear search');
  await pressButton(page, /^Owed to you/);
  await captureScreen(page, 'trips-owed');
  await pressButton(page, 'Back');
  await pressButton(page, 'New trip');
  await captureScreen(page, 'trips-new-offer');
  await fillField(page, 'Trip number', '2027-001');
  await captureScreen(page, 'trips-new-duplicate');
});

test('draft trip', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, /^Leg in progress/);
  await captureScreen(page, 'trips-editor');
  await pressButton(page, 'Close trip');
  await page.getByRole('button', { name: 'Close with open checklist', disabled: false }).waitFor();
  await captureScreen(page, 'trips-close-blocked');
  await pressButton(page, 'Back');
  await pressButton(page, /N482TS · Citation/);
  await captureScreen(page, 'trips-editor-details');
  await pressButton(page, /^Aircraft: /);
  await captureScreen(page, 'trips-aircraft-picker');
  await pressRadio(page, 'N19KA');
  await captureScreen(page, 'trips-change-aircraft');
});

test('closed trip', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, /2027-002/);
  await captureScreen(page, 'trips-closed');
  await pressButton(page, 'Mark paid');
  await captureScreen(page, 'trips-closed-paid');
  await pressButton(page, /^Paid .*€/);
  await captureScreen(page, 'trips-payment-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Trip actions');
  await captureScreen(page, 'trips-menu');
  await pressButton(page, 'Reopen trip');
  await captureScreen(page, 'trips-reopen');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Trip actions');
  await pressButton(page, 'Delete trip');
  await captureScreen(page, 'trips-delete');
  const tripId = await writeRecords(page, async (transaction, fixtures) => {
    const { id } = await transaction.getOne<{ id: string }>(
      "SELECT id FROM trips WHERE status = 'Sent'",
    );
    await fixtures.insertExpenseFixture(transaction, { tripId: id });
    return id;
  });
  await openScreen(page, [{ name: 'Trip', params: { tripId } }]);
  await captureScreen(page, 'trips-sent-changed');
  await captureScreen(page, 'trips-send-history', {
    scrollTo: page.getByRole('heading', { name: 'Send history' }),
  });
});

test('trip with long content', async ({ page }) => {
  await openPreview(page);
  const { aircraftId, tripId } = await insertLargeTrip(page);
  await openScreen(page, [
    { name: 'Trip', params: { tripId } },
    { name: 'BeginValues', params: { tripId } },
  ]);
  await fillField(page, 'Airframe hours', '104198.3');
  await pressButton(page, 'Same difference for each engine');
  await captureScreen(page, 'trips-begin-values');
  await pressButton(page, 'Done');
  await captureScreen(page, 'trips-editor-overridden');
  await pressButton(page, /^VP-BLX · /);
  await captureScreen(page, 'trips-editor-long');
  await pressButton(page, /^Begin values/);
  await pressButton(page, "Reset to the aircraft's totals");
  await captureScreen(page, 'trips-begin-reset');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close trip');
  await fillField(page, 'Engine 1 hours', '12');
  await fillField(page, 'Airframe hours', '104200');
  await captureScreen(page, 'trips-close-corrected');
  await pressButton(page, 'Reset Engine 1');
  await pressButton(page, 'Close trip');
  await captureScreen(page, 'trips-close-discard');
  await pressButton(page, 'Replace and close');
  await page.getByRole('button', { name: 'Send report' }).waitFor();
  await captureScreen(page, 'trips-closed-long');
  await captureScreen(page, 'trips-closed-details', {
    scrollTo: page.getByRole('group', { name: /^Client: / }),
  });
  await pressButton(page, 'Back');
  await captureScreen(page, 'trips-list-long');
  await openScreen(page, [{ name: 'AircraftTrips', params: { aircraftId } }]);
  await captureScreen(page, 'trips-aircraft');
});
