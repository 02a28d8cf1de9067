import type { ImageFile } from './image-processor';

export type ImageSource = 'camera' | 'library';

export type ImagePickerService = {
  /** Prompts if the system still allows it. Resolves true when the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  /** Returns a temporary copy in any format, or null on a cancel. The camera needs permission. */
  pickImage(source: ImageSource): Promise<ImageFile | null>;
  /** Returns, once, the result of a pickImage during which Android ended the app. */
  takePendingImage(): Promise<ImageFile | null>;
  /** Deletes the temporary copy, which may hold location metadata. */
  deleteImage(image: ImageFile): Promise<void>;
};
