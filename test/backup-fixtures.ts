import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import { insertPhoto } from '@/database/photos';
import { updateSettings } from '@/database/settings';
import type { PhotoOwner } from '@/domain/photo';
import type { BackupMonitor } from '@/operations/backup-steps';
import { createBackup } from '@/operations/export-backup';
import { getPhotoPath, getThumbnailPath } from '@/operations/photo-paths';
import { restoreBackup } from '@/operations/restore-backup';
import { createPickedDocument } from '../dev/fakes/FakeDocumentPicker';
import type { FileBytes } from '../dev/fakes/FakeFileStorage';
import * as fixtures from '../dev/fixtures';
import { openTestContext, type TestContext } from './test-services';

export function createMonitor(overrides: Partial<BackupMonitor> = {}): BackupMonitor {
  return { signal: new AbortController().signal, onProgress: () => undefined, ...overrides };
}

/** The thumbnail is bytes in reverse. */
export async function insertPhotoFixture(
  context: TestContext,
  owner: PhotoOwner,
  bytes: Uint8Array = strToU8('receipt image'),
) {
  const { files, createId } = context.services;
  const id = createId();
  await files.writeBytes(getPhotoPath(context, id), new Uint8Array(bytes));
  await files.writeBytes(getThumbnailPath(context, id), new Uint8Array(bytes).reverse());
  await context.database.write((transaction) =>
    insertPhoto(transaction, owner, { id, width: 1200, height: 1600 }),
  );
  return id;
}

/** N482TS with a closed trip (an expense with a receipt, a squawk, a reading) and a Draft. */
export async function insertRecordsFixture(context: TestContext) {
  const ids = await context.database.write(async (transaction) => {
    await updateSettings(transaction, { isWelcomeSeen: true });
    const aircraftId = await fixtures.insertAircraftFixture(transaction);
    const picId = await fixtures.insertPilotFixture(transaction, 'Dana Whitfield');
    const passengerIds = [await fixtures.insertPassengerFixture(transaction, 'Zoë Müller')];
    const closedTripId = await fixtures.insertTripFixture(transaction, { aircraftId, picId });
    await fixtures.insertLegFixture(transaction, { tripId: closedTripId, passengerIds });
    await fixtures.insertSquawkFixture(transaction, { aircraftId, tripId: closedTripId });
    await fixtures.insertTrendEntryFixture(transaction, closedTripId);
    const expenseId = await fixtures.insertExpenseFixture(transaction, { tripId: closedTripId });
    await fixtures.closeTripFixture(transaction, closedTripId);
    const draftTripId = await fixtures.insertTripFixture(transaction, { aircraftId, picId });
    await fixtures.insertLegFixture(transaction, { tripId: draftTripId, date: '2027-01-09' });
    return { aircraftId, closedTripId, draftTripId, expenseId };
  });
  const photoId = await insertPhotoFixture(context, { kind: 'expense', id: ids.expenseId });
  return { ...ids, photoId };
}

export async function exportBackupBytes(context: TestContext): Promise<FileBytes> {
  const { path } = await createBackup(context, createMonitor());
  return context.services.files.readBytes(path);
}

/** Returns a backup of insertRecordsFixture from another device, after prepare has run there. */
export async function createBackupFixture(prepare?: (context: TestContext) => Promise<unknown>) {
  const context = await openTestContext();
  await insertRecordsFixture(context);
  await prepare?.(context);
  return exportBackupBytes(context);
}

/** Restores bytes and confirms. context stays on the replaced data set until a restart. */
export function restoreBackupBytes(context: TestContext, bytes: FileBytes) {
  return restoreBackup(context, createPickedDocument(context.services.files, bytes), {
    monitor: createMonitor(),
    confirmRestore: async () => true,
  });
}

/** Ends the process without closing anything, and opens the active data set. */
export function restartContext({ services }: Pick<TestContext, 'services'>) {
  services.sqlite.disconnectAll();
  return openTestContext(services);
}

/** Repacks archive with valid checksums after edit has changed its entries. */
export function editArchive(archive: Uint8Array, edit: (entries: Unzipped) => void): FileBytes {
  const entries = unzipSync(archive);
  edit(entries);
  return new Uint8Array(zipSync(entries, { level: 1 }));
}

export function editManifest(archive: Uint8Array, changes: object): FileBytes {
  return editArchive(archive, (entries) => {
    const manifest = JSON.parse(strFromU8(entries['manifest.json']!)) as object;
    entries['manifest.json'] = strToU8(JSON.stringify({ ...manifest, ...changes }));
  });
}
