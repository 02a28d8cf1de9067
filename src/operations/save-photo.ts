import { insertPhoto, insertUnusedPhotoId, replacePhoto } from '@/database/photos';
import type { ImageEdit } from '@/domain/image-edit';
import type { Photo, PhotoOwner } from '@/domain/photo';
import type { ImageFile } from '@/services/image-processor';
import type { AppContext } from './app-context';
import { deleteUnusedPhotoFiles, releasePhotoFiles, retainPhotoFiles } from './photo-cleanup';
import { getPhotoPath, getThumbnailPath } from './photo-paths';

const PHOTO_OPTIONS = { maxEdgePixels: 1600, quality: 0.7 };
const THUMBNAIL_OPTIONS = { maxEdgePixels: 320, quality: 0.7 };

type SaveOptions = {
  edit?: ImageEdit;
  /** Deleted in the same transaction. The new photo takes the page position of the last one. */
  replacedPhotoIds?: string[];
};

async function writePhotoFiles(
  context: AppContext,
  id: string,
  source: ImageFile,
  edit: ImageEdit | undefined,
): Promise<Photo> {
  const { files, imageProcessor } = context.services;
  const image = await imageProcessor.createJpeg(source, { ...PHOTO_OPTIONS, edit });
  const thumbnail = await imageProcessor.createJpeg(image, THUMBNAIL_OPTIONS);
  await files.importFile(image.uri, getPhotoPath(context, id));
  await files.importFile(thumbnail.uri, getThumbnailPath(context, id));
  return { id, width: image.width, height: image.height };
}

/**
 * Stores the files before the row, so that no row refers to a missing file. The id is listed as
 * unused until the row commits, so that cleanup finds the files of an interrupted save.
 */
export async function savePhoto(
  context: AppContext,
  owner: PhotoOwner,
  source: ImageFile,
  { edit, replacedPhotoIds = [] }: SaveOptions = {},
): Promise<Photo> {
  const { database, services } = context;
  const id = services.createId();
  retainPhotoFiles(context, id, Infinity);
  try {
    await database.write((transaction) => insertUnusedPhotoId(transaction, id), { isSilent: true });
    const photo = await writePhotoFiles(context, id, source, edit);
    await database.write(async (transaction) => {
      await insertPhoto(transaction, owner, photo);
      for (const replacedId of replacedPhotoIds) await replacePhoto(transaction, replacedId, id);
    });
    return photo;
  } finally {
    releasePhotoFiles(context, id);
    await deleteUnusedPhotoFiles(context);
  }
}
