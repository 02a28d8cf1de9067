import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLibraryEntry } from '@/features/library/hooks/use-library-entry';
import type { ScreenProps } from '@/features/routes';
import { useStartTrip } from '@/features/subscription/hooks/use-start-trip';
import { TripList } from '../components/TripList';
import { useTripList } from '../hooks/use-trip-list';

export function AircraftTripsScreen({ route }: ScreenProps<'AircraftTrips'>): ReactNode {
  const { aircraftId } = route.params;
  const aircraft = useLibraryEntry('aircraft', aircraftId);
  const query = useTripList({ aircraftId });
  const startTrip = useStartTrip();

  return (
    <Screen title={aircraft ? `Trips in ${aircraft.title}` : 'Trips'} isStatic>
      <TripList
        query={query}
        emptyState={
          <EmptyState
            icon="airplane-outline"
            title="No trips in this aircraft"
            message="Trips that you fly in it show here."
          >
            <Button label="New trip" icon="add" onPress={startTrip} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
