import { strToU8, type Unzipped, zipSync } from 'fflate';
import { getAppState, saveAppState } from '@/database/app-state';
import { getLastBackupAt } from '@/database/backup';
import { listReplacedDataSets } from '@/database/data-set-catalog';
import { getEntitlement } from '@/database/entitlement';
import { createPickedDocument } from '../../dev/fakes/FakeDocumentPicker';
import type { FileBytes } from '../../dev/fakes/FakeFileStorage';
import { insertExpenseFixture } from '../../dev/fixtures';
import {
  createBackupFixture,
  createMonitor,
  editArchive,
  editManifest,
  insertPhotoFixture,
  restartContext,
  restoreBackupBytes,
} from '../../test/backup-fixtures';
import { readAllRows, readRecords } from '../../test/data-set-state';
import { openTestContext, TEST_NOW, type TestContext } from '../../test/test-services';
import { deleteReplacedDataSet, undoRestore } from './data-sets';
import { loadNavigationState, saveNavigationState } from './navigation-state';
import { restoreBackup } from './restore-backup';

let backup: FileBytes;

beforeAll(async () => {
  backup = await createBackupFixture();
});

/** A device with one expense and its receipt. */
async function openUsedContext() {
  const context = await openTestContext();
  const id = await context.database.write((transaction) => insertExpenseFixture(transaction));
  await insertPhotoFixture(context, { kind: 'expense', id }, strToU8('own receipt'));
  return context;
}

async function readDeviceState(context: TestContext) {
  const { files, sqlite } = context.services;
  return {
    rows: await context.database.read(readAllRows),
    catalogRows: await context.catalog.read(readAllRows),
    files: new Map(files.contents),
    databaseNames: sqlite.listNames(),
  };
}

async function restoreAndRestart(context: TestContext, bytes = backup) {
  await restoreBackupBytes(context, bytes);
  return restartContext(context);
}

async function undoAndRestart(context: TestContext) {
  const [latest] = await context.catalog.read(listReplacedDataSets);
  await undoRestore(context, latest!.id);
  return restartContext(context);
}

function runSql({ database }: TestContext, source: string) {
  return database.write((transaction) => transaction.runScript(source));
}

function replaceEntry(name: string, bytes: Uint8Array): FileBytes {
  return editArchive(backup, (entries) => void (entries[name] = new Uint8Array(bytes)));
}

function editPhotoBatch(edit: (entries: Unzipped) => void) {
  return editArchive(backup, (entries) => {
    entries['photos-0001.zip'] = editArchive(entries['photos-0001.zip']!, edit);
  });
}

function editDatabase(edit: (bytes: Uint8Array) => void) {
  return editArchive(backup, (entries) => edit(entries['records.db']!));
}

function flipByteOf(text: string) {
  const bytes = backup.slice();
  bytes[Buffer.from(bytes).indexOf(text)]! ^= 1;
  return bytes;
}

const BYTE = Uint8Array.of(1);
const USER_VERSION_OFFSET = 63;

const REFUSALS: [description: string, problem: string, createBytes: () => Uint8Array][] = [
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['the first half of a backup', 'truncated', () => backup.slice(0, backup.length / 2)],
  ['a backup without its last byte', 'truncated', () => backup.slice(0, -1)],
  ['a PDF', 'foreign', () => strToU8('%PDF-1.7 and the rest of a trip sheet')],
  ['another zip file', 'foreign', () => zipSync({ 'notes/readme.txt': BYTE })],
  ["another app's manifest", 'foreign', () => editManifest(backup, { format: 'other' })],
  ['a newer format', 'newer', () => editManifest(backup, { formatVersion: 2, createdAt: null })],
  ['a newer schema', 'newer', () => editManifest(backup, { schemaVersion: 99 })],
  ['a newer database', 'newer', () => editDatabase((bytes) => (bytes[USER_VERSION_OFFSET] = 99))],
  ['a changed bit in a record', 'corrupt', () => flipByteOf('Roaring Fork Air')],
  ['a changed bit in a photo', 'corrupt', () => flipByteOf('receipt image')],
  ['an invalid manifest', 'corrupt', () => editManifest(backup, { createdAt: 'today' })],
  [
    'a database that is text',
    'corrupt',
    () => replaceEntry('records.db', strToU8('x'.repeat(600))),
  ],
  ['an empty database', 'corrupt', () => replaceEntry('records.db', new Uint8Array())],
  ['overwritten database pages', 'corrupt', () => editDatabase((bytes) => bytes.fill(7, 40_960))],
  ['a photo batch that is no zip file', 'corrupt', () => replaceEntry('photos-0001.zip', BYTE)],
  ['an emptied photo batch', 'corrupt', () => replaceEntry('photos-0001.zip', zipSync({}))],
  ['an entry in a parent directory', 'unexpectedEntry', () => replaceEntry('../x.db', BYTE)],
  ['an entry with an absolute path', 'unexpectedEntry', () => replaceEntry('/x.db', BYTE)],
  ['an unknown entry', 'unexpectedEntry', () => replaceEntry('notes.txt', BYTE)],
  [
    'a photo in a parent directory',
    'unexpectedEntry',
    () => editPhotoBatch((entries) => (entries['../initial/x.jpg'] = BYTE)),
  ],
  ['250,001 photos', 'tooLarge', () => editManifest(backup, { photoCount: 250_001 })],
  [
    'a photo above 20 MB',
    'tooLarge',
    () => editPhotoBatch((entries) => (entries['x.jpg'] = new Uint8Array(20_000_001))),
  ],
];

describe('refusals', () => {
  it.each(REFUSALS)('refuses %s as %s and changes nothing', async (_, problem, createBytes) => {
    const context = await openUsedContext();
    const oldState = await readDeviceState(context);

    const restore = restoreBackupBytes(context, new Uint8Array(createBytes()));

    await expect(restore).rejects.toMatchObject({ problem });
    expect(await readDeviceState(context)).toEqual(oldState);
  });

  it('checks the extracted size against the free space before extracting records', async () => {
    const context = await openUsedContext();
    context.services.files.freeByteCount = 21e6;
    const extractEntries = jest.spyOn(context.services.archive, 'extractEntries');

    const restore = restoreBackupBytes(context, replaceEntry('records.db', new Uint8Array(5e6)));

    await expect(restore).rejects.toMatchObject({ problem: 'noSpace' });
    expect(extractEntries.mock.calls.map(([, , name]) => name)).toEqual(['manifest.json']);
  });

  it('needs no free space for a copy that the picker has already made', async () => {
    const context = await openUsedContext();
    const { files } = context.services;
    files.freeByteCount = 1.1e9;
    const document = { ...createPickedDocument(files, backup), byteCount: 1e9, isCachedCopy: true };

    const isRestored = await restoreBackup(context, document, {
      monitor: createMonitor(),
      confirmRestore: async () => true,
    });

    expect(isRestored).toBe(true);
  });

  it('changes nothing when the confirmation is declined', async () => {
    const context = await openUsedContext();
    const oldState = await readDeviceState(context);

    await restoreBackup(context, createPickedDocument(context.services.files, backup), {
      monitor: createMonitor(),
      confirmRestore: async () => false,
    });

    expect(await readDeviceState(context)).toEqual(oldState);
  });
});

describe('entitlement', () => {
  const SUBSCRIBE_SQL = "UPDATE entitlement SET is_active = 1, plan = 'annual', checked_at = 5";

  async function restoreEntitlement(deviceSql: string, backupSql: string) {
    const context = await openTestContext();
    await runSql(context, deviceSql);
    const bytes = await createBackupFixture((source) => runSql(source, backupSql));
    return (await restoreAndRestart(context, bytes)).database.read(getEntitlement);
  }

  it.each([
    ['device', 1000, 2000],
    ['backup', 2000, 1000],
  ])("keeps the %s's earlier firstLaunchAt", async (_, deviceValue, backupValue) => {
    const entitlement = await restoreEntitlement(
      `UPDATE entitlement SET first_launch_at = ${deviceValue}`,
      `UPDATE entitlement SET first_launch_at = ${backupValue}`,
    );

    expect(entitlement.firstLaunchAt).toBe(1000);
  });

  it.each([
    ['device', 5, 2],
    ['backup', 2, 5],
  ])("keeps the %s's higher tripsCreated", async (_, deviceValue, backupValue) => {
    const entitlement = await restoreEntitlement(
      `UPDATE entitlement SET trips_created = ${deviceValue}`,
      `UPDATE entitlement SET trips_created = ${backupValue}`,
    );

    expect(entitlement.tripsCreated).toBe(5);
  });

  it('imports no subscription', async () => {
    const entitlement = await restoreEntitlement('', SUBSCRIBE_SQL);

    expect(entitlement).toMatchObject({ isActive: false, plan: null, checkedAt: null });
  });

  it("keeps the device's subscription", async () => {
    const entitlement = await restoreEntitlement(SUBSCRIBE_SQL, '');

    expect(entitlement).toMatchObject({ isActive: true, plan: 'annual', checkedAt: 5 });
  });

  it('keeps the trips used since the restore on undo', async () => {
    const restored = await restoreAndRestart(await openTestContext());
    await runSql(restored, 'UPDATE entitlement SET trips_created = 5');

    const undone = await undoAndRestart(restored);

    expect(await undone.database.read(getEntitlement)).toMatchObject({ tripsCreated: 5 });
  });

  it('does not revive an ended subscription on undo', async () => {
    const context = await openTestContext();
    await runSql(context, SUBSCRIBE_SQL);
    const restored = await restoreAndRestart(context);
    await runSql(restored, 'UPDATE entitlement SET is_active = 0');

    const undone = await undoAndRestart(restored);

    expect(await undone.database.read(getEntitlement)).toMatchObject({ isActive: false });
  });
});

describe('app state', () => {
  it('does not restore the open screens', async () => {
    const bytes = await createBackupFixture((source) => saveNavigationState(source, { index: 1 }));

    const restored = await restoreAndRestart(await openTestContext(), bytes);

    expect(await loadNavigationState(restored)).toBeNull();
  });

  it('does not restore a pending send', async () => {
    const bytes = await createBackupFixture(({ database }) =>
      database.write((transaction) => saveAppState(transaction, 'pendingSend', {})),
    );

    const { database } = await restoreAndRestart(await openTestContext(), bytes);

    expect(await database.read((reader) => getAppState(reader, 'pendingSend'))).toBeNull();
  });

  it('dates the last backup by the restored file', async () => {
    const context = await openTestContext();
    context.services.clock.now += 86_400_000;

    const { database } = await restoreAndRestart(context);

    expect(await database.read(getLastBackupAt)).toBe(TEST_NOW);
  });
});

describe('replaced records', () => {
  it('brings back the replaced rows and photos on undo', async () => {
    const context = await openUsedContext();
    const records = await readRecords(context);

    const undone = await undoAndRestart(await restoreAndRestart(context));

    expect(await readRecords(undone)).toEqual(records);
  });

  it('keeps what was added after the restore through two undos', async () => {
    const restored = await restoreAndRestart(await openUsedContext());
    await restored.database.write((transaction) => insertExpenseFixture(transaction, { id: 'x' }));
    const records = await readRecords(restored);

    const redone = await undoAndRestart(await undoAndRestart(restored));

    expect(await readRecords(redone)).toEqual(records);
  });

  it('keeps the original records through a second restore, latest first', async () => {
    const context = await restoreAndRestart(await restoreAndRestart(await openUsedContext()));

    const dataSets = await context.catalog.read(listReplacedDataSets);

    expect(dataSets.map(({ summary }) => summary.tripCount)).toEqual([2, 0]);
  });

  it('refuses an undo to a database that is gone', async () => {
    const restored = await restoreAndRestart(await openUsedContext());
    await restored.services.sqlite.deleteDatabase('records-initial.db');

    await expect(undoRestore(restored, 'initial')).rejects.toThrow('Those records are damaged.');
  });

  it('never deletes the active data set', async () => {
    const context = await openUsedContext();
    const oldState = await readDeviceState(context);

    await deleteReplacedDataSet(context, context.dataSetId);

    expect(await readDeviceState(context)).toEqual(oldState);
  });
});
