import { type ReactNode, useState } from 'react';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/features/routes';
import { ClosedTripSheet } from '../components/ClosedTripSheet';
import { DeletedTripState } from '../components/DeletedTripState';
import { TripEditor } from '../components/TripEditor';
import { useOptionalTripSheet } from '../hooks/use-optional-trip-sheet';

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactNode {
  const { tripId } = route.params;
  const query = useOptionalTripSheet(tripId);
  const sheet = query.data;
  // Tells a trip that was deleted from a new one, since neither has a sheet.
  const [storedTripId, setStoredTripId] = useState<string>();
  if (sheet && storedTripId !== sheet.id) setStoredTripId(sheet.id);

  // After a failed read the previous sheet may be out of date, so the failure replaces it.
  if (sheet === undefined || query.isError) {
    return (
      <Screen title="Trip">
        <LoadState query={query} />
      </Screen>
    );
  }
  if (sheet === null && storedTripId === tripId) {
    return (
      <Screen title="Trip">
        <DeletedTripState />
      </Screen>
    );
  }
  if (sheet && sheet.status !== 'Draft') return <ClosedTripSheet sheet={sheet} />;
  return <TripEditor key={tripId} {...route.params} sheet={sheet} />;
}
