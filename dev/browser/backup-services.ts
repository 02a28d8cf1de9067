import type { Services } from '@/services/services';
import { FakeArchive } from '../fakes/FakeArchive';
import { createPickedDocument } from '../fakes/FakeDocumentPicker';
import type { FakeFileStorage } from '../fakes/FakeFileStorage';
import { createBrowserSqlite } from './sqlite';

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function createBrowserBackupServices(
  files: FakeFileStorage,
): Pick<Services, 'sqlite' | 'archive' | 'documentPicker'> {
  return {
    sqlite: createBrowserSqlite(files),
    archive: new FakeArchive(files),
    documentPicker: {
      pickDocument: async () => {
        const file = await chooseFile();
        return file && createPickedDocument(files, new Uint8Array(await file.arrayBuffer()));
      },
    },
  };
}
