import type { AppContext } from './app-context';
import { getPhotoPath, getThumbnailPath } from './photo-paths';
import { insertPhoto } from '@/database/photos';
import type { Photo, PhotoOwner } from '@/domain/photo';
import type { ImageFile } from '@/services/image-processor';

const PHOTO_OPTIONS = { maxEdgePixels: 1600, quality: 0.7 };
const THUMBNAIL_OPTIONS = { maxEdgePixels: 320, quality: 0.7 };

/** Stores the files before the row, so that no row refers to a missing file. */
export async function savePhoto(
  context: AppContext,
  owner: PhotoOwner,
  source: ImageFile,
): Promise<Photo> {
  const { createId, files, imageProcessor } = context.services;
  const image = await imageProcessor.createJpeg(source, PHOTO_OPTIONS);
  const thumbnail = await imageProcessor.createJpeg(image, THUMBNAIL_OPTIONS);
  const photo = { id: createId(), width: image.width, height: image.height };
  await files.importFile(image.uri, getPhotoPath(context, photo.id));
  await files.importFile(thumbnail.uri, getThumbnailPath(context, photo.id));
  await context.database.write((transaction) => insertPhoto(transaction, owner, photo));
  return photo;
}
