import type { QueryKey } from '@tanstack/react-query';

/** The prefix of every cached database read. Each commit invalidates it. */
export const DATABASE_QUERY_KEY = ['database'] as const;

export function createDatabaseQueryKey(key: QueryKey): QueryKey {
  return [...DATABASE_QUERY_KEY, ...key];
}
