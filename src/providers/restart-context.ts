import { createContext, use } from 'react';

export const RestartContext = createContext<(() => void) | null>(null);

/** Returns a function that closes the data set, opens the active one and remounts the app. */
export function useRestartApp(): () => void {
  const restartApp = use(RestartContext);
  if (!restartApp) throw new Error('useRestartApp was called outside App');
  return restartApp;
}
