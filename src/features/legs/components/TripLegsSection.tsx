// NOT_BUILT
import type { ReactNode } from 'react';
import type { TripSheet } from '@/domain/trip';

/** Section header, leg rows, Add leg and Return leg. Read-only for a closed trip. */
export function TripLegsSection(_props: { sheet: TripSheet }): ReactNode {
  return null;
}
