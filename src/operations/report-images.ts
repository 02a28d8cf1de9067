import sortBy from 'lodash/sortBy';
import type { Photo } from '@/domain/photo';
import type { StoragePath } from '@/services/file-storage';
import type { Services } from '@/services/services';
import type { AppContext } from './app-context';
import { recordError } from './crash-log';
import { createExportPath } from './export-files';
import { getPhotoPath } from './photo-paths';

/** For all images together. It keeps the HTML under 16 MB, which a phone's WebView can print. */
const MAX_BASE64_LENGTH = 14_000_000;
const COPY_QUALITY = 0.6;
const MIN_EDGE_PIXELS = 320;
/** Aims under the limit, since a JPEG's size falls more slowly than its area. */
const EDGE_SAFETY_RATIO = 0.95;

type StoredPhoto = Photo & { path: StoragePath; byteCount: number };

async function readResizedCopy(
  services: Services,
  photo: StoredPhoto,
  maxEdgePixels: number,
): Promise<string> {
  const { files, imageProcessor } = services;
  const source = { uri: files.getUri(photo.path), width: photo.width, height: photo.height };
  const copy = await imageProcessor.createJpeg(source, { maxEdgePixels, quality: COPY_QUALITY });
  const path = createExportPath(services, ['image'], 'jpg');
  await files.importFile(copy.uri, path);
  const base64 = await files.readBase64(path);
  await files.deleteFile(path);
  return base64;
}

/** Returns the photo as base64, or a smaller copy when it is longer than maxLength. */
async function readImage(
  context: AppContext,
  photo: StoredPhoto,
  maxLength: number,
): Promise<string> {
  let base64 = await context.services.files.readBase64(photo.path);
  let edgePixels = Math.max(photo.width, photo.height);
  try {
    while (base64.length > maxLength && edgePixels > MIN_EDGE_PIXELS) {
      const scale = Math.sqrt(maxLength / base64.length) * EDGE_SAFETY_RATIO;
      edgePixels = Math.max(MIN_EDGE_PIXELS, Math.floor(edgePixels * scale));
      base64 = await readResizedCopy(context.services, photo, edgePixels);
    }
  } catch (error) {
    // A photo that cannot be resized goes in as it is, and the later ones make room for it.
    await recordError(context, error);
  }
  return base64;
}

/** Returns base64 JPEG data by photo id, without the photos whose file is missing or empty. */
export async function loadReportImages(
  context: AppContext,
  photos: Photo[],
  signal?: AbortSignal,
): Promise<Map<string, string>> {
  const storedPhotos: StoredPhoto[] = [];
  for (const photo of photos) {
    const path = getPhotoPath(context, photo.id);
    const byteCount = await context.services.files.getByteCount(path);
    if (byteCount) storedPhotos.push({ ...photo, path, byteCount });
  }

  const images = new Map<string, string>();
  let remainingLength = MAX_BASE64_LENGTH;
  // In ascending size, so that what a small photo does not use goes to the larger ones.
  for (const photo of sortBy(storedPhotos, 'byteCount')) {
    if (signal?.aborted) throw new Error('Loading the report images was aborted');
    const maxLength = Math.max(0, remainingLength) / (storedPhotos.length - images.size);
    const base64 = await readImage(context, photo, maxLength);
    images.set(photo.id, base64);
    remainingLength -= base64.length;
  }
  return images;
}
