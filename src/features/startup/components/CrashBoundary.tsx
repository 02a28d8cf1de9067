import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { recordError } from '@/operations/crash-log';
import { saveNavigationState } from '@/operations/navigation-state';
import { useAppContext } from '@/providers/app-context';
import { useRestartApp } from '@/providers/restart-context';

function CrashNotice(): ReactNode {
  const restartApp = useRestartApp();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your trips, receipts and anything you were typing are saved."
      >
        <Button label="Back to trips" onPress={restartApp} />
      </EmptyState>
    </Screen>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const context = useAppContext();

  function handleCrash(error: unknown): void {
    void recordError(context, error);
    // Restoring the screen that crashed would crash again at each launch.
    saveNavigationState(context, null).catch((cause) => recordError(context, cause));
  }

  return (
    <ErrorBoundary FallbackComponent={CrashNotice} onError={handleCrash}>
      {children}
    </ErrorBoundary>
  );
}
