import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import type { StoragePath } from '@/services/file-storage';
import type { SqliteConnection, SqliteService } from '@/services/sqlite';
import { FakeFileStorage } from '../dev/fakes/FakeFileStorage';

function createTemporaryPath() {
  return join(tmpdir(), `tailsheet-${randomUUID()}.db`);
}

/** Real SQLite in memory. A database keeps its contents after closeAsync, as a file does. */
export class TestSqlite implements SqliteService {
  protected readonly databases = new Map<string, Database>();
  private generation = 0;

  constructor(private readonly files = new FakeFileStorage()) {}

  listNames() {
    return [...this.databases.keys()];
  }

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

  async exportDatabase(name: string, path: StoragePath) {
    const database = this.databases.get(name);
    if (!database) throw new Error(`Database ${name} does not exist`);
    const temporaryPath = createTemporaryPath();
    database.run('VACUUM INTO ?', temporaryPath);
    const bytes = new Uint8Array(readFileSync(temporaryPath));
    rmSync(temporaryPath);
    await this.files.writeBytes(path, bytes);
  }

  async importDatabase(path: StoragePath, name: string) {
    // The driver cannot load bytes into memory. An unlinked file stays readable while it is open.
    const temporaryPath = createTemporaryPath();
    writeFileSync(temporaryPath, this.files.readBytes(path));
    this.databases.set(name, new Database(temporaryPath));
    rmSync(temporaryPath);
    await this.files.deleteFile(path);
  }

  async deleteDatabase(name: string) {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }
}
