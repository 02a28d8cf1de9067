import { useEffect } from 'react';
import { deleteSwitchNotice, getSwitchNotice, type SwitchKind } from '@/database/backup';
import type { AppContext } from '@/operations/app-context';
import { recordError } from '@/operations/crash-log';
import { deleteUnusedDataSets } from '@/operations/data-sets';
import { useAppContext } from '@/providers/app-context';
import { showToast } from '@/providers/toast';

const SWITCH_MESSAGES: Record<SwitchKind, string> = {
  restore: 'Backup restored',
  undo: 'Your earlier records are back',
};

async function showSwitchNotice({ database }: AppContext): Promise<void> {
  const kind = await database.read(getSwitchNotice);
  if (!kind) return;
  showToast({ message: SWITCH_MESSAGES[kind] });
  await database.write(deleteSwitchNotice, { isSilent: true });
}

/** At launch, confirms a restore that just happened and deletes what an interrupted one left. */
export function useBackupStartup(): void {
  const context = useAppContext();
  useEffect(() => {
    Promise.all([showSwitchNotice(context), deleteUnusedDataSets(context)]).catch((error) =>
      recordError(context, error),
    );
  }, [context]);
}
