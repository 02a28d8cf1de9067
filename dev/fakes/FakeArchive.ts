import {
  type ArchiveEntry,
  type ArchiveService,
  CorruptArchiveError,
  type ProgressListener,
} from '@/services/archive';
import type { StoragePath } from '@/services/file-storage';
import { type UnzipFileFilter, type Unzipped, unzipSync, type Zippable, zipSync } from 'fflate';
import type { FileBytes } from './FakeFileStorage';
import { verifyChecksums } from './zip-checksums';

type ByteStorage = {
  readBytes(path: StoragePath): FileBytes | Promise<FileBytes>;
  writeBytes(path: StoragePath, bytes: FileBytes): Promise<void>;
};

/** Real zip files through fflate, which holds a whole archive in memory. */
export class FakeArchive implements ArchiveService {
  constructor(private readonly storage: ByteStorage) {}

  async createArchive(
    sources: StoragePath[],
    destination: StoragePath,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const files: Zippable = {};
    for (const [index, source] of sources.entries()) {
      files[source.slice(source.lastIndexOf('/') + 1)] = await this.storage.readBytes(source);
      onProgress?.((index + 1) / sources.length);
    }
    await this.storage.writeBytes(destination, new Uint8Array(zipSync(files, { level: 0 })));
  }

  async listEntries(archive: StoragePath): Promise<ArchiveEntry[]> {
    const entries: ArchiveEntry[] = [];
    await this.readArchive(archive, ({ name, originalSize }) => {
      entries.push({ name, byteCount: originalSize });
      return false;
    });
    return entries;
  }

  async extractEntries(
    archive: StoragePath,
    directory: StoragePath,
    entryName?: string,
  ): Promise<void> {
    const files = await this.readArchive(archive, ({ name }) => name === (entryName ?? name));
    for (const [name, bytes] of Object.entries(files)) {
      await this.storage.writeBytes(`${directory}/${name}`, new Uint8Array(bytes));
    }
  }

  private async readArchive(path: StoragePath, filter: UnzipFileFilter): Promise<Unzipped> {
    const bytes = await this.storage.readBytes(path);
    try {
      const files = unzipSync(bytes, { filter });
      verifyChecksums(bytes, files);
      return files;
    } catch (error) {
      throw new CorruptArchiveError(`Cannot read archive ${path}: ${String(error)}`);
    }
  }
}
