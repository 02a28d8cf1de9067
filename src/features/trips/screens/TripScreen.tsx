// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TripScreen(): ReactNode {
  return <Screen title="Trip">{null}</Screen>;
}
