import { deleteExpense } from '@/database/expenses';
import { reopenTrip } from '@/database/trip-lifecycle';
import { deleteTrip } from '@/database/trips';
import { deleteUnusedPhotoFiles } from '@/operations/photo-cleanup';
import { savePhoto } from '@/operations/save-photo';
import { closeTripFixture } from '../../dev/fixtures';
import { insertRecordsFixture } from '../backup-fixtures';
import { listAtomicityViolations, type Scenario } from './fault-sweep';

const CAMERA_IMAGE = { uri: 'file:///cache/camera.heic', width: 3000, height: 4000 };

const SCENARIOS: Record<string, Scenario> = {
  'closing a trip': async (context) => {
    const { draftTripId } = await insertRecordsFixture(context);
    return () =>
      context.database.write((transaction) => closeTripFixture(transaction, draftTripId));
  },
  'reopening a trip': async (context) => {
    const { closedTripId: tripId } = await insertRecordsFixture(context);
    return () =>
      context.database.write((transaction) =>
        reopenTrip(transaction, { tripId, isDiscardConfirmed: false }),
      );
  },
  'deleting a trip': async (context) => {
    const { closedTripId } = await insertRecordsFixture(context);
    return () => context.database.write((transaction) => deleteTrip(transaction, closedTripId));
  },
  'deleting an expense with a receipt': async (context) => {
    const { expenseId } = await insertRecordsFixture(context);
    return async () => {
      await context.database.write((transaction) => deleteExpense(transaction, expenseId));
      await deleteUnusedPhotoFiles(context);
    };
  },
  'saving a receipt': async (context) => {
    const { expenseId } = await insertRecordsFixture(context);
    return () => savePhoto(context, { kind: 'expense', id: expenseId }, CAMERA_IMAGE);
  },
  'replacing a receipt': async (context) => {
    const { expenseId, photoId } = await insertRecordsFixture(context);
    return () =>
      savePhoto(context, { kind: 'expense', id: expenseId }, CAMERA_IMAGE, {
        replacedPhotoIds: [photoId],
      });
  },
};

describe.each(['once', 'permanently'] as const)('when each call fails %s', (mode) => {
  it.each(Object.entries(SCENARIOS))('%s is atomic and reports failure', async (_, scenario) => {
    expect(await listAtomicityViolations(scenario, mode)).toEqual([]);
  });
});
