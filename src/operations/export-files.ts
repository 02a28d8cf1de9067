import deburr from 'lodash/deburr';
import type { StoragePath } from '@/services/file-storage';
import type { Services } from '@/services/services';
import type { OutgoingFile } from './outgoing';

const EXPORT_DIRECTORY = 'cache/exports';
const EXPORT_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Returns a fresh path whose file name joins nameParts, reduced to ASCII letters and digits. */
export function createExportPath(
  services: Services,
  nameParts: string[],
  extension: string,
): StoragePath {
  const words = deburr(nameParts.join(' ')).match(/[a-z0-9]+/gi) ?? [];
  return `${EXPORT_DIRECTORY}/${services.getNow()}-${services.createId()}/${words.join('-')}.${extension}`;
}

export async function writeCsvFile(
  services: Services,
  nameParts: string[],
  text: string,
): Promise<OutgoingFile> {
  const path = createExportPath(services, nameParts, 'csv');
  await services.files.writeText(path, text);
  return { path, mimeType: 'text/csv' };
}

/** Keeps recent exports, since a mail app may read an attachment long after it has returned. */
export async function deleteOldExports({ files, getNow }: Services): Promise<void> {
  for (const name of await files.listNames(EXPORT_DIRECTORY)) {
    const createdAt = Number.parseInt(name, 10);
    if (getNow() - createdAt > EXPORT_LIFETIME_MS) {
      await files.deleteDirectory(`${EXPORT_DIRECTORY}/${name}`);
    }
  }
}
