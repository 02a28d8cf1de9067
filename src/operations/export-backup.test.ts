import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { getDataSetSummary, getLastBackupAt } from '@/database/backup';
import * as fixtures from '../../dev/fixtures';
import {
  createMonitor,
  exportBackupBytes,
  insertPhotoFixture,
  insertRecordsFixture,
  restartContext,
  restoreBackupBytes,
} from '../../test/backup-fixtures';
import { readRecords } from '../../test/data-set-state';
import { openTestContext, TEST_NOW, type TestContext } from '../../test/test-services';
import { BackupAbortedError } from './backup-steps';
import { createBackup, shareBackup } from './export-backup';
import { getPhotoPath } from './photo-paths';

async function openFilledContext() {
  const context = await openTestContext();
  return { context, ...(await insertRecordsFixture(context)) };
}

async function restoreOnFreshInstall(source: TestContext) {
  const context = await openTestContext();
  await restoreBackupBytes(context, await exportBackupBytes(source));
  return restartContext(context);
}

async function insertPhotos(context: TestContext, expenseId: string, photoCount: number) {
  for (let index = 0; index < photoCount; index++) {
    await insertPhotoFixture(context, { kind: 'expense', id: expenseId }, Uint8Array.of(index));
  }
}

describe('round trip', () => {
  const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 });
  const expenseArbitrary = fc.record({
    vendor: text,
    amountMinorUnits: fc.integer({ min: 1, max: 100_000_000 }),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    receipts: fc.array(fc.uint8Array({ maxLength: 2000, size: 'max' }), { maxLength: 3 }),
  });
  const tripArbitrary = fc.record({
    client: fc.option(text),
    remarks: fc.array(text, { minLength: 1, maxLength: 3 }),
    expenses: fc.array(expenseArbitrary, { maxLength: 3 }),
    isClosed: fc.boolean(),
  });

  it('reproduces every row and every photo byte on a fresh install', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(tripArbitrary, { maxLength: 4 }), async (trips) => {
        const { context, aircraftId } = await openFilledContext();
        const { write } = context.database;
        for (const { client, remarks, expenses, isClosed } of trips) {
          const tripId = await write(async (transaction) => {
            const id = await fixtures.insertTripFixture(transaction, { aircraftId, client });
            for (const remark of remarks) {
              await fixtures.insertLegFixture(transaction, { tripId: id, remarks: remark });
            }
            if (isClosed) await fixtures.closeTripFixture(transaction, id);
            return id;
          });
          for (const { receipts, ...expense } of expenses) {
            const id = await write((transaction) =>
              fixtures.insertExpenseFixture(transaction, { ...expense, tripId }),
            );
            for (const bytes of receipts) {
              await insertPhotoFixture(context, { kind: 'expense', id }, bytes);
            }
          }
        }

        const restored = await restoreOnFreshInstall(context);

        expect(await readRecords(restored)).toEqual(await readRecords(context));
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('reproduces an install without records', async () => {
    const context = await openTestContext();

    const restored = await restoreOnFreshInstall(context);

    expect(await readRecords(restored)).toEqual(await readRecords(context));
  });

  it('reproduces photos that span several batches', async () => {
    const { context, expenseId } = await openFilledContext();
    await insertPhotos(context, expenseId, 500);

    const restored = await restoreOnFreshInstall(context);

    expect(await readRecords(restored)).toEqual(await readRecords(context));
  });
});

it('holds at most one batch of file names at a time', async () => {
  const { context, expenseId } = await openFilledContext();
  await insertPhotos(context, expenseId, 500);
  const createArchive = jest.spyOn(context.services.archive, 'createArchive');

  await createBackup(context, createMonitor());

  expect(createArchive.mock.calls.map(([sources]) => sources.length)).toEqual([500, 500, 2, 5]);
});

it('writes a versioned manifest', async () => {
  const { context } = await openFilledContext();

  const entries = unzipSync(await exportBackupBytes(context));

  expect(JSON.parse(strFromU8(entries['manifest.json']!))).toEqual({
    format: 'tailsheet-backup',
    formatVersion: 1,
    schemaVersion: 1,
    appVersion: '1.0.0',
    createdAt: TEST_NOW,
    photoCount: 1,
    missingPhotoCount: 0,
  });
});

it('includes a write that was still queued when the export began', async () => {
  const { context } = await openFilledContext();
  const write = context.database.write(async (transaction) => {
    await new Promise((resolve) => setTimeout(resolve, 200));
    await fixtures.insertExpenseFixture(transaction);
  });

  const [restored] = await Promise.all([restoreOnFreshInstall(context), write]);

  expect(await restored.database.read(getDataSetSummary)).toMatchObject({ expenseCount: 2 });
});

it('backs up the rest and counts a photo whose file is missing', async () => {
  const { context, photoId } = await openFilledContext();
  await context.services.files.deleteFile(getPhotoPath(context, photoId));

  const { manifest } = await createBackup(context, createMonitor());

  expect(manifest).toMatchObject({ photoCount: 1, missingPhotoCount: 1 });
});

it('reports progress that never decreases and ends at 1', async () => {
  const { context } = await openFilledContext();
  const fractions: number[] = [];

  await createBackup(context, createMonitor({ onProgress: (value) => fractions.push(value) }));

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it('discards an archive that was written without a photo', async () => {
  const { context } = await openFilledContext();
  const { archive, files } = context.services;
  const createArchive = archive.createArchive.bind(archive);
  jest
    .spyOn(archive, 'createArchive')
    .mockImplementationOnce((sources, path) => createArchive(sources.slice(1), path));

  await expect(createBackup(context, createMonitor())).rejects.toMatchObject({
    problem: 'unverified',
  });

  expect(files.listPaths('cache')).toEqual([]);
});

it('names the missing free space before packing', async () => {
  const { context } = await openFilledContext();
  context.services.files.freeByteCount = 5e6;

  await expect(createBackup(context, createMonitor())).rejects.toThrow(
    'This device is out of storage. Free up 16 MB, then retry.',
  );
});

it('leaves no file behind when it is cancelled', async () => {
  const { context } = await openFilledContext();
  const controller = new AbortController();
  const monitor = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(createBackup(context, monitor)).rejects.toThrow(BackupAbortedError);

  expect(context.services.files.listPaths('cache')).toEqual([]);
});

it('records no backup date when the share sheet fails to open', async () => {
  const { context } = await openFilledContext();
  const backup = await createBackup(context, createMonitor());
  context.services.messaging.responses = ['fail'];

  await shareBackup(context, backup).catch(() => undefined);

  expect(await context.database.read(getLastBackupAt)).toBeNull();
});
