// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TripSquawksScreen(): ReactNode {
  return <Screen title="TripSquawks">{null}</Screen>;
}
