import { createTestServices } from '../test/test-services';
import { prepareDataSet } from './data-sets';

jest.mock('./sample/sample-data', () => ({ insertSampleData: jest.fn() }));
jest.mock('./sample/sample-images', () => ({}));

const STORED_PATHS = ['documents/databases/catalog.db', 'documents/photos/initial/1.jpg'];

it.each([
  ['sample', 'empty', []],
  ['empty', 'sample', []],
  ['sample', 'sample', STORED_PATHS],
] as const)('after %s, starting %s keeps the files %j', async (first, second, expectedPaths) => {
  const services = createTestServices();
  await prepareDataSet(services, first);
  for (const path of STORED_PATHS) await services.files.writeText(path, 'stored');

  await prepareDataSet(services, second);

  expect(STORED_PATHS.filter((path) => services.files.contents.has(path))).toEqual(expectedPaths);
});
