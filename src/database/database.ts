import type { Instant } from '@/domain/dates';
import type { SqliteConnection, SqlValue } from '@/services/sqlite';

/** Runs statements. Each ":name" in source is bound to the property of that name in parameters. */
export type Reader = {
  getAll<Row>(source: string, parameters?: object): Promise<Row[]>;
  getFirst<Row>(source: string, parameters?: object): Promise<Row | null>;
  /** Like getFirst, and throws when there is no row. */
  getOne<Row>(source: string, parameters?: object): Promise<Row>;
};

export type Transaction = Reader & {
  run(source: string, parameters?: object): Promise<void>;
  runScript(source: string): Promise<void>;
  /** The instant at which the transaction began. */
  now: Instant;
  createId(): string;
};

/** A silent write, such as a form draft, marks cached reads stale without refetching them. */
export type WriteOptions = { isSilent: boolean };

/**
 * One connection behind one queue. A task must use the handle that it is given:
 * awaiting another Database call inside a task deadlocks the queue.
 */
export type Database = {
  read<Result>(task: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(
    task: (transaction: Transaction) => Promise<Result>,
    options?: WriteOptions,
  ): Promise<Result>;
  /** Calls listener after each commit. Returns the function that unsubscribes. */
  subscribe(listener: (options: WriteOptions) => void): () => void;
  close(): Promise<void>;
};

/** The row form of T: SQLite returns booleans as 0 and 1. */
export type SqlRow<T> = { [Key in keyof T]: boolean extends T[Key] ? number | null : T[Key] };

export type DatabaseDependencies = { getNow(): Instant; createId(): string };

function bindParameters(source: string, parameters: object = {}): Record<string, SqlValue> {
  const bindings: Record<string, SqlValue> = {};
  for (const placeholder of source.match(/:[a-z]\w*/gi) ?? []) {
    const value = Reflect.get(parameters, placeholder.slice(1)) as SqlValue | boolean | undefined;
    if (value === undefined) throw new Error(`SQL parameter ${placeholder} is undefined`);
    bindings[placeholder] = typeof value === 'boolean' ? Number(value) : value;
  }
  return bindings;
}

function createReader(connection: SqliteConnection): Reader {
  async function getAll<Row>(source: string, parameters?: object): Promise<Row[]> {
    return connection.getAllAsync<Row>(source, bindParameters(source, parameters));
  }
  async function getFirst<Row>(source: string, parameters?: object): Promise<Row | null> {
    return (await getAll<Row>(source, parameters))[0] ?? null;
  }
  async function getOne<Row>(source: string, parameters?: object): Promise<Row> {
    const row = await getFirst<Row>(source, parameters);
    if (row === null) throw new Error(`Expected one row, found none: ${source}`);
    return row;
  }
  return { getAll, getFirst, getOne };
}

export function createDatabase(
  connection: SqliteConnection,
  dependencies: DatabaseDependencies,
): Database {
  const reader = createReader(connection);
  const listeners = new Set<(options: WriteOptions) => void>();
  let queue: Promise<unknown> = Promise.resolve();
  let isRollbackPending = false;

  async function rollBackTransaction(): Promise<void> {
    // SQLite rolls back by itself after some errors, such as a full disk.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    isRollbackPending = false;
  }

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(async () => {
      if (isRollbackPending) await rollBackTransaction();
      return task();
    });
    queue = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    try {
      await connection.execAsync('BEGIN IMMEDIATE');
      const result = await task({
        ...reader,
        run: async (source, parameters) => {
          await connection.runAsync(source, bindParameters(source, parameters));
        },
        runScript: (source) => connection.execAsync(source),
        now: dependencies.getNow(),
        createId: dependencies.createId,
      });
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // A rollback that fails is retried before the next task, which must not see partial writes.
      isRollbackPending = true;
      await rollBackTransaction().catch(() => undefined);
      throw error;
    }
  }

  return {
    read: (task) => enqueueTask(() => task(reader)),
    write: async (task, options = { isSilent: false }) => {
      const result = await enqueueTask(() => runTransaction(task));
      listeners.forEach((listener) => listener(options));
      return result;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
