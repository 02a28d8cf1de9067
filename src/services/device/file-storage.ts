import { Directory, File, Paths } from 'expo-file-system';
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

function prepareDestination(path: StoragePath): File {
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
      const directory = new Directory(...resolvePath(path));
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readText: async (path) => getDeviceFile(path).text(),
    readBase64: async (path) => getDeviceFile(path).base64(),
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
      const directory = new Directory(...resolvePath(path));
      if (directory.exists) directory.delete();
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
