import type { FileStorage, StoragePath } from '@/services/file-storage';
import { fromByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';

export type FileBytes = Uint8Array<ArrayBuffer>;

const URI_PREFIX = 'file:///';

/** Files in memory. A directory exists while it has a file. */
export class FakeFileStorage implements FileStorage {
  readonly contents = new Map<StoragePath, FileBytes>();
  freeByteCount = 64e9;

  getUri(path: StoragePath): string {
    return URI_PREFIX + path;
  }

  /** Lists every file under directory, at any depth. */
  listPaths(directory: StoragePath): StoragePath[] {
    return [...this.contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  readBytes(path: StoragePath): FileBytes {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }

  async writeBytes(path: StoragePath, bytes: FileBytes): Promise<void> {
    this.contents.set(path, bytes);
  }

  async getByteCount(path: StoragePath): Promise<number | null> {
    return this.contents.get(path)?.length ?? null;
  }

  async listNames(directory: StoragePath): Promise<string[]> {
    const names = this.listPaths(directory).map((path) =>
      path.slice(directory.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  }

  async readText(path: StoragePath): Promise<string> {
    return strFromU8(this.readBytes(path));
  }

  async readBase64(path: StoragePath): Promise<string> {
    return fromByteArray(this.readBytes(path));
  }

  async readFirstBytes(path: StoragePath, byteCount: number): Promise<Uint8Array> {
    return this.readBytes(path).slice(0, byteCount);
  }

  writeText(path: StoragePath, text: string): Promise<void> {
    return this.writeBytes(path, new Uint8Array(strToU8(text)));
  }

  async importFile(sourceUri: string, path: StoragePath): Promise<void> {
    const source = sourceUri.slice(URI_PREFIX.length);
    await this.writeBytes(path, this.readBytes(source));
    this.contents.delete(source);
  }

  async copyFile(source: StoragePath, destination: StoragePath): Promise<void> {
    await this.writeBytes(destination, this.readBytes(source));
  }

  async deleteFile(path: StoragePath): Promise<void> {
    this.contents.delete(path);
  }

  async deleteDirectory(directory: StoragePath): Promise<void> {
    for (const path of this.listPaths(directory)) await this.deleteFile(path);
  }

  async getFreeByteCount(): Promise<number> {
    return this.freeByteCount;
  }
}
