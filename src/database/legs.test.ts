import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertTrendEntryFixture,
  insertTripFixture,
} from '../../dev/fixtures';
import { openTestContext } from '../../test/test-services';
import { listDraftsByParent, saveDraft } from './form-drafts';
import { deleteLeg, listLegs, listRecentAirports, moveLeg } from './legs';
import { listTripReadings } from './trend-readings';

/** A Draft with legs "a" KTEB-KASE, "b" KASE-KVNY and "c" KVNY-KTEB. */
async function openTrip() {
  const { database } = await openTestContext();
  const tripId = await database.write(async (transaction) => {
    const aircraftId = await insertAircraftFixture(transaction);
    const id = await insertTripFixture(transaction, { aircraftId });
    for (const leg of [
      { id: 'a', fromAirport: 'KTEB', toAirport: 'KASE' },
      { id: 'b', fromAirport: 'KASE', toAirport: 'KVNY' },
      { id: 'c', fromAirport: 'KVNY', toAirport: 'KTEB' },
    ]) {
      await insertLegFixture(transaction, { tripId: id, ...leg });
    }
    return id;
  });
  async function listLegIds() {
    return (await database.read((reader) => listLegs(reader, tripId))).map((leg) => leg.id);
  }
  return { database, tripId, listLegIds };
}

it('keeps the trend readings of a deleted leg', async () => {
  const { database, tripId } = await openTrip();
  await database.write(async (transaction) => {
    await insertTrendEntryFixture(transaction, tripId, [{ legId: 'a' }]);
    await deleteLeg(transaction, { id: 'a', tripId });
  });

  expect(await database.read((reader) => listTripReadings(reader, tripId))).toMatchObject([
    { legId: null, ittCelsius: 688 },
  ]);
});

it('deletes the draft of a deleted leg', async () => {
  const { database, tripId } = await openTrip();
  await database.write(async (transaction) => {
    await saveDraft(transaction, { kind: 'leg', recordId: 'a', parentId: tripId, title: '' }, {});
    await deleteLeg(transaction, { id: 'a', tripId });
  });

  expect(await database.read((reader) => listDraftsByParent(reader, tripId))).toEqual([]);
});

it('moves a leg across the position of a deleted one', async () => {
  const { database, tripId, listLegIds } = await openTrip();
  await database.write(async (transaction) => {
    await deleteLeg(transaction, { id: 'b', tripId });
    await moveLeg(transaction, { id: 'c', tripId }, -1);
  });

  expect(await listLegIds()).toEqual(['c', 'a']);
});

it('ignores a move past the first position', async () => {
  const { database, tripId, listLegIds } = await openTrip();
  await database.write((transaction) => moveLeg(transaction, { id: 'a', tripId }, -1));

  expect(await listLegIds()).toEqual(['a', 'b', 'c']);
});

it('rejects deleting a leg of a closed trip', async () => {
  const { database, tripId } = await openTrip();
  await database.write((transaction) => closeTripFixture(transaction, tripId));

  await expect(
    database.write((transaction) => deleteLeg(transaction, { id: 'a', tripId })),
  ).rejects.toThrow('is closed');
});

it('lists each recent airport once, latest first', async () => {
  const { database } = await openTrip();

  expect(await database.read(listRecentAirports)).toEqual(['KTEB', 'KVNY', 'KASE']);
});
