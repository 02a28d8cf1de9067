import { saveLastBackupAt } from '@/database/backup';
import { SCHEMA_VERSION } from '@/database/open-database';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  BACKUP_LIMITS,
  BackupError,
  type BackupManifest,
  DATABASE_FILE_NAME,
  getBatchFileName,
  MANIFEST_FILE_NAME,
} from '@/domain/backup';
import { getLocalDate } from '@/domain/dates';
import type { StoragePath } from '@/services/file-storage';
import type { AppContext } from './app-context';
import {
  type BackupMonitor,
  checkFreeSpace,
  createStepMonitor,
  scanPhotos,
  throwIfAborted,
} from './backup-steps';
import { getDatabaseName, getStagingDirectory } from './data-set-paths';
import { withStagingDataSet } from './data-sets';
import { createExportPath } from './export-files';
import { stageBackup } from './stage-backup';

export type BackupFile = { path: StoragePath; byteCount: number; manifest: BackupManifest };

/** Writes the snapshot, the photo batches and the manifest into directory, and returns their paths. */
async function writeBackupParts(
  context: AppContext,
  directory: StoragePath,
  monitor: BackupMonitor,
): Promise<StoragePath[]> {
  const { services, database, photoDirectory } = context;
  const { archive, files, sqlite } = services;
  const databasePath = `${directory}/${DATABASE_FILE_NAME}`;
  const createdAt = services.getNow();
  // Through the queue, so that the snapshot includes every write that was requested before it.
  await database.read(() =>
    sqlite.exportDatabase(getDatabaseName(context.dataSetId), databasePath),
  );

  const source = { files, database, photoDirectory };
  const totals = await scanPhotos(source, () => throwIfAborted(monitor));
  if (totals.photoCount > BACKUP_LIMITS.photoCount) throw new BackupError('tooLarge');
  // The archive exists beside its parts, and later beside the copy that verifies it.
  await checkFreeSpace(
    files,
    2 * totals.byteCount + ((await files.getByteCount(databasePath)) ?? 0),
  );

  const batchPaths: StoragePath[] = [];
  let packedPhotoCount = 0;
  await scanPhotos(source, async (batch) => {
    throwIfAborted(monitor);
    if (batch.paths.length > 0) {
      const batchPath = `${directory}/${getBatchFileName(batchPaths.length)}`;
      await archive.createArchive(batch.paths, batchPath);
      batchPaths.push(batchPath);
    }
    packedPhotoCount += batch.photoCount;
    monitor.onProgress(packedPhotoCount / totals.photoCount);
  });

  const manifestPath = `${directory}/${MANIFEST_FILE_NAME}`;
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    appVersion: services.appVersion,
    createdAt,
    photoCount: totals.photoCount,
    missingPhotoCount: totals.missingPhotoCount,
  };
  await files.writeText(manifestPath, JSON.stringify(manifest, null, 2));
  return [manifestPath, databasePath, ...batchPaths];
}

/** Verification is a complete restore into a data set that is then discarded. */
async function writeVerifiedArchive(
  context: AppContext,
  archivePath: StoragePath,
  monitor: BackupMonitor,
): Promise<BackupManifest> {
  const { services } = context;
  return withStagingDataSet(context, async (dataSetId) => {
    const directory = getStagingDirectory(dataSetId);
    const paths = await writeBackupParts(context, directory, createStepMonitor(monitor, 0, 0.3));
    throwIfAborted(monitor);
    const { onProgress } = createStepMonitor(monitor, 0.3, 0.6);
    await services.archive.createArchive(paths, archivePath, onProgress);
    await services.files.deleteDirectory(directory);

    try {
      const staging = { services, archivePath, dataSetId };
      return (await stageBackup(staging, createStepMonitor(monitor, 0.6, 1))).manifest;
    } catch (error) {
      const isDefect =
        error instanceof BackupError && error.problem !== 'noSpace' && error.problem !== 'tooLarge';
      throw isDefect ? new BackupError('unverified') : error;
    }
  });
}

/** Writes and verifies a backup of the open data set. A failure leaves no file to share. */
export async function createBackup(
  context: AppContext,
  monitor: BackupMonitor,
): Promise<BackupFile> {
  const { services } = context;
  const nameParts = ['Tailsheet', 'backup', getLocalDate(services.getNow())];
  const path = createExportPath(services, nameParts, 'zip');
  try {
    const manifest = await writeVerifiedArchive(context, path, monitor);
    return { path, manifest, byteCount: (await services.files.getByteCount(path)) ?? 0 };
  } catch (error) {
    // A later launch deletes old exports, so a failure here only delays the delete.
    await services.files.deleteFile(path).catch(() => undefined);
    throw error;
  }
}

/** Opens the share sheet, which does not report whether the pilot saved the file. */
export async function shareBackup(context: AppContext, backup: BackupFile): Promise<void> {
  await context.services.messaging.shareFile({ path: backup.path, mimeType: 'application/zip' });
  await context.database.write((transaction) =>
    saveLastBackupAt(transaction, backup.manifest.createdAt),
  );
}
