import type { StoragePath } from './file-storage';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export type SqliteConnection = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: Record<string, SqlValue>): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: Record<string, SqlValue>): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
};

export const DATABASE_DIRECTORY: StoragePath = 'documents/databases';

export type SqliteService = {
  /** Creates the database when it does not exist. */
  openDatabase(name: string): Promise<SqliteConnection>;
  /** Writes a consistent copy of the committed state to path, which must not exist. */
  exportDatabase(name: string, path: StoragePath): Promise<void>;
  /** Moves the file at path in as the new database name. Its contents are not checked. */
  importDatabase(path: StoragePath, name: string): Promise<void>;
  /** The database must be closed. Does nothing when it does not exist. */
  deleteDatabase(name: string): Promise<void>;
};
