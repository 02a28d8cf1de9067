// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function AircraftTripsScreen(): ReactNode {
  return <Screen title="AircraftTrips">{null}</Screen>;
}
