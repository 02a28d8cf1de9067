// NOT_BUILT
import type { ImageProcessor } from '../image-processor';

export function createDeviceImageProcessor(): ImageProcessor {
  return {} as ImageProcessor;
}
