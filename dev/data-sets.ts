import { openAppContext } from '@/operations/open-app-context';
import type { Services } from '@/services/services';
import { insertSampleData } from './sample/sample-data';
import { loadSampleImage } from './sample/sample-images';

export type DataSetName = 'sample' | 'empty';

/** Holds the name of the data set that the stored records began as. */
const MARKER_PATH = 'documents/dev-data-set.txt';

/** Inserts the sample data on the first launch. Later launches keep what is stored. */
export async function prepareDataSet(services: Services, name: DataSetName): Promise<void> {
  if ((await services.files.getByteCount(MARKER_PATH)) !== null) return;
  await services.files.writeText(MARKER_PATH, name);
  if (name === 'empty') return;
  const context = await openAppContext(services);
  await insertSampleData(context, loadSampleImage);
  await context.database.close();
}
