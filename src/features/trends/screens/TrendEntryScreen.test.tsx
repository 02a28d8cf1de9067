import { screen } from '@testing-library/react-native';
import { listTripReadings } from '@/database/trend-readings';
import type { AircraftDetails } from '@/domain/aircraft';
import type { TrendReading } from '@/domain/trend';
import {
  insertAircraftFixture,
  insertLegFixture,
  insertTrendEntryFixture,
  insertTripFixture,
} from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { fillField, pressButton, pressRadio, typeText } from '../../../../test/user-actions';

async function renderEntry({
  aircraft = {} as Partial<AircraftDetails>,
  reading = {} as Partial<TrendReading>,
  isStored = false,
} = {}) {
  const app = await renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction, aircraft);
      const tripId = await insertTripFixture(transaction, { aircraftId });
      await insertLegFixture(transaction, { tripId, id: 'first' });
      await insertLegFixture(transaction, { tripId, id: 'second', date: '2027-01-09' });
      const entryId = isStored
        ? await insertTrendEntryFixture(transaction, tripId, [reading])
        : 'new';
      return { tripId, entryId };
    },
    getRoutes: ({ tripId, entryId }) => [
      { name: 'TripTrends', params: { tripId } },
      { name: 'TrendEntry', params: { tripId, entryId } },
    ],
  });
  function listReadings() {
    return app.read((reader) => listTripReadings(reader, app.seeded.tripId));
  }
  return { ...app, listReadings };
}

it('stores one reading per engine, with shared conditions, on the latest leg', async () => {
  const app = await renderEntry();
  await fillField('Altitude', '43,000');
  await fillField('ITT', '688');
  await pressRadio('Engine 2');
  await typeText('ITT', '691');
  await pressButton('Done');

  expect(await app.listReadings()).toMatchObject([
    { enginePosition: 1, legId: 'second', altitudeFeet: 43_000, ittCelsius: 688, n1Tenths: null },
    { enginePosition: 2, legId: 'second', altitudeFeet: 43_000, ittCelsius: 691, n1Tenths: null },
  ]);
});

it('stores the picked leg', async () => {
  const app = await renderEntry({ isStored: true });
  await pressButton('No leg, change');
  await pressButton('Leg 1 · KTEB → KASE');

  expect(await app.listReadings()).toMatchObject([{ legId: 'first' }]);
});

it('makes OAT negative with the sign button', async () => {
  const app = await renderEntry({ isStored: true });
  await typeText('OAT', '48.5');
  await pressButton('Change sign of OAT');

  expect(await app.listReadings()).toMatchObject([{ oatTenths: -485 }]);
});

it('stores torque, Np and Ng for a turboprop', async () => {
  const app = await renderEntry({ aircraft: { engineKind: 'Turboprop' } });
  await fillField('Torque', '1950');
  await fillField('Np', '1700');
  await fillField('Ng', '98.7');

  expect(await app.listReadings()).toMatchObject([
    { torqueFootPoundTenths: 19_500, npTenths: 17_000, ngTenths: 987 },
  ]);
});

it("stores torque in the aircraft's unit", async () => {
  const app = await renderEntry({ aircraft: { engineKind: 'Turboprop', torqueUnit: 'psi' } });
  await fillField('Torque', '36.9');

  expect(await app.listReadings()).toMatchObject([
    { torquePsiTenths: 369, torqueFootPoundTenths: null },
  ]);
});

it("keeps a reading's torque unit when it is edited after the aircraft's unit changed", async () => {
  const app = await renderEntry({
    aircraft: { engineKind: 'Turboprop', torqueUnit: '%' },
    reading: { torquePsiTenths: 369 },
    isStored: true,
  });
  await fillField('ITT', '701');

  expect(await app.listReadings()).toMatchObject([
    { ittCelsius: 701, torquePsiTenths: 369, torquePercentTenths: null },
  ]);
});

it('shows a field error for an implausible ITT', async () => {
  await renderEntry();
  await fillField('ITT', '6880');

  expect(await screen.findByText('ITT must be 1,300 or less.')).toBeVisible();
});

it('clears the error once the value is corrected', async () => {
  await renderEntry();
  await fillField('ITT', '6880');
  await screen.findByText('ITT must be 1,300 or less.');
  await typeText('ITT', '688');

  expect(screen.queryByText('ITT must be 1,300 or less.')).toBeNull();
});

it('links to the error of a hidden engine', async () => {
  await renderEntry();
  await typeText('ITT', '6880');
  await pressRadio('Engine 2');
  await pressButton('Show engine 1');

  expect(screen.getByLabelText('ITT')).toHaveDisplayValue('6880');
});

it('selects the engine that has an error on Done', async () => {
  await renderEntry();
  await pressRadio('Engine 2');
  await typeText('ITT', '6880');
  await pressRadio('Engine 1');
  await pressButton('Done');

  expect(await screen.findByRole('radio', { name: 'Engine 2' })).toBeChecked();
});

it('asks for an engine value when only conditions are typed', async () => {
  await renderEntry();
  await typeText('Altitude', '43000');
  await pressButton('Done');

  expect(await screen.findByText('Enter at least one engine value.')).toBeVisible();
});

it("restores a second engine's invalid input after a restart", async () => {
  const app = await renderEntry();
  await pressRadio('Engine 2');
  await typeText('ITT', '6880');
  await app.restart();

  expect(await screen.findByLabelText('ITT')).toHaveDisplayValue('6880');
});

it('lists an entry that was left invalid as unfinished', async () => {
  await renderEntry();
  await typeText('ITT', '6880');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Trend reading, unfinished' })).toBeVisible();
});

it('gives the chart a text alternative', async () => {
  await renderEntry({ isStored: true });

  expect(await screen.findByLabelText('1 ITT reading, Jan 10, 2027: 688 °C.')).toBeVisible();
});

it('deletes the entry after a confirmation', async () => {
  const app = await renderEntry({ isStored: true });
  await pressButton('Delete reading');
  await pressButton('Delete');

  expect(await app.listReadings()).toEqual([]);
});
