import type { StoragePath } from './file-storage';

/** byteCount is the size after extraction, as the archive declares it. */
export type ArchiveEntry = { name: string; byteCount: number };

/** fraction runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The file is not a readable zip archive, or an entry fails its checksum. */
export class CorruptArchiveError extends Error {
  override name = 'CorruptArchiveError';
}

/** Zip archives. File contents never pass through JavaScript memory. */
export type ArchiveService = {
  /** Stores each source under its file name, uncompressed. destination must not exist. */
  createArchive(
    sources: StoragePath[],
    destination: StoragePath,
    onProgress?: ProgressListener,
  ): Promise<void>;
  listEntries(archive: StoragePath): Promise<ArchiveEntry[]>;
  /** Extracts the entry entryName into directory, or every entry when entryName is omitted. */
  extractEntries(archive: StoragePath, directory: StoragePath, entryName?: string): Promise<void>;
};
