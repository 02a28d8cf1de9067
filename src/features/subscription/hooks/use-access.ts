import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Access } from '@/domain/entitlement';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { getAccess } from '@/operations/subscription';
import { useAppContext } from '@/providers/app-context';
import { createDatabaseQueryKey } from '@/providers/query-keys';

export const ACCESS_QUERY_KEY = createDatabaseQueryKey(['access']);

/** Access changes with the clock as well as with commits, so each screen that opens reads anew. */
export function useAccess(): UseQueryResult<Access> {
  const context = useAppContext();
  return useQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => getAccess(context),
    staleTime: 0,
    subscribed: useIsScreenFocused(),
  });
}
