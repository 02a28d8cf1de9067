import { createContext, use } from 'react';
import type { Database } from '@/database/database';
import type { AppContext } from '@/operations/app-context';
import type { Services } from '@/services/services';

export const ReactAppContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(ReactAppContext);
  if (!context) throw new Error('useAppContext was called outside DataProvider');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useDatabase(): Database {
  return useAppContext().database;
}
