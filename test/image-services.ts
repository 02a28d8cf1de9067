// NOT_BUILT
import type { FakeFileStorage } from '../dev/fakes/FakeFileStorage';
import type { ImageFile, JpegOptions } from '@/services/image-processor';

export function createTestImageServices(files: FakeFileStorage, _platform: 'ios' | 'android') {
  let imageCount = 0;
  async function createJpeg(source: ImageFile, { maxEdgePixels }: JpegOptions) {
    const scale = Math.min(1, maxEdgePixels / Math.max(source.width, source.height));
    const path = `cache/image-${++imageCount}.jpg`;
    await files.writeText(path, `jpeg ${imageCount}`);
    return {
      uri: files.getUri(path),
      width: Math.round(source.width * scale),
      height: Math.round(source.height * scale),
    };
  }
  return { imagePicker: {}, imageProcessor: { createJpeg } };
}
