import { type ReactNode, useState } from 'react';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListGroupItem } from '@/components/ui/ListGroup';
import { LoadState } from '@/components/ui/LoadState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getAircraft } from '@/database/aircraft';
import { listChecklistItems } from '@/database/checklists';
import type { Reader } from '@/database/database';
import type { ChecklistItem } from '@/domain/checklist';
import { formatCount, normalizeSearchText } from '@/domain/text';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useDraftsByParent } from '@/hooks/use-drafts';
import { useServices } from '@/providers/app-context';
import { EditableItemRow, MovableItemRow } from '../components/ChecklistItemRows';
import { EmptyChecklist } from '../components/EmptyChecklist';
import { useChecklistSources } from '../hooks/use-checklist-sources';

/** A shorter checklist fits on the screen and needs no search. */
const SEARCHABLE_ITEM_COUNT = 10;

type Checklist = { aircraftId: string; registration: string; items: ChecklistItem[] };

async function getChecklist(reader: Reader, aircraftId: string): Promise<Checklist> {
  const aircraft = await getAircraft(reader, aircraftId);
  const items = await listChecklistItems(reader, aircraftId);
  return { aircraftId, registration: aircraft.registration, items };
}

function SourceChips({ aircraftId, items }: Omit<Checklist, 'registration'>): ReactNode {
  const sources = useChecklistSources(aircraftId, items);
  if (sources.length === 0) return null;
  return (
    <ChipRow>
      {sources.map(({ key, label, onPress }) => (
        <Chip key={key} label={label} icon="add" onPress={onPress} />
      ))}
    </ChipRow>
  );
}

function ChecklistEditor(props: Checklist & { refetch(): unknown }): ReactNode {
  const { aircraftId, registration, items, refetch } = props;
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const drafts = useDraftsByParent(aircraftId, 'checklistItem');
  const [search, setSearch] = useState('');
  const [isReordering, setIsReordering] = useState(false);

  const title = `${registration} checklist`;
  const unlistedDrafts = drafts.filter((draft) => !items.some(({ id }) => id === draft.recordId));
  const visibleItems = items
    .map((item, index) => ({ ...item, index }))
    .filter(({ text }) => normalizeSearchText(text).includes(normalizeSearchText(search)));

  function openItem(itemId: string): void {
    navigation.navigate('ChecklistItemEditor', { aircraftId, itemId });
  }

  function toggleReordering(): void {
    setSearch('');
    setIsReordering(!isReordering);
  }

  const draftRows = (
    <ListGroup>
      {unlistedDrafts.map((draft) => (
        <UnfinishedRow
          key={draft.recordId}
          draft={draft}
          onPress={() => openItem(draft.recordId)}
        />
      ))}
    </ListGroup>
  );

  if (items.length === 0) {
    return (
      <Screen title={title}>
        {draftRows}
        <EmptyChecklist aircraftId={aircraftId} registration={registration} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      isStatic
      footer={<Button label="Add item" icon="add" onPress={() => openItem(createId())} />}
    >
      <PagedList
        query={{ items: visibleItems, isError: false, loadNextPage: () => undefined, refetch }}
        getKey={(item) => item.id}
        header={
          <>
            {(items.length >= SEARCHABLE_ITEM_COUNT || search !== '') && !isReordering && (
              <SearchField placeholder="Search items" value={search} onChange={setSearch} />
            )}
            {draftRows}
            {!isReordering && <SourceChips aircraftId={aircraftId} items={items} />}
            <SectionHeader
              title={formatCount(items.length, 'postflight item')}
              accessory={
                (items.length > 1 || isReordering) && (
                  <Button
                    label={isReordering ? 'Done' : 'Reorder'}
                    variant="text"
                    onPress={toggleReordering}
                  />
                )
              }
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="search-outline"
            title="No matches"
            message={`No item matches “${search.trim()}”.`}
          />
        }
        renderItem={(item, position) => (
          <ListGroupItem {...position}>
            {isReordering ? (
              <MovableItemRow aircraftId={aircraftId} item={item} itemCount={items.length} />
            ) : (
              <EditableItemRow
                item={item}
                isUnfinished={drafts.some((draft) => draft.recordId === item.id)}
                onPress={() => openItem(item.id)}
              />
            )}
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

export function ChecklistEditorScreen({ route }: ScreenProps<'ChecklistEditor'>): ReactNode {
  const { aircraftId } = route.params;
  const query = useDatabaseQuery(['checklist', aircraftId], (reader) =>
    getChecklist(reader, aircraftId),
  );
  if (query.data && !query.isError) {
    return <ChecklistEditor {...query.data} refetch={query.refetch} />;
  }
  return (
    <Screen title="Checklist">
      <LoadState query={query} />
    </Screen>
  );
}
