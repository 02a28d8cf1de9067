import type { AppContext } from './app-context';
import { recordFirstLaunch } from '@/database/entitlement';
import { openDatabase } from '@/database/open-database';
import { insertDefaultSettings } from '@/database/settings';
import { isCurrencyCode } from '@/domain/money';
import type { Services } from '@/services/services';

/** Opens and migrates the active data set, which the first launch creates. */
export async function openAppContext(services: Services): Promise<AppContext> {
  const database = await openDatabase(await services.sqlite.openDatabase('tailsheet.db'), services);
  const { currencyCode } = services.locale;
  await database.write(async (transaction) => {
    await recordFirstLaunch(transaction);
    await insertDefaultSettings(
      transaction,
      currencyCode && isCurrencyCode(currencyCode) ? currencyCode : 'USD',
    );
  });
  return { services, database, photoDirectory: 'documents/photos' };
}
