import { type LibraryEntry, type LibraryFilter, listLibraryEntries } from '@/database/library';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';

export function useLibraryEntries(filter: LibraryFilter): PagedQuery<LibraryEntry> {
  return usePagedQuery<LibraryEntry, LibraryEntry>(['library', filter], (reader, cursor) =>
    listLibraryEntries(reader, filter, cursor),
  );
}
