import { screen } from '@testing-library/react-native';
import type { Transaction } from '@/database/database';
import { findSquawk } from '@/database/squawks';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertSquawkFixture,
  insertTripFixture,
} from '../../../../dev/fixtures';
import { renderApp, type TestRoute } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';

/** A Grounding squawk that was raised on a closed trip, and the aircraft's next trip. */
async function insertCarriedSquawk(transaction: Transaction) {
  const aircraftId = await insertAircraftFixture(transaction);
  const closedTripId = await insertTripFixture(transaction, { aircraftId });
  await insertLegFixture(transaction, { tripId: closedTripId });
  const squawkId = await insertSquawkFixture(transaction, {
    aircraftId,
    tripId: closedTripId,
    severity: 'Grounding',
  });
  await closeTripFixture(transaction, closedTripId);
  const nextTripId = await insertTripFixture(transaction, { aircraftId });
  return { squawkId, closedTripId, nextTripId };
}

function renderTrip(name: 'Trip' | 'TripSquawks', tripKey: 'closedTripId' | 'nextTripId') {
  return renderApp({
    seed: insertCarriedSquawk,
    getRoutes: (seeded): TestRoute[] => [{ name, params: { tripId: seeded[tripKey] } }],
  });
}

it("shows a Grounding squawk as a banner on the aircraft's next trip", async () => {
  await renderTrip('Trip', 'nextTripId');

  expect(await screen.findByText('Grounding squawk: Lights')).toBeVisible();
});

it('marks a squawk from an earlier trip as carried over', async () => {
  await renderTrip('TripSquawks', 'nextTripId');

  expect(await screen.findByText('Carried over')).toBeVisible();
});

it('closes a carried-over squawk', async () => {
  const app = await renderTrip('TripSquawks', 'nextTripId');
  await pressButton('Mark closed: Lights');

  const squawk = await app.read((reader) => findSquawk(reader, app.seeded.squawkId));
  expect(squawk?.status).toBe('Closed');
});

it('reopens the squawk on Undo', async () => {
  const app = await renderTrip('TripSquawks', 'nextTripId');
  await pressButton('Mark closed: Lights');
  await pressButton('Undo');

  const squawk = await app.read((reader) => findSquawk(reader, app.seeded.squawkId));
  expect(squawk?.status).toBe('Open');
});

it('offers no change on a closed trip', async () => {
  await renderTrip('TripSquawks', 'closedTripId');
  await screen.findByText('Left recognition light inoperative.');

  expect(screen.queryByRole('button', { name: /Edit|Mark closed|Add/ })).toBeNull();
});
