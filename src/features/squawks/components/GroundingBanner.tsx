import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { findTrip } from '@/database/trips';
import { formatSquawkPreview, type Squawk } from '@/domain/squawk';
import { useAppNavigation } from '@/features/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';

function SquawkBanner({ squawk, parentId }: { squawk: Squawk; parentId: string }): ReactNode {
  const navigation = useAppNavigation();
  const trip = useDatabaseQuery(['squawkParentTrip', parentId], (reader) =>
    findTrip(reader, parentId),
  ).data;
  // A closed trip shows the squawk as it was at close, and it may have been fixed since.
  const isSnapshot = Boolean(trip && trip.status !== 'Draft');

  function openSquawk(): void {
    if (isSnapshot) navigation.navigate('TripSquawks', { tripId: parentId });
    else navigation.navigate('SquawkEditor', { squawkId: squawk.id, parentId });
  }

  return (
    <Banner
      tone="danger"
      title={`Grounding squawk${isSnapshot ? ' at close' : ''}: ${squawk.system}`}
      message={formatSquawkPreview(squawk)}
      action={{
        label: 'View',
        accessibilityLabel: `View grounding squawk: ${squawk.system}`,
        onPress: openSquawk,
      }}
    />
  );
}

/** A banner per open Grounding squawk. parentId is the trip or the aircraft. */
export function GroundingBanner(props: { squawks: Squawk[]; parentId: string }): ReactNode {
  return props.squawks
    .filter((squawk) => squawk.status === 'Open' && squawk.severity === 'Grounding')
    .map((squawk) => <SquawkBanner key={squawk.id} squawk={squawk} parentId={props.parentId} />);
}
