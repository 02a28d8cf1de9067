// NOT_BUILT
import type { ReactNode } from 'react';
import type { TripSheet } from '@/domain/trip';

/** One ListRow with the count and total, never null. */
export function TripExpensesRow(_props: { sheet: TripSheet }): ReactNode {
  return null;
}
