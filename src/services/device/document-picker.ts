import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentPickerService } from '../document-picker';
import { prepareDestination } from './file-storage';

export function createDeviceDocumentPicker(): DocumentPickerService {
  return {
    pickDocument: async () => {
      // Android makes the cache copy on its main thread, which a large backup would freeze.
      const isCachedCopy = Platform.OS === 'ios';
      // No type filter: mail and cloud apps label a zip file in several ways.
      const result = await getDocumentAsync({ copyToCacheDirectory: isCachedCopy });
      const [asset] = result.assets ?? [];
      if (!asset) return null;
      return {
        byteCount: asset.size ?? null,
        isCachedCopy,
        copyTo: async (path) => {
          const source = new File(asset.uri);
          // Moving an Android content URI would delete the pilot's own file.
          if (isCachedCopy) await source.move(prepareDestination(path));
          else await source.copy(prepareDestination(path));
        },
      };
    },
  };
}
