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

/** Returns the sample data's Draft and its Sent trip, both in N482TS. */
function readSampleTrips(page: Page) {
  return writeRecords(page, async (transaction) => {
    const source =
      'SELECT id AS tripId, aircraft_id AS aircraftId FROM trips WHERE status = :status';
    type Ids = { tripId: string; aircraftId: string };
    return {
      draft: await transaction.getOne<Ids>(source, { status: 'Draft' }),
      sent: await transaction.getOne<Ids>(source, { status: 'Sent' }),
    };
  });
}

/** A four-engine jet with squawks of each kind and 240 readings, on a closed trip and a Draft. */
function insertBusyAircraft(page: Page) {
  return writeRecords(page, async (transaction, fixtures) => {
    const aircraftId = await fixtures.insertAircraftFixture(transaction, {
      registration: 'VP-BLX',
      type: 'Boeing 747-8 Intercontinental BBJ',
      engineCount: 4,
    });
    const closedTripId = await fixtures.insertTripFixture(transaction, { aircraftId });
    await fixtures.insertLegFixture(transaction, { tripId: closedTripId });
    await fixtures.insertSquawkFixture(transaction, {
      id: 'hydraulics',
      aircraftId,
      tripId: closedTripId,
      system: 'Hydraulics, left body gear steering actuator',
      description:
        'Steady drip from the actuator after shutdown, about ten drops a minute. System 1 ' +
        'quantity fell from 0.94 to 0.81 in cruise. Maintenance control is advised.',
      severity: 'Grounding',
    });
    for (let index = 0; index < 240; index += 1) {
      const takenAt = transaction.now - (242 - index) * 86_400_000;
      const ittCelsius = Math.round(810 + index / 7 + 4 * Math.sin(index * 1.7));
      await fixtures.insertTrendEntryFixture(transaction, closedTripId, [{ takenAt, ittCelsius }]);
    }
    await fixtures.closeTripFixture(transaction, closedTripId);

    const tripId = await fixtures.insertTripFixture(transaction, { aircraftId });
    const legId = await fixtures.insertLegFixture(transaction, { tripId });
    await fixtures.insertSquawkFixture(transaction, { aircraftId, tripId, status: 'Closed' });
    const reading = { legId, ittCelsius: 846, fuelFlowTenths: 62_405 };
    const entryId = await fixtures.insertTrendEntryFixture(transaction, tripId, [
      reading,
      reading,
      { ...reading, n2Tenths: null },
      reading,
    ]);
    return { aircraftId, closedTripId, tripId, entryId };
  });
}

test('squawks', async ({ page }) => {
  await openPreview(page);
  const { aircraftId, closedTripId, tripId } = await insertBusyAircraft(page);
  await page.evaluate(async () => {
    const image = await preview.loadSampleImage('gear');
    await preview.savePhoto(
      await preview.openContext(),
      { kind: 'squawk', id: 'hydraulics' },
      image,
    );
  });
  await openScreen(page, [
    { name: 'Aircraft', params: { aircraftId } },
    { name: 'TripSquawks', params: { tripId: closedTripId } },
    { name: 'TripSquawks', params: { tripId } },
  ]);
  await captureScreen(page, 'maintenance-squawks');
  await pressButton(page, /^Edit squawk: Hydraulics/);
  await captureScreen(page, 'maintenance-squawk-editor');
  await pressButton(page, 'Delete squawk');
  await captureScreen(page, 'maintenance-squawk-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByText(/^As they stood/).waitFor();
  await captureScreen(page, 'maintenance-squawks-closed-trip');
  await pressButton(page, 'Back');
  await page.getByText(/^Grounding squawk: /).waitFor();
  await captureScreen(page, 'maintenance-aircraft-grounded');
  await pressButton(page, /^Closed squawks/);
  await captureScreen(page, 'maintenance-closed-squawks');
});

test('empty states of a turboprop', async ({ page }) => {
  await openPreview(page);
  const { aircraftId, tripId } = await writeRecords(page, async (transaction, fixtures) => {
    const id = await fixtures.insertAircraftFixture(transaction, {
      registration: 'N12PC',
      type: 'Pilatus PC-12 NG',
      engineKind: 'Turboprop',
      torqueUnit: 'psi',
      engineCount: 1,
    });
    return {
      aircraftId: id,
      tripId: await fixtures.insertTripFixture(transaction, { aircraftId: id }),
    };
  });
  await openScreen(page, [
    { name: 'TripSquawks', params: { tripId } },
    { name: 'Postflight', params: { tripId } },
    { name: 'TripTrends', params: { tripId } },
    { name: 'TrendExport', params: { aircraftId } },
  ]);
  await captureScreen(page, 'maintenance-trend-export-empty');
  await pressButton(page, 'Back');
  await captureScreen(page, 'maintenance-trends-empty');
  await pressButton(page, 'Add reading');
  await captureScreen(page, 'maintenance-trend-entry-empty');
  await fillField(page, 'Torque', '36.9');
  await fillField(page, 'Np', '1700');
  await fillField(page, 'ITT', '742');
  await captureScreen(page, 'maintenance-trend-entry-turboprop');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await captureScreen(page, 'maintenance-postflight-empty');
  await pressButton(page, 'Back');
  await captureScreen(page, 'maintenance-squawks-empty');
  await pressButton(page, 'Add squawk');
  await captureScreen(page, 'maintenance-squawk-new');
  await pressRadio(page, 'Grounding');
  await pressButton(page, 'Done');
  await page.getByText('Description is required.').waitFor();
  await captureScreen(page, 'maintenance-squawk-errors');
});

test('checklists', async ({ page }) => {
  await openPreview(page);
  const { draft, sent } = await readSampleTrips(page);
  await openScreen(page, [
    { name: 'Checklists' },
    { name: 'Postflight', params: { tripId: sent.tripId } },
    { name: 'Postflight', params: { tripId: draft.tripId } },
  ]);
  for (const name of ['Gear pins installed', 'Pitot covers on', 'Oil levels checked']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'maintenance-postflight');
  await pressButton(page, 'Back');
  await captureScreen(page, 'maintenance-postflight-closed-trip');
  await pressButton(page, 'Back');
  await captureScreen(page, 'maintenance-checklists');
  await pressButton(page, /^.?\s*N482TS/);
  await captureScreen(page, 'maintenance-checklist-editor');
  await pressButton(page, 'Add item');
  await fillField(
    page,
    'Item',
    'Galley emptied, coffee maker drained and potable water purged below 0 °C',
  );
  await captureScreen(page, 'maintenance-checklist-item');
  await pressButton(page, 'Done');
  await pressButton(page, 'Reorder');
  await captureScreen(page, 'maintenance-checklist-reorder');
  await pressButton(page, 'Done');
  await pressButton(page, 'Pitot covers on');
  await pressButton(page, 'Delete item');
  await captureScreen(page, 'maintenance-checklist-item-delete');
});

test('trends', async ({ page }) => {
  await openPreview(page);
  const { draft } = await readSampleTrips(page);
  await openScreen(page, [
    { name: 'TrendExport', params: { aircraftId: draft.aircraftId } },
    { name: 'TripTrends', params: { tripId: draft.tripId } },
  ]);
  await captureScreen(page, 'maintenance-trends');
  await pressButton(page, /^Edit reading/);
  await page.getByRole('img', { name: /ITT readings/ }).waitFor();
  await captureScreen(page, 'maintenance-trend-entry');
  await pressButton(page, /, change$/);
  await captureScreen(page, 'maintenance-trend-leg-menu');
  await pressButton(page, 'Close');
  await fillField(page, 'ITT', '6880');
  await pressRadio(page, 'Engine 2');
  await fillField(page, 'N1', '964');
  await captureScreen(page, 'maintenance-trend-entry-errors');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressRadio(page, '30 days');
  await captureScreen(page, 'maintenance-trend-export');
});

test('trends of four engines', async ({ page }) => {
  await openPreview(page);
  const { tripId } = await insertBusyAircraft(page);
  await openScreen(page, [{ name: 'TripTrends', params: { tripId } }]);
  await captureScreen(page, 'maintenance-trends-four-engines');
  await pressButton(page, /^Edit reading/);
  await captureScreen(page, 'maintenance-trend-entry-four-engines');
  await pressButton(page, 'Back');
  await pressButton(page, 'Send trend data');
  await page.getByLabel('Engine rows: 4').waitFor();
  await captureScreen(page, 'maintenance-trend-export-trip');
});
