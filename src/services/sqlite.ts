export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export type SqliteConnection = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: Record<string, SqlValue>): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: Record<string, SqlValue>): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
};

export type SqliteService = {
  openDatabase(name: string): Promise<SqliteConnection>;
};
