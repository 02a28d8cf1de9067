import { useRef, useState } from 'react';
import { describeError, RuleError } from '@/domain/rule-error';
import { recordError } from '@/operations/crash-log';
import { useAppContext } from '@/providers/app-context';
import { showToast } from '@/providers/toast';

export type Action<Arguments extends unknown[]> = {
  run(...parameters: Arguments): void;
  isPending: boolean;
};

/**
 * Wraps what a tap does. A second call while task is pending is ignored. A RuleError shows its own
 * message; any other failure shows failureMessage with Retry.
 */
export function useAction<Arguments extends unknown[]>(
  task: (...parameters: Arguments) => Promise<unknown>,
  failureMessage: string,
): Action<Arguments> {
  const context = useAppContext();
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);

  function runTask(...parameters: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    task(...parameters)
      .catch((error: unknown) => {
        const retryAction = { label: 'Retry', onPress: () => runTask(...parameters) };
        showToast({
          message: describeError(error, failureMessage),
          tone: 'danger',
          action: error instanceof RuleError ? undefined : retryAction,
        });
        void recordError(context, error);
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { run: runTask, isPending };
}
