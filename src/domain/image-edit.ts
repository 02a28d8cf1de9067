import clamp from 'lodash/clamp';

export type ImageSize = { width: number; height: number };
export type CropEdge = 'left' | 'top' | 'right' | 'bottom';
/** Each edge as a fraction, from 0 to 1, of the rotated image's width or height. */
export type CropRectangle = Record<CropEdge, number>;

/** A clockwise rotation, then a crop. */
export type ImageEdit = { rotationDegrees: number; crop: CropRectangle };

type PixelRectangle = ImageSize & { originX: number; originY: number };

export const NO_IMAGE_EDIT: ImageEdit = {
  rotationDegrees: 0,
  crop: { left: 0, top: 0, right: 1, bottom: 1 },
};

const MINIMUM_CROP_FRACTION = 0.1;

export function isImageEdited({ rotationDegrees, crop }: ImageEdit): boolean {
  return rotationDegrees !== 0 || crop.right - crop.left < 1 || crop.bottom - crop.top < 1;
}

export function getRotatedSize({ width, height }: ImageSize, rotationDegrees: number): ImageSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size with the aspect ratio of size that fits in bounds. */
export function calculateFittedSize(size: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.max(0, Math.min(bounds.width / size.width, bounds.height / size.height));
  return { width: size.width * scale, height: size.height * scale };
}

/** Adds a quarter turn. The crop stays on the same part of the image. */
export function rotateClockwise({ rotationDegrees, crop }: ImageEdit): ImageEdit {
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

/** Moves edges by the fractions deltaX and deltaY. They stay inside the image and never cross. */
export function moveCropEdges(
  crop: CropRectangle,
  edges: CropEdge[],
  deltaX: number,
  deltaY: number,
): CropRectangle {
  const moved: CropRectangle = {
    left: clamp(crop.left + deltaX, 0, crop.right - MINIMUM_CROP_FRACTION),
    top: clamp(crop.top + deltaY, 0, crop.bottom - MINIMUM_CROP_FRACTION),
    right: clamp(crop.right + deltaX, crop.left + MINIMUM_CROP_FRACTION, 1),
    bottom: clamp(crop.bottom + deltaY, crop.top + MINIMUM_CROP_FRACTION, 1),
  };
  return edges.reduce((result, edge) => ({ ...result, [edge]: moved[edge] }), crop);
}

/** Converts crop to whole pixels that lie inside an image of size. */
export function calculatePixelRectangle(crop: CropRectangle, size: ImageSize): PixelRectangle {
  const originX = clamp(Math.round(crop.left * size.width), 0, size.width - 1);
  const originY = clamp(Math.round(crop.top * size.height), 0, size.height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(crop.right * size.width), originX + 1, size.width) - originX,
    height: clamp(Math.round(crop.bottom * size.height), originY + 1, size.height) - originY,
  };
}
