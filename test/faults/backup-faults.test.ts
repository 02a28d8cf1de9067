import { deleteReplacedDataSet, undoRestore } from '@/operations/data-sets';
import { createBackup, shareBackup } from '@/operations/export-backup';
import { insertAircraftFixture } from '../../dev/fixtures';
import {
  createBackupFixture,
  createMonitor,
  insertRecordsFixture,
  restartContext,
  restoreBackupBytes,
} from '../backup-fixtures';
import type { TestContext } from '../test-services';
import { listAtomicityViolations, type Scenario } from './fault-sweep';

const backupBytes = createBackupFixture();

function insertOtherAircraft({ database }: TestContext) {
  return database.write((transaction) =>
    insertAircraftFixture(transaction, { registration: 'N100AB' }),
  );
}

async function restoreAndRestart(context: TestContext) {
  await restoreBackupBytes(context, await backupBytes);
  return restartContext(context);
}

const SCENARIOS: Record<string, Scenario> = {
  'exporting a backup': async (context) => {
    await insertRecordsFixture(context);
    return async () => shareBackup(context, await createBackup(context, createMonitor()));
  },
  'restoring a backup': async (context) => {
    await insertOtherAircraft(context);
    const bytes = await backupBytes;
    return () => restoreBackupBytes(context, bytes);
  },
  'undoing a restore': async (context) => {
    await insertOtherAircraft(context);
    const restored = await restoreAndRestart(context);
    return () => undoRestore(restored, context.dataSetId);
  },
  'deleting replaced records': async (context) => {
    await insertRecordsFixture(context);
    const restored = await restoreAndRestart(context);
    return () => deleteReplacedDataSet(restored, context.dataSetId);
  },
};

describe.each(['once', 'permanently'] as const)('when each call fails %s', (mode) => {
  it.each(Object.entries(SCENARIOS))('%s is atomic and reports failure', async (_, scenario) => {
    expect(await listAtomicityViolations(scenario, mode)).toEqual([]);
  });
});
