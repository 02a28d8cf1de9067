import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertSquawkFixture,
  insertTripFixture,
} from '../../dev/fixtures';
import { openTestContext } from '../../test/test-services';
import type { Transaction } from './database';
import { deleteSquawk, listClosedSquawks, listOpenSquawks, setSquawkStatus } from './squawks';
import { getTripSheet } from './trip-sheet';
import { deleteTrip } from './trips';

/** A squawk that was raised on a closed trip, and the aircraft's next trip. */
async function openCarriedSquawk() {
  const { database } = await openTestContext();
  const ids = await database.write(async (transaction) => {
    const aircraftId = await insertAircraftFixture(transaction);
    const firstTripId = await insertTripFixture(transaction, { aircraftId });
    await insertLegFixture(transaction, { tripId: firstTripId });
    const id = await insertSquawkFixture(transaction, { aircraftId, tripId: firstTripId });
    await closeTripFixture(transaction, firstTripId);
    return {
      id,
      aircraftId,
      firstTripId,
      tripId: await insertTripFixture(transaction, { aircraftId }),
    };
  });

  async function listStatuses(tripId: string) {
    const sheet = await database.read((reader) => getTripSheet(reader, tripId));
    return sheet.squawks.map((squawk) => squawk.status);
  }

  function closeSquawk(transaction: Transaction) {
    return setSquawkStatus(transaction, { id: ids.id, tripId: ids.tripId, status: 'Closed' });
  }

  return { ...ids, database, listStatuses, closeSquawk };
}

it("lists an open squawk on the aircraft's next trip", async () => {
  const { tripId, listStatuses } = await openCarriedSquawk();
  expect(await listStatuses(tripId)).toEqual(['Open']);
});

it('omits an open squawk from the trips of another aircraft', async () => {
  const { database, listStatuses } = await openCarriedSquawk();
  const otherTripId = await database.write(async (transaction) =>
    insertTripFixture(transaction, { aircraftId: await insertAircraftFixture(transaction) }),
  );
  expect(await listStatuses(otherTripId)).toEqual([]);
});

it('keeps a squawk on the trip on which it was closed', async () => {
  const { database, tripId, listStatuses, closeSquawk } = await openCarriedSquawk();
  await database.write(closeSquawk);
  expect(await listStatuses(tripId)).toEqual(['Closed']);
});

it('omits a closed squawk from later trips', async () => {
  const { database, aircraftId, listStatuses, closeSquawk } = await openCarriedSquawk();
  await database.write(closeSquawk);
  const tripId = await database.write((transaction) =>
    insertTripFixture(transaction, { aircraftId }),
  );
  expect(await listStatuses(tripId)).toEqual([]);
});

it('leaves a closed trip unchanged when its squawk is closed later', async () => {
  const { database, firstTripId, listStatuses, closeSquawk } = await openCarriedSquawk();
  await database.write(closeSquawk);
  expect(await listStatuses(firstTripId)).toEqual(['Open']);
});

it('leaves a closed trip unchanged when its squawk is deleted', async () => {
  const { database, id, firstTripId, listStatuses } = await openCarriedSquawk();
  await database.write((transaction) => deleteSquawk(transaction, id));
  expect(await listStatuses(firstTripId)).toEqual(['Open']);
});

it('keeps an open squawk on the aircraft when its trip is deleted', async () => {
  const { database, aircraftId, firstTripId } = await openCarriedSquawk();
  await database.write((transaction) => deleteTrip(transaction, firstTripId));
  expect(await database.read((reader) => listOpenSquawks(reader, aircraftId))).toMatchObject([
    { system: 'Lights', tripId: null },
  ]);
});

it('pages closed squawks that share a creation time', async () => {
  const { database, aircraftId } = await openCarriedSquawk();
  const pageLengths = await database.write(async (transaction) => {
    for (let index = 0; index < 53; index += 1) {
      await insertSquawkFixture(transaction, { aircraftId, tripId: null, status: 'Closed' });
    }
    const firstPage = await listClosedSquawks(transaction, aircraftId, null);
    const secondPage = await listClosedSquawks(transaction, aircraftId, firstPage.nextCursor);
    return [firstPage.items.length, secondPage.items.length];
  });
  expect(pageLengths).toEqual([50, 3]);
});
