import type { UseQueryResult } from '@tanstack/react-query';
import { getTripSheet } from '@/database/trip-sheet';
import type { TripSheet } from '@/domain/trip';
import { useDatabaseQuery } from '@/hooks/use-database-query';

export function useTripSheet(tripId: string): UseQueryResult<TripSheet> {
  return useDatabaseQuery(['tripSheet', tripId], (reader) => getTripSheet(reader, tripId));
}
