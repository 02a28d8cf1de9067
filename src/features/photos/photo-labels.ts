import type { PhotoOwner } from '@/domain/photo';

type PhotoLabels = {
  /** Precedes the number of a photo, as in "Receipt page 2". */
  item: string;
  captureFirst: string;
  captureNext: string;
  cameraPurpose: string;
};

export const PHOTO_LABELS: Record<PhotoOwner['kind'], PhotoLabels> = {
  expense: {
    item: 'Receipt page',
    captureFirst: 'Capture receipt',
    captureNext: 'Add page',
    cameraPurpose: 'Tailsheet needs the camera to photograph receipts for your report.',
  },
  squawk: {
    item: 'Photo',
    captureFirst: 'Take photo',
    captureNext: 'Add photo',
    cameraPurpose: 'Tailsheet needs the camera to photograph squawks for your report.',
  },
};
