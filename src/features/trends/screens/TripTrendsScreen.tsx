import type { ReactNode } from 'react';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { groupReadingsByEntry } from '@/domain/trend';
import type { TripSheet } from '@/domain/trip';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import { useTripSheet } from '@/features/trips/hooks/use-trip-sheet';
import { useDraftsByParent } from '@/hooks/use-drafts';
import { useServices } from '@/providers/app-context';
import { TrendEntryCard } from '../components/TrendEntryCard';

const TITLE = 'Trend monitoring';
const SEND_LABEL = 'Send trend data';

function TripTrends({ sheet }: { sheet: TripSheet }): ReactNode {
  const { id: tripId, aircraftId, trendReadings } = sheet;
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const drafts = useDraftsByParent(tripId, 'trendEntry');
  const unlistedDrafts = drafts.filter(
    (draft) => !trendReadings.some(({ entryId }) => entryId === draft.recordId),
  );
  const isDraft = sheet.status === 'Draft';
  const hasReadings = trendReadings.length > 0;

  function openEntry(entryId: string): void {
    navigation.navigate('TrendEntry', { tripId, entryId });
  }

  function openExport(): void {
    navigation.navigate('TrendExport', { aircraftId, tripId });
  }

  const addButton = isDraft && (
    <Button label="Add reading" icon="add" onPress={() => openEntry(createId())} />
  );
  const sendButton = hasReadings && (
    <Button label={SEND_LABEL} icon="share-outline" onPress={openExport} />
  );

  if (!hasReadings && unlistedDrafts.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="pulse-outline"
          title="No readings"
          message={
            isDraft
              ? 'Note the engine gauges in stable cruise, then send them to the manufacturer.'
              : 'No engine readings were logged on this trip.'
          }
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      action={
        isDraft &&
        hasReadings && <IconButton icon="share-outline" label={SEND_LABEL} onPress={openExport} />
      }
      footer={isDraft ? addButton : sendButton}
    >
      <ListGroup>
        {unlistedDrafts.map((draft) => (
          <UnfinishedRow
            key={draft.recordId}
            draft={draft}
            onPress={() => openEntry(draft.recordId)}
          />
        ))}
      </ListGroup>
      {groupReadingsByEntry(trendReadings).map((entry) => {
        const [{ entryId }] = entry;
        return (
          <TrendEntryCard
            key={entryId}
            entry={entry}
            sheet={sheet}
            isUnfinished={drafts.some((draft) => draft.recordId === entryId)}
            onEdit={isDraft ? () => openEntry(entryId) : undefined}
          />
        );
      })}
    </Screen>
  );
}

export function TripTrendsScreen({ route }: ScreenProps<'TripTrends'>): ReactNode {
  const query = useTripSheet(route.params.tripId);
  if (query.data && !query.isError) return <TripTrends sheet={query.data} />;
  return (
    <Screen title={TITLE}>
      <LoadState query={query} />
    </Screen>
  );
}
