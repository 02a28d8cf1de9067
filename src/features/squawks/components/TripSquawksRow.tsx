// NOT_BUILT
import type { ReactNode } from 'react';
import type { TripSheet } from '@/domain/trip';

/** One ListRow, never null. */
export function TripSquawksRow(_props: { sheet: TripSheet }): ReactNode {
  return null;
}
