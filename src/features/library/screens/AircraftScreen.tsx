// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function AircraftScreen(): ReactNode {
  return <Screen title="Aircraft">{null}</Screen>;
}
