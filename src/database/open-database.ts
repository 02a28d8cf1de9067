import type { SqliteConnection } from '@/services/sqlite';
import { createDatabase, type Database, type DatabaseDependencies } from './database';
import { PRESETS_SQL } from './migrations/presets';
import { SCHEMA_SQL } from './migrations/schema';

/** Entry N takes user_version from N to N + 1. A released migration is never edited. */
export const MIGRATIONS = [SCHEMA_SQL + PRESETS_SQL];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Configures and migrates connection. On failure it closes connection and changes no data. */
export async function openDatabase(
  connection: SqliteConnection,
  dependencies: DatabaseDependencies,
  migrations: string[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection, dependencies);
  try {
    const { user_version: version } = await database.read((reader) =>
      reader.getOne<{ user_version: number }>('PRAGMA user_version'),
    );
    if (version > migrations.length) {
      throw new NewerDatabaseError(
        `user_version is ${version}, expected ${migrations.length} or less`,
      );
    }
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
    );
    for (const [index, migration] of migrations.entries()) {
      if (index < version) continue;
      await database.write((transaction) =>
        transaction.runScript(`${migration}; PRAGMA user_version = ${index + 1};`),
      );
    }
    return database;
  } catch (error) {
    await connection.closeAsync().catch(() => undefined);
    throw error;
  }
}
