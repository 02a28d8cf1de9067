import type { Reader } from '@/database/database';
import { getPhotoPath, getThumbnailPath } from '@/operations/photo-paths';
import type { TestContext } from './test-services';

/** Returns every row, keyed by table name. */
export async function readAllRows(reader: Reader, excludedTables: string[] = []) {
  const tables = await reader.getAll<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    if (excludedTables.includes(name)) continue;
    rowsByTable[name] = await reader.getAll(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return rowsByTable;
}

export function readSchema(reader: Reader) {
  return reader.getAll<{ name: string }>('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
}

/** Returns the bytes of each file in the photo directory as hex, keyed by file name. */
export function readPhotoFiles({ services: { files }, photoDirectory }: TestContext) {
  const entries = files
    .listPaths(photoDirectory)
    .map((path) => [
      path.slice(photoDirectory.length + 1),
      Buffer.from(files.readBytes(path)).toString('hex'),
    ]);
  return Object.fromEntries(entries) as Record<string, string>;
}

/** Returns what a backup reproduces: all rows but the device's own state, and all photos. */
export async function readRecords(context: TestContext) {
  const rows = await context.database.read((reader) =>
    readAllRows(reader, ['entitlement', 'app_state']),
  );
  return { rows, photoFiles: readPhotoFiles(context) };
}

/** Lists the findings of integrity_check and foreign_key_check, and the missing photo files. */
export function listDefects(context: TestContext): Promise<unknown[]> {
  return context.database.read(async (reader) => {
    const findings = await reader.getAll<{ integrity_check: string }>('PRAGMA integrity_check');
    const photos = await reader.getAll<{ id: string }>('SELECT id FROM photos');
    return [
      ...findings.filter((finding) => finding.integrity_check !== 'ok'),
      ...(await reader.getAll('PRAGMA foreign_key_check')),
      ...photos
        .flatMap(({ id }) => [getPhotoPath(context, id), getThumbnailPath(context, id)])
        .filter((path) => !context.services.files.contents.has(path)),
    ];
  });
}
