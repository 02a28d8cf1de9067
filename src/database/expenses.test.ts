import { isChangedSinceSent } from '@/domain/trip';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertExpenseFixture,
  insertLegFixture,
  insertTripFixture,
} from '../../dev/fixtures';
import { openTestContext } from '../../test/test-services';
import type { Transaction } from './database';
import { deleteExpense, restoreExpense } from './expenses';
import { insertPhoto } from './photos';
import { recordSend } from './share-events';
import { getTrip } from './trips';

const TRIP_ID = 'trip';
const EXPENSE_ID = 'fuel';

async function recordReportSend(transaction: Transaction) {
  const { revision } = await getTrip(transaction, TRIP_ID);
  await recordSend(transaction, { tripId: TRIP_ID, revision, formats: ['PDF'], channel: 'Email' });
}

/** Runs change on a Sent trip that has one expense with a receipt. */
async function isChangedAfter(change: (transaction: Transaction) => Promise<unknown>) {
  const { database } = await openTestContext();
  return database.write(async (transaction) => {
    const aircraftId = await insertAircraftFixture(transaction);
    await insertTripFixture(transaction, { id: TRIP_ID, aircraftId });
    await insertLegFixture(transaction, { tripId: TRIP_ID });
    await insertExpenseFixture(transaction, { id: EXPENSE_ID, tripId: TRIP_ID });
    const photo = { id: 'receipt', width: 600, height: 800 };
    await insertPhoto(transaction, { kind: 'expense', id: EXPENSE_ID }, photo);
    await closeTripFixture(transaction, TRIP_ID);
    await recordReportSend(transaction);
    await change(transaction);
    return isChangedSinceSent(await getTrip(transaction, TRIP_ID));
  });
}

describe('a Sent trip', () => {
  it('is changed after a delete', async () => {
    const isChanged = await isChangedAfter((transaction) => deleteExpense(transaction, EXPENSE_ID));

    expect(isChanged).toBe(true);
  });

  it('is unchanged after a delete and its Undo', async () => {
    const isChanged = await isChangedAfter(async (transaction) =>
      restoreExpense(transaction, await deleteExpense(transaction, EXPENSE_ID)),
    );

    expect(isChanged).toBe(false);
  });

  it('stays changed after Undo when an expense was added before the delete', async () => {
    const isChanged = await isChangedAfter(async (transaction) => {
      await insertExpenseFixture(transaction, { tripId: TRIP_ID });
      await restoreExpense(transaction, await deleteExpense(transaction, EXPENSE_ID));
    });

    expect(isChanged).toBe(true);
  });

  it('stays changed after Undo when an expense was added after the delete', async () => {
    const isChanged = await isChangedAfter(async (transaction) => {
      const deleted = await deleteExpense(transaction, EXPENSE_ID);
      await insertExpenseFixture(transaction, { tripId: TRIP_ID });
      await restoreExpense(transaction, deleted);
    });

    expect(isChanged).toBe(true);
  });

  it('is changed by Undo when the report was sent without the expense', async () => {
    const isChanged = await isChangedAfter(async (transaction) => {
      const deleted = await deleteExpense(transaction, EXPENSE_ID);
      await recordReportSend(transaction);
      await restoreExpense(transaction, deleted);
    });

    expect(isChanged).toBe(true);
  });

  it('is unchanged after an expense is saved with the same values', async () => {
    const isChanged = await isChangedAfter((transaction) =>
      insertExpenseFixture(transaction, { id: EXPENSE_ID, tripId: TRIP_ID }),
    );

    expect(isChanged).toBe(false);
  });

  it('is changed after the vendor of an expense is cleared', async () => {
    const isChanged = await isChangedAfter((transaction) =>
      insertExpenseFixture(transaction, { id: EXPENSE_ID, tripId: TRIP_ID, vendor: null }),
    );

    expect(isChanged).toBe(true);
  });
});
