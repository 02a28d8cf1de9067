import type { StoragePath } from '@/services/file-storage';
import { createStore, del, entries, set } from 'idb-keyval';
import { FakeFileStorage, type FileBytes } from '../fakes/FakeFileStorage';

const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  csv: 'text/csv',
  txt: 'text/plain',
  zip: 'application/zip',
};

/** Keeps the in-memory files in IndexedDB as well, and serves them as object URLs. */
class BrowserFileStorage extends FakeFileStorage {
  private readonly urls = new WeakMap<FileBytes, string>();

  constructor(private readonly store: ReturnType<typeof createStore>) {
    super();
  }

  override getUri(path: StoragePath): string {
    const bytes = this.contents.get(path);
    if (!bytes) return 'data:,';
    const type = MIME_TYPES[path.slice(path.lastIndexOf('.') + 1)];
    const url = this.urls.get(bytes) ?? URL.createObjectURL(new Blob([bytes], { type }));
    this.urls.set(bytes, url);
    return url;
  }

  override async writeBytes(path: StoragePath, bytes: FileBytes): Promise<void> {
    await set(path, bytes, this.store);
    await super.writeBytes(path, bytes);
  }

  override async importFile(sourceUri: string, path: StoragePath): Promise<void> {
    const response = await fetch(sourceUri);
    await this.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  }

  override async deleteFile(path: StoragePath): Promise<void> {
    await del(path, this.store);
    await super.deleteFile(path);
  }
}

export async function loadBrowserFileStorage(storeName: string): Promise<FakeFileStorage> {
  const store = createStore(`tailsheet-${storeName}`, 'files');
  const storage = new BrowserFileStorage(store);
  for (const [path, bytes] of await entries<StoragePath, FileBytes>(store)) {
    storage.contents.set(path, bytes);
  }
  return storage;
}
