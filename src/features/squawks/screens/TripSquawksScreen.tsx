import type { ReactNode } from 'react';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import type { TripSheet } from '@/domain/trip';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import { useTripSheet } from '@/features/trips/hooks/use-trip-sheet';
import { useServices } from '@/providers/app-context';
import { SquawkCard } from '../components/SquawkCard';
import { useSquawkDrafts } from '../hooks/use-squawk-drafts';

const TITLE = 'Squawks';

function TripSquawks({ sheet }: { sheet: TripSheet }): ReactNode {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { unlistedDrafts, isUnfinished } = useSquawkDrafts(sheet.id, sheet.squawks);
  const { registration } = sheet.aircraft;
  const isDraft = sheet.status === 'Draft';

  function openSquawk(squawkId: string): void {
    navigation.navigate('SquawkEditor', { squawkId, parentId: sheet.id });
  }

  const addButton = isDraft && (
    <Button label="Add squawk" icon="add" onPress={() => openSquawk(createId())} />
  );

  if (sheet.squawks.length === 0 && unlistedDrafts.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="construct-outline"
          title="No squawks"
          message={
            isDraft
              ? `Write up anything that needs maintenance. It stays with ${registration} until it is closed.`
              : `${registration} had no squawks when this trip was closed.`
          }
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title={TITLE} footer={addButton}>
      <ListGroup>
        {unlistedDrafts.map((draft) => (
          <UnfinishedRow
            key={draft.recordId}
            draft={draft}
            onPress={() => openSquawk(draft.recordId)}
          />
        ))}
      </ListGroup>
      {sheet.squawks.map((squawk) => (
        <SquawkCard
          key={squawk.id}
          squawk={squawk}
          trip={sheet}
          isUnfinished={isUnfinished(squawk)}
        />
      ))}
      <AppText variant="caption" color="muted" align="center">
        {isDraft
          ? `An open squawk follows ${registration} to its next trip.`
          : `As they stood when trip ${sheet.tripNumber} was closed.`}
      </AppText>
    </Screen>
  );
}

export function TripSquawksScreen({ route }: ScreenProps<'TripSquawks'>): ReactNode {
  const query = useTripSheet(route.params.tripId);
  if (query.data && !query.isError) return <TripSquawks sheet={query.data} />;
  return (
    <Screen title={TITLE}>
      <LoadState query={query} />
    </Screen>
  );
}
