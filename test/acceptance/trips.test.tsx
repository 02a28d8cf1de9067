import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getAircraft } from '@/database/aircraft';
import { saveChecklistItem } from '@/database/checklists';
import { getTripSheet } from '@/database/trip-sheet';
import { closeTripFixture, insertAircraftFixture } from '../../dev/fixtures';
import { renderApp } from '../render-app';
import { insertFlownTrip } from '../trip-store';
import { fillField, pressButton } from '../user-actions';

async function enterFirstLeg() {
  await pressButton('Add leg');
  await fillField('Off', '1400');
  await fillField('On', '1530');
  await pressButton('Done');
}

async function createFirstTrip() {
  await renderApp({ seed: (transaction) => insertAircraftFixture(transaction) });
  await pressButton('New trip');
  await enterFirstLeg();
}

async function changeOperatorAfterClose() {
  const app = await renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      const tripId = await insertFlownTrip(transaction, { aircraftId });
      await closeTripFixture(transaction, tripId);
      return { aircraftId, tripId, closedSheet: await getTripSheet(transaction, tripId) };
    },
    getRoutes: ({ aircraftId }) => [{ name: 'AircraftEditor', params: { aircraftId } }],
  });
  await fillField('Operator', 'Summit Jets');
  await pressButton('Done');
  return app;
}

it('AC-1 numbers the first trip 2027-001', async () => {
  await createFirstTrip();

  expect(await screen.findByRole('heading', { name: 'Trip 2027-001' })).toBeVisible();
});

it('AC-1 shows 1.5 hours on the trip for Off 14:00 and On 15:30', async () => {
  await createFirstTrip();

  expect(await screen.findByRole('button', { name: /^Leg 1 .* 1\.5 h/ })).toBeVisible();
});

it('AC-1 reaches the first leg from a fresh install without visiting Library', async () => {
  await renderApp();
  await pressButton('New trip');
  await pressButton('Add aircraft');
  await fillField('Registration', 'N482TS');
  await fillField('Airframe hours', '1200.0');
  await fillField('Airframe cycles', '900');
  await pressButton('Engine 1: same as airframe');
  await pressButton('Engine 2: same as airframe');
  await pressButton('Done');
  await enterFirstLeg();

  expect(await screen.findByText('Begins 1,200.0 h · 900 cycles')).toBeVisible();
});

it('AC-2 begins the next trip at 1201.5 hours and 901 cycles', async () => {
  await createFirstTrip();
  await pressButton('Close trip');
  await pressButton('Close trip');
  await screen.findByRole('button', { name: 'Send report' });
  await pressButton('Back');
  await pressButton('New trip');

  expect(await screen.findByText('Begins 1,201.5 h · 901 cycles')).toBeVisible();
});

it('AC-10 leaves the counters unchanged when the operator changes', async () => {
  const app = await changeOperatorAfterClose();

  expect(await app.read((reader) => getAircraft(reader, app.seeded.aircraftId))).toMatchObject({
    operator: 'Summit Jets',
    counters: Array(3).fill({ hourTenths: 12_015, cycles: 901 }),
  });
});

it('AC-10 leaves a past trip unchanged when the operator changes', async () => {
  const app = await changeOperatorAfterClose();

  expect(await app.read((reader) => getTripSheet(reader, app.seeded.tripId))).toEqual(
    app.seeded.closedSheet,
  );
});

it('AC-10 shows the former operator on a past trip', async () => {
  await changeOperatorAfterClose();
  await pressButton(/2027-001/);

  expect(await screen.findByLabelText('Operator: Northfield Aviation')).toBeVisible();
});

it('takes at most 8 taps from the Trip editor for postflight, close and e-mail', async () => {
  const app = await renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      await saveChecklistItem(transaction, aircraftId, { id: 'item', text: 'Covers on' });
      return insertFlownTrip(transaction, { aircraftId });
    },
    getRoutes: (tripId) => [{ name: 'Trip', params: { tripId } }],
  });
  const taps = [
    /^Postflight checklist/,
    'Mark all complete',
    'Done',
    'Close trip',
    'Close trip',
    'Send report',
    'Send by e-mail',
    ...(Platform.OS === 'android' ? [/^Yes/] : []),
  ];
  for (const name of taps) await pressButton(name);

  await waitFor(async () => {
    const sheet = await app.read((reader) => getTripSheet(reader, app.seeded));
    expect(sheet.status).toBe('Sent');
  });
});
