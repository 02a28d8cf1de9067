import { CATALOG_MIGRATIONS, getActiveDataSetId } from '@/database/data-set-catalog';
import type { Database } from '@/database/database';
import { recordFirstLaunch } from '@/database/entitlement';
import { openDatabase } from '@/database/open-database';
import { insertDefaultSettings } from '@/database/settings';
import { isCurrencyCode } from '@/domain/money';
import type { Services } from '@/services/services';
import type { AppContext } from './app-context';
import { getDatabaseName, getPhotoDirectory } from './data-set-paths';

const CATALOG_NAME = 'catalog.db';

/** Every write is already committed, so a close that fails loses nothing. */
export async function closeDatabase(database: Database): Promise<void> {
  await database.close().catch(() => undefined);
}

/** Opens and migrates the database of a data set. */
export async function openDataSetDatabase(
  services: Services,
  dataSetId: string,
): Promise<Database> {
  return openDatabase(await services.sqlite.openDatabase(getDatabaseName(dataSetId)), services);
}

function insertFirstLaunchRows({ database, services }: AppContext): Promise<void> {
  const { currencyCode } = services.locale;
  return database.write(async (transaction) => {
    await recordFirstLaunch(transaction);
    await insertDefaultSettings(
      transaction,
      currencyCode && isCurrencyCode(currencyCode) ? currencyCode : 'USD',
    );
  });
}

/** Opens and migrates the active data set, which the first launch creates. */
export async function openAppContext(services: Services): Promise<AppContext> {
  const catalogConnection = await services.sqlite.openDatabase(CATALOG_NAME);
  const catalog = await openDatabase(catalogConnection, services, CATALOG_MIGRATIONS);
  let database: Database | undefined;
  try {
    const dataSetId = await catalog.read(getActiveDataSetId);
    database = await openDataSetDatabase(services, dataSetId);
    const photoDirectory = getPhotoDirectory(dataSetId);
    const context = { services, catalog, dataSetId, database, photoDirectory };
    await insertFirstLaunchRows(context);
    return context;
  } catch (error) {
    if (database) await closeDatabase(database);
    await closeDatabase(catalog);
    throw error;
  }
}

/** Never rejects. */
export async function closeAppContext(context: AppContext): Promise<void> {
  await closeDatabase(context.database);
  await closeDatabase(context.catalog);
}
