import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';
import { type ArchiveService, CorruptArchiveError } from '../archive';
import type { StoragePath } from '../file-storage';
import {
  getDeviceDirectory,
  getDeviceFile,
  getNativePath,
  prepareDestination,
} from './file-storage';

/** The error codes do not tell a failed write from a bad archive, but these messages do. */
const WRITE_FAILURE_PATTERN = /failed to write|ENOSPC|no space|enough space/i;

function getFilePath(path: StoragePath): string {
  return getNativePath(getDeviceFile(path));
}

function throwReadError(error: unknown): never {
  if (WRITE_FAILURE_PATTERN.test(String(error))) throw error;
  throw new CorruptArchiveError(String(error));
}

export function createDeviceArchive(): ArchiveService {
  return {
    createArchive: async (sources, destination, onProgress) => {
      const destinationPath = getNativePath(prepareDestination(destination));
      let finishedFileCount = -1;
      // Android divides by the files seen so far, so its fraction is 1 after the first file.
      // Both platforms send one event at the start and one after each file.
      const subscription = subscribe(() => {
        finishedFileCount += 1;
        onProgress?.(Math.min(1, finishedFileCount / sources.length));
      });
      try {
        // JPEG files do not shrink, and compressing them takes most of the time.
        await zip(sources.map(getFilePath), destinationPath, NO_COMPRESSION);
      } finally {
        subscription.remove();
      }
    },
    listEntries: async (archive) => {
      const entries = await listContents(getFilePath(archive)).catch(throwReadError);
      return entries.map((entry) => ({ name: entry.path, byteCount: entry.size }));
    },
    extractEntries: async (archive, directory, entryName) => {
      await unzip(getFilePath(archive), getNativePath(getDeviceDirectory(directory)), {
        entries: entryName === undefined ? undefined : [entryName],
      }).catch(throwReadError);
    },
  };
}
