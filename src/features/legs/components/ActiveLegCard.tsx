// NOT_BUILT
import type { ReactNode } from 'react';
import type { TripSheet } from '@/domain/trip';

/** The leg in progress with its Out/Off/On/In button. Null when there is none. */
export function ActiveLegCard(_props: { sheet: TripSheet }): ReactNode {
  return null;
}
