import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceDocumentPicker } from './document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class FakeFile {
    readonly parentDirectory = { create: () => undefined };
    async move() {}
    async copy() {}
  }
  return { File: FakeFile, Paths: {} };
});

it('resolves null when the pilot cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceDocumentPicker().pickDocument()).toBeNull();
});

it("moves the cache copy on iOS, and never the pilot's own file on Android", async () => {
  const asset = { uri: 'content://downloads/1', name: 'backup.zip', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const moveFile = jest.spyOn(File.prototype, 'move');

  const document = await createDeviceDocumentPicker().pickDocument();
  await document?.copyTo('cache/backup.zip');

  expect(moveFile).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
