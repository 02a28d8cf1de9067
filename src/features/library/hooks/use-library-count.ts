import { countLibraryEntries, type LibraryKind } from '@/database/library';
import { useDatabaseQuery } from '@/hooks/use-database-query';

/** Counts the unarchived records. Undefined while loading. */
export function useLibraryCount(kind: LibraryKind): number | undefined {
  return useDatabaseQuery(['libraryCount', kind], (reader) => countLibraryEntries(reader, kind))
    .data;
}
