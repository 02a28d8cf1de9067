import { useSuspenseQuery } from '@tanstack/react-query';
import { getSettings } from '@/database/settings';
import type { Settings } from '@/domain/settings';
import { useDatabase } from '@/providers/app-context';
import { createDatabaseQueryKey } from '@/providers/query-keys';

/** Suspends only on first use, which is at the root of the app. */
export function useSettings(): Settings {
  const database = useDatabase();
  return useSuspenseQuery({
    queryKey: createDatabaseQueryKey(['settings']),
    queryFn: () => database.read(getSettings),
  }).data;
}
