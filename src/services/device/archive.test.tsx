import * as zipArchive from 'react-native-zip-archive';
import { CorruptArchiveError } from '../archive';
import { createDeviceArchive } from './archive';

jest.mock('react-native-zip-archive');
jest.mock('expo-file-system', () => {
  class FakeEntry {
    readonly uri: string;
    readonly parentDirectory = { create: () => undefined };

    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
  }
  return { File: FakeEntry, Directory: FakeEntry, Paths: { cache: 'file:///My%20App/cache' } };
});

const library = jest.mocked(zipArchive);

beforeEach(() => {
  jest.resetAllMocks();
  library.subscribe.mockReturnValue({ remove: () => undefined });
});

it('passes percent-decoded paths to the library', async () => {
  await createDeviceArchive().createArchive(['cache/a.jpg'], 'cache/b.zip');

  expect(library.zip).toHaveBeenCalledWith(['/My App/cache/a.jpg'], '/My App/cache/b.zip', 0);
});

it("counts progress by files, ignoring Android's fraction", async () => {
  library.zip.mockImplementation(async () => {
    const [listener] = library.subscribe.mock.calls[0]!;
    for (const progress of [0, 1, 1, 1]) listener({ progress, filePath: '' });
    return '';
  });
  const onProgress = jest.fn();

  await createDeviceArchive().createArchive(['cache/a', 'cache/b'], 'cache/c.zip', onProgress);

  expect(onProgress.mock.calls).toEqual([[0], [0.5], [1], [1]]);
});

it('reports an unreadable archive as corrupt', async () => {
  library.listContents.mockRejectedValue(new Error('failed to open zip file'));

  await expect(createDeviceArchive().listEntries('cache/a.zip')).rejects.toThrow(
    CorruptArchiveError,
  );
});

it('does not report a failed write as a corrupt archive', async () => {
  const error = new Error('failed to write extracted file');
  library.unzip.mockRejectedValue(error);

  await expect(createDeviceArchive().extractEntries('cache/a.zip', 'cache/b')).rejects.toBe(error);
});
