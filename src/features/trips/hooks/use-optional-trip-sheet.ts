import { type QueryKey, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { findTripSheet } from '@/database/trip-sheet';
import type { TripSheet } from '@/domain/trip';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { createDatabaseQueryKey } from '@/providers/query-keys';

function createKey(tripId: string): QueryKey {
  return ['optionalTripSheet', tripId];
}

/** The data is null for a trip that is not stored. */
export function useOptionalTripSheet(tripId: string): UseQueryResult<TripSheet | null> {
  return useDatabaseQuery(createKey(tripId), (reader) => findTripSheet(reader, tripId));
}

/** A hidden screen reads only once it is shown. The result reads ahead, so that it shows no old sheet. */
export function useRefetchTripSheet(tripId: string): () => Promise<void> {
  const client = useQueryClient();
  return () => client.refetchQueries({ queryKey: createDatabaseQueryKey(createKey(tripId)) });
}
