import sumBy from 'lodash/sumBy';
import { getDataSetSummary, isDataSetIntact, saveLastBackupAt } from '@/database/backup';
import { NewerDatabaseError, SCHEMA_VERSION } from '@/database/open-database';
import {
  BACKUP_LIMITS,
  BackupError,
  type BackupManifest,
  DATABASE_FILE_NAME,
  type DataSetSummary,
  isBatchFileName,
  isPhotoFileName,
  MANIFEST_FILE_NAME,
  parseManifest,
  PHOTOS_PER_BATCH,
} from '@/domain/backup';
import { type ArchiveEntry, CorruptArchiveError } from '@/services/archive';
import type { StoragePath } from '@/services/file-storage';
import type { Services } from '@/services/services';
import { type BackupMonitor, checkFreeSpace, scanPhotos, throwIfAborted } from './backup-steps';
import { getDatabaseName, getPhotoDirectory, getStagingDirectory } from './data-set-paths';
import { withDataSetDatabase } from './data-sets';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const CORRUPT_DATABASE_PATTERN = /not a database|malformed|no such (table|column)|already exists/i;

export type StagedBackup = { manifest: BackupManifest; summary: DataSetSummary };

type Staging = { services: Services; archivePath: StoragePath; dataSetId: string };

/** The list of entries is at the end of a zip file, so a truncated one has only its signature. */
async function listBackupEntries({ services, archivePath }: Staging): Promise<ArchiveEntry[]> {
  try {
    return await services.archive.listEntries(archivePath);
  } catch (error) {
    if (!(error instanceof CorruptArchiveError)) throw error;
    const firstBytes = await services.files.readFirstBytes(archivePath, ZIP_SIGNATURE.length);
    const isZip = firstBytes.every((byte, index) => byte === ZIP_SIGNATURE[index]);
    throw new BackupError(isZip ? 'truncated' : 'foreign');
  }
}

async function extractEntry(staging: Staging, entryName: string): Promise<StoragePath> {
  const directory = getStagingDirectory(staging.dataSetId);
  await staging.services.archive.extractEntries(staging.archivePath, directory, entryName);
  return `${directory}/${entryName}`;
}

function checkEntryNames(entries: ArchiveEntry[], isExpected: (name: string) => boolean): void {
  const names = entries.map((entry) => entry.name);
  if (!names.every(isExpected) || new Set(names).size < names.length) {
    throw new BackupError('unexpectedEntry');
  }
}

async function readManifest(staging: Staging, entries: ArchiveEntry[]): Promise<BackupManifest> {
  const entry = entries.find(({ name }) => name === MANIFEST_FILE_NAME);
  const hasDatabase = entries.some(({ name }) => name === DATABASE_FILE_NAME);
  if (!entry || !hasDatabase || entry.byteCount > BACKUP_LIMITS.manifestByteCount) {
    throw new BackupError('foreign');
  }
  // A later format may add files, but never directories, so this check precedes the version's.
  checkEntryNames(entries, (name) => /^\w[\w.-]*$/.test(name));
  const path = await extractEntry(staging, MANIFEST_FILE_NAME);
  return parseManifest(await staging.services.files.readText(path), SCHEMA_VERSION);
}

async function checkEntries({ services }: Staging, entries: ArchiveEntry[]): Promise<void> {
  checkEntryNames(
    entries,
    (name) => name === MANIFEST_FILE_NAME || name === DATABASE_FILE_NAME || isBatchFileName(name),
  );
  const batchByteCounts = entries
    .filter(({ name }) => isBatchFileName(name))
    .map((entry) => entry.byteCount);
  const isDatabaseTooLarge = entries.some(
    ({ name, byteCount }) =>
      name === DATABASE_FILE_NAME && byteCount > BACKUP_LIMITS.databaseByteCount,
  );
  if (isDatabaseTooLarge || batchByteCounts.length * PHOTOS_PER_BATCH > BACKUP_LIMITS.photoCount) {
    throw new BackupError('tooLarge');
  }
  // One batch at a time exists both packed and extracted.
  await checkFreeSpace(
    services.files,
    sumBy(entries, 'byteCount') + Math.max(0, ...batchByteCounts),
  );
}

async function extractPhotoBatch(staging: Staging, batchName: string): Promise<void> {
  const { archive, files } = staging.services;
  const batchPath = await extractEntry(staging, batchName);
  const entries = await archive.listEntries(batchPath);
  checkEntryNames(entries, isPhotoFileName);
  const hasOversizedFile = entries.some((entry) => entry.byteCount > BACKUP_LIMITS.photoByteCount);
  // Each photo is two files: the image and its thumbnail.
  if (hasOversizedFile || entries.length > 2 * PHOTOS_PER_BATCH) throw new BackupError('tooLarge');
  await checkFreeSpace(files, sumBy(entries, 'byteCount'));
  await archive.extractEntries(batchPath, getPhotoDirectory(staging.dataSetId));
  await files.deleteFile(batchPath);
}

async function extractBackup(staging: Staging, monitor: BackupMonitor): Promise<StagedBackup> {
  const { services, dataSetId } = staging;
  const entries = await listBackupEntries(staging);
  const manifest = await readManifest(staging, entries);
  await checkEntries(staging, entries);
  const batchNames = entries.map((entry) => entry.name).filter(isBatchFileName);
  const stepCount = batchNames.length + 2;

  const databasePath = await extractEntry(staging, DATABASE_FILE_NAME);
  await services.sqlite.importDatabase(databasePath, getDatabaseName(dataSetId));
  return withDataSetDatabase(services, dataSetId, async (database) => {
    if (!(await database.read(isDataSetIntact))) throw new BackupError('corrupt');

    for (const [index, batchName] of batchNames.entries()) {
      monitor.onProgress((index + 1) / stepCount);
      throwIfAborted(monitor);
      await extractPhotoBatch(staging, batchName);
    }
    monitor.onProgress((stepCount - 1) / stepCount);

    const source = {
      files: services.files,
      database,
      photoDirectory: getPhotoDirectory(dataSetId),
    };
    const { photoCount, missingPhotoCount } = await scanPhotos(source, () =>
      throwIfAborted(monitor),
    );
    if (photoCount !== manifest.photoCount || missingPhotoCount !== manifest.missingPhotoCount) {
      throw new BackupError('corrupt');
    }
    await database.write((transaction) => saveLastBackupAt(transaction, manifest.createdAt));
    const summary = await database.read(getDataSetSummary);
    throwIfAborted(monitor);
    monitor.onProgress(1);
    return { manifest, summary };
  });
}

/**
 * Validates the backup at archivePath and extracts it into the unused data set dataSetId.
 * Throws BackupError for a file that cannot be restored. No other data set is touched.
 */
export async function stageBackup(staging: Staging, monitor: BackupMonitor): Promise<StagedBackup> {
  try {
    return await extractBackup(staging, monitor);
  } catch (error) {
    if (error instanceof NewerDatabaseError) throw new BackupError('newer');
    if (error instanceof CorruptArchiveError || CORRUPT_DATABASE_PATTERN.test(String(error))) {
      throw new BackupError('corrupt');
    }
    throw error;
  }
}
