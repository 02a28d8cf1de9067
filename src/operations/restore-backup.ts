import type { PickedDocument } from '@/services/document-picker';
import type { AppContext } from './app-context';
import { type BackupMonitor, checkFreeSpace } from './backup-steps';
import { getStagingDirectory } from './data-set-paths';
import { switchDataSet, withStagingDataSet } from './data-sets';
import { stageBackup, type StagedBackup } from './stage-backup';

type Options = {
  monitor: BackupMonitor;
  /** Called once the backup is valid. Nothing is replaced unless it resolves true. */
  confirmRestore(backup: StagedBackup): Promise<boolean>;
};

/** Resolves true when the backup has become the active data set. The caller must then restart. */
export async function restoreBackup(
  context: AppContext,
  document: PickedDocument,
  { monitor, confirmRestore }: Options,
): Promise<boolean> {
  const { services } = context;
  // The copy of the archive and its extracted contents exist side by side.
  const copyCount = document.isCachedCopy ? 1 : 2;
  await checkFreeSpace(services.files, copyCount * (document.byteCount ?? 0));

  return withStagingDataSet(context, async (dataSetId) => {
    const directory = getStagingDirectory(dataSetId);
    const archivePath = `${directory}/backup.zip`;
    await document.copyTo(archivePath);
    const backup = await stageBackup({ services, archivePath, dataSetId }, monitor);
    await services.files.deleteDirectory(directory);
    if (!(await confirmRestore(backup))) return false;
    await switchDataSet(context, dataSetId, 'restore');
    return true;
  });
}
