// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function CloseTripScreen(): ReactNode {
  return <Screen title="CloseTrip">{null}</Screen>;
}
