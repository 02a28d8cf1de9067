import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getTripSheet } from '@/database/trip-sheet';
import { insertExpenseFixture, insertTrendEntryFixture } from '../dev/fixtures';
import { renderApp } from './render-app';
import { insertClosedTripFixture, savePhotoFixture } from './report-fixtures';
import type { TestContext, TestServices } from './test-services';
import { pressButton } from './user-actions';

type Options = {
  configure?(services: TestServices): void;
  prepare?(context: TestContext, tripId: string): Promise<unknown>;
};

/** Opens Send report for a closed trip with two legs, two receipts and a trend reading. */
export async function renderExportScreen({ configure, prepare }: Options = {}) {
  const app = await renderApp({
    configure,
    seed: (transaction) =>
      insertClosedTripFixture(transaction, {
        legs: [{}, { fromAirport: 'KASE', toAirport: 'KVNY', date: '2027-01-09' }],
        beforeClose: async (_transaction, { tripId }) => {
          await insertExpenseFixture(transaction, { id: 'fuel', tripId });
          const hotel = { typeId: 'hotel', vendor: 'Harbor Inn', amountMinorUnits: 24_500 };
          await insertExpenseFixture(transaction, { id: 'hotel', tripId, ...hotel });
          await insertTrendEntryFixture(transaction, tripId);
        },
      }),
    prepare: async (context, { tripId }) => {
      await savePhotoFixture(context, { kind: 'expense', id: 'fuel' }, 'fuel receipt');
      await savePhotoFixture(context, { kind: 'expense', id: 'hotel' }, 'hotel receipt');
      await prepare?.(context, tripId);
    },
    getRoutes: ({ tripId }) => [{ name: 'Export', params: { tripId } }],
  });
  await screen.findByRole('button', { name: 'Preview PDF' });
  return {
    ...app,
    messages: app.services.messaging.messages,
    readSheet: () => app.read((reader) => getTripSheet(reader, app.seeded.tripId)),
  };
}

/** Answers "Did you send it?" on Android. The iOS composers report the outcome themselves. */
export async function answerOnAndroid(answer: 'Yes' | 'No') {
  if (Platform.OS === 'android') await pressButton(answer);
}
