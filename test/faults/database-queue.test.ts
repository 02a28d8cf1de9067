import fc from 'fast-check';
import type { Database, Reader } from '@/database/database';
import { saveDraft } from '@/database/form-drafts';
import { insertPilotFixture } from '../../dev/fixtures';
import { createTestServices, openTestContext } from '../test-services';
import { FaultInjector } from './fault-injector';

async function openFaultyDatabase() {
  const services = createTestServices();
  const injector = new FaultInjector(services);
  return { injector, database: (await openTestContext(services)).database };
}

function writeDraft(database: Database, recordId: string) {
  const draft = { kind: 'pilot', recordId, parentId: null, title: recordId } as const;
  return database.write((transaction) => saveDraft(transaction, draft, {}), { isSilent: true });
}

function writePilot(database: Database, name: string) {
  return database.write((transaction) => insertPilotFixture(transaction, name));
}

/** Inserts a pilot, lets other tasks run, and then fails. */
function writeFailingTransaction(database: Database) {
  return database.write(async (transaction) => {
    await insertPilotFixture(transaction, 'Uncommitted');
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error('Transaction failed');
  });
}

async function listDraftIds(reader: Reader) {
  const rows = await reader.getAll<{ id: string }>(
    'SELECT record_id AS id FROM form_drafts ORDER BY rowid',
  );
  return rows.map((row) => row.id);
}

async function listPilotNames(reader: Reader) {
  const rows = await reader.getAll<{ name: string }>('SELECT name FROM pilots');
  return rows.map((row) => row.name);
}

it('keeps an autosave that is requested during a failing transaction', async () => {
  const { database } = await openFaultyDatabase();

  await Promise.allSettled([writeFailingTransaction(database), writeDraft(database, 'draft-1')]);

  expect(await database.read(listDraftIds)).toEqual(['draft-1']);
});

it('hides the writes of a failing transaction from a concurrent read', async () => {
  const { database } = await openFaultyDatabase();

  const failure = writeFailingTransaction(database).catch(() => undefined);
  const names = await database.read(listPilotNames);
  await failure;

  expect(names).toEqual([]);
});

it('stores exactly the writes that resolved, in order, whichever calls fail', async () => {
  const writeKinds = fc.array(fc.constantFrom('autosave', 'failing'), { minLength: 1 });
  const failingCallNumbers = fc.uniqueArray(fc.integer({ min: 1, max: 40 }), { maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(writeKinds, failingCallNumbers, async (kinds, callNumbers) => {
      const { database, injector } = await openFaultyDatabase();
      injector.start((_, callNumber) => callNumbers.includes(callNumber));

      const results = await Promise.allSettled(
        kinds.map((kind, index) =>
          kind === 'autosave'
            ? writeDraft(database, `${index}`)
            : writeFailingTransaction(database),
        ),
      );
      injector.stop();

      const resolvedIds = results.flatMap(({ status }, index) =>
        status === 'fulfilled' ? [`${index}`] : [],
      );
      expect(await database.read(listDraftIds)).toEqual(resolvedIds);
      expect(await database.read(listPilotNames)).toEqual([]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('retries a failed rollback before the next write', async () => {
  const { database, injector } = await openFaultyDatabase();
  injector.start((call) => call === 'execAsync ROLLBACK');
  await writeFailingTransaction(database).catch(() => undefined);
  injector.stop();

  await writePilot(database, 'Dana Whitfield');

  expect(await database.read(listPilotNames)).toEqual(['Dana Whitfield']);
});

it('reports the original error when SQLite has already rolled back', async () => {
  const { database } = await openFaultyDatabase();

  const write = database.write(async (transaction) => {
    await transaction.runScript('ROLLBACK');
    throw new Error('database or disk is full');
  });

  await expect(write).rejects.toThrow('database or disk is full');
});

it('does not notify listeners when the commit fails', async () => {
  const { database, injector } = await openFaultyDatabase();
  const listener = jest.fn();
  database.subscribe(listener);
  injector.start((call) => call === 'execAsync COMMIT');

  await writePilot(database, 'Dana Whitfield').catch(() => undefined);

  expect(listener).not.toHaveBeenCalled();
});

it('finishes queued writes before closing', async () => {
  const { database, injector } = await openFaultyDatabase();

  await Promise.all([writeDraft(database, 'draft-1'), database.close()]);

  expect(injector.calls.slice(-2)).toEqual(['execAsync COMMIT', 'closeAsync ']);
});
