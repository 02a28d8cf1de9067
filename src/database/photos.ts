import type { Reader, Transaction } from './database';
import type { Photo, PhotoOwner } from '@/domain/photo';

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
