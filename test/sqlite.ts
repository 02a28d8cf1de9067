import { Database } from 'node-sqlite3-wasm';
import type { SqliteConnection, SqliteService } from '@/services/sqlite';

/** Real SQLite in memory. A database keeps its contents after closeAsync, as a file does. */
export class TestSqlite implements SqliteService {
  private readonly databases = new Map<string, Database>();
  private generation = 0;

  /** Makes the open connections hang, as when the system ends the process. */
  disconnectAll() {
    this.generation += 1;
    for (const database of this.databases.values()) {
      if (database.inTransaction) database.exec('ROLLBACK');
    }
  }

  async openDatabase(name: string): Promise<SqliteConnection> {
    const database = this.databases.get(name) ?? new Database();
    this.databases.set(name, database);
    // A phone opens with foreign keys off, so the app's own pragma is what turns them on.
    database.exec('PRAGMA foreign_keys = OFF');
    const { generation } = this;
    const runCall = async <Result>(call: () => Result) =>
      generation === this.generation ? call() : new Promise<never>(() => undefined);
    return {
      execAsync: (source) => runCall(() => database.exec(source)),
      runAsync: (source, parameters) => runCall(() => database.run(source, parameters)),
      getAllAsync: (source, parameters) => runCall(() => database.all(source, parameters) as never),
      isInTransactionAsync: () => runCall(() => database.inTransaction),
      closeAsync: async () => undefined,
    };
  }
}
