import { calculatePixelRectangle, getRotatedSize, NO_IMAGE_EDIT } from '@/domain/image-edit';
import type { ImagePickerService, ImageSource } from '@/services/image-picker';
import type { ImageFile, JpegOptions } from '@/services/image-processor';
import type { FakeFileStorage } from '../dev/fakes/FakeFileStorage';

/** Picks a 3000 × 4000 image. */
class FakeImagePicker implements ImagePickerService {
  isCameraAllowed = true;
  /** With 'killed', pickImage never resolves, as when the system ends the app behind the camera. */
  outcome: 'picked' | 'cancelled' | 'killed' = 'picked';
  readonly openedSources: ImageSource[] = [];
  private isPermissionRequested = false;
  private pendingImage: ImageFile | null = null;
  private readonly pathsByUri = new Map<string, string>();

  constructor(
    private readonly files: FakeFileStorage,
    private readonly platform: 'ios' | 'android',
  ) {}

  async requestCameraPermission() {
    this.isPermissionRequested = true;
    return this.isCameraAllowed;
  }

  async pickImage(source: ImageSource) {
    // Android prompts by itself, and iOS rejects unless permission was requested before.
    const canPrompt = this.platform === 'android' || this.isPermissionRequested;
    if (source === 'camera' && !(this.isCameraAllowed && canPrompt)) {
      throw new Error('Missing camera permission');
    }
    this.openedSources.push(source);
    if (this.outcome === 'cancelled') return null;

    const path = `cache/picker/${this.openedSources.length}.heic`;
    await this.files.writeText(path, 'heic');
    const image = { uri: this.files.getUri(path), width: 3000, height: 4000 };
    this.pathsByUri.set(image.uri, path);
    if (this.outcome === 'picked') return image;
    if (this.platform === 'android') this.pendingImage = image;
    return new Promise<never>(() => undefined);
  }

  async takePendingImage() {
    const image = this.pendingImage;
    this.pendingImage = null;
    return image;
  }

  async deleteImage({ uri }: ImageFile) {
    const path = this.pathsByUri.get(uri);
    if (!path) throw new Error(`Image ${uri} was not returned by pickImage`);
    await this.files.deleteFile(path);
  }
}

export function createTestImageServices(files: FakeFileStorage, platform: 'ios' | 'android') {
  let imageCount = 0;
  async function createJpeg(source: ImageFile, options: JpegOptions) {
    const { maxEdgePixels, edit = NO_IMAGE_EDIT } = options;
    const size = calculatePixelRectangle(edit.crop, getRotatedSize(source, edit.rotationDegrees));
    const scale = Math.min(1, maxEdgePixels / Math.max(size.width, size.height));
    const path = `cache/image-${++imageCount}.jpg`;
    await files.writeText(path, `jpeg ${imageCount}`);
    return {
      uri: files.getUri(path),
      width: Math.round(size.width * scale),
      height: Math.round(size.height * scale),
    };
  }
  return { imagePicker: new FakeImagePicker(files, platform), imageProcessor: { createJpeg } };
}
