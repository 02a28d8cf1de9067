import { type ReactNode, useState } from 'react';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { type ChecklistSummary, listChecklistSummaries } from '@/database/checklists';
import type { LibraryEntry } from '@/database/library';
import { formatCount } from '@/domain/text';
import { useAppNavigation } from '@/features/routes';
import { useDraftsByKind } from '@/hooks/use-drafts';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useServices } from '@/providers/app-context';

function ItemCountChip({ itemCount }: { itemCount: number }): ReactNode {
  if (itemCount === 0) return <Chip label="No items" tone="muted" />;
  return <Chip label={formatCount(itemCount, 'item')} />;
}

function NoAircraft(): ReactNode {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  return (
    <EmptyState
      icon="checkbox-outline"
      title="No aircraft yet"
      message="Each aircraft has its own postflight checklist. Add an aircraft to set one up."
    >
      <Button
        label="Add aircraft"
        icon="add"
        onPress={() => navigation.navigate('AircraftEditor', { aircraftId: createId() })}
      />
    </EmptyState>
  );
}

export function ChecklistsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const drafts = useDraftsByKind('checklistItem');
  const query = usePagedQuery<ChecklistSummary, LibraryEntry>(
    ['checklistSummaries', search],
    (reader, cursor) => listChecklistSummaries(reader, search, cursor),
  );

  return (
    <Screen title="Checklists" isStatic>
      <PagedList
        query={query}
        getKey={(summary) => summary.id}
        header={
          <SearchField placeholder="Tail, type or operator" value={search} onChange={setSearch} />
        }
        emptyState={
          search.trim() ? (
            <EmptyState
              icon="search-outline"
              title="No matches"
              message={`No aircraft matches “${search.trim()}”.`}
            />
          ) : (
            <NoAircraft />
          )
        }
        renderItem={({ id, title, detail, itemCount }, position) => (
          <ListGroupItem {...position}>
            <ListRow
              icon="checkbox-outline"
              title={title}
              subtitle={detail}
              trailing={
                drafts.some((draft) => draft.parentId === id) ? (
                  <UnfinishedChip />
                ) : (
                  <ItemCountChip itemCount={itemCount} />
                )
              }
              onPress={() => navigation.navigate('ChecklistEditor', { aircraftId: id })}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
