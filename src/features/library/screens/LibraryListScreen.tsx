import { type ReactElement, type ReactNode, useState } from 'react';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ScreenProps } from '@/features/routes';
import { useOpenEditor } from '@/features/use-open-editor';
import { useDraftsByKind } from '@/hooks/use-drafts';
import { useServices } from '@/providers/app-context';
import { useLibraryEntries } from '../hooks/use-library-entries';
import { LIBRARY_LABELS } from '../library-labels';

const ARCHIVE_OPTIONS = [
  { value: false, label: 'Active' },
  { value: true, label: 'Archived' },
];

export function LibraryListScreen({ route, navigation }: ScreenProps<'LibraryList'>): ReactNode {
  const { kind } = route.params;
  const { title, singular, icon, emptyMessage } = LIBRARY_LABELS[kind];
  const { createId } = useServices();
  const openEditor = useOpenEditor();
  const [search, setSearch] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const query = useLibraryEntries({ kind, search, isArchived });
  const drafts = useDraftsByKind(kind);
  const listedDrafts = isArchived || search.trim() !== '' ? [] : drafts;

  function addEntry(): void {
    openEditor({ kind, recordId: createId(), parentId: null });
  }

  function openEntry(id: string): void {
    if (kind === 'aircraft') navigation.navigate('Aircraft', { aircraftId: id });
    else openEditor({ kind, recordId: id, parentId: null });
  }

  function renderEmptyState(): ReactElement {
    if (search.trim() !== '') {
      const message = `No ${isArchived ? 'archived' : 'active'} ${singular} matches “${search.trim()}”.`;
      return <EmptyState icon="search-outline" title="No matches" message={message} />;
    }
    if (isArchived) {
      const message = 'What you archive leaves the pickers and stays on its trips.';
      return <EmptyState icon="archive-outline" title="Nothing archived" message={message} />;
    }
    return (
      <EmptyState icon={icon} title={`No ${title.toLowerCase()} yet`} message={emptyMessage}>
        <Button label={`Add ${singular}`} icon="add" onPress={addEntry} />
      </EmptyState>
    );
  }

  return (
    <Screen
      title={title}
      isStatic
      action={<IconButton icon="add" label={`New ${singular}`} onPress={addEntry} />}
    >
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        emptyState={renderEmptyState()}
        header={
          <>
            <SearchField
              placeholder={`Search ${title.toLowerCase()}`}
              value={search}
              onChange={setSearch}
            />
            <SegmentedControl
              label="Show"
              options={ARCHIVE_OPTIONS}
              value={isArchived}
              onChange={setIsArchived}
            />
            <ListGroup>
              {listedDrafts.map((draft) => (
                <UnfinishedRow
                  key={draft.recordId}
                  draft={draft}
                  onPress={() => openEditor(draft)}
                />
              ))}
            </ListGroup>
          </>
        }
        renderItem={(entry, position) => (
          <ListGroupItem {...position}>
            <ListRow
              icon={icon}
              tone={isArchived ? 'muted' : 'accent'}
              title={entry.title}
              subtitle={entry.detail}
              aria-label={entry.title}
              accessibilityHint={entry.detail ?? undefined}
              onPress={() => openEntry(entry.id)}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
