import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { deleteChecklistItems, moveChecklistItem } from '@/database/checklists';
import type { ChecklistItem } from '@/domain/checklist';
import { useAction } from '@/hooks/use-action';
import { useDatabase } from '@/providers/app-context';
import { spacing } from '@/theme/metrics';
import { useConfirmItemDelete } from '../hooks/use-confirm-item-delete';

/** index is the item's index in the whole checklist, also while a search hides other items. */
type IndexedItem = ChecklistItem & { index: number };

type EditableProps = { item: IndexedItem; isUnfinished: boolean; onPress(): void };

export function EditableItemRow({ item, isUnfinished, onPress }: EditableProps): ReactNode {
  const database = useDatabase();
  const confirmItemDelete = useConfirmItemDelete();

  const deleteItem = useAction(async () => {
    if (!(await confirmItemDelete(item.text))) return;
    await database.write((transaction) => deleteChecklistItems(transaction, [item.id]));
  }, "Couldn't delete the item.");

  return (
    <SwipeRow
      itemId={item.id}
      actions={[
        { label: 'Delete', icon: 'trash-outline', tone: 'danger', onPress: deleteItem.run },
      ]}
    >
      <ListRow
        aria-label={isUnfinished ? `${item.text}, unfinished` : item.text}
        leading={<IconTile text={String(item.index + 1)} />}
        title={item.text}
        trailing={isUnfinished && <UnfinishedChip />}
        onPress={onPress}
      />
    </SwipeRow>
  );
}

type MovableProps = { aircraftId: string; item: IndexedItem; itemCount: number };

export function MovableItemRow({ aircraftId, item, itemCount }: MovableProps): ReactNode {
  const database = useDatabase();
  const moveItem = useAction(
    (offset: -1 | 1) =>
      database.write((transaction) => moveChecklistItem(transaction, aircraftId, item.id, offset)),
    "Couldn't move the item.",
  );

  return (
    <ListRow
      leading={<IconTile text={String(item.index + 1)} />}
      title={item.text}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            label={`Move up: ${item.text}`}
            isDisabled={item.index === 0}
            onPress={() => moveItem.run(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move down: ${item.text}`}
            isDisabled={item.index === itemCount - 1}
            onPress={() => moveItem.run(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The 44 pt targets extend into the row's padding, so that the row keeps its height.
  buttons: { flexDirection: 'row', marginVertical: -spacing.xs, marginRight: -spacing.sm },
});
