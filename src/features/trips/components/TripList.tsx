import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { PagedList } from '@/components/ui/PagedList';
import { type SwipeAction, SwipeRow } from '@/components/ui/SwipeRow';
import { getUtcDate } from '@/domain/dates';
import type { TripListing } from '@/domain/trip-listing';
import { useAppNavigation } from '@/features/routes';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { useServices } from '@/providers/app-context';
import { spacing } from '@/theme/metrics';
import { useDeleteTrip } from '../hooks/use-delete-trip';
import { TripCard } from './TripCard';

type Props = {
  query: PagedQuery<TripListing>;
  header?: ReactNode;
  emptyState: ReactElement;
  /** Replaces the default swipe actions: Close or Send, and Delete. */
  getSwipeActions?(trip: TripListing): SwipeAction[];
};

export function TripList({ query, header, emptyState, getSwipeActions }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { getNow } = useServices();
  const [today] = useState(() => getUtcDate(getNow()));
  const deleteTrip = useDeleteTrip();

  function getDefaultSwipeActions({ id: tripId, status }: TripListing): SwipeAction[] {
    const isDraft = status === 'Draft';
    return [
      {
        label: isDraft ? 'Close' : 'Send',
        icon: isDraft ? 'checkmark-done-outline' : 'paper-plane-outline',
        tone: 'accent',
        onPress: () => navigation.navigate(isDraft ? 'CloseTrip' : 'Export', { tripId }),
      },
      {
        label: 'Delete',
        icon: 'trash-outline',
        tone: 'danger',
        onPress: () => deleteTrip.run(tripId),
      },
    ];
  }

  return (
    <PagedList
      query={query}
      getKey={(trip) => trip.id}
      header={header}
      emptyState={emptyState}
      renderItem={(trip) => (
        <View style={styles.item}>
          <ListGroupItem isFirst isLast>
            <SwipeRow itemId={trip.id} actions={(getSwipeActions ?? getDefaultSwipeActions)(trip)}>
              <TripCard
                trip={trip}
                today={today}
                onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
              />
            </SwipeRow>
          </ListGroupItem>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
