import type { Reader } from '@/database/database';
import { deleteUnusedPhotoId, listUnusedPhotoIds } from '@/database/photos';
import type { Instant } from '@/domain/dates';
import type { Services } from '@/services/services';
import type { AppContext } from './app-context';
import { recordError } from './crash-log';
import { getPhotoPath, getThumbnailPath } from './photo-paths';

/**
 * Expiry by photo id, shared by every Database that is open on the same files. It is in memory,
 * since neither a save nor an Undo outlives the process.
 */
const retentionsByServices = new WeakMap<Services, Map<string, Instant>>();

function getRetentions({ services }: AppContext): Map<string, Instant> {
  const retentions = retentionsByServices.get(services) ?? new Map<string, Instant>();
  retentionsByServices.set(services, retentions);
  return retentions;
}

/** Keeps the files of photoId for durationMs or until releasePhotoFiles, even without a row. */
export function retainPhotoFiles(context: AppContext, photoId: string, durationMs: number): void {
  getRetentions(context).set(photoId, context.services.getNow() + durationMs);
}

export function releasePhotoFiles(context: AppContext, photoId: string): void {
  getRetentions(context).delete(photoId);
}

async function listDeletablePhotoIds(context: AppContext, reader: Reader): Promise<string[]> {
  const photoIds = await listUnusedPhotoIds(reader);
  const retentions = getRetentions(context);
  const now = context.services.getNow();
  return photoIds.filter((photoId) => (retentions.get(photoId) ?? now) <= now);
}

/**
 * Deletes the files of deleted photos and of saves that never committed.
 * Call it after a delete that removes photo rows. Never rejects: the next call tries again.
 */
export async function deleteUnusedPhotoFiles(context: AppContext): Promise<void> {
  const { database, services } = context;
  try {
    const photoIds = await database.read((reader) => listDeletablePhotoIds(context, reader));
    if (photoIds.length === 0) return;
    // Inside the transaction, no Undo can insert a row between the check and the deletion.
    await database.write(
      async (transaction) => {
        for (const photoId of await listDeletablePhotoIds(context, transaction)) {
          await services.files.deleteFile(getPhotoPath(context, photoId));
          await services.files.deleteFile(getThumbnailPath(context, photoId));
          await deleteUnusedPhotoId(transaction, photoId);
          releasePhotoFiles(context, photoId);
        }
      },
      { isSilent: true },
    );
  } catch (error) {
    await recordError(context, error);
  }
}
