import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { createOptions, SegmentedControl } from '@/components/ui/SegmentedControl';
import { hasAnyTrip, listUnstoredTripDrafts } from '@/database/trip-summary';
import type { FormDraft } from '@/domain/form-draft';
import type { TripStatus } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import { TrialChip } from '@/features/subscription/components/TrialChip';
import { useAccess } from '@/features/subscription/hooks/use-access';
import { useStartTrip } from '@/features/subscription/hooks/use-start-trip';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { LegInProgressRow } from '../components/LegInProgressRow';
import { TripList } from '../components/TripList';
import { TripsSummaryCard } from '../components/TripsSummaryCard';
import { UnstoredTripRows } from '../components/UnstoredTripRows';
import { useTripList } from '../hooks/use-trip-list';

const STATUS_OPTIONS = [
  { value: null, label: 'All' },
  ...createOptions<TripStatus>(['Draft', 'Closed', 'Sent']),
];

/** Null without a chip, so that the list's header gets no empty gap. */
function TrialChipRow(): ReactNode {
  const access = useAccess().data;
  if (!access || access.kind === 'subscribed') return null;
  return (
    <View style={styles.trialChipRow}>
      <TrialChip />
    </View>
  );
}

function SearchableTripList({ drafts }: { drafts: FormDraft[] }): ReactNode {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<TripStatus | null>(null);
  const { isNarrow, isStacked } = useWindowLayout();
  const searchedText = useDeferredValue(search.trim());
  const query = useTripList({ search: searchedText, status });
  const showsDrafts = searchedText === '' && (status === null || status === 'Draft');
  const tripsLabel = status ? `${status} trips` : 'trips';

  function clearFilters(): void {
    setSearch('');
    setStatus(null);
  }

  return (
    <TripList
      query={query}
      header={
        <>
          {/* A search hides these, so that its results stay above the keyboard. */}
          {search === '' && (
            <>
              <TrialChipRow />
              <LegInProgressRow />
              {/* Reads share one queue, and these totals must not delay the first page. */}
              {query.items && <TripsSummaryCard />}
            </>
          )}
          <SearchField
            placeholder={
              isNarrow || isStacked ? 'Search trips' : 'Tail, airport, client or trip number'
            }
            value={search}
            onChange={setSearch}
          />
          <SegmentedControl
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
          {showsDrafts && <UnstoredTripRows drafts={drafts} />}
        </>
      }
      emptyState={
        <EmptyState
          icon="search-outline"
          tone="muted"
          title={searchedText ? 'No trips found' : `No ${tripsLabel}`}
          message={
            searchedText
              ? `No ${tripsLabel} match “${searchedText}”.`
              : 'Your other trips are under All.'
          }
        >
          <Button label="Show all trips" variant="secondary" onPress={clearFilters} />
        </EmptyState>
      }
    />
  );
}

export function TripsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const startTrip = useStartTrip();
  const query = useDatabaseQuery(['tripsTab'], async (reader) => ({
    hasTrips: await hasAnyTrip(reader),
    drafts: await listUnstoredTripDrafts(reader),
  }));

  if (!query.data) {
    return (
      <Screen title="Trips" isTab>
        <LoadState query={query} />
      </Screen>
    );
  }
  if (!query.data.hasTrips) {
    return (
      <Screen title="Trips" isTab action={<TrialChip />}>
        <UnstoredTripRows drafts={query.data.drafts} />
        <EmptyState
          icon="airplane-outline"
          title="No trip sheets yet"
          message="Log your legs, snap your receipts and send the report before you leave the ramp."
        >
          <Button label="New trip" icon="add" onPress={startTrip} />
          <Button
            label="Restore from a backup"
            variant="text"
            onPress={() => navigation.navigate('Backup')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Trips"
      isTab
      isStatic
      action={<Button label="New trip" icon="add" size="compact" onPress={startTrip} />}
    >
      <SearchableTripList drafts={query.data.drafts} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  trialChipRow: { alignItems: 'flex-start', marginTop: -spacing.xs },
});
