import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getOwedSummary } from '@/database/trip-summary';
import { formatCount } from '@/domain/text';
import type { ScreenProps } from '@/features/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { OwedAmounts } from '../components/OwedAmounts';
import { TripList } from '../components/TripList';
import { useMarkPaid } from '../hooks/use-mark-paid';
import { useTripList } from '../hooks/use-trip-list';

export function OwedTripsScreen({ navigation }: ScreenProps<'OwedTrips'>): ReactNode {
  const query = useTripList({ isOwed: true });
  const summary = useDatabaseQuery(['owedSummary'], getOwedSummary).data;
  const markPaid = useMarkPaid();

  return (
    <Screen title="Owed to you" isStatic>
      <TripList
        query={query}
        header={
          summary &&
          summary.owedTripCount > 0 && (
            <Card isTinted>
              <OwedAmounts totals={summary.owedTotals} />
              <AppText variant="caption" color="muted">
                On {formatCount(summary.owedTripCount, 'closed trip')}. Open one to mark it paid.
              </AppText>
            </Card>
          )
        }
        getSwipeActions={(trip) => [
          {
            label: 'Mark paid',
            icon: 'cash-outline',
            tone: 'success',
            onPress: () => markPaid.run(trip.id),
          },
        ]}
        emptyState={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title="All paid up"
            message="Closed trips with money due to you show here until you mark them paid."
          >
            <Button label="Back to trips" variant="secondary" onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
