import { getPhotoFileName, getThumbnailFileName } from '@/domain/photo';
import type { StoragePath } from '@/services/file-storage';
import type { AppContext } from './app-context';

export function getPhotoPath(context: AppContext, photoId: string): StoragePath {
  return `${context.photoDirectory}/${getPhotoFileName(photoId)}`;
}

export function getThumbnailPath(context: AppContext, photoId: string): StoragePath {
  return `${context.photoDirectory}/${getThumbnailFileName(photoId)}`;
}
