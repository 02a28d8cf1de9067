import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { CRASH_ENTRY_LIMIT, type CrashEntry } from '@/domain/crash-entry';
import { formatUtcDateTime } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { SendButtons } from '@/features/export/components/SendButtons';
import { useAction } from '@/hooks/use-action';
import { useSettings } from '@/hooks/use-settings';
import { clearCrashLog, createCrashLogOutgoing } from '@/operations/crash-log';
import { useServices } from '@/providers/app-context';
import { useCrashLog } from '../hooks/use-crash-log';
import { useUpdateSettings } from '../hooks/use-update-settings';

function EmptyCrashLog(): ReactNode {
  const { isCrashLogEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  if (isCrashLogEnabled) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title="No errors logged"
        message="If something goes wrong, it shows here for you to read or send."
      />
    );
  }
  return (
    <EmptyState
      icon="bug-outline"
      title="Crash reports are off"
      message="Turn them on to keep a log of errors on this device. It holds no trip data, and nothing is uploaded."
    >
      <Button label="Turn on" onPress={() => updateSettings({ isCrashLogEnabled: true })} />
    </EmptyState>
  );
}

function CrashEntryCard({ entry }: { entry: CrashEntry }): ReactNode {
  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">{entry.errorType}</AppText>
        <AppText variant="caption" color="muted">
          {joinDetails(formatUtcDateTime(entry.occurredAt), `Version ${entry.appVersion}`)}
        </AppText>
      </View>
      {entry.frames.length > 0 && (
        <AppText variant="caption" color="muted" selectable>
          {entry.frames.join('\n')}
        </AppText>
      )}
    </Card>
  );
}

export function CrashLogScreen(): ReactNode {
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const logQuery = useCrashLog();

  const clearLog = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Clear the crash log?',
      message: 'Every logged error is deleted. Your trips are not affected.',
      confirmLabel: 'Clear log',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await clearCrashLog(services);
    await logQuery.refetch();
  }, "Couldn't clear the log.");

  if (!logQuery.data?.length) {
    return (
      <Screen title="Crash log">
        {logQuery.data ? <EmptyCrashLog /> : <LoadState query={logQuery} />}
      </Screen>
    );
  }
  return (
    <Screen
      title="Crash log"
      action={<Button label="Clear" variant="dangerText" onPress={clearLog.run} />}
      footer={<SendButtons createOutgoing={() => createCrashLogOutgoing(services)} />}
    >
      <Banner
        message={`This is all that gets sent: when and where in the app each error happened. The last ${CRASH_ENTRY_LIMIT} are kept.`}
      />
      {logQuery.data.map((entry, index) => (
        <CrashEntryCard key={index} entry={entry} />
      ))}
    </Screen>
  );
}
