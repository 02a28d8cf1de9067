import { useEffect } from 'react';
import { recordError } from '@/operations/crash-log';
import { saveNavigationState } from '@/operations/navigation-state';
import { useAppContext } from '@/providers/app-context';

const RECORD_TIMEOUT_MS = 1000;

/** Logs uncaught JavaScript errors, and then passes them to React Native's own handler. */
export function useCrashLogging(): void {
  const context = useAppContext();
  useEffect(() => {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      // previousHandler ends the process on a fatal error, so the entry is written first.
      const timeout = new Promise((resolve) => setTimeout(resolve, RECORD_TIMEOUT_MS));
      const writes = Promise.all([
        recordError(context, error),
        // Restoring the screen that crashed could crash again at each launch.
        isFatal && saveNavigationState(context, null).catch(() => undefined),
      ]);
      void Promise.race([writes, timeout]).then(() => previousHandler(error, isFatal));
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  }, [context]);
}
