// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TripTrendsScreen(): ReactNode {
  return <Screen title="TripTrends">{null}</Screen>;
}
