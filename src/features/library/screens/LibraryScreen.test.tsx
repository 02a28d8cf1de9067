import { screen } from '@testing-library/react-native';
import { findExpense } from '@/database/expenses';
import { getSettings } from '@/database/settings';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertExpenseFixture,
  insertLegFixture,
  insertPilotFixture,
  insertTripFixture,
} from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
  setSwitch,
} from '../../../../test/user-actions';

async function openList(title: string) {
  await pressTab('Library');
  await pressButton(new RegExp(`^${title}, `));
}

it('lists a passenger after it is added', async () => {
  await renderApp();
  await openList('Passengers');
  await pressButton('Add passenger');
  await fillField('Name', 'Inés Carreño');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Inés Carreño' })).toBeVisible();
});

it('lists an invalid entry as unfinished', async () => {
  await renderApp();
  await openList('Passengers');
  await pressButton('Add passenger');
  await fillField('Company', 'Whitlock Partners');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'New passenger, unfinished' })).toBeVisible();
});

it('omits an unfinished entry from the results of a search', async () => {
  await renderApp();
  await openList('Passengers');
  await pressButton('Add passenger');
  await fillField('Company', 'Whitlock Partners');
  await pressButton('Back');
  await fillField('Search passengers', 'zulu');

  expect(screen.queryByRole('button', { name: 'New passenger, unfinished' })).toBeNull();
});

it('lists an archived pilot under Archived', async () => {
  await renderApp({ seed: (transaction) => insertPilotFixture(transaction, 'Lee Brandt') });
  await openList('Pilots');
  await pressButton('Lee Brandt');
  await pressButton('Archive');
  await pressButton('Back');
  await pressRadio('Archived');

  expect(await screen.findByRole('button', { name: 'Lee Brandt' })).toBeVisible();
});

it('deletes an unused pilot after a confirmation', async () => {
  await renderApp({ seed: (transaction) => insertPilotFixture(transaction, 'Lee Brandt') });
  await openList('Pilots');
  await pressButton('Lee Brandt');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('No pilots yet')).toBeVisible();
});

it('offers no Delete for a pilot who is on a trip', async () => {
  await renderApp({
    seed: async (transaction) =>
      insertTripFixture(transaction, {
        aircraftId: await insertAircraftFixture(transaction),
        picId: await insertPilotFixture(transaction, 'Lee Brandt'),
      }),
  });
  await openList('Pilots');
  await pressButton('Lee Brandt');
  await screen.findByRole('button', { name: 'Archive' });

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('marks a pilot as the own pilot', async () => {
  const app = await renderApp({
    seed: (transaction) => insertPilotFixture(transaction, 'Sam Okafor'),
  });
  await openList('Pilots');
  await pressButton('Sam Okafor');
  await setSwitch('This is me', true);

  expect((await app.read(getSettings)).ownPilotId).toBe(app.seeded);
});

it('leaves a logged expense unchanged when its payment type is edited', async () => {
  const app = await renderApp({ seed: (transaction) => insertExpenseFixture(transaction) });
  await openList('Payment types');
  await pressButton('Company card');
  await fillField('Name', 'Own Amex');
  await setSwitch('Owed to me', true);

  expect(await app.read((reader) => findExpense(reader, app.seeded))).toMatchObject({
    paymentTypeName: 'Company card',
    isReimbursed: false,
  });
});

it('shows a close in the history of totals, with its values', async () => {
  await renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      const tripId = await insertTripFixture(transaction, { aircraftId });
      await insertLegFixture(transaction, { tripId });
      await closeTripFixture(transaction, tripId);
    },
  });
  await openList('Aircraft');
  await pressButton('N482TS');
  await pressButton('History of totals');

  expect(await screen.findByText('Closed trip 2027-001')).toBeVisible();
  expect(screen.getByLabelText('Airframe: 1,201.5 hours, 901 cycles')).toBeVisible();
});
