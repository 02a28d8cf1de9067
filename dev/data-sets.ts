import { PHOTO_ROOT_DIRECTORY } from '@/operations/data-set-paths';
import { closeAppContext, openAppContext } from '@/operations/open-app-context';
import type { Services } from '@/services/services';
import { DATABASE_DIRECTORY } from '@/services/sqlite';
import { insertSampleData } from './sample/sample-data';
import { loadSampleImage } from './sample/sample-images';

export type DataSetName = 'sample' | 'empty';

/** Holds the name of the data set that the stored records began as. */
const MARKER_PATH = 'documents/dev-data-set.txt';

/** Keeps the stored records if they began as name. Otherwise it deletes them and starts again. */
export async function prepareDataSet(services: Services, name: DataSetName): Promise<void> {
  const { files } = services;
  const hasMarker = (await files.getByteCount(MARKER_PATH)) !== null;
  if (hasMarker && (await files.readText(MARKER_PATH)) === name) return;

  await files.deleteFile(MARKER_PATH);
  await files.deleteDirectory(DATABASE_DIRECTORY);
  await files.deleteDirectory(PHOTO_ROOT_DIRECTORY);
  if (name === 'sample') {
    const context = await openAppContext(services);
    await insertSampleData(context, loadSampleImage);
    await closeAppContext(context);
  }
  // Written last, so that a launch that was interrupted starts again.
  await files.writeText(MARKER_PATH, name);
}
