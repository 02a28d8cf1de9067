import type { Instant } from './dates';
import type { Photo } from './photo';

export type SquawkSeverity = 'Deferred' | 'Grounding' | 'Info';
export type SquawkStatus = 'Open' | 'Closed';

export type Squawk = {
  id: string;
  aircraftId: string;
  /** The trip on which the squawk was raised. Null when that trip was deleted. */
  tripId: string | null;
  system: string;
  description: string;
  severity: SquawkSeverity;
  status: SquawkStatus;
  createdAt: Instant;
  photos: Photo[];
};
