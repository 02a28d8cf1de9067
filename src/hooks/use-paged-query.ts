import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import type { Reader } from '@/database/database';
import type { Page } from '@/database/page';
import { useDatabase } from '@/providers/app-context';
import { createDatabaseQueryKey } from '@/providers/query-keys';
import { useIsScreenFocused } from './use-is-screen-focused';

export type PagedQuery<Item> = {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  isError: boolean;
  loadNextPage(): void;
  refetch(): unknown;
};

/** Like useDatabaseQuery, for a list. The previous items stay while a new key loads. */
export function usePagedQuery<Item, Cursor>(
  key: QueryKey,
  readPage: (reader: Reader, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): PagedQuery<Item> {
  const database = useDatabase();
  const { data, isError, hasNextPage, isRefetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: createDatabaseQueryKey(key),
    queryFn: ({ pageParam }) =>
      database.read((reader) => readPage(reader, pageParam as Cursor | null)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    subscribed: useIsScreenFocused(),
  });

  async function loadNextPage(): Promise<void> {
    // A list reports its end only once, so a request during a refetch waits for that refetch.
    if (isRefetching && (await refetch({ cancelRefetch: false })).isError) return;
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    items: data?.pages.flatMap((page) => page.items),
    isError,
    loadNextPage: () => {
      if (hasNextPage) void loadNextPage();
    },
    refetch,
  };
}
