import {
  insertAircraftFixture,
  insertLegFixture,
  insertPassengerFixture,
  insertTripFixture,
} from '../../dev/fixtures';
import { openTestContext } from '../../test/test-services';
import type { Database } from './database';
import { saveDraft } from './form-drafts';
import { deleteLibraryEntry, listLibraryEntries, setLibraryEntryArchived } from './library';

let database: Database;

beforeEach(async () => {
  ({ database } = await openTestContext());
});

function insertPassengers(names: string[]) {
  return database.write(async (transaction) => {
    for (const name of names) await insertPassengerFixture(transaction, name);
  });
}

async function searchPassengers(search: string) {
  const filter = { kind: 'passenger', search, isArchived: false } as const;
  const page = await database.read((reader) => listLibraryEntries(reader, filter, null));
  return page.items.map((entry) => entry.title);
}

it('ignores case and accents in a search', async () => {
  await insertPassengers(['Inés Carreño', 'Tom Reyes']);
  expect(await searchPassengers('INES carre')).toEqual(['Inés Carreño']);
});

it.each(['%', '_'])('treats %s in a search as text', async (character) => {
  await insertPassengers([`A${character}B`, 'AxB']);
  expect(await searchPassengers(character)).toEqual([`A${character}B`]);
});

it('continues on the next page between entries of the same name', async () => {
  await insertPassengers(Array(60).fill('Lee Brandt'));
  const filter = { kind: 'passenger', search: '', isArchived: false } as const;
  const first = await database.read((reader) => listLibraryEntries(reader, filter, null));
  const second = await database.read((reader) =>
    listLibraryEntries(reader, filter, first.nextCursor),
  );
  expect(new Set([...first.items, ...second.items].map((entry) => entry.id)).size).toBe(60);
});

it('omits an archived entry from the active list', async () => {
  await database.write(async (transaction) => {
    const id = await insertPassengerFixture(transaction, 'Tom Reyes');
    await setLibraryEntryArchived(transaction, 'passenger', id, true);
  });
  expect(await searchPassengers('')).toEqual([]);
});

it('refuses to delete a passenger who is on a leg', async () => {
  const deletion = database.write(async (transaction) => {
    const id = await insertPassengerFixture(transaction, 'Tom Reyes');
    const aircraftId = await insertAircraftFixture(transaction);
    const tripId = await insertTripFixture(transaction, { aircraftId });
    await insertLegFixture(transaction, { tripId, passengerIds: [id] });
    await deleteLibraryEntry(transaction, 'passenger', id);
  });
  await expect(deletion).rejects.toThrow('Tom Reyes is in use, so it can only be archived.');
});

it('refuses to delete a passenger who is on an unfinished leg', async () => {
  const deletion = database.write(async (transaction) => {
    const id = await insertPassengerFixture(transaction, 'Tom Reyes');
    const draft = { kind: 'leg', recordId: 'leg', parentId: 'trip', title: 'Leg' } as const;
    await saveDraft(transaction, draft, { passengerIds: [id] });
    await deleteLibraryEntry(transaction, 'passenger', id);
  });
  await expect(deletion).rejects.toThrow('in use');
});

it('refuses to delete an aircraft that has an unfinished squawk', async () => {
  const deletion = database.write(async (transaction) => {
    const id = await insertAircraftFixture(transaction);
    const draft = { kind: 'squawk', recordId: 'squawk', parentId: id, title: 'Squawk' } as const;
    await saveDraft(transaction, draft, { system: 'Lights' });
    await deleteLibraryEntry(transaction, 'aircraft', id);
  });
  await expect(deletion).rejects.toThrow('N482TS is in use, so it can only be archived.');
});
