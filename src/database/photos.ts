import type { Photo, PhotoOwner } from '@/domain/photo';
import type { Reader, Transaction } from './database';

/** Returns the photos in page order, keyed by owner id. An owner without photos has no key. */
export async function getPhotosByOwner(
  reader: Reader,
  owners: { id: string }[],
): Promise<Record<string, Photo[]>> {
  const rows = await reader.getAll<Photo & { ownerId: string }>(
    `SELECT owner_id AS ownerId, id, width, height FROM photos
     WHERE owner_id IN (SELECT value FROM json_each(:ownerIdsJson)) ORDER BY position`,
    { ownerIdsJson: JSON.stringify(owners.map((owner) => owner.id)) },
  );
  const photosByOwner: Record<string, Photo[]> = {};
  for (const { ownerId, ...photo } of rows) {
    photosByOwner[ownerId] = [...(photosByOwner[ownerId] ?? []), photo];
  }
  return photosByOwner;
}

/** Appends the photo to its owner's pages. Its files must already be stored. */
export function insertPhoto(
  transaction: Transaction,
  owner: PhotoOwner,
  photo: Photo,
): Promise<void> {
  return transaction.run(
    `INSERT INTO photos (id, owner_kind, owner_id, position, width, height)
     VALUES (:id, :ownerKind, :ownerId,
       (SELECT coalesce(max(position), 0) + 1 FROM photos WHERE owner_id = :ownerId),
       :width, :height)`,
    { ...photo, ownerKind: owner.kind, ownerId: owner.id },
  );
}

export async function listPhotos(reader: Reader, ownerId: string): Promise<Photo[]> {
  return (await getPhotosByOwner(reader, [{ id: ownerId }]))[ownerId] ?? [];
}

// A trigger adds each deleted photo to unused_photos, and removes each inserted one from it.

export function deletePhoto(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('DELETE FROM photos WHERE id = :id', { id });
}

export function deleteOwnerPhotos(transaction: Transaction, ownerId: string): Promise<void> {
  return transaction.run('DELETE FROM photos WHERE owner_id = :ownerId', { ownerId });
}

/** Moves the photo with id to the page position of replacedId, and deletes that one. */
export async function replacePhoto(
  transaction: Transaction,
  replacedId: string,
  id: string,
): Promise<void> {
  await transaction.run(
    `UPDATE photos
     SET position = coalesce((SELECT position FROM photos WHERE id = :replacedId), position)
     WHERE id = :id`,
    { id, replacedId },
  );
  await deletePhoto(transaction, replacedId);
}

export function insertUnusedPhotoId(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('INSERT INTO unused_photos (id) VALUES (:id)', { id });
}

export async function listUnusedPhotoIds(reader: Reader): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>(
    'SELECT id FROM unused_photos WHERE id NOT IN (SELECT id FROM photos)',
  );
  return rows.map((row) => row.id);
}

export function deleteUnusedPhotoId(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('DELETE FROM unused_photos WHERE id = :id', { id });
}
