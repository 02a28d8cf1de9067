import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Transaction } from '@/database/database';
import { listDraftsByKind, saveDraft } from '@/database/form-drafts';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertExpenseFixture,
  insertLegFixture,
} from '../../../../dev/fixtures';
import { renderApp, type TestRoute } from '../../../../test/render-app';
import { insertFlownTrip } from '../../../../test/trip-store';
import { fillField, pressButton, pressRadio } from '../../../../test/user-actions';

/** Closed 2027-001 in N482TS, which owes $100.00, and Draft 2027-002 in N19KA. */
function renderTrips(
  seed?: (transaction: Transaction, draftTripId: string) => Promise<unknown>,
  routes?: TestRoute[],
) {
  return renderApp({
    seed: async (transaction) => {
      const jetId = await insertAircraftFixture(transaction, { id: 'jet' });
      const tripId = await insertFlownTrip(transaction, { aircraftId: jetId, client: 'Lund' });
      const expense = { tripId, paymentTypeId: 'cash', amountMinorUnits: 10_000 };
      await insertExpenseFixture(transaction, expense);
      await closeTripFixture(transaction, tripId);
      const aircraftId = await insertAircraftFixture(transaction, { registration: 'N19KA' });
      const draftTripId = await insertFlownTrip(transaction, { aircraftId });
      await seed?.(transaction, draftTripId);
    },
    getRoutes: routes && (() => routes),
  });
}

function getListedTrips() {
  return screen.queryAllByText(/ · 2027-/).map((text) => text.children.join(''));
}

async function typeSearch(text: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

function insertNewTripDraft(transaction: Transaction) {
  return saveDraft(
    transaction,
    { kind: 'trip', recordId: 'new', parentId: 'new', title: 'New trip' },
    { tripNumber: '2027-001', initialTripNumber: '2027-001', aircraftId: null, client: 'Reyes' },
  );
}

it('offers a restore when there are no trips', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Restore from a backup' })).toBeVisible();
});

it('lists trips newest first', async () => {
  await renderTrips();

  await waitFor(() => expect(getListedTrips()).toEqual(['N19KA · 2027-002', 'N482TS · 2027-001']));
});

it('filters by status', async () => {
  await renderTrips();
  await pressRadio('Closed');

  await waitFor(() => expect(getListedTrips()).toEqual(['N482TS · 2027-001']));
});

it('searches as the pilot types', async () => {
  await renderTrips();
  await typeSearch('lund');

  await waitFor(() => expect(getListedTrips()).toEqual(['N482TS · 2027-001']));
});

it('leads from no results back to all trips', async () => {
  await renderTrips();
  await typeSearch('LFPB');
  await pressButton('Show all trips');

  await waitFor(() => expect(getListedTrips()).toEqual(['N19KA · 2027-002', 'N482TS · 2027-001']));
});

it('opens the trips that are owed from the summary card', async () => {
  await renderTrips();
  await pressButton('Owed to you: $100.00, 1 trip');

  await waitFor(() => expect(getListedTrips()).toEqual(['N482TS · 2027-001']));
});

it('has nothing owed after the swipe action Mark paid', async () => {
  await renderTrips(undefined, [{ name: 'OwedTrips' }]);
  fireEvent.press(await screen.findByLabelText('Mark paid', { includeHiddenElements: true }));

  expect(await screen.findByText('All paid up')).toBeVisible();
});

it('lists the trips of one aircraft', async () => {
  await renderTrips(undefined, [{ name: 'AircraftTrips', params: { aircraftId: 'jet' } }]);

  await waitFor(() => expect(getListedTrips()).toEqual(['N482TS · 2027-001']));
});

it('leads to the leg in progress', async () => {
  const times = { outMinutes: 960, offMinutes: 970, onMinutes: null, inMinutes: null };
  await renderTrips((transaction, tripId) =>
    insertLegFixture(transaction, { tripId, date: '2027-01-10', ...times }),
  );
  await pressButton(/^Leg in progress/);

  expect(await screen.findByRole('button', { name: 'On now' })).toBeVisible();
});

it('lists a new trip without an aircraft as unfinished', async () => {
  await renderApp();
  await pressButton('New trip');
  await fillField('Client', 'Reyes');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'New trip · Reyes, unfinished' })).toBeVisible();
});

it('gives an unfinished trip a new number when its generated one was taken', async () => {
  await renderTrips(insertNewTripDraft);
  await pressButton('New trip, unfinished');

  expect(await screen.findByLabelText('Trip number')).toHaveDisplayValue('2027-003');
});

it('opens the Paywall for an unfinished trip once the trial is used up', async () => {
  await renderTrips(async (transaction) => {
    await insertNewTripDraft(transaction);
    await transaction.run('UPDATE entitlement SET trips_created = 5');
  });
  await pressButton('New trip, unfinished');

  expect(await screen.findByRole('button', { name: /Restore purchases/ })).toBeVisible();
});

it('discards an unfinished trip from its row', async () => {
  const app = await renderTrips(insertNewTripDraft);
  await pressButton('Discard New trip');
  await pressButton('Discard trip');

  expect(await app.read((reader) => listDraftsByKind(reader, 'trip'))).toEqual([]);
});
