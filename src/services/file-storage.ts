/**
 * A path that begins with "documents/" or "cache/". It is resolved on each use,
 * because the iOS container directory changes with every app update.
 */
export type StoragePath = string;

/** Writes create missing parent directories and replace an existing file. */
export type FileStorage = {
  /** Returns a URI that image views, composers and the share sheet accept. */
  getUri(path: StoragePath): string;
  /** Returns null when the file does not exist. */
  getByteCount(path: StoragePath): Promise<number | null>;
  /** Returns the names of the files and directories in directory, or none when it is missing. */
  listNames(directory: StoragePath): Promise<string[]>;
  readText(path: StoragePath): Promise<string>;
  readBase64(path: StoragePath): Promise<string>;
  /** Returns the first byteCount bytes, or fewer when the file is shorter. */
  readFirstBytes(path: StoragePath, byteCount: number): Promise<Uint8Array>;
  writeText(path: StoragePath, text: string): Promise<void>;
  /** Moves a temporary file that another service returned into storage. */
  importFile(sourceUri: string, path: StoragePath): Promise<void>;
  copyFile(source: StoragePath, destination: StoragePath): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: StoragePath): Promise<void>;
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory(directory: StoragePath): Promise<void>;
  getFreeByteCount(): Promise<number>;
};
