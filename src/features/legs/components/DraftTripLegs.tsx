import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { deleteLeg } from '@/database/legs';
import { type Leg, listOverlappingLegNumbers } from '@/domain/leg';
import type { TripSheet } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import { useAction } from '@/hooks/use-action';
import { useDraftsByParent } from '@/hooks/use-drafts';
import { useAppContext } from '@/providers/app-context';
import { spacing } from '@/theme/metrics';
import { useAddReturnLeg } from '../hooks/use-add-return-leg';
import type { DoubleTapGuard } from '../hooks/use-double-tap-guard';
import { createDeleteLegConfirmation, formatLegsTitle } from '../leg-labels';
import { LegRow } from './LegRow';
import { ReorderLegsSheet } from './ReorderLegsSheet';

type Props = { sheet: TripSheet; tapGuard: DoubleTapGuard };

/** The leg rows of a Draft, with Add leg, Return leg and Reorder. */
export function DraftTripLegs({ sheet, tapGuard }: Props): ReactNode {
  const { id: tripId, legs } = sheet;
  const { database, services } = useAppContext();
  const navigation = useAppNavigation();
  const presentOverlay = usePresentOverlay();
  const { requestConfirmation } = useDialogs();
  const addReturnLeg = useAddReturnLeg(tapGuard);
  const drafts = useDraftsByParent(tripId, 'leg');
  const newLegDrafts = drafts.filter((draft) => legs.every((leg) => leg.id !== draft.recordId));
  const lastLeg = legs.at(-1);
  const canReturn = Boolean(lastLeg?.fromAirport && lastLeg.toAirport);
  const canReorder = legs.length > 1;

  const confirmDelete = useAction(async (leg: Leg, legNumber: number) => {
    if (!(await requestConfirmation(createDeleteLegConfirmation(legNumber)))) return;
    await database.write((transaction) => deleteLeg(transaction, leg));
  }, "Couldn't delete the leg.");

  function openLeg(legId: string): void {
    navigation.navigate('LegEditor', { tripId, legId });
  }

  function openNewLeg(): void {
    if (navigation.isFocused()) openLeg(services.createId());
  }

  function openReorderSheet(): void {
    void presentOverlay((close) => (
      <ReorderLegsSheet tripId={tripId} onClose={() => close(null)} />
    ));
  }

  return (
    <>
      <SectionHeader
        title={formatLegsTitle(legs)}
        accessory={<Button label="Add leg" icon="add" variant="text" onPress={openNewLeg} />}
      />
      <ListGroup>
        {legs.map((leg, index) => (
          <SwipeRow
            key={leg.id}
            itemId={leg.id}
            actions={[
              {
                label: 'Delete',
                icon: 'trash-outline',
                tone: 'danger',
                onPress: () => confirmDelete.run(leg, index + 1),
              },
            ]}
          >
            <LegRow
              leg={leg}
              legNumber={index + 1}
              overlappingLegNumbers={listOverlappingLegNumbers(leg, legs)}
              isUnfinished={drafts.some((draft) => draft.recordId === leg.id)}
              onPress={() => openLeg(leg.id)}
            />
          </SwipeRow>
        ))}
        {newLegDrafts.map((draft) => (
          <UnfinishedRow
            key={draft.recordId}
            draft={draft}
            onPress={() => openLeg(draft.recordId)}
          />
        ))}
        {lastLeg && (canReturn || canReorder) && (
          <View style={styles.actions}>
            {canReturn && (
              <Button
                label="Return leg"
                icon="return-up-back"
                variant="text"
                onPress={() => addReturnLeg(lastLeg)}
              />
            )}
            {canReorder && (
              <Button
                label="Reorder"
                accessibilityLabel="Reorder legs"
                icon="swap-vertical"
                variant="text"
                onPress={openReorderSheet}
              />
            )}
          </View>
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
