import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ReplacedDataSet } from '@/database/data-set-catalog';
import { useAction } from '@/hooks/use-action';
import { deleteReplacedDataSet, undoRestore } from '@/operations/data-sets';
import { useAppContext } from '@/providers/app-context';
import { useRestartApp } from '@/providers/restart-context';
import { showToast } from '@/providers/toast';
import { spacing } from '@/theme/metrics';
import { describeDataSet, formatLocalDateTime } from '../backup-labels';
import { useReplacedDataSets } from '../hooks/use-replaced-data-sets';
import { useSwitchConfirmation } from '../hooks/use-switch-confirmation';

type RowProps = {
  dataSet: ReplacedDataSet;
  isLatest: boolean;
  isDisabled: boolean;
  onDeleted(): void;
};

function ReplacedDataSetRow({ dataSet, isLatest, isDisabled, onDeleted }: RowProps): ReactNode {
  const context = useAppContext();
  const restartApp = useRestartApp();
  const confirmSwitch = useSwitchConfirmation();
  const { requestConfirmation } = useDialogs();
  const replacedTime = formatLocalDateTime(dataSet.replacedAt);
  const switchLabel = isLatest ? 'Undo restore' : 'Switch back';

  const undo = useAction(async () => {
    const isConfirmed = await confirmSwitch({
      title: 'Switch to these records?',
      origin: `They were set aside ${replacedTime}.`,
      confirmLabel: 'Switch records',
      incomingLabel: 'After',
      incoming: dataSet.summary,
    });
    if (!isConfirmed) return;
    await undoRestore(context, dataSet.id);
    restartApp();
  }, "Couldn't switch records. Nothing was changed.");

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete these records?',
      message: `${describeDataSet(dataSet.summary)}, set aside ${replacedTime}, will be deleted for good. Your current records stay as they are.`,
      confirmLabel: 'Delete records',
      isDestructive: true,
      requiredText: 'DELETE',
    });
    if (!isConfirmed) return;
    await deleteReplacedDataSet(context, dataSet.id);
    showToast({ message: 'Set-aside records deleted' });
    onDeleted();
  }, "Couldn't delete the records.");

  return (
    <View>
      <ListRow
        icon="time-outline"
        tone="muted"
        title={describeDataSet(dataSet.summary)}
        subtitle={`Set aside ${replacedTime}`}
      />
      <View style={styles.buttons}>
        <Button
          label={switchLabel}
          accessibilityLabel={`${switchLabel}, records set aside ${replacedTime}`}
          icon="arrow-undo-outline"
          variant="secondary"
          size="compact"
          isBusy={undo.isPending}
          isDisabled={isDisabled || deletion.isPending}
          onPress={() => undo.run()}
          style={styles.switchButton}
        />
        <Button
          label="Delete"
          accessibilityLabel={`Delete records set aside ${replacedTime}`}
          variant="dangerText"
          isDisabled={isDisabled || undo.isPending || deletion.isPending}
          onPress={() => deletion.run()}
          style={styles.deleteButton}
        />
      </View>
    </View>
  );
}

/** The records that restores have replaced. They stay until the pilot deletes them. */
export function ReplacedDataSets({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { data: dataSets = [], isError, refetch } = useReplacedDataSets();
  if (isError) {
    return (
      <Banner
        tone="danger"
        message="Couldn't load the records that were set aside."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (dataSets.length === 0) return null;
  return (
    <>
      <SectionHeader title="Replaced records" />
      <ListGroup>
        {dataSets.map((dataSet, index) => (
          <ReplacedDataSetRow
            key={dataSet.id}
            dataSet={dataSet}
            isLatest={index === 0}
            isDisabled={isDisabled}
            onDeleted={() => void refetch()}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  switchButton: { flexGrow: 1, flexShrink: 1 },
  deleteButton: { paddingHorizontal: spacing.md },
});
