import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { formatByteCount } from '@/domain/backup';
import { useAction } from '@/hooks/use-action';
import { type BackupFile, shareBackup } from '@/operations/export-backup';
import { useAppContext } from '@/providers/app-context';
import { describeMissingPhotos } from '../backup-labels';
import type { TransferKind, TransferState } from '../hooks/use-backup-transfer';

const REFUSAL_TITLES: Record<TransferKind, string> = {
  export: 'No backup was made',
  restore: 'Nothing was restored',
};

function OfferedBackupBanner({ backup }: { backup: BackupFile }): ReactNode {
  const context = useAppContext();
  const share = useAction(() => shareBackup(context, backup), "Couldn't open the share sheet.");
  const warning = describeMissingPhotos(backup.manifest);
  const advice = "Tailsheet can't see where it went. Check that it arrived.";
  return (
    <Banner
      tone={warning ? 'warning' : 'accent'}
      title={`Backup made · ${formatByteCount(backup.byteCount)}`}
      message={warning ? `${warning} ${advice}` : advice}
      action={{ label: 'Share again', onPress: () => share.run() }}
    />
  );
}

/** How the last export or restore ended. */
export function TransferOutcome({ state }: { state: TransferState }): ReactNode {
  if (state.status === 'offered') return <OfferedBackupBanner backup={state.backup} />;
  if (state.status !== 'refused') return null;
  return <Banner tone="danger" title={REFUSAL_TITLES[state.kind]} message={state.message} />;
}
