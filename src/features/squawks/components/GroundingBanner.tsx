// NOT_BUILT
import type { ReactNode } from 'react';
import type { Squawk } from '@/domain/squawk';

/** A banner per open Grounding squawk. parentId is the trip or the aircraft. */
export function GroundingBanner(_props: { squawks: Squawk[]; parentId: string }): ReactNode {
  return null;
}
