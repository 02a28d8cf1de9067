export type PhotoOwner = { kind: 'expense' | 'squawk'; id: string };

/** A receipt page or a squawk photo. Its file names derive from id, so no row holds a path. */
export type Photo = { id: string; width: number; height: number };

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getThumbnailFileName(photoId: string): string {
  return `${photoId}.thumbnail.jpg`;
}

/** Where a captured image goes. Without replacedPhotoId it becomes the owner's last page. */
export type CaptureTarget = { owner: PhotoOwner; replacedPhotoId?: string };
