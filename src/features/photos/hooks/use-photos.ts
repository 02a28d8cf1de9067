import type { UseQueryResult } from '@tanstack/react-query';
import { listPhotos } from '@/database/photos';
import type { Photo } from '@/domain/photo';
import { useDatabaseQuery } from '@/hooks/use-database-query';

export function usePhotos(ownerId: string): UseQueryResult<Photo[]> {
  return useDatabaseQuery(['photos', ownerId], (reader) => listPhotos(reader, ownerId));
}
