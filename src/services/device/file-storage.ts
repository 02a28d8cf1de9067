import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage, StoragePath } from '../file-storage';

function resolvePath(path: StoragePath): [Directory, ...string[]] {
  const [root, ...segments] = path.split('/');
  if (root === 'documents') return [Paths.document, ...segments];
  if (root === 'cache') return [Paths.cache, ...segments];
  throw new Error(`Storage path begins with ${root}, expected documents or cache`);
}

export function getDeviceFile(path: StoragePath): File {
  return new File(...resolvePath(path));
}

export function getDeviceDirectory(path: StoragePath): Directory {
  return new Directory(...resolvePath(path));
}

/** Gives file as a plain path, for native code that does not percent-decode a URI. */
export function getNativePath(file: File | Directory): string {
  return decodeURIComponent(file.uri.replace(/^file:\/\//, ''));
}

/** Creates the parent directories of path, which no native write does by itself. */
export function prepareDestination(path: StoragePath): File {
  const file = getDeviceFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createDeviceFileStorage(): FileStorage {
  return {
    getUri: (path) => getDeviceFile(path).uri,
    getByteCount: async (path) => {
      const file = getDeviceFile(path);
      return file.exists ? file.size : null;
    },
    listNames: async (path) => {
      const directory = getDeviceDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readText: async (path) => getDeviceFile(path).text(),
    readBase64: async (path) => getDeviceFile(path).base64(),
    readFirstBytes: async (path, byteCount) => {
      const handle = getDeviceFile(path).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    writeText: async (path, text) => prepareDestination(path).write(text),
    importFile: async (sourceUri, path) =>
      new File(sourceUri).move(prepareDestination(path), { overwrite: true }),
    copyFile: async (source, destination) =>
      getDeviceFile(source).copy(prepareDestination(destination), { overwrite: true }),
    deleteFile: async (path) => {
      const file = getDeviceFile(path);
      if (file.exists) file.delete();
    },
    deleteDirectory: async (path) => {
      const directory = getDeviceDirectory(path);
      if (directory.exists) directory.delete();
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
