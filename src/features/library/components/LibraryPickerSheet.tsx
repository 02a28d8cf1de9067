import { type ReactNode, useState } from 'react';
import { PickerSheet } from '@/components/overlay/PickerSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { Transaction } from '@/database/database';
import type { LibraryKind } from '@/database/library';
import type { ExpenseCategory } from '@/domain/expense';
import { TEXT_LIMITS } from '@/domain/field-schemas';
import { RuleError } from '@/domain/rule-error';
import { normalizeSearchText } from '@/domain/text';
import { useAction } from '@/hooks/use-action';
import { useAppContext } from '@/providers/app-context';
import { useLibraryEntries } from '../hooks/use-library-entries';
import { LIBRARY_LABELS } from '../library-labels';

export type LibraryPickerOptions = {
  kind: LibraryKind;
  title: string;
  /** Limits expense types to one category until something is searched. */
  category?: ExpenseCategory;
  selectedIds: string[];
  /** Keeps the sheet open, and calls onChange after each tap. */
  isMultiple?: boolean;
  /** The label of a row that empties the selection, such as "No SIC". */
  clearLabel?: string;
  onChange(ids: string[]): void;
  /** Quick-add: stores a record with the searched name, which is then selected. */
  insertEntry?(transaction: Transaction, id: string, name: string): Promise<void>;
  /** Quick-add for a record that needs more than a name. Called after the sheet has closed. */
  onAdd?(searchedText: string): void;
};

export function LibraryPickerSheet(props: LibraryPickerOptions & { onClose(): void }): ReactNode {
  const { kind, isMultiple, clearLabel, insertEntry, onAdd, onClose } = props;
  const { database, services } = useAppContext();
  const { singular, emptyMessage } = LIBRARY_LABELS[kind];
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState(props.selectedIds);
  const name = search.trim().replace(/\s+/g, ' ');
  const filter = { kind, search, isArchived: false, category: name ? undefined : props.category };
  const query = useLibraryEntries(filter);

  function changeSelection(ids: string[]): void {
    setSelectedIds(ids);
    if (!isMultiple) onClose();
    props.onChange(ids);
  }

  function toggleEntry(id: string): void {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    if (!isMultiple) changeSelection([id]);
    else changeSelection(otherIds.length < selectedIds.length ? otherIds : [...selectedIds, id]);
  }

  const addEntry = useAction(async () => {
    if (!insertEntry) {
      onClose();
      onAdd?.(name);
      return;
    }
    if (name.length > TEXT_LIMITS.name) {
      throw new RuleError(`That name is too long. Use ${TEXT_LIMITS.name} characters or fewer.`);
    }
    const id = services.createId();
    await database.write((transaction) => insertEntry(transaction, id, name));
    setSearch('');
    toggleEntry(id);
  }, `Couldn't add the ${singular}.`);

  const isListed = query.items?.some(
    (entry) => normalizeSearchText(entry.title) === normalizeSearchText(name),
  );
  const canAdd = !isListed && (onAdd !== undefined || (insertEntry !== undefined && name !== ''));

  return (
    <PickerSheet
      title={props.title}
      searchPlaceholder={insertEntry ? 'Search or type a new name' : 'Search'}
      search={search}
      onSearchChange={setSearch}
      query={query}
      selectedIds={selectedIds}
      isMultiple={isMultiple}
      onSelect={(entry) => toggleEntry(entry.id)}
      emptyMessage={emptyMessage}
      actionRows={[
        canAdd && (
          <ListRow
            key="add"
            icon="add"
            title={name ? `Add “${name}”` : `Add ${singular}`}
            hasChevron={false}
            onPress={addEntry.run}
          />
        ),
        clearLabel !== undefined && selectedIds.length > 0 && name === '' && (
          <ListRow
            key="clear"
            icon="remove"
            tone="muted"
            title={clearLabel}
            hasChevron={false}
            onPress={() => changeSelection([])}
          />
        ),
      ]}
      footer={isMultiple && <Button label="Done" onPress={onClose} />}
      onClose={onClose}
    />
  );
}
