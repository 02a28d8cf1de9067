import { useQuery } from '@tanstack/react-query';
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

/** Returns undefined while loading, and null when the full-size file is missing or unreadable. */
export function usePhotoUris(photoId: string): PhotoUris | null | undefined {
  const context = useAppContext();
  const query = useQuery({
    queryKey: ['photoUris', photoId],
    queryFn: () => findPhotoUris(context, photoId),
  });
  return query.isError ? null : query.data;
}
