import { skipToken, useQuery } from '@tanstack/react-query';
import type { AppContext } from '@/operations/app-context';
import { getPhotoPath, getThumbnailPath } from '@/operations/photo-paths';
import { useAppContext } from '@/providers/app-context';

type PhotoUris = { imageUri: string; thumbnailUri: string };

async function findPhotoUris(context: AppContext, photoId: string): Promise<PhotoUris | null> {
  const { files } = context.services;
  const imagePath = getPhotoPath(context, photoId);
  const thumbnailPath = getThumbnailPath(context, photoId);
  if (!(await files.getByteCount(imagePath))) return null;
  const hasThumbnail = Boolean(await files.getByteCount(thumbnailPath));
  return {
    imageUri: files.getUri(imagePath),
    thumbnailUri: files.getUri(hasThumbnail ? thumbnailPath : imagePath),
  };
}

/** Returns null when the full-size file is missing, and undefined while loading or without photoId. */
export function usePhotoUris(photoId: string | null): PhotoUris | null | undefined {
  const context = useAppContext();
  const query = useQuery({
    queryKey: ['photoUris', photoId],
    queryFn: photoId === null ? skipToken : () => findPhotoUris(context, photoId),
  });
  return query.isError ? null : query.data;
}
