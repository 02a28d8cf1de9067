import { type Page, test } from '@playwright/test';
import { fillField, openPreview, openScreen, pressButton, writeRecords } from '../preview';
import { captureScreen } from './capture';

function findSampleTrip(page: Page) {
  return writeRecords(page, (transaction) =>
    transaction.getOne<{ tripId: string; legId: string }>(
      'SELECT trip_id AS tripId, id AS legId FROM legs ORDER BY rowid DESC LIMIT 1',
    ),
  );
}

/** Four engines, long names, six-digit fuel, a midnight crossing and an overlap. */
function insertLongTrip(page: Page) {
  return writeRecords(page, async (transaction, fixtures) => {
    const aircraftId = await fixtures.insertAircraftFixture(transaction, {
      registration: 'N747LX',
      engineCount: 4,
    });
    const tripId = await fixtures.insertTripFixture(transaction, { aircraftId });
    const legId = await fixtures.insertLegFixture(transaction, {
      tripId,
      fromAirport: 'OMDW',
      toAirport: 'MMMX',
      date: '2027-01-05',
      outMinutes: 1328,
      offMinutes: 1350,
      onMinutes: 2365,
      inMinutes: 2380,
      fuelUplift: { quantityTenths: 1_824_505, unit: 'L' },
      fuelRemaining: { quantityTenths: 284_000, unit: 'kg' },
      passengerIds: [
        await fixtures.insertPassengerFixture(
          transaction,
          'Maximiliana Guadalupe Featherstonehaugh-Cholmondeley de la Torre',
        ),
        await fixtures.insertPassengerFixture(transaction, 'Wei Chen'),
      ],
      remarks: 'Held 25 minutes for weather. One go-around for traffic on the runway.',
      landings: 2,
      operationKind: 'Part 135',
      oilAddedTenths: [10, null, 5, 15],
    });
    await fixtures.insertLegFixture(transaction, { tripId, date: '2027-01-06' });
    return { tripId, legId };
  });
}

test('leg editor', async ({ page }) => {
  await openPreview(page);
  const { tripId, legId } = await findSampleTrip(page);
  await openScreen(page, [{ name: 'LegEditor', params: { tripId, legId } }]);
  await fillField(page, 'Fuel uplift', '620');
  await fillField(page, 'On', '0305');
  await captureScreen(page, 'legs-editor-error');
  await pressButton(page, 'Next day');
  await fillField(page, 'In', '0312');
  await captureScreen(page, 'legs-editor-next-day');
  await pressButton(page, /^Fuel uplift unit/);
  await captureScreen(page, 'legs-fuel-unit');
  await pressButton(page, 'US gallons (gal)');
  await pressButton(page, 'Add passengers');
  await captureScreen(page, 'legs-passengers');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete leg');
  await captureScreen(page, 'legs-delete');
});

test('new leg', async ({ page }) => {
  await openPreview(page, 'sample');
  const tripId = await writeRecords(page, async (transaction, fixtures) => {
    const aircraftId = await fixtures.insertAircraftFixture(transaction, { registration: 'N7TS' });
    return fixtures.insertTripFixture(transaction, { aircraftId });
  });
  await openScreen(page, [{ name: 'Trip', params: { tripId } }]);
  await captureScreen(page, 'legs-list-empty');
  await pressButton(page, 'Add leg');
  await captureScreen(page, 'legs-editor-new');
  await fillField(page, 'From', 'KT');
  await pressButton(page, 'Back');
  await captureScreen(page, 'legs-list-unfinished');
});

test('leg in progress', async ({ page }) => {
  await openPreview(page);
  const { tripId } = await findSampleTrip(page);
  await openScreen(page, [{ name: 'Trip', params: { tripId } }]);
  await captureScreen(page, 'legs-active-airborne');
  await pressButton(page, 'Reorder legs');
  await captureScreen(page, 'legs-reorder');
  await pressButton(page, 'Done');
  await pressButton(page, 'On now');
  await page.getByRole('button', { name: 'In now' }).waitFor();
  await captureScreen(page, 'legs-active-taxi-in');
  await page.clock.setSystemTime('2027-01-09T00:09:00Z');
  await pressButton(page, 'In now');
  await page.getByText('Leg 3 · Complete').waitFor();
  await captureScreen(page, 'legs-active-complete');
  await pressButton(page, 'Return leg');
  await page.getByRole('button', { name: 'Out now' }).waitFor();
  await captureScreen(page, 'legs-active-ready');
});

test('long values', async ({ page }) => {
  await openPreview(page);
  const { tripId } = await insertLongTrip(page);
  await openScreen(page, [{ name: 'Trip', params: { tripId } }]);
  await captureScreen(page, 'legs-list-overlap', {
    scrollTo: page.getByRole('heading', { name: /^Legs/ }),
  });
  await pressButton(page, /^Leg 1 /);
  await captureScreen(page, 'legs-editor-long');
  await captureScreen(page, 'legs-editor-fuel', {
    scrollTo: page.getByText('Fuel uplift', { exact: true }),
  });
  await captureScreen(page, 'legs-editor-more', {
    scrollTo: page.getByRole('heading', { name: 'More' }),
  });
  await pressButton(page, /^Operation: /);
  await captureScreen(page, 'legs-operation');
});

test('leg of a closed trip', async ({ page }) => {
  await openPreview(page);
  await insertLongTrip(page);
  const tripId = await writeRecords(page, async (transaction, fixtures) => {
    const { id } = await transaction.getOne<{ id: string }>(
      'SELECT id FROM trips ORDER BY sequence DESC LIMIT 1',
    );
    await fixtures.closeTripFixture(transaction, id);
    return id;
  });
  await openScreen(page, [{ name: 'Trip', params: { tripId } }]);
  await pressButton(page, /^Leg 1 /);
  await captureScreen(page, 'legs-details');
});

test('date sheet', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, /^Leg in progress/);
  await pressButton(page, /^Leg 1 /);
  await pressButton(page, /date/i);
  await captureScreen(page, 'legs-date');
});
