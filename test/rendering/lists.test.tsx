import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { Transaction } from '@/database/database';
import * as fixtures from '../../dev/fixtures';
import { insertPhotoFixture } from '../backup-fixtures';
import { renderApp, type TestRoute } from '../render-app';
import { pressTab } from '../user-actions';
import { recordStatements } from './statement-log';

const TRIP_PARAMS = { tripId: 'trip' };
const THUMBNAIL_URI = expect.stringMatching(/\.thumbnail\.jpg$/);

async function seedTrip(transaction: Transaction) {
  const aircraftId = await fixtures.insertAircraftFixture(transaction);
  const tripId = await fixtures.insertTripFixture(transaction, { id: 'trip', aircraftId });
  await fixtures.insertExpenseFixture(transaction, { id: 'expense', tripId });
  await fixtures.insertSquawkFixture(transaction, { id: 'squawk', aircraftId, tripId });
}

function renderWithPhotos(routes: TestRoute[]) {
  return renderApp({
    seed: seedTrip,
    prepare: async (context) => {
      await insertPhotoFixture(context, { kind: 'expense', id: 'expense' });
      await insertPhotoFixture(context, { kind: 'squawk', id: 'squawk' });
    },
    getRoutes: () => routes,
  });
}

async function findImageSources() {
  const images = await waitFor(() => screen.UNSAFE_getAllByType(Image));
  return images.map((image) => image.props.source);
}

it.each<TestRoute>([
  { name: 'TripExpenses', params: TRIP_PARAMS },
  { name: 'TripSquawks', params: TRIP_PARAMS },
  { name: 'ExpenseEditor', params: { ...TRIP_PARAMS, expenseId: 'expense' } },
])('$name decodes a thumbnail and no full image', async (route) => {
  await renderWithPhotos([route]);

  expect(await findImageSources()).toEqual([THUMBNAIL_URI]);
});

it('the Expenses tab decodes a thumbnail and no full image', async () => {
  await renderWithPhotos([]);
  await pressTab(/Expenses/);

  expect(await findImageSources()).toEqual([THUMBNAIL_URI]);
});

it('reads the first page of trips before the totals of the summary card', async () => {
  let statements: string[] = [];
  await renderApp({
    configure: (services) => {
      statements = recordStatements(services);
    },
    seed: seedTrip,
  });
  await screen.findByLabelText('Open squawk: 1');

  const firstStatement = statements.find((source) => /AS rowJson|AS openSquawkCount/.test(source));
  expect(firstStatement).toContain('AS rowJson');
});
