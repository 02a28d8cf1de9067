// NOT_BUILT
import type { ReactNode } from 'react';
import type { Aircraft } from '@/domain/aircraft';

/** Section of the aircraft page: ITT chart per engine and the way to TrendExport. */
export function AircraftTrendSection(_props: { aircraft: Aircraft }): ReactNode {
  return null;
}
