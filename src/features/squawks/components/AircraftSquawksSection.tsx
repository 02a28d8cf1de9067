// NOT_BUILT
import type { ReactNode } from 'react';
import type { Aircraft } from '@/domain/aircraft';

/** Section of the aircraft page: header, open squawks, Add. */
export function AircraftSquawksSection(_props: { aircraft: Aircraft }): ReactNode {
  return null;
}
