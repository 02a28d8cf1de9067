import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { NewerDatabaseError } from '@/database/open-database';
import { describeError } from '@/domain/rule-error';

type Props = { error: unknown; onRetry(): void };

/** Explains a database that did not open. The database is never reset. */
export function StartupFailure({ error, onRetry }: Props): ReactNode {
  if (error instanceof NewerDatabaseError) {
    return (
      <Screen>
        <EmptyState
          icon="arrow-up-circle-outline"
          title="Update Tailsheet"
          message="Your records were saved by a newer version of Tailsheet. They are untouched. Install the latest version to open them."
        />
      </Screen>
    );
  }
  const advice = describeError(error, 'Restart your device and check that it has free storage.');
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn't open your records"
        message={`Nothing was deleted. ${advice} Don't delete the app: that would erase your records.`}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
