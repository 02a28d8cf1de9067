import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import type { WriteOptions } from '@/database/database';
import type { AppContext } from '@/operations/app-context';
import { ReactAppContext } from './app-context';
import { DATABASE_QUERY_KEY } from './query-keys';

function createQueryClient(): QueryClient {
  // Reads are local, so they must not pause while the device is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

async function invalidateReads(client: QueryClient, { isSilent }: WriteOptions): Promise<void> {
  const queryKey = DATABASE_QUERY_KEY;
  // Invalidation does not restart a first fetch, which may have read the state before the commit.
  if (!isSilent) await client.cancelQueries({ queryKey });
  await client.invalidateQueries({ queryKey, refetchType: isSilent ? 'none' : 'active' });
}

type Props = { context: AppContext; children: ReactNode };

/** Provides context, and keeps the cached reads in step with its database. */
export function DataProvider({ context, children }: Props): ReactNode {
  const [client] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = context.database.subscribe(
      (options) => void invalidateReads(client, options),
    );
    return () => {
      unsubscribe();
      client.clear();
    };
  }, [client, context]);

  return (
    <ReactAppContext value={context}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ReactAppContext>
  );
}
