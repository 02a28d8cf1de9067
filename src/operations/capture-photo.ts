import { getAppState, saveAppState } from '@/database/app-state';
import { deletePhoto, replacePhoto } from '@/database/photos';
import { type ImageEdit, isImageEdited } from '@/domain/image-edit';
import type { CaptureTarget, Photo } from '@/domain/photo';
import type { ImageSource } from '@/services/image-picker';
import type { ImageFile } from '@/services/image-processor';
import type { AppContext } from './app-context';
import { recordError } from './crash-log';
import { deleteUnusedPhotoFiles } from './photo-cleanup';
import { savePhoto } from './save-photo';

const TARGET_KEY = 'captureTarget';

/** An image from the camera or the photo library, at full resolution. */
export type Capture = CaptureTarget & { original: ImageFile };

/** A capture whose uncropped image is already a page of its owner. */
export type StoredCapture = Capture & { photo: Photo };

/** Stores target before the picker opens, since Android may end the app behind it. */
export async function captureImage(
  { database, services }: AppContext,
  target: CaptureTarget,
  source: ImageSource,
): Promise<Capture | null> {
  await database.write((transaction) => saveAppState(transaction, TARGET_KEY, target), {
    isSilent: true,
  });
  const original = await services.imagePicker.pickImage(source);
  return original && { ...target, original };
}

/** Returns, once, the capture during which Android ended the app. */
export async function takeInterruptedCapture(context: AppContext): Promise<Capture | null> {
  const target = await context.database.read((reader) =>
    getAppState<CaptureTarget>(reader, TARGET_KEY),
  );
  if (!target) return null;
  const original = await context.services.imagePicker.takePendingImage();
  return original && { ...target, original };
}

/** Saves the whole image before the crop screen opens, so that a crash there loses nothing. */
export async function storeCapture(context: AppContext, capture: Capture): Promise<StoredCapture> {
  return { ...capture, photo: await savePhoto(context, capture.owner, capture.original) };
}

/** The photo is safe without this, so a failure is only logged. */
function deleteOriginal(context: AppContext, { original }: Capture): Promise<void> {
  return context.services.imagePicker
    .deleteImage(original)
    .catch((error: unknown) => recordError(context, error));
}

/** Applies edit to the full-resolution original, and deletes the photo that capture replaces. */
export async function acceptCapture(
  context: AppContext,
  capture: StoredCapture,
  edit: ImageEdit,
): Promise<void> {
  const { owner, original, photo, replacedPhotoId } = capture;
  if (isImageEdited(edit)) {
    const replacedPhotoIds = replacedPhotoId ? [photo.id, replacedPhotoId] : [photo.id];
    await savePhoto(context, owner, original, { edit, replacedPhotoIds });
  } else if (replacedPhotoId) {
    await context.database.write((transaction) =>
      replacePhoto(transaction, replacedPhotoId, photo.id),
    );
    await deleteUnusedPhotoFiles(context);
  }
  await deleteOriginal(context, capture);
}

export async function deleteStoredPhoto(context: AppContext, photoId: string): Promise<void> {
  await context.database.write((transaction) => deletePhoto(transaction, photoId));
  await deleteUnusedPhotoFiles(context);
}

export async function discardCapture(context: AppContext, capture: StoredCapture): Promise<void> {
  await deleteStoredPhoto(context, capture.photo.id);
  await deleteOriginal(context, capture);
}
