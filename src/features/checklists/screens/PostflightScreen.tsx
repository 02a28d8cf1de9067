import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { markItemsDone } from '@/database/checklists';
import { listOpenEntries } from '@/domain/checklist';
import type { TripSheet } from '@/domain/trip';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import { useTripSheet } from '@/features/trips/hooks/use-trip-sheet';
import { useAction } from '@/hooks/use-action';
import { useAppContext } from '@/providers/app-context';
import { EmptyChecklist } from '../components/EmptyChecklist';
import { PostflightRow } from '../components/PostflightRow';
import { PostflightSummary } from '../components/PostflightSummary';

const TITLE = 'Postflight';

function PostflightButton({ sheet }: { sheet: TripSheet }): ReactNode {
  const { database, services } = useAppContext();
  const navigation = useAppNavigation();
  const openItemIds = listOpenEntries(sheet.checklist).map((entry) => entry.id);

  const markAllDone = useAction(async () => {
    await database.write((transaction) => markItemsDone(transaction, sheet.id, openItemIds));
    services.playHapticTap();
  }, "Couldn't save the checklist.");

  if (openItemIds.length === 0) {
    return <Button label="Done" onPress={() => navigation.isFocused() && navigation.goBack()} />;
  }
  return <Button label="Mark all complete" icon="checkmark-done" onPress={markAllDone.run} />;
}

function Postflight({ sheet }: { sheet: TripSheet }): ReactNode {
  const navigation = useAppNavigation();
  const { aircraftId, checklist } = sheet;
  const { registration } = sheet.aircraft;
  const isDraft = sheet.status === 'Draft';

  if (checklist.length === 0) {
    return (
      <Screen title={TITLE}>
        {isDraft ? (
          <EmptyChecklist aircraftId={aircraftId} registration={registration} />
        ) : (
          <EmptyState
            icon="checkbox-outline"
            title="No checklist"
            message={`${registration} had no postflight items when this trip was closed.`}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      action={
        isDraft && (
          <Button
            label="Edit"
            accessibilityLabel="Edit checklist"
            variant="text"
            onPress={() => navigation.navigate('ChecklistEditor', { aircraftId })}
          />
        )
      }
      footer={isDraft && <PostflightButton sheet={sheet} />}
    >
      <PostflightSummary sheet={sheet} />
      <ListGroup>
        {checklist.map((entry) => (
          <PostflightRow key={entry.id} entry={entry} trip={sheet} />
        ))}
      </ListGroup>
    </Screen>
  );
}

export function PostflightScreen({ route }: ScreenProps<'Postflight'>): ReactNode {
  const query = useTripSheet(route.params.tripId);
  if (query.data && !query.isError) return <Postflight sheet={query.data} />;
  return (
    <Screen title={TITLE}>
      <LoadState query={query} />
    </Screen>
  );
}
