import type { SqliteConnection, SqliteService } from '@/services/sqlite';

/**
 * Makes each connection wait while another has a transaction open, as SQLite's file lock does.
 * In the browser the app and the preview controls share one underlying connection.
 */
export function addTransactionLock(sqlite: SqliteService): SqliteService {
  const locks = new Map<
    string,
    { owner: SqliteConnection; release(): void; released: Promise<void> }
  >();

  async function openDatabase(name: string): Promise<SqliteConnection> {
    const connection = await sqlite.openDatabase(name);

    async function execAsync(source: string): Promise<void> {
      for (let lock = locks.get(name); lock && lock.owner !== connection; lock = locks.get(name)) {
        await lock.released;
      }
      if (source.startsWith('BEGIN')) {
        const { promise: released, resolve: release } = Promise.withResolvers<void>();
        locks.set(name, { owner: connection, release, released });
      }
      await connection.execAsync(source);
      if (source === 'COMMIT' || source === 'ROLLBACK') {
        locks.get(name)?.release();
        locks.delete(name);
      }
    }

    return { ...connection, execAsync };
  }

  return { ...sqlite, openDatabase };
}
