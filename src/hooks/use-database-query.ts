import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Reader } from '@/database/database';
import { useDatabase } from '@/providers/app-context';
import { createDatabaseQueryKey } from '@/providers/query-keys';
import { useIsScreenFocused } from './use-is-screen-focused';

/** Reads again after each commit. On a hidden screen that waits until the screen is shown. */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  read: (reader: Reader) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: createDatabaseQueryKey(key),
    queryFn: () => database.read(read),
    subscribed: useIsScreenFocused(),
  });
}
