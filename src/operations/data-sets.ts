import {
  getDataSetSummary,
  isDataSetIntact,
  mergeEntitlement,
  resetAppState,
  type SwitchKind,
} from '@/database/backup';
import {
  deleteDataSetRow,
  insertUnusedDataSet,
  listUnusedDataSetIds,
  markDataSetUnused,
  setActiveDataSet,
} from '@/database/data-set-catalog';
import type { Database } from '@/database/database';
import { getEntitlement } from '@/database/entitlement';
import { RuleError } from '@/domain/rule-error';
import type { Services } from '@/services/services';
import type { AppContext } from './app-context';
import { getDatabaseName, getPhotoDirectory, getStagingDirectory } from './data-set-paths';
import { closeDatabase, openDataSetDatabase } from './open-app-context';

/** Runs task on the database of a data set that is not the open one. */
export async function withDataSetDatabase<Result>(
  services: Services,
  dataSetId: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDataSetDatabase(services, dataSetId);
  try {
    return await task(database);
  } finally {
    await closeDatabase(database);
  }
}

/** The catalog row goes last, so that the next launch finishes an interrupted delete. */
async function deleteDataSetIfUnused(context: AppContext, dataSetId: string): Promise<void> {
  const { catalog, services } = context;
  if (!(await catalog.read(listUnusedDataSetIds)).includes(dataSetId)) return;
  await services.files.deleteDirectory(getStagingDirectory(dataSetId));
  await services.files.deleteDirectory(getPhotoDirectory(dataSetId));
  await services.sqlite.deleteDatabase(getDatabaseName(dataSetId));
  await catalog.write((transaction) => deleteDataSetRow(transaction, dataSetId));
}

/** Deletes what an interrupted export or restore left. Call it only while neither is running. */
export async function deleteUnusedDataSets(context: AppContext): Promise<void> {
  for (const dataSetId of await context.catalog.read(listUnusedDataSetIds)) {
    await deleteDataSetIfUnused(context, dataSetId);
  }
}

/** Gives task the id of a new data set, which is deleted afterwards unless task activates it. */
export async function withStagingDataSet<Result>(
  context: AppContext,
  task: (dataSetId: string) => Promise<Result>,
): Promise<Result> {
  const dataSetId = await context.catalog.write(insertUnusedDataSet);
  try {
    return await task(dataSetId);
  } finally {
    // A failure here must not replace the outcome of task. The next launch deletes the set.
    await deleteDataSetIfUnused(context, dataSetId).catch(() => undefined);
  }
}

/**
 * Makes dataSetId the active set and keeps the open one. The catalog commit is the only step that
 * changes what a launch opens. The caller must then restart the app, since context is the old set.
 */
export async function switchDataSet(
  context: AppContext,
  dataSetId: string,
  kind: SwitchKind,
): Promise<void> {
  const entitlement = await context.database.read(getEntitlement);
  const replacedSummary = await context.database.read(getDataSetSummary);
  await withDataSetDatabase(context.services, dataSetId, (database) =>
    database.write(async (transaction) => {
      await mergeEntitlement(transaction, entitlement);
      await resetAppState(transaction, kind);
    }),
  );
  await context.catalog.write((transaction) =>
    setActiveDataSet(transaction, dataSetId, replacedSummary),
  );
}

/** Swaps the open set with the replaced set dataSetId, and deletes neither. */
export async function undoRestore(context: AppContext, dataSetId: string): Promise<void> {
  const isIntact = await withDataSetDatabase(context.services, dataSetId, (database) =>
    database.read(isDataSetIntact),
  );
  if (!isIntact) throw new RuleError('Those records are damaged. Nothing was changed.');
  await switchDataSet(context, dataSetId, 'undo');
}

export async function deleteReplacedDataSet(context: AppContext, dataSetId: string): Promise<void> {
  await context.catalog.write((transaction) => markDataSetUnused(transaction, dataSetId));
  // The set is already gone for the pilot. The next launch deletes any file that remains.
  await deleteDataSetIfUnused(context, dataSetId).catch(() => undefined);
}
