import { createDatabase, type Reader } from '@/database/database';
import { MIGRATIONS, NewerDatabaseError, openDatabase } from '@/database/open-database';
import { getDatabaseName } from '@/operations/data-set-paths';
import { insertRecordsFixture, restartContext } from '../backup-fixtures';
import { listDefects, readAllRows, readSchema } from '../data-set-state';
import { createTestServices, openTestContext, type TestServices } from '../test-services';
import { FaultInjector, type FaultMode } from './fault-injector';

const NEXT_MIGRATION = `ALTER TABLE trips ADD COLUMN purpose TEXT;
  UPDATE trips SET purpose = 'Charter';
  CREATE INDEX trips_by_purpose ON trips (purpose)`;

async function readContents(reader: Reader) {
  return {
    version: await reader.getOne('PRAGMA user_version'),
    schema: await readSchema(reader),
    rows: await readAllRows(reader),
  };
}

async function prepareUpgrade(migration = NEXT_MIGRATION) {
  const services = createTestServices();
  const injector = new FaultInjector(services);
  const context = await openTestContext(services);
  await insertRecordsFixture(context);
  const name = getDatabaseName(context.dataSetId);
  return {
    services,
    injector,
    runUpgrade: async () =>
      openDatabase(await services.sqlite.openDatabase(name), services, [...MIGRATIONS, migration]),
    /** Restarts and reads the database without migrating it. */
    readStoredContents: async () => {
      services.sqlite.disconnectAll();
      return createDatabase(await services.sqlite.openDatabase(name), services).read(readContents);
    },
  };
}

async function countCalls(injector: FaultInjector, runOperation: () => Promise<unknown>) {
  injector.start(() => false);
  await runOperation();
  return injector.calls.length;
}

async function readInstall(services: TestServices) {
  const context = await restartContext({ services });
  return { defects: await listDefects(context), ...(await context.database.read(readContents)) };
}

describe.each<FaultMode>(['once', 'permanently'])('when each call fails %s', (mode) => {
  it('an upgrade rejects and leaves the old version untouched', async () => {
    const reference = await prepareUpgrade();
    const oldContents = await reference.readStoredContents();
    const callCount = await countCalls(reference.injector, reference.runUpgrade);

    for (let callNumber = 1; callNumber <= callCount; callNumber++) {
      const { injector, runUpgrade, readStoredContents } = await prepareUpgrade();
      injector.startAtCall(callNumber, mode);
      await expect(runUpgrade()).rejects.toThrow('Injected I/O error');
      injector.stop();
      expect(await readStoredContents()).toEqual(oldContents);
    }
  });

  it('a first launch rejects and the next launch completes the install', async () => {
    const reference = createTestServices();
    const callCount = await countCalls(new FaultInjector(reference), () =>
      openTestContext(reference),
    );
    const expectedInstall = await readInstall(reference);

    for (let callNumber = 1; callNumber <= callCount; callNumber++) {
      const services = createTestServices();
      const injector = new FaultInjector(services);
      injector.startAtCall(callNumber, mode);
      await expect(openTestContext(services)).rejects.toThrow('Injected I/O error');
      injector.stop();
      expect(await readInstall(services)).toEqual(expectedInstall);
    }
  });
});

it('rolls back the earlier statements of a migration that fails halfway', async () => {
  const { runUpgrade, readStoredContents } = await prepareUpgrade(
    `${NEXT_MIGRATION}; UPDATE trips SET status = 'Invalid'`,
  );
  const oldContents = await readStoredContents();

  await expect(runUpgrade()).rejects.toThrow('CHECK constraint failed');

  expect(await readStoredContents()).toEqual(oldContents);
});

it('refuses a database of a newer version and leaves it untouched', async () => {
  const { services, runUpgrade, readStoredContents } = await prepareUpgrade();
  await runUpgrade();
  const newerContents = await readStoredContents();

  await expect(openTestContext(services)).rejects.toThrow(NewerDatabaseError);

  expect(await readStoredContents()).toEqual(newerContents);
});
