// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function OwedTripsScreen(): ReactNode {
  return <Screen title="OwedTrips">{null}</Screen>;
}
