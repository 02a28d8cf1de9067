import {
  appendChecklistItems,
  deleteChecklistItems,
  listChecklistItems,
  listChecklistSources,
} from '@/database/checklists';
import type { Reader } from '@/database/database';
import { type ChecklistItem, listMissingTexts, STARTER_CHECKLIST } from '@/domain/checklist';
import { formatCount } from '@/domain/text';
import { useLibraryPicker } from '@/features/library/hooks/use-library-picker';
import { useAction } from '@/hooks/use-action';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useDatabase } from '@/providers/app-context';
import { showToast } from '@/providers/toast';

/** Further aircraft are reached through the picker. */
const LISTED_AIRCRAFT_COUNT = 2;

type SourceAction = { key: string; label: string; onPress(): void };

/** Returns the lists that would add to items: the starter list, then those of other aircraft. */
export function useChecklistSources(aircraftId: string, items: ChecklistItem[]): SourceAction[] {
  const database = useDatabase();
  const showLibraryPicker = useLibraryPicker();
  const { data: aircraftSources = [] } = useDatabaseQuery(
    ['checklistSources', aircraftId],
    (reader) => listChecklistSources(reader, aircraftId, LISTED_AIRCRAFT_COUNT + 1),
  );

  const removeItems = useAction(
    (itemIds: string[]) =>
      database.write((transaction) => deleteChecklistItems(transaction, itemIds)),
    "Couldn't remove the items.",
  );

  const addItems = useAction(async (readTexts: (reader: Reader) => Promise<string[]>) => {
    const itemIds = await database.write(async (transaction) =>
      appendChecklistItems(transaction, aircraftId, await readTexts(transaction)),
    );
    if (itemIds.length === 0) return showToast({ message: 'That list has nothing new to add.' });
    showToast({
      message: `Added ${formatCount(itemIds.length, 'item')}.`,
      action: { label: 'Undo', onPress: () => removeItems.run(itemIds) },
    });
  }, "Couldn't add the items.");

  function pickAircraft(): void {
    showLibraryPicker({
      kind: 'aircraft',
      title: 'Copy a checklist from',
      selectedIds: [],
      onChange: ([sourceId = aircraftId]) =>
        addItems.run(async (reader) =>
          (await listChecklistItems(reader, sourceId)).map((item) => item.text),
        ),
    });
  }

  const lists = [
    { key: 'starter', label: 'Add starter list', texts: STARTER_CHECKLIST },
    ...aircraftSources.slice(0, LISTED_AIRCRAFT_COUNT).map((source) => ({
      key: source.aircraftId,
      label: `Copy from ${source.registration}`,
      texts: source.texts,
    })),
  ];
  const actions = lists
    .filter(({ texts }) => listMissingTexts(items, texts).length > 0)
    .map(({ key, label, texts }) => ({
      key,
      label,
      onPress: () => addItems.run(() => Promise.resolve(texts)),
    }));
  if (aircraftSources.length <= LISTED_AIRCRAFT_COUNT) return actions;
  return [...actions, { key: 'picker', label: 'Copy from another tail', onPress: pickAircraft }];
}
