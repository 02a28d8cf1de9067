import type { ReactNode } from 'react';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/LoadState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { countClosedSquawks, listOpenSquawks } from '@/database/squawks';
import type { Aircraft } from '@/domain/aircraft';
import { sortSquawksByUrgency } from '@/domain/squawk';
import { useAppNavigation } from '@/features/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServices } from '@/providers/app-context';
import { useSquawkDrafts } from '../hooks/use-squawk-drafts';
import { ClosedSquawksSheet } from './ClosedSquawksSheet';
import { SquawkRow } from './SquawkRow';

/** Section of the aircraft page: its open squawks, and the way to the closed ones. */
export function AircraftSquawksSection({ aircraft }: { aircraft: Aircraft }): ReactNode {
  const navigation = useAppNavigation();
  const presentOverlay = usePresentOverlay();
  const { createId } = useServices();
  const query = useDatabaseQuery(['aircraftSquawks', aircraft.id], async (reader) => ({
    openSquawks: sortSquawksByUrgency(await listOpenSquawks(reader, aircraft.id)),
    closedCount: await countClosedSquawks(reader, aircraft.id),
  }));
  const { openSquawks = [], closedCount = 0 } = query.data ?? {};
  const { unlistedDrafts, isUnfinished } = useSquawkDrafts(aircraft.id, openSquawks);

  function openSquawk(squawkId: string): void {
    navigation.navigate('SquawkEditor', { squawkId, parentId: aircraft.id });
  }

  function showClosedSquawks(): void {
    void presentOverlay<string>((close) => (
      <ClosedSquawksSheet aircraftId={aircraft.id} onClose={close} />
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
      {query.data && !query.isError ? (
        <ListGroup>
          {unlistedDrafts.map((draft) => (
            <UnfinishedRow
              key={draft.recordId}
              draft={draft}
              onPress={() => openSquawk(draft.recordId)}
            />
          ))}
          {openSquawks.map((squawk) => (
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
      ) : (
        <LoadState query={query} />
      )}
    </>
  );
}
