import type { ImagePickerService } from '@/services/image-picker';

function chooseImageFile(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A file chooser is both the camera and the photo library. "?camera=denied" denies the camera. */
export function createBrowserImagePicker(): ImagePickerService {
  return {
    requestCameraPermission: async () =>
      new URLSearchParams(location.search).get('camera') !== 'denied',
    pickImage: async () => {
      const file = await chooseImageFile();
      if (!file) return null;
      const { width, height } = await createImageBitmap(file);
      return { uri: URL.createObjectURL(file), width, height };
    },
    takePendingImage: async () => null,
    deleteImage: async ({ uri }) => URL.revokeObjectURL(uri),
  };
}
