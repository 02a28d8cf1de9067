import { calculatePixelRectangle, getRotatedSize, NO_IMAGE_EDIT } from '@/domain/image-edit';
import type { ImageProcessor } from '@/services/image-processor';

export function createBrowserImageProcessor(): ImageProcessor {
  return {
    createJpeg: async (source, { maxEdgePixels, quality, edit = NO_IMAGE_EDIT }) => {
      const bitmap = await createImageBitmap(await (await fetch(source.uri)).blob());
      const rotatedSize = getRotatedSize(bitmap, edit.rotationDegrees);
      const crop = calculatePixelRectangle(edit.crop, rotatedSize);
      const scale = Math.min(1, maxEdgePixels / Math.max(crop.width, crop.height));
      const width = Math.round(crop.width * scale);
      const height = Math.round(crop.height * scale);

      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) throw new Error('OffscreenCanvas has no 2d context');
      context.imageSmoothingQuality = 'high';
      context.scale(width / crop.width, height / crop.height);
      context.translate(
        rotatedSize.width / 2 - crop.originX,
        rotatedSize.height / 2 - crop.originY,
      );
      context.rotate((edit.rotationDegrees * Math.PI) / 180);
      context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
      bitmap.close();

      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: URL.createObjectURL(blob), width, height };
    },
  };
}
