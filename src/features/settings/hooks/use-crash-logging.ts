import { useEffect } from 'react';
import { recordError } from '@/operations/crash-log';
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
      void Promise.race([recordError(context, error), timeout]).then(() =>
        previousHandler(error, isFatal),
      );
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  }, [context]);
}
