import type { StoragePath } from '@/services/file-storage';

/** Holds one photo directory for each data set. */
export const PHOTO_ROOT_DIRECTORY: StoragePath = 'documents/photos';

export function getDatabaseName(dataSetId: string): string {
  return `records-${dataSetId}.db`;
}

export function getPhotoDirectory(dataSetId: string): StoragePath {
  return `${PHOTO_ROOT_DIRECTORY}/${dataSetId}`;
}

/** Holds the temporary files of the export or restore that stages the data set. */
export function getStagingDirectory(dataSetId: string): StoragePath {
  return `cache/staging/${dataSetId}`;
}
