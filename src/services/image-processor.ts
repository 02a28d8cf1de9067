import type { ImageEdit } from '@/domain/image-edit';

export type ImageFile = { uri: string; width: number; height: number };

export type JpegOptions = {
  /** A larger image is scaled down to this long edge. A smaller one keeps its size. */
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
  /** Applied before scaling. */
  edit?: ImageEdit;
};

export type ImageProcessor = {
  /** Writes a temporary JPEG without metadata. Pass its uri to FileStorage.importFile. */
  createJpeg(source: ImageFile, options: JpegOptions): Promise<ImageFile>;
};
