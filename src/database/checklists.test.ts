import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertTripFixture,
} from '../../dev/fixtures';
import { openTestContext, TEST_NOW } from '../../test/test-services';
import {
  appendChecklistItems,
  deleteChecklistItems,
  listChecklistSources,
  markItemOpen,
  markItemsDone,
  moveChecklistItem,
  saveChecklistItem,
} from './checklists';
import { getTripSheet } from './trip-sheet';

/** A Draft of an aircraft whose checklist is Chocks, Covers, Doors. Those are also the item ids. */
async function openChecklist() {
  const { database, services } = await openTestContext();
  const ids = await database.write(async (transaction) => {
    const aircraftId = await insertAircraftFixture(transaction);
    for (const text of ['Chocks', 'Covers', 'Doors']) {
      await saveChecklistItem(transaction, aircraftId, { id: text, text });
    }
    const tripId = await insertTripFixture(transaction, { aircraftId });
    await insertLegFixture(transaction, { tripId });
    return { aircraftId, tripId };
  });

  async function listEntries(tripId = ids.tripId) {
    return (await database.read((reader) => getTripSheet(reader, tripId))).checklist;
  }

  async function listTexts() {
    return (await listEntries()).map((entry) => entry.text);
  }

  return { ...ids, database, clock: services.clock, listEntries, listTexts };
}

it('appends only the texts that the checklist lacks', async () => {
  const { database, aircraftId, listTexts } = await openChecklist();
  await database.write((transaction) =>
    appendChecklistItems(transaction, aircraftId, [' DOORS', 'Oil', 'oil']),
  );
  expect(await listTexts()).toEqual(['Chocks', 'Covers', 'Doors', 'Oil']);
});

it.each([
  ['Doors', -1, ['Chocks', 'Doors', 'Covers']],
  ['Chocks', 1, ['Covers', 'Chocks', 'Doors']],
  ['Chocks', -1, ['Chocks', 'Covers', 'Doors']],
] as const)('moves %s by %i to give %j', async (itemId, offset, expectedTexts) => {
  const { database, aircraftId, listTexts } = await openChecklist();
  await database.write((transaction) => moveChecklistItem(transaction, aircraftId, itemId, offset));
  expect(await listTexts()).toEqual(expectedTexts);
});

it('keeps the completion time of an item that is already done', async () => {
  const { database, tripId, clock, listEntries } = await openChecklist();
  await database.write((transaction) => markItemsDone(transaction, tripId, ['Chocks']));
  clock.now += 60_000;
  await database.write((transaction) => markItemsDone(transaction, tripId, ['Chocks', 'Covers']));
  expect((await listEntries()).map((entry) => entry.doneAt)).toEqual([
    TEST_NOW,
    TEST_NOW + 60_000,
    null,
  ]);
});

it("begins the aircraft's next trip with every item open", async () => {
  const { database, aircraftId, tripId, listEntries } = await openChecklist();
  const nextTripId = await database.write(async (transaction) => {
    await markItemsDone(transaction, tripId, ['Chocks', 'Covers', 'Doors']);
    return insertTripFixture(transaction, { aircraftId });
  });
  expect((await listEntries(nextTripId)).map((entry) => entry.doneAt)).toEqual([null, null, null]);
});

it('keeps a deleted item on a closed trip', async () => {
  const { database, tripId, listTexts } = await openChecklist();
  await database.write((transaction) => closeTripFixture(transaction, tripId));
  await database.write((transaction) => deleteChecklistItems(transaction, ['Covers']));
  expect(await listTexts()).toEqual(['Chocks', 'Covers', 'Doors']);
});

it('rejects a change to the results of a closed trip', async () => {
  const { database, tripId } = await openChecklist();
  await database.write((transaction) => closeTripFixture(transaction, tripId));
  await expect(
    database.write((transaction) => markItemOpen(transaction, tripId, 'Chocks')),
  ).rejects.toThrow('Trip 2027-001 is closed. Reopen it to change it.');
});

it('lists the checklist of the same aircraft type as the first source', async () => {
  const { database } = await openChecklist();
  const sources = await database.write(async (transaction) => {
    const otherId = await insertAircraftFixture(transaction, {
      registration: 'N1A',
      type: 'PC-12',
    });
    await appendChecklistItems(transaction, otherId, ['Prop tie']);
    const newId = await insertAircraftFixture(transaction, { registration: 'N2B' });
    return listChecklistSources(transaction, newId, 3);
  });
  expect(sources.map((source) => source.registration)).toEqual(['N482TS', 'N1A']);
});
