import { FakeArchive } from '../dev/fakes/FakeArchive';
import { FakeDocumentPicker } from '../dev/fakes/FakeDocumentPicker';
import type { FakeFileStorage } from '../dev/fakes/FakeFileStorage';
import { TestSqlite } from './sqlite';

export function createTestBackupServices(files: FakeFileStorage) {
  return {
    sqlite: new TestSqlite(files),
    archive: new FakeArchive(files),
    documentPicker: new FakeDocumentPicker(files),
  };
}
