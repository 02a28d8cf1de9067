import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { DATABASE_DIRECTORY, type SqliteService } from '../sqlite';
import {
  getDeviceDirectory,
  getDeviceFile,
  getNativePath,
  prepareDestination,
} from './file-storage';

/** A database in WAL mode is up to three files, and deleteDatabaseAsync removes only the first. */
const FILE_SUFFIXES = ['', '-wal', '-shm'];

function openConnection(name: string, useNewConnection = false): Promise<SQLiteDatabase> {
  return openDatabaseAsync(name, { useNewConnection }, getDeviceDirectory(DATABASE_DIRECTORY).uri);
}

export function createDeviceSqlite(): SqliteService {
  return {
    openDatabase: (name) => openConnection(name),
    exportDatabase: async (name, path) => {
      // VACUUM fails inside a transaction, so it does not share the app's connection.
      const connection = await openConnection(name, true);
      try {
        await connection.runAsync('VACUUM INTO ?', getNativePath(prepareDestination(path)));
      } finally {
        await connection.closeAsync();
      }
    },
    importDatabase: async (path, name) =>
      getDeviceFile(path).move(prepareDestination(`${DATABASE_DIRECTORY}/${name}`)),
    deleteDatabase: async (name) => {
      for (const suffix of FILE_SUFFIXES) {
        const file = getDeviceFile(`${DATABASE_DIRECTORY}/${name}${suffix}`);
        if (file.exists) file.delete();
      }
    },
  };
}
