import { listTrips, type TripFilter } from '@/database/trip-list';
import type { TripListing } from '@/domain/trip-listing';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';

export function useTripList(filter: TripFilter): PagedQuery<TripListing> {
  return usePagedQuery<TripListing, number>(['tripList', filter], (reader, cursor) =>
    listTrips(reader, filter, cursor),
  );
}
