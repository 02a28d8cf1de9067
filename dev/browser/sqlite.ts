import type { StoragePath } from '@/services/file-storage';
import { DATABASE_DIRECTORY, type SqliteService } from '@/services/sqlite';
import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import type { FakeFileStorage } from '../fakes/FakeFileStorage';

function getDatabasePath(name: string): StoragePath {
  return `${DATABASE_DIRECTORY}/${name}`;
}

/**
 * Runs expo-sqlite in memory and writes each commit to files, where a phone keeps its databases too.
 * The library's own browser storage holds six files at most, which a few restores would exceed.
 */
export function createBrowserSqlite(files: FakeFileStorage): SqliteService {
  const databases = new Map<string, Promise<SQLiteDatabase>>();

  async function loadDatabase(name: string): Promise<SQLiteDatabase> {
    const destDatabase = await openDatabaseAsync(':memory:', { useNewConnection: true });
    const bytes = files.contents.get(getDatabasePath(name));
    if (!bytes?.length) return destDatabase;
    // In a browser a deserialized database cannot grow: it writes past the end of its buffer.
    const sourceDatabase = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    await sourceDatabase.closeAsync();
    return destDatabase;
  }

  return {
    openDatabase: async (name) => {
      const loading = databases.get(name) ?? loadDatabase(name);
      databases.set(name, loading);
      const database = await loading;
      return {
        execAsync: async (source) => {
          await database.execAsync(source);
          if (source !== 'COMMIT') return;
          const bytes = new Uint8Array(await database.serializeAsync());
          await files.writeBytes(getDatabasePath(name), bytes);
        },
        runAsync: (source, parameters) => database.runAsync(source, parameters),
        getAllAsync: (source, parameters) => database.getAllAsync(source, parameters),
        isInTransactionAsync: () => database.isInTransactionAsync(),
        // The app and the preview controls share the connection.
        closeAsync: async () => undefined,
      };
    },
    exportDatabase: (name, path) => files.copyFile(getDatabasePath(name), path),
    importDatabase: async (path, name) => {
      await files.copyFile(path, getDatabasePath(name));
      await files.deleteFile(path);
    },
    deleteDatabase: async (name) => {
      // A file that is not a database fails to load, and then has nothing to close.
      const database = await databases.get(name)?.catch(() => undefined);
      databases.delete(name);
      await database?.closeAsync();
      await files.deleteFile(getDatabasePath(name));
    },
  };
}
