import type { Database } from '@/database/database';
import type { StoragePath } from '@/services/file-storage';
import type { Services } from '@/services/services';

/** The device and the open data set, as operations and screens receive them. */
export type AppContext = {
  services: Services;
  /** Lists the data sets on this device and names the active one. */
  catalog: Database;
  dataSetId: string;
  database: Database;
  photoDirectory: StoragePath;
};
