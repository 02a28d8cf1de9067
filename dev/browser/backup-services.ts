// NOT_BUILT
import type { Services } from '@/services/services';
import type { SqliteService } from '@/services/sqlite';
import type { FakeFileStorage } from '../fakes/FakeFileStorage';

export function createBrowserBackupServices(
  _files: FakeFileStorage,
  sqlite: SqliteService,
  dataSetName: string,
): Pick<Services, 'sqlite' | 'archive' | 'documentPicker'> {
  return {
    sqlite: { openDatabase: (name) => sqlite.openDatabase(`${dataSetName}-${name}`) },
    archive: {},
    documentPicker: {},
  };
}
