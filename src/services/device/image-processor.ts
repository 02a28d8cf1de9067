import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { calculatePixelRectangle, NO_IMAGE_EDIT } from '@/domain/image-edit';
import type { ImageFile, ImageProcessor, JpegOptions } from '../image-processor';

async function createJpeg(source: ImageFile, options: JpegOptions): Promise<ImageFile> {
  const { maxEdgePixels, quality, edit = NO_IMAGE_EDIT } = options;
  const context = ImageManipulator.manipulate(source.uri);
  let rotated: ImageRef | undefined;
  let result: ImageRef | undefined;
  try {
    if (edit.rotationDegrees !== 0) context.rotate(edit.rotationDegrees);
    // The crop uses the decoded size: a picker may report 0, and iOS rounds a rotated size down.
    rotated = await context.renderAsync();
    const rectangle = calculatePixelRectangle(edit.crop, rotated);
    const { width, height } = rectangle;
    if (width < rotated.width || height < rotated.height) context.crop(rectangle);
    // resize upscales, and distorts when it is given both sides.
    if (Math.max(width, height) > maxEdgePixels) {
      context.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels });
    }
    result = await context.renderAsync();
    const file = await result.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: file.uri, width: file.width, height: file.height };
  } finally {
    // A decoded camera image takes about 50 MB, too much to wait for garbage collection.
    result?.release();
    rotated?.release();
    context.release();
  }
}

export function createDeviceImageProcessor(): ImageProcessor {
  return { createJpeg };
}
