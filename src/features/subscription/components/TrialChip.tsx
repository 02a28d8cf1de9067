// NOT_BUILT
import type { ReactNode } from 'react';

/** "Trial · 30 days, 5 trips left". Null for a subscriber. */
export function TrialChip(): ReactNode {
  return null;
}
