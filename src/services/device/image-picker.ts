import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { ImagePickerService } from '../image-picker';
import type { ImageFile } from '../image-processor';

const ANDROID_10_API_LEVEL = 29;

// Quality 1 makes Android copy the file without decoding it. The system crop is square on iOS.
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  allowsEditing: false,
};

function getPickedImage(result: ImagePickerResult): ImageFile | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

export function createDeviceImagePicker(): ImagePickerService {
  return {
    requestCameraPermission: async () => {
      if (!(await requestCameraPermissionsAsync()).granted) return false;
      if (Platform.OS !== 'android' || Platform.Version >= ANDROID_10_API_LEVEL) return true;
      // Before Android 10, launchCameraAsync also rejects without WRITE_EXTERNAL_STORAGE.
      const isWriteOnly = true;
      return (await requestMediaLibraryPermissionsAsync(isWriteOnly)).granted;
    },
    // The system photo picker runs outside the app and needs no permission.
    pickImage: async (source) => {
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      return getPickedImage(await launchPicker(PICKER_OPTIONS));
    },
    takePendingImage: async () => {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) {
        throw new Error(`getPendingResultAsync returned ${result.code}: ${result.message}`);
      }
      return result && getPickedImage(result);
    },
    deleteImage: async ({ uri }) => {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
