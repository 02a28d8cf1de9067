import {
  findLibraryEntryState,
  type LibraryEntryState,
  type LibraryKind,
} from '@/database/library';
import { useDatabaseQuery } from '@/hooks/use-database-query';

/** Returns null while loading, for a null id, and for a record that is not stored. */
export function useLibraryEntry(kind: LibraryKind, id: string | null): LibraryEntryState | null {
  const query = useDatabaseQuery(['libraryEntry', kind, id], async (reader) =>
    id === null ? null : findLibraryEntryState(reader, kind, id),
  );
  return query.data ?? null;
}
