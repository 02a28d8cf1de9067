import { listPhotoIdsAfter } from '@/database/backup';
import type { Database } from '@/database/database';
import { BackupError, formatByteCount, PHOTOS_PER_BATCH } from '@/domain/backup';
import { getPhotoFileName, getThumbnailFileName } from '@/domain/photo';
import type { ProgressListener } from '@/services/archive';
import type { FileStorage, StoragePath } from '@/services/file-storage';

/** Left free, so that the app can still save after a backup or a restore. */
const RESERVED_BYTE_COUNT = 20e6;

/** An abort takes effect between two native calls, so that none outlives the cleanup. */
export type BackupMonitor = { signal: AbortSignal; onProgress: ProgressListener };

export class BackupAbortedError extends Error {
  override name = 'BackupAbortedError';
}

export function throwIfAborted({ signal }: BackupMonitor): void {
  if (signal.aborted) throw new BackupAbortedError('signal was aborted');
}

/** Returns the monitor of a step that covers the fractions from start to end of monitor. */
export function createStepMonitor(
  monitor: BackupMonitor,
  start: number,
  end: number,
): BackupMonitor {
  return {
    signal: monitor.signal,
    onProgress: (fraction) => monitor.onProgress(start + fraction * (end - start)),
  };
}

export async function checkFreeSpace(files: FileStorage, byteCount: number): Promise<void> {
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - (await files.getFreeByteCount());
  if (missingByteCount > 0) {
    throw new BackupError('noSpace', `Free up ${formatByteCount(missingByteCount)}, then retry.`);
  }
}

type PhotoSource = { files: FileStorage; database: Database; photoDirectory: StoragePath };

type PhotoTotals = { photoCount: number; missingPhotoCount: number; byteCount: number };

/** paths lists the files that exist. */
type PhotoBatch = PhotoTotals & { paths: StoragePath[] };

async function inspectPhotos(source: PhotoSource, photoIds: string[]): Promise<PhotoBatch> {
  const paths: StoragePath[] = [];
  const missingIds = new Set<string>();
  let byteCount = 0;
  for (const photoId of photoIds) {
    for (const name of [getPhotoFileName(photoId), getThumbnailFileName(photoId)]) {
      const path = `${source.photoDirectory}/${name}`;
      const fileByteCount = await source.files.getByteCount(path);
      if (fileByteCount === null) missingIds.add(photoId);
      else paths.push(path);
      byteCount += fileByteCount ?? 0;
    }
  }
  return { paths, byteCount, photoCount: photoIds.length, missingPhotoCount: missingIds.size };
}

/** Calls visitBatch for each PHOTOS_PER_BATCH photo rows, and returns the totals of all of them. */
export async function scanPhotos(
  source: PhotoSource,
  visitBatch: (batch: PhotoBatch) => void | Promise<void>,
): Promise<PhotoTotals> {
  const totals = { photoCount: 0, missingPhotoCount: 0, byteCount: 0 };
  let afterId = '';
  while (true) {
    const photoIds = await source.database.read((reader) =>
      listPhotoIdsAfter(reader, afterId, PHOTOS_PER_BATCH),
    );
    const lastId = photoIds.at(-1);
    if (lastId === undefined) return totals;
    const batch = await inspectPhotos(source, photoIds);
    await visitBatch(batch);
    totals.photoCount += batch.photoCount;
    totals.missingPhotoCount += batch.missingPhotoCount;
    totals.byteCount += batch.byteCount;
    afterId = lastId;
  }
}
