import type { AircraftDetails } from '@/domain/aircraft';
import { isChangedSinceSent, type TripHeader } from '@/domain/trip';
import { describeTripDeletion } from '@/domain/trip-changes';
import {
  insertAircraftFixture,
  insertExpenseFixture,
  insertLegFixture,
  insertPassengerFixture,
  insertPilotFixture,
  insertSquawkFixture,
  insertTrendEntryFixture,
} from '../../dev/fixtures';
import { createUniformCounters, openTripStore, type TripStore } from '../../test/trip-store';
import { getAircraft, saveAircraftDetails } from './aircraft';
import { markItemsDone, saveChecklistItem } from './checklists';
import { savePaymentType } from './expense-types';
import { findExpense } from './expenses';
import { deleteLeg } from './legs';
import { savePassenger, savePilot } from './people';
import { recordSend } from './share-events';
import { listIttPoints } from './trend-readings';
import { getTripContents } from './trip-contents';
import { saveBeginCounters } from './trip-counters';
import { deleteTrip, getTrip, saveTripHeader } from './trips';

let store: TripStore;
let aircraftId: string;
let tripId: string;

beforeEach(async () => {
  store = await openTripStore();
  aircraftId = store.aircraftId;
  tripId = await store.insertDraft();
});

function updateHeader(changes: Partial<TripHeader>) {
  return store.write(async (transaction) =>
    saveTripHeader(transaction, { ...(await getTrip(transaction, tripId)), ...changes }),
  );
}

function updateAircraft(changes: Partial<AircraftDetails>) {
  return store.write(async (transaction) => {
    const aircraft = await getAircraft(transaction, aircraftId);
    await saveAircraftDetails(transaction, aircraftId, { ...aircraft, ...changes });
  });
}

function insertSquawk(id: string, status: 'Open' | 'Closed' = 'Open') {
  return store.write((transaction) =>
    insertSquawkFixture(transaction, { id, aircraftId, tripId, status }),
  );
}

function insertCompletedItem(text: string) {
  return store.write(async (transaction) => {
    await saveChecklistItem(transaction, aircraftId, { id: 'item', text });
    await markItemsDone(transaction, tripId, ['item']);
  });
}

function runDelete() {
  return store.write((transaction) => deleteTrip(transaction, tripId));
}

describe("changing a Draft's aircraft", () => {
  let singleId: string;

  beforeEach(async () => {
    singleId = await store.write((transaction) =>
      insertAircraftFixture(transaction, { registration: 'N19KA', engineCount: 1 }),
    );
  });

  it('clears the override and rebuilds the engine values', async () => {
    await store.write((transaction) =>
      saveBeginCounters(transaction, tripId, createUniformCounters(12_123)),
    );
    await updateHeader({ aircraftId: singleId });

    expect((await store.getSheet(tripId)).beginCounters).toEqual([
      { component: 'airframe', hourTenths: 12_000, cycles: 900 },
      { component: 'engine1', hourTenths: 12_000, cycles: 900 },
    ]);
  });

  it('clears the checklist results', async () => {
    await insertCompletedItem('Covers on');
    await updateHeader({ aircraftId: singleId });
    await updateHeader({ aircraftId });

    expect((await store.getSheet(tripId)).checklist).toMatchObject([{ doneAt: null }]);
  });

  it("moves only the trip's own squawks", async () => {
    await insertSquawk('own');
    await store.write((transaction) =>
      insertSquawkFixture(transaction, { aircraftId, tripId: null }),
    );
    await updateHeader({ aircraftId: singleId });

    expect((await store.getSheet(tripId)).squawks).toMatchObject([
      { id: 'own', aircraftId: singleId },
    ]);
  });

  it("moves the trip's readings to the new aircraft's ITT history", async () => {
    await store.write((transaction) => insertTrendEntryFixture(transaction, tripId));
    await updateHeader({ aircraftId: singleId });

    const filter = { aircraftId: singleId, enginePosition: 1, limit: 10 };
    expect(await store.read((reader) => listIttPoints(reader, filter))).toMatchObject([
      { ittCelsius: 688 },
    ]);
  });

  it("is refused when a reading's engine does not exist on the new aircraft", async () => {
    await store.write((transaction) => insertTrendEntryFixture(transaction, tripId, [{}, {}]));

    await expect(updateHeader({ aircraftId: singleId })).rejects.toThrow(
      "engine 2, which N19KA doesn't have",
    );
  });
});

it('fixes the engine count once the aircraft has a trip', async () => {
  await expect(updateAircraft({ engineCount: 3 })).rejects.toThrow('The engine count is fixed');
});

describe('a closed trip', () => {
  it('keeps the details of its aircraft', async () => {
    await store.closeTrip(tripId);
    await updateAircraft({ registration: 'N1X', type: 'Other', serial: '1', operator: 'Summit' });

    expect((await store.getSheet(tripId)).aircraft).toMatchObject({
      registration: 'N482TS',
      type: 'Citation XLS+',
      serial: '560-6123',
      operator: 'Northfield Aviation',
    });
  });

  it('keeps the names of its crew', async () => {
    const id = await store.write((transaction) => insertPilotFixture(transaction, 'Alex Moran'));
    await updateHeader({ picId: id });
    await store.closeTrip(tripId);
    await store.write((transaction) =>
      savePilot(transaction, { id, name: 'Renamed', certificateNumber: null, role: 'PIC' }),
    );

    expect((await store.getSheet(tripId)).picName).toBe('Alex Moran');
  });

  it('keeps the names of its passengers', async () => {
    const id = await store.write((transaction) => insertPassengerFixture(transaction, 'Inés'));
    await store.write((transaction) =>
      insertLegFixture(transaction, { tripId, passengerIds: [id] }),
    );
    await store.closeTrip(tripId);
    await store.write((transaction) =>
      savePassenger(transaction, { id, name: 'Renamed', company: null, notes: null }),
    );

    expect((await store.getSheet(tripId)).passengerNamesById).toEqual({ [id]: 'Inés' });
  });

  it('keeps its checklist text', async () => {
    await insertCompletedItem('Covers on');
    await store.closeTrip(tripId);
    await store.write((transaction) =>
      saveChecklistItem(transaction, aircraftId, { id: 'item', text: 'Renamed' }),
    );

    expect((await store.getSheet(tripId)).checklist).toMatchObject([{ text: 'Covers on' }]);
  });

  it('keeps the status of a squawk that is closed later', async () => {
    await insertSquawk('squawk');
    await store.closeTrip(tripId);
    await store.write((transaction) =>
      insertSquawkFixture(transaction, {
        id: 'squawk',
        aircraftId,
        tripId: null,
        status: 'Closed',
      }),
    );

    expect((await store.getSheet(tripId)).squawks).toMatchObject([{ status: 'Open' }]);
  });

  it("keeps an expense's payment type name and reimbursement", async () => {
    await store.write((transaction) =>
      insertExpenseFixture(transaction, { tripId, paymentTypeId: 'cash' }),
    );
    await store.closeTrip(tripId);
    await store.write((transaction) =>
      savePaymentType(transaction, { id: 'cash', name: 'Petty cash', isReimbursed: false }),
    );

    expect((await store.getSheet(tripId)).expenses).toMatchObject([
      { paymentTypeName: 'Cash', isReimbursed: true },
    ]);
  });

  it('rejects a change to its header', async () => {
    await store.closeTrip(tripId);

    await expect(updateHeader({ client: 'Other' })).rejects.toThrow('is closed');
  });

  it('is changed since sent after a late expense', async () => {
    await store.closeTrip(tripId);
    await store.write(async (transaction) => {
      const { revision } = await getTrip(transaction, tripId);
      await recordSend(transaction, { tripId, revision, formats: ['PDF'], channel: 'Email' });
      await insertExpenseFixture(transaction, { tripId });
    });

    expect(isChangedSinceSent(await store.getSheet(tripId))).toBe(true);
  });
});

it("shows an open squawk on the aircraft's later trip", async () => {
  await insertSquawk('open');
  await insertSquawk('closed', 'Closed');
  await store.closeTrip(tripId);

  expect((await store.getSheet(await store.insertDraft())).squawks).toMatchObject([{ id: 'open' }]);
});

it('keeps the trend readings of a deleted leg', async () => {
  await store.write(async (transaction) => {
    const legId = await insertLegFixture(transaction, { tripId });
    await insertTrendEntryFixture(transaction, tripId, [{ legId }]);
    await deleteLeg(transaction, { id: legId, tripId });
  });

  expect((await store.getSheet(tripId)).trendReadings).toMatchObject([{ legId: null }]);
});

describe('deleting a trip', () => {
  it('leaves its expenses Unassigned', async () => {
    const id = await store.write((transaction) => insertExpenseFixture(transaction, { tripId }));
    await runDelete();

    expect(await store.read((reader) => findExpense(reader, id))).toMatchObject({ tripId: null });
  });

  it('leaves its open squawks on the aircraft', async () => {
    await insertSquawk('open');
    await runDelete();

    expect((await store.getSheet(await store.insertDraft())).squawks).toMatchObject([
      { id: 'open', tripId: null },
    ]);
  });

  it('does not roll back the counters', async () => {
    await store.closeTrip(tripId);
    await runDelete();

    expect((await store.getAirframe()).hourTenths).toBe(12_015);
  });

  it('names what is lost and what stays', async () => {
    await insertSquawk('open');
    await insertSquawk('closed', 'Closed');
    await store.write((transaction) => insertTrendEntryFixture(transaction, tripId, [{}, {}]));
    await store.write((transaction) => insertExpenseFixture(transaction, { tripId }));
    const contents = await store.read((reader) => getTripContents(reader, tripId));

    expect(describeTripDeletion({ status: 'Closed' }, contents)).toBe(
      'You lose 1 leg, 1 trend reading and 1 closed squawk.\n1 expense will move to Unassigned.\n' +
        "1 open squawk will stay on the aircraft.\nThe aircraft's totals are not rolled back.\n" +
        "This can't be undone.",
    );
  });
});
