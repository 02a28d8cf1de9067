import type { ReactNode } from 'react';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { sortSquawksByUrgency, type Squawk } from '@/domain/squawk';
import { useAppNavigation } from '@/features/routes';
import { useServices } from '@/providers/app-context';
import { useSquawkDrafts } from '../hooks/use-squawk-drafts';
import { ClosedSquawksSheet } from './ClosedSquawksSheet';
import { SquawkRow } from './SquawkRow';

type Props = { aircraftId: string; openSquawks: Squawk[]; closedCount: number };

/** Section of the aircraft page: its open squawks, and the way to the closed ones. */
export function AircraftSquawksSection({ aircraftId, openSquawks, closedCount }: Props): ReactNode {
  const navigation = useAppNavigation();
  const presentOverlay = usePresentOverlay();
  const { createId } = useServices();
  const { unlistedDrafts, isUnfinished } = useSquawkDrafts(aircraftId, openSquawks);

  function openSquawk(squawkId: string): void {
    navigation.navigate('SquawkEditor', { squawkId, parentId: aircraftId });
  }

  function showClosedSquawks(): void {
    void presentOverlay<string>((close) => (
      <ClosedSquawksSheet aircraftId={aircraftId} onClose={close} />
    )).then((squawkId) => squawkId && openSquawk(squawkId));
  }

  return (
    <>
      <SectionHeader
        title="Open squawks"
        accessory={
          <Button
            label="Add squawk"
            icon="add"
            variant="text"
            onPress={() => openSquawk(createId())}
          />
        }
      />
      <ListGroup>
        {unlistedDrafts.map((draft) => (
          <UnfinishedRow
            key={draft.recordId}
            draft={draft}
            onPress={() => openSquawk(draft.recordId)}
          />
        ))}
        {sortSquawksByUrgency(openSquawks).map((squawk) => (
          <SquawkRow
            key={squawk.id}
            squawk={squawk}
            isUnfinished={isUnfinished(squawk)}
            onPress={() => openSquawk(squawk.id)}
          />
        ))}
        {openSquawks.length === 0 && (
          <ListRow icon="checkmark" tone="success" title="No open squawks" />
        )}
        {closedCount > 0 && (
          <ListRow
            icon="time-outline"
            tone="muted"
            title="Closed squawks"
            value={String(closedCount)}
            onPress={showClosedSquawks}
          />
        )}
      </ListGroup>
    </>
  );
}
