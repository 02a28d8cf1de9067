import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/LoadState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatDateRange, getUtcDate } from '@/domain/dates';
import { formatHours } from '@/domain/duration';
import { joinDetails } from '@/domain/text';
import { useAppNavigation } from '@/features/routes';
import { TripStatusChip } from '@/features/trips/components/TripStatusChip';
import { useTripList } from '@/features/trips/hooks/use-trip-list';
import { useServices } from '@/providers/app-context';

const LISTED_TRIP_COUNT = 3;

/** Section of the aircraft page: its newest trips, and the link to all of them. */
export function LatestTripsSection({ aircraftId }: { aircraftId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { getNow } = useServices();
  const [today] = useState(() => getUtcDate(getNow()));
  const query = useTripList({ aircraftId });
  const trips = query.items?.slice(0, LISTED_TRIP_COUNT);

  return (
    <>
      <SectionHeader
        title="Latest trips"
        accessory={
          trips?.length !== 0 && (
            <Button
              label="All trips"
              variant="text"
              onPress={() => navigation.navigate('AircraftTrips', { aircraftId })}
            />
          )
        }
      />
      {trips && !query.isError ? (
        <ListGroup>
          {trips.map((trip) => (
            <ListRow
              key={trip.id}
              title={trip.route}
              subtitle={joinDetails(
                trip.tripNumber,
                trip.dateRange && formatDateRange(...trip.dateRange, today),
                `${formatHours(trip.flightHourTenths)}\u00a0h`,
              )}
              trailing={<TripStatusChip status={trip.status} />}
              onPress={() => navigation.navigate('Trip', { tripId: trip.id }, { pop: true })}
            />
          ))}
          {trips.length === 0 && (
            <ListRow
              icon="documents-outline"
              tone="muted"
              title="No trips yet"
              subtitle="Choose this tail on a trip sheet."
            />
          )}
        </ListGroup>
      ) : (
        <LoadState query={query} />
      )}
    </>
  );
}
