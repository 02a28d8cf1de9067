import type { TestServices } from '../test-services';

export type FaultMode = 'once' | 'permanently';

const FILE_METHODS = [
  'getByteCount',
  'listNames',
  'readText',
  'readFirstBytes',
  'writeBytes',
  'importFile',
  'copyFile',
  'deleteFile',
  'deleteDirectory',
  'getFreeByteCount',
] as const;
const SQLITE_METHODS = [
  'openDatabase',
  'exportDatabase',
  'importDatabase',
  'deleteDatabase',
] as const;
const CONNECTION_METHODS = [
  'execAsync',
  'runAsync',
  'getAllAsync',
  'isInTransactionAsync',
  'closeAsync',
] as const;
const ARCHIVE_METHODS = ['createArchive', 'listEntries', 'extractEntries'] as const;

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** A call is described by its method name and first argument, such as "execAsync COMMIT". */
type FaultCondition = (call: string, callNumber: number) => boolean;

/**
 * Makes database, file and archive calls reject. Create it before any database is opened.
 * The fakes call each other, so an extraction or a recursive delete can also fail halfway.
 */
export class FaultInjector {
  /** The calls since the last start. */
  readonly calls: string[] = [];
  private shouldFail: FaultCondition = () => false;

  constructor({ files, sqlite, archive }: TestServices) {
    const openDatabase = sqlite.openDatabase.bind(sqlite);
    sqlite.openDatabase = async (name) => {
      const connection = await openDatabase(name);
      this.wrapMethods(connection, CONNECTION_METHODS);
      return connection;
    };
    this.wrapMethods(sqlite, SQLITE_METHODS);
    this.wrapMethods(files, FILE_METHODS);
    this.wrapMethods(archive, ARCHIVE_METHODS);
  }

  start(shouldFail: FaultCondition) {
    this.calls.length = 0;
    this.shouldFail = shouldFail;
  }

  /** firstCallNumber counts from 1. */
  startAtCall(firstCallNumber: number, mode: FaultMode) {
    this.start((_, callNumber) =>
      mode === 'once' ? callNumber === firstCallNumber : callNumber >= firstCallNumber,
    );
  }

  stop() {
    this.shouldFail = () => false;
  }

  private wrapMethods<Name extends string>(
    target: Record<Name, AsyncMethod>,
    names: readonly Name[],
  ) {
    for (const name of names) {
      const method = target[name].bind(target);
      target[name] = async (...parameters) => {
        const call = `${name} ${String(parameters[0] ?? '')}`;
        if (this.shouldFail(call, this.calls.push(call))) {
          throw new Error(`Injected I/O error in ${name}`);
        }
        return method(...parameters);
      };
    }
  }
}
