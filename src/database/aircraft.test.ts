import { insertAircraftFixture } from '../../dev/fixtures';
import { openTestContext } from '../../test/test-services';
import { findDuplicateAircraft } from './aircraft';
import type { Database } from './database';
import { listLibraryEntries, setLibraryEntryArchived } from './library';

let database: Database;

beforeEach(async () => {
  ({ database } = await openTestContext());
  await database.write((transaction) =>
    insertAircraftFixture(transaction, { id: 'stored', registration: 'VP-BLX' }),
  );
});

function findDuplicate(id: string, registration: string) {
  return database.read((reader) => findDuplicateAircraft(reader, id, registration));
}

it.each(['VP-BLX', ' vpblx ', 'VP BLX'])('finds "%s" to be a duplicate of VP-BLX', async (text) => {
  expect(await findDuplicate('new', text)).toMatchObject({ id: 'stored' });
});

it.each(['', 'VP-BL'])('finds no duplicate of "%s"', async (text) => {
  expect(await findDuplicate('new', text)).toBeNull();
});

it('does not count an aircraft as its own duplicate', async () => {
  expect(await findDuplicate('stored', 'VP-BLX')).toBeNull();
});

it('finds an archived duplicate', async () => {
  await database.write((transaction) =>
    setLibraryEntryArchived(transaction, 'aircraft', 'stored', true),
  );
  expect(await findDuplicate('new', 'VP-BLX')).toMatchObject({ isArchived: true });
});

it('finds a registration that is searched without its hyphen', async () => {
  const filter = { kind: 'aircraft', search: 'vpblx', isArchived: false } as const;
  const page = await database.read((reader) => listLibraryEntries(reader, filter, null));
  expect(page.items).toMatchObject([{ title: 'VP-BLX' }]);
});
