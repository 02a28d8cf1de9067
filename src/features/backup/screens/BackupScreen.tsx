import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { BACKUP_LIMITS } from '@/domain/backup';
import { formatCount } from '@/domain/text';
import { BackupStatusCard } from '../components/BackupStatusCard';
import { ReplacedDataSets } from '../components/ReplacedDataSets';
import { TransferOutcome } from '../components/TransferOutcome';
import { TransferProgress } from '../components/TransferProgress';
import { useBackupStatus } from '../hooks/use-backup-status';
import { useBackupTransfer } from '../hooks/use-backup-transfer';

export function BackupScreen(): ReactNode {
  const statusQuery = useBackupStatus();
  const { state, isBusy, startExport, startRestore, cancelTransfer } = useBackupTransfer();
  const summary = statusQuery.data?.summary;
  // With nothing to back up, as on a new phone, the pilot has come to restore.
  const isEmpty = summary && summary.aircraftCount + summary.expenseCount === 0;
  const hasOutcome = state.status === 'refused' || state.status === 'offered';

  const primaryButton = isEmpty ? (
    <Button
      label="Choose backup file"
      icon="download-outline"
      isBusy={isBusy}
      onPress={startRestore}
    />
  ) : (
    <Button label="Export backup" icon="share-outline" isBusy={isBusy} onPress={startExport} />
  );

  return (
    <Screen
      // A new key returns the scroll position to the top, where the outcome appears.
      key={hasOutcome ? 'outcome' : 'none'}
      title="Backup"
      footer={
        state.status === 'running' ? (
          <TransferProgress {...state} onCancel={cancelTransfer} />
        ) : (
          primaryButton
        )
      }
    >
      <TransferOutcome state={state} />
      {statusQuery.data ? (
        <BackupStatusCard {...statusQuery.data} />
      ) : (
        <LoadState query={statusQuery} />
      )}
      <ListGroup>
        {isEmpty ? (
          <ListRow
            icon="share-outline"
            title="Export backup"
            subtitle="No trips or expenses here yet."
            onPress={startExport}
          />
        ) : (
          <ListRow
            icon="download-outline"
            title="Restore from a backup"
            subtitle="See what the file holds before anything is replaced."
            onPress={startRestore}
          />
        )}
      </ListGroup>
      <ReplacedDataSets isDisabled={isBusy} />
      <SectionHeader title="Good to know" />
      <ListGroup>
        <ListRow
          icon="lock-open-outline"
          tone="muted"
          title="The file has no password"
          subtitle="Anyone who gets it can read your trips, pax names and receipts."
        />
        <ListRow
          icon="images-outline"
          tone="muted"
          title={`Holds up to ${formatCount(BACKUP_LIMITS.photoCount, 'photo')}`}
          subtitle="Exporting or restoring needs about twice the file's size in free storage."
        />
        <ListRow
          icon="card-outline"
          tone="muted"
          title="Your subscription isn't in it"
          subtitle="On a new device, use Restore purchases in Settings."
        />
      </ListGroup>
    </Screen>
  );
}
