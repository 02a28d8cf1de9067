// NOT_BUILT
import type { FakeFileStorage } from '../dev/fakes/FakeFileStorage';
import { TestSqlite } from './sqlite';

export function createTestBackupServices(_files: FakeFileStorage) {
  return { sqlite: new TestSqlite(), archive: {}, documentPicker: {} };
}
