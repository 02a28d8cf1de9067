// NOT_BUILT
import type { ReactNode } from 'react';
import type { PhotoOwner } from '@/domain/photo';

/** Thumbnails with capture, crop, viewer, replace and delete, for receipts and squawks. */
export function PhotoStrip(_props: {
  owner: PhotoOwner;
  /** Called before the camera opens. Pass form.markEdited. False stops the capture. */
  onBeforeCapture(): Promise<boolean>;
}): ReactNode {
  return null;
}
