// NOT_BUILT
import type { ReactNode } from 'react';
import type { Photo } from '@/domain/photo';

/** The small picture of a list row. */
export function PhotoThumbnail(_props: { photo: Photo }): ReactNode {
  return null;
}
